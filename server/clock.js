export const HOUR_MS = 60 * 60 * 1000;

export const now = () => new Date().toISOString();

export const fromNow = (ms) => new Date(Date.now() + ms).toISOString();

/** When an edit counts as made: as claimed, but never later than now. */
export function editTime(claimed) {
  const current = now();
  return claimed && claimed < current ? claimed : current;
}

// Servers that share a database may differ by this much.
const CLOCK_SLACK_MS = 60_000;

/** A stored time of edit. One in the future came from a wrong clock, and loses to any other. */
export const believed = (stored) =>
  stored > fromNow(CLOCK_SLACK_MS) ? '' : stored;
