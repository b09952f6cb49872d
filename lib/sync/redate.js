// Brings back to the present what was written while the device's clock ran ahead.

const DOUBT_AFTER_MS = 60 * 60 * 1000;

const timeOf = ({ at }) => Date.parse(at);

/** Moves the times in an item that the wrong clock gave: those after `boundary`. */
const moved = (item, byMs, boundary) =>
  JSON.parse(JSON.stringify(item), (key, value) => {
    const isTime = typeof value === 'string' && /^at$|At$/.test(key);
    return isTime && Date.parse(value) > boundary
      ? new Date(Date.parse(value) + byMs).toISOString()
      : value;
  });

/** Before these are sent, the server is asked the time. It takes one request. */
export async function redateOutbox({ api, replica, clock }) {
  const findAhead = () => {
    const limit = clock.reading().heardAt + DOUBT_AFTER_MS;
    return replica
      .items()
      .filter((item) => item.status !== 'sent' && timeOf(item) > limit);
  };
  if (findAhead().length === 0) return;
  await api.get('/config');

  const ahead = findAhead();
  if (ahead.length === 0) return;
  const { offset, heardAt: now } = clock.reading();
  const last = ahead.at(-1);
  // All move alike, so a visit keeps its length. Where the clock was put right
  // by hand, its error is unknown, and the last item counts as made just now.
  const error = offset - (last.clock?.offset ?? offset);
  const shift = Math.min(error, now - timeOf(last));

  const others = replica.items().filter((item) => !ahead.includes(item));
  const before = others.filter(({ id }) => id < ahead[0].id);
  let earliest = Math.max(0, ...before.map(timeOf));
  for (const item of ahead) {
    const time = timeOf(item);
    const lastContact = Math.min(item.clock?.heardAt ?? 0, now);
    earliest = Math.max(earliest + 1, lastContact + 1, time + shift);
    const { at, request, changes } = moved(
      item,
      Math.min(earliest, now + ahead.length) - time,
      (time + now) / 2
    );
    await replica.update(item.id, { at, request, changes });
  }
}
