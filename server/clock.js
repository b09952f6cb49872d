export const HOUR_MS = 60 * 60 * 1000;

export const fromNow = (ms) => new Date(Date.now() + ms).toISOString();

export const now = () => fromNow(0);

/** When an edit counts as made: as claimed, but never later than now. */
export function editTime(claimed) {
  const current = now();
  return claimed && claimed < current ? claimed : current;
}

/** A request's body as the `fields` to set, and the `edit` that AccountWriter takes. */
export const splitEdit = ({ updatedAt, base, editId, ...fields }) => ({
  fields,
  edit: { at: editTime(updatedAt), base, editId },
});

/** Whether only a wrong clock could have given a visit or an entry this time. */
export const isFarAhead = (time) => time > fromNow(24 * HOUR_MS);

// Servers that share a database may differ by this much.
const CLOCK_SLACK_MS = 60_000;

/** A stored time of edit. One in the future came from a wrong clock, and loses to any other. */
export const believed = (stored) =>
  stored > fromNow(CLOCK_SLACK_MS) ? '' : stored;
