/**
 * Everything that a student stores is a record of one of these types. Server
 * and device trade them as changes, `{type, id, seq, record}`, in which a
 * `record` of null is a deletion.
 */
export const RECORD_TYPES = [
  'listEntry', // id: the college's
  'weight', // id: the category's
  'visit',
  'entry',
  'rating', // id: visitPartId(visit, category)
  'reflection', // id: visitPartId(visit, question)
  'contact',
  'recommendation',
];

/** Records that belong to a visit, and go when it does. */
export const VISIT_PART_TYPES = ['entry', 'rating', 'reflection'];

/** A linked parent never receives these. */
export const PRIVATE_TYPES = ['reflection', 'contact'];

/** The types that can have a photo, and the field that holds its media key. */
export const PHOTO_FIELD_BY_TYPE = {
  entry: 'mediaKey',
  contact: 'cardMediaKey',
};

export const visitPartId = (visitId, part) => `${visitId}:${part}`;

/** Records by type, then by id: the shape that every rule and screen reads. */
export function indexRecords(changes = []) {
  const records = Object.fromEntries(RECORD_TYPES.map((type) => [type, {}]));
  for (const { type, id, record } of changes) {
    if (record) records[type][id] = record;
  }
  return records;
}

/** Stars by category as changes. Null stars clear a rating. */
export const ratingChanges = (visitId, ratings) =>
  Object.entries(ratings).map(([category, stars]) => ({
    type: 'rating',
    id: visitPartId(visitId, category),
    record: stars ? { visitId, category, stars } : null,
  }));

/** Answers by question as changes. An empty answer clears it. */
export const answerChanges = (visitId, answers) =>
  Object.entries(answers).map(([questionId, answer]) => ({
    type: 'reflection',
    id: visitPartId(visitId, questionId),
    record: answer ? { visitId, questionId, answer } : null,
  }));

/** Those of `fields` that differ from the record's, or null if none does. */
export function changedFields(record, fields) {
  const changed = Object.entries(fields).filter(
    ([name, value]) => value !== record[name]
  );
  return changed.length > 0 ? Object.fromEntries(changed) : null;
}
