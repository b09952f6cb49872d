// Server and device trade records as changes, `{type, id, seq, record}`, in which
// a `record` of null is a deletion. Each type is described in recordTypes.js.
import { SHARE_SWITCH, SOLE_ID, TYPES } from './recordTypes.js';

export const RECORD_TYPES = Object.keys(TYPES);

const typesWith = (trait) => RECORD_TYPES.filter((type) => TYPES[type][trait]);

/** Records that belong to a visit, and go when it does. */
export const VISIT_PART_TYPES = RECORD_TYPES.filter(
  (type) => TYPES[type].partOf === 'visit'
);

/** Records that belong to a category, and go when it does. */
export const CATEGORY_PART_TYPES = RECORD_TYPES.filter((type) =>
  TYPES[type].key?.includes('category')
);

export const PHOTO_TYPES = typesWith('photo');

/** Records that the share switch shows and hides. */
export const SWITCHED_TYPES = typesWith('whileShared');

export const textFieldsOf = (type) => TYPES[type].texts ?? [];

/** The media key of a row's or a change's photo, if it has one. */
export const photoKeyOf = ({ type, record }) => record?.[TYPES[type].photo];

/** The id that a record must be filed under. */
export function idOf(type, record) {
  const { key } = TYPES[type];
  if (!key) return record.id;
  return key.map((field) => record[field]).join(':') || SOLE_ID;
}

export const isSwitchedOn = (switchRecord) =>
  Boolean(switchRecord?.[SHARE_SWITCH.field]);

/** Which parents read this record: EVERY_PARENT, one parent's id, or null. */
export function audienceOf({ type, record }, isSharing) {
  const { audience, whileShared } = TYPES[type];
  if (!record || !audience || (whileShared && !isSharing)) return null;
  return audience(record);
}

export const visitPartId = (visitId, part) => `${visitId}:${part}`;

/** Records by type, then by id: the shape that every rule and screen reads. */
export function indexRecords(changes = []) {
  const records = Object.fromEntries(RECORD_TYPES.map((type) => [type, {}]));
  for (const { type, id, record } of changes) {
    if (record) records[type][id] = record;
  }
  return records;
}

/**
 * Stars by category as changes. Null is "Didn't see", which clears any stars.
 * Stars clear that mark from those of the visit's `unseen` records that they meet.
 */
export const ratingChanges = (visitId, ratings, unseen = {}) =>
  Object.entries(ratings).flatMap(([category, stars]) => {
    const id = visitPartId(visitId, category);
    const part = { visitId, category };
    const rating = { type: 'rating', id, record: stars && { ...part, stars } };
    const mark = { type: 'unseen', id, record: stars ? null : part };
    return stars && !unseen[id] ? [rating] : [rating, mark];
  });

/** Those of `fields` that differ from the record's, or null if none does. */
export function changedFields(record, fields) {
  const changed = Object.entries(fields).filter(
    ([name, value]) => value !== record[name]
  );
  return changed.length > 0 ? Object.fromEntries(changed) : null;
}
