import { newEntry } from '@/core/visits/entries';

const LABEL_BY_KIND = {
  note: 'Note',
  photo: 'Photo',
  impression: 'Impression',
};

const aboutEntry = (id, visitId, records) => ({
  subject: id,
  parent: visitId,
  collegeId: records.visit[visitId]?.collegeId,
});

/** Takes `{id, visitId, kind, text?, tag?, category?, createdAt?, photo?}`. */
export function addEntry({ visitId, ...fields }, { user, at, records }) {
  const entry = newEntry(fields, { visitId, author: user, at });
  const { id, kind, text, tag, category, createdAt } = entry;
  return {
    ...aboutEntry(id, visitId, records),
    label: LABEL_BY_KIND[kind],
    text,
    creates: true,
    photoField: kind === 'photo' ? 'mediaKey' : undefined,
    request: {
      method: 'POST',
      path: `/visits/${visitId}/entries`,
      body: { id, kind, text, tag, category, createdAt },
    },
    changes: [{ type: 'entry', id, record: entry }],
  };
}

/** Give only the fields that changed, so that edits from two devices merge. */
export const editEntry = ({ id, visitId, ...fields }, { at, records }) => ({
  ...aboutEntry(id, visitId, records),
  label: 'Edited entry',
  text: fields.text,
  request: {
    method: 'PATCH',
    path: `/visits/${visitId}/entries/${id}`,
    body: { ...fields, updatedAt: at },
  },
  changes: [{ type: 'entry', id, fields }],
});

export const deleteEntry = ({ id, visitId }, { records }) => ({
  ...aboutEntry(id, visitId, records),
  label: 'Deleted entry',
  request: { method: 'DELETE', path: `/visits/${visitId}/entries/${id}` },
  changes: [{ type: 'entry', id, record: null }],
});
