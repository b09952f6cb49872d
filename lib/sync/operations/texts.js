import { textFieldsOf } from '@/core/records';
import { marksOfWords } from '@/core/textVersions';

/**
 * An edit of one record: the `body` to send, and its `change` on screen. A typed
 * field goes with the text that it started from: the one in `base`, which a
 * draft or an open form should give, or else the one that the device shows.
 */
export function recordEdit(type, id, { base: given, ...fields }, context) {
  const { at, editId, records } = context;
  const baseOf = (field) =>
    given?.[field] === undefined ? records[type][id]?.[field] : given[field];
  const bases = textFieldsOf(type)
    .filter((field) => fields[field] !== undefined)
    .map((field) => [field, baseOf(field) ?? '']);
  const typed = bases.length > 0 && { base: Object.fromEntries(bases), editId };
  return {
    body: { ...fields, ...typed, updatedAt: at },
    change: { type, id, fields, ...typed },
  };
}

/** The request and changes that delete these `{type, id}`, and no words but those shown. */
export const deletion = (path, doomed, { records }) => ({
  request: {
    method: 'DELETE',
    path,
    body: {
      seen: doomed.flatMap(({ type, id }) =>
        textFieldsOf(type).length > 0 ? marksOfWords(id, records[type][id]) : []
      ),
    },
  },
  changes: doomed.map(({ type, id }) => ({ type, id, record: null })),
});
