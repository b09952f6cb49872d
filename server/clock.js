export const HOUR_MS = 60 * 60 * 1000;

export const now = () => new Date().toISOString();

export const fromNow = (ms) => new Date(Date.now() + ms).toISOString();

/** When an edit counts as made: as claimed, but never later than now. */
export function editTime(claimed) {
  const current = now();
  return claimed && claimed < current ? claimed : current;
}
