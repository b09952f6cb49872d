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

/** Takes `{id, visitId, kind, text?, tag?, category?, dealBreaker?, private?, createdAt?, photo?}`. */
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
      },
    },
    changes: [{ type: 'entry', id, record: entry }],
  };
}

/** Give only the fields that changed, so that edits from two devices merge. */
export function editEntry({ id, visitId, ...fields }, context) {
  const { body, change } = recordEdit('entry', id, fields, context);
  return {
    ...aboutEntry(id, visitId, context),
    label: 'Edited entry',
    text: fields.text,
    request: { method: 'PATCH', path: entryPath(visitId, id), body },
    changes: [change],
  };
}

export const deleteEntry = ({ id, visitId }, context) => ({
  ...aboutEntry(id, visitId, context),
  label: 'Deleted entry',
  ...deletion(entryPath(visitId, id), [{ type: 'entry', id }], context),
});
