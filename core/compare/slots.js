export const MOST_COMPARED = 4;
export const FEWEST_COMPARED = 2;

/** `ranWith` holds the colleges of the last press of Compare. */
export const NO_COMPARISON = { collegeIds: [], ranWith: [] };

/** The comparison with one more college, or null if it has no room. */
export function withCollege(comparison, collegeId) {
  const { collegeIds } = comparison;
  if (collegeIds.includes(collegeId)) return comparison;
  if (collegeIds.length >= MOST_COMPARED) return null;
  return { ...comparison, collegeIds: [...collegeIds, collegeId] };
}

export const withoutCollege = (comparison, collegeId) => ({
  ...comparison,
  collegeIds: comparison.collegeIds.filter((id) => id !== collegeId),
});

export const canRun = ({ collegeIds }) => collegeIds.length >= FEWEST_COMPARED;

export const afterRun = ({ collegeIds }) => ({
  collegeIds,
  ranWith: collegeIds,
});

/** Whether the slots hold just the colleges that were last compared, in any order. */
export const hasResult = (comparison) =>
  canRun(comparison) &&
  comparison.ranWith.length === comparison.collegeIds.length &&
  comparison.collegeIds.every((id) => comparison.ranWith.includes(id));
