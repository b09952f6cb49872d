// Drafts that no form will show again, because what they were for has gone.
import { DRAFTS } from '@/constants/StoredKeys';
import { textsOf } from '@/core/drafts';
import { entriesOf } from '@/core/visits/digest';
import { REFLECTION_QUESTIONS } from '@/core/visits/questions';
import { hasBegun } from '@/core/visits/states';
import { keep, useRecords, workspace } from '@/stores/records';
import { showToast } from '@/stores/ui/messages';
import { unsavedWords } from './composer';
import { dropPhotos, selectPhotoBatches } from './photos';

const QUESTION_IDS = REFLECTION_QUESTIONS.map(({ id }) => id);

/** Each kind of draft that is for a record of a `type`. `closedBy` says why a record that remains has no form. */
const KINDS = [
  { keyOf: DRAFTS.composer, type: 'visit', wordsOf: unsavedWords },
  {
    keyOf: DRAFTS.reflection,
    type: 'visit',
    wordsOf: ({ answers }) => textsOf(answers, QUESTION_IDS),
  },
  {
    keyOf: DRAFTS.plan,
    type: 'visit',
    wordsOf: (draft) => textsOf(draft, ['notes']),
    closedBy: (visit) => hasBegun(visit) && 'Its plan was started.',
  },
  {
    keyOf: DRAFTS.entry,
    type: 'entry',
    wordsOf: (draft) => textsOf(draft, ['text']),
  },
  {
    keyOf: DRAFTS.question,
    type: 'question',
    wordsOf: (draft) => textsOf(draft, ['text']),
  },
  {
    keyOf: DRAFTS.contact,
    type: 'contact',
    wordsOf: (draft) => textsOf(draft, ['name', 'title', 'email', 'phone']),
  },
];

// Being absent is not enough: a parent's device holds one student at a time.
const wasDeleted = (type, id) =>
  workspace()
    ?.replica.confirmed()
    .some(
      (change) => change.id === id && change.type === type && !change.record
    );

function whyStranded({ type, closedBy }, id, records) {
  const record = records[type][id];
  if (record) return closedBy?.(record);
  return wasDeleted(type, id) && `Its ${type} was deleted.`;
}

/** The words of each such draft, as `{key, text, reason}`. */
export function strandedDrafts({ kept, records }) {
  return Object.entries(kept).flatMap(([key, draft]) => {
    const kind = draft && KINDS.find(({ keyOf }) => key.startsWith(keyOf('')));
    const text = kind && kind.wordsOf(draft).join('\n\n');
    const reason =
      text && whyStranded(kind, key.slice(kind.keyOf('').length), records);
    return reason ? { key, text, reason } : [];
  });
}

export function discardStranded({ key }) {
  const draft = useRecords.getState().kept[key];
  keep(key, undefined);
  showToast('Draft discarded', {
    label: 'Undo',
    onPress: () => keep(key, draft),
  });
}

/** Returns the way to discard all that is unsaved in a visit, to call once it is deleted here. */
export function draftsOfVisit(visitId) {
  const { records } = useRecords.getState();
  const keys = [
    ...KINDS.filter(({ type }) => type === 'visit').map(({ keyOf }) =>
      keyOf(visitId)
    ),
    ...entriesOf(records, visitId).map(({ id }) => DRAFTS.entry(id)),
  ];
  return function discard() {
    const state = useRecords.getState();
    for (const key of keys) if (state.kept[key]) keep(key, undefined);
    selectPhotoBatches(state)
      .filter((batch) => batch.visitId === visitId)
      .forEach(dropPhotos);
  };
}
