import { CATEGORIES } from '../../core/categories.js';
import { indexRecords, visitPartId } from '../../core/records.js';

/** Records for colleges given as `{[collegeId]: {status?, visits?: [{state?, ratings}]}}`. */
export function recordsOf(colleges) {
  const records = indexRecords();
  for (const [collegeId, { status, visits = [] }] of Object.entries(colleges)) {
    if (status) records.listEntry[collegeId] = { collegeId, status };
    visits.forEach(({ state = 'completed', ratings }, index) => {
      const visitId = `${collegeId}-${index}`;
      records.visit[visitId] = { id: visitId, collegeId, state };
      for (const [category, stars] of Object.entries(ratings)) {
        records.rating[visitPartId(visitId, category)] = {
          visitId,
          category,
          stars,
        };
      }
    });
  }
  return records;
}

/** A weight for every category, with only those named turned on. */
export const weightsOf = (enabledWeights) =>
  CATEGORIES.map(({ id: category, label }) => ({
    category,
    label,
    enabled: category in enabledWeights,
    weight: enabledWeights[category] ?? 5,
  }));
