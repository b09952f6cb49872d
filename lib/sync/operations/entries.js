import { SOLE_ID, TYPES } from '@/core/recordTypes';
import { marksOfWords } from '@/core/textVersions';
import { newEntry } from '@/core/visits/entries';
import { deletion, recordEdit } from './texts';

const LABEL_BY_KIND = {
  note: 'Note',
  photo: 'Photo',
  impression: 'Impression',
};

const entryPath = (visitId, id) => `/visits/${visitId}/entries/${id}`;

function aboutEntry(id, visitId, { user, records }) {
  const { collegeId, studentId } = records.visit[visitId] ?? {};
  // A parent's outbox outlives the link, so it must not say where a student was.
  const whose = user.role === 'parent' ? { studentId } : { collegeId };
  return { subject: id, parent: visitId, ...whose };
}

/** Takes `{id, visitId, kind, photo?}`, and any other fields that newEntry does. */
export function addEntry({ visitId, ...fields }, context) {
  const { user, at } = context;
  const entry = newEntry(fields, { visitId, author: user, at });
  const { id, kind, text, tag, category, createdAt } = entry;
  return {
    ...aboutEntry(id, visitId, context),
    label: LABEL_BY_KIND[kind],
    text,
    creates: true,
    photoField: kind === 'photo' ? 'mediaKey' : undefined,
    request: {
      method: 'POST',
      path: `/visits/${visitId}/entries`,
      body: {
        id,
        kind,
        text,
        tag,
        category,
        createdAt,
        dealBreaker: entry.dealBreaker,
        private: entry.private,
        place: entry.place,
        answerTo: entry.answerTo,
        asked: entry.asked,
      },
    },
    changes: [{ type: 'entry', id, record: entry }],
  };
}

/**
 * Give only the fields that changed, so that edits from two devices merge. An
 * edit of a private entry says so, in case another device has shared it since.
 * Sharing one names the words that were seen, so that it shows no others.
 */
export function editEntry({ id, visitId, ...given }, context) {
  const shown = context.records.entry[id];
  const fields = { ...(shown?.private && { private: true }), ...given };
  const { body, change } = recordEdit('entry', id, fields, context);
  if (given.private === false) body.seen = marksOfWords(id, shown);
  return {
    ...aboutEntry(id, visitId, context),
    label: 'Edited entry',
    text: fields.text,
    hides: given.private || undefined,
    request: { method: 'PATCH', path: entryPath(visitId, id), body },
    changes: [change],
  };
}

export const deleteEntry = ({ id, visitId }, context) => ({
  ...aboutEntry(id, visitId, context),
  label: 'Deleted entry',
  ...deletion(entryPath(visitId, id), [{ type: 'entry', id }], context),
});

/** Takes `{startsPrivate}`. */
export const setNoteSettings = (fields, { at }) => ({
  label: 'Who sees new notes',
  subject: 'noteSettings',
  request: {
    method: 'PATCH',
    path: '/note-settings',
    body: { ...fields, updatedAt: at },
  },
  changes: [
    {
      type: 'noteSettings',
      id: SOLE_ID,
      fields,
      blank: TYPES.noteSettings.blank,
    },
  ],
});
