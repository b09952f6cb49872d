export const now = () => new Date().toISOString();

/** When an edit counts as made: as claimed, but never later than now. */
export function editTime(claimed) {
  const current = now();
  return claimed && claimed < current ? claimed : current;
}
