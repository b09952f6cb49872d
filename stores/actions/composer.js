// What is being written in a visit. It is kept on the device at every keystroke.
import { DRAFTS } from '@/constants/StoredKeys';
import { alreadySays, bothTexts, textsOf } from '@/core/drafts';
import { noteFrom, placed } from '@/core/visits/campusPlaces';
import { entryTextProblem } from '@/core/visits/entries';
import { keep, useRecords, workspace } from '@/stores/records';
import {
  addEntry,
  editEntry,
  selectStartsPrivate,
  setPrivate,
} from './entries';
import { addPhotos } from './photos';

/**
 * `mode` names the text that the field shows. A note may answer a `question`, and
 * take its `category`. A caption is for the photo `photoId`. A note's and an
 * impression's privacy are null while they follow the student's default.
 */
const BLANK = {
  mode: 'note',
  note: '',
  place: null,
  question: null,
  category: null,
  isNotePrivate: null,
  impression: '',
  isImpressionPrivate: null,
  caption: '',
  photoId: null,
};
const MODES = ['note', 'impression', 'caption'];
const NO_CAPTION = { mode: 'note', caption: '', photoId: null };
const PRIVACY = { note: 'isNotePrivate', impression: 'isImpressionPrivate' };

export const selectDraft = (state, visitId) =>
  state.kept[DRAFTS.composer(visitId)] ?? BLANK;

const draftOf = (visitId) => selectDraft(useRecords.getState(), visitId);
const photoOf = ({ photoId }) => useRecords.getState().records.entry[photoId];

export const unsavedWords = (draft) => textsOf(draft, MODES);

/** Whether what the draft saves in this mode will be "Only me". */
export function selectIsPrivate(state, draft, mode = draft.mode) {
  if (mode !== 'caption') {
    return (
      draft[PRIVACY[mode]] ?? draft.isNotePrivate ?? selectStartsPrivate(state)
    );
  }
  const photo = state.records.entry[draft.photoId];
  // There is no telling who could see a photo that has gone.
  return photo ? Boolean(photo.private) : workspace()?.user.role === 'student';
}

const isPrivate = (draft, mode) =>
  selectIsPrivate(useRecords.getState(), draft, mode);

export function changeDraft(visitId, fields) {
  const draft = { ...BLANK, ...draftOf(visitId), ...fields };
  if (!draft.note && !draft.question) draft.category = null;
  // Words typed in private stay so, whatever becomes of the default.
  for (const [mode, flag] of Object.entries(PRIVACY)) {
    if (draft[mode] && isPrivate(draft, mode)) draft[flag] = true;
  }
  const isBlank = Object.keys(BLANK).every((key) => draft[key] === BLANK[key]);
  keep(DRAFTS.composer(visitId), isBlank ? undefined : draft);
}

/** Chooses who sees the next entry, or the photo whose caption is open. */
export function choosePrivate(visitId, isChosen) {
  const draft = draftOf(visitId);
  if (draft.mode !== 'caption') {
    changeDraft(visitId, { [PRIVACY[draft.mode]]: isChosen });
  } else if (photoOf(draft)) setPrivate(photoOf(draft), isChosen);
}

/** A choice made before any note was begun was for one entry only. */
const spentChoice = ({ note, question }) =>
  note || question ? {} : { isNotePrivate: null };

/** Why the text in the field cannot be saved, or null if it can. */
export function draftProblem(draft, mode = draft.mode) {
  if (mode === 'caption') return entryTextProblem('photo', draft.caption);
  if (mode === 'impression') return entryTextProblem(mode, draft.impression);
  return entryTextProblem(mode, noteFrom(draft).text);
}

/**
 * Clears the field at once, so that a second tap saves nothing, and refills it on
 * failure. Resolves to what `save` does, or false.
 */
