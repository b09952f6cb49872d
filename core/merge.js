/*
 * How a record takes in an edit, or another copy of itself. Both take and return
 * a state, `{record, times}`, in which `times` say when each field was last edited.
 */
import { textFieldsOf } from './records.js';
import { TYPES } from './recordTypes.js';
import {
  editIdsOf,
  hasEditsOf,
  versionsOf,
  withEditIds,
  withTextEdit,
  withVersions,
} from './textVersions.js';

/**
 * Sets each field unless it has been edited since `at`. A text with a `base`
 * replaces that version alone, whenever it was typed.
 */
export function mergeEdit(type, state, fields, { at, base = {}, editId }) {
  if (editIdsOf(state.record).includes(editId)) return state;
  const times = { ...state.times };
  let { record } = state;
  for (const [field, value] of Object.entries(fields)) {
    if (value === undefined) continue;
    const isLater = at >= (times[field] ?? '');
    if (isLater) times[field] = at;
    if (!textFieldsOf(type).includes(field)) {
      const hides = value && field === TYPES[type].hiddenBy;
      if (isLater || hides) record = { ...record, [field]: value };
    } else if (isLater || base[field] !== undefined) {
      const from = base[field] === undefined ? record[field] : base[field];
      record = withTextEdit(record, field, { value, base: from, isLater });
      if (editId) record = withEditIds(record, [editId]);
    }
  }
  return { record, times };
}

/** A keyed record that is only text, such as an answer, goes with its last word. */
export function unlessEmptied(type, record) {
  const { key, texts } = TYPES[type];
  return key && texts?.every((field) => !record?.[field]) ? null : record;
}

/** The versions of a text that survive from two copies of its record. */
function survivingVersions(stored, copy, field, isCopyLater) {
  const [earlier, later] = isCopyLater ? [stored, copy] : [copy, stored];
  if (hasEditsOf(later, earlier)) return versionsOf(later, field);
  if (hasEditsOf(earlier, later)) return versionsOf(earlier, field);
  return [...versionsOf(later, field), ...versionsOf(earlier, field)];
}

// Which record it is, and whose, never changes.
const NEVER_EDITED = ['id', 'visitId', 'collegeId', 'kind', 'createdAt'];
const BOOKKEEPING = ['updatedAt', 'otherVersions', 'editIds'];

/** Takes in a device's whole copy of the record, last edited at `at`. */
export function mergeCopy(type, state, copy, at) {
  const { settles, texts = [], photo, author } = TYPES[type];
  const apart = [...NEVER_EDITED, ...BOOKKEEPING, ...texts, photo, author];
  const fields = Object.fromEntries(
    Object.entries(copy).filter(([field]) => !apart.includes(field))
  );
  const stored = state.record;
  let { record, times } = mergeEdit(type, state, fields, { at });

  if (settles) record = settles(record, stored, copy);
  for (const field of texts) {
    const isLater = at >= (times[field] ?? '');
    if (isLater) times = { ...times, [field]: at };
    const versions = survivingVersions(stored, copy, field, isLater);
    record = withVersions(record, field, versions);
  }
  const { hiddenBy } = TYPES[type];
  if (stored[hiddenBy]) record = { ...record, [hiddenBy]: true };
  if (!hasEditsOf(stored, copy)) {
    record = withEditIds(record, editIdsOf(copy));
  }
  return { record, times };
}