async function saveDraft(visitId, mode, cleared, save) {
  const draft = draftOf(visitId);
  if (draftProblem(draft, mode)) return false;
  const saving = save(draft);
  changeDraft(visitId, cleared);
  const saved = await saving;
  if (saved) return saved;
  const since = draftOf(visitId);
  const text = since[mode] ? bothTexts(draft[mode], since[mode]) : draft[mode];
  const flag = PRIVACY[mode];
  const hidden = since[flag] && { [flag]: true };
  changeDraft(visitId, { ...draft, [mode]: text, ...hidden });
  return false;
}

const NO_NOTE = { note: '', place: null, question: null, isNotePrivate: null };

/** Resolves to the note's id, or false. */
export const saveNote = (visitId, tag) =>
  saveDraft(visitId, 'note', NO_NOTE, (draft) =>
    addEntry(visitId, {
      kind: 'note',
      tag,
      ...noteFrom(draft),
      ...draft.question,
      private: isPrivate(draft, 'note'),
    })
  );

export function saveImpression(visitId) {
  const cleared = {
    mode: 'note',
    impression: '',
    isImpressionPrivate: null,
    ...spentChoice(draftOf(visitId)),
  };
  return saveDraft(visitId, 'impression', cleared, (draft) =>
    addEntry(visitId, {
      kind: 'impression',
      text: draft.impression.trim(),
      private: isPrivate(draft, 'impression'),
    })
  );
}

/** A caption joins one saved meanwhile. It becomes a note if they don't fit together, or the photo is gone. */
export const saveCaption = (visitId) =>
  saveDraft(visitId, 'caption', NO_CAPTION, (draft) => {
    const photo = photoOf(draft);
    if (alreadySays(photo?.text, draft.caption)) return true;
    const text = bothTexts(photo?.text, draft.caption);
    return photo && !entryTextProblem('photo', text)
      ? editEntry(photo, { text })
      : addEntry(visitId, {
          kind: 'note',
          text: draft.caption.trim(),
          private: isPrivate(draft, 'caption'),
        });
  });

/** Begins a note on a place, moving on from a caption if one is open. */
export function choosePlace(visitId, place) {
  if (draftOf(visitId).photoId) saveCaption(visitId);
  changeDraft(visitId, { place });
}

/**
 * Saves the pictures first, for whoever the composer said would see them and at
 * the place chosen, if any. Then offers a caption for a single one.
 */
export async function capturePhotos(visitId, uris) {
  const open = draftOf(visitId);
  const startsPrivate =
    isPrivate(open) || (open.mode === 'caption' && isPrivate(open, 'note'));
  if (open.photoId) await saveCaption(visitId);
  const before = draftOf(visitId);
  const ids = await addPhotos(visitId, uris, {
    ...placed({}, before.place),
    private: startsPrivate,
  });

  const draft = draftOf(visitId);
  // The field must not change under someone who has gone on typing.
  const isFree = ['place', 'question', 'mode', ...MODES].every(
    (key) => (draft[key] ?? null) === (before[key] ?? null)
  );
  if (!isFree || ids.length === 0) return ids.length > 0;
  // "Only me" was tapped while they were being saved.
  if (isPrivate(draft) && !isPrivate(before)) {
    for (const photoId of ids) setPrivate(photoOf({ photoId }), true);
  }
  const offersCaption = ids.length === 1 && !before.photoId;
  changeDraft(visitId, {
    ...spentChoice(draft),
    ...(offersCaption && { mode: 'caption', photoId: ids[0] }),
  });
  return true;
}

/** Saves whatever was left half-typed, a note as neutral. Resolves to whether nothing is left. */
export async function saveLeftovers(visitId) {
  await saveCaption(visitId);
  await saveImpression(visitId);
  if (draftOf(visitId).note.trim()) await saveNote(visitId, 'neutral');
  else changeDraft(visitId, NO_NOTE);

  const left = draftOf(visitId);
  const mode = MODES.find((each) => left[each].trim());
  // Text that is too long comes into the field, which says so.
  changeDraft(visitId, mode ? { mode } : BLANK);
  return !mode;
}
