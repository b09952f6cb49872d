import { IN_ACCOUNT } from '@/constants/StoredKeys';

const TOLERANCE_MS = 1000;
// Replies can overtake one another by this much. More is a clock being put back.
const OVERTAKING_MS = 60_000;

/** The device's time, corrected by the server's. The correction is kept. */
export async function openClock(database, deviceNow = Date.now) {
  const collection = IN_ACCOUNT.sync;
  const stored = await database.readAll(collection);
  let { clockOffset: offset = 0, heardAt = 0 } = stored;
  const now = () => deviceNow() + offset;

  const save = () =>
    database
      .commit([
        { collection, key: 'clockOffset', value: offset },
        { collection, key: 'heardAt', value: heardAt },
      ])
      // Unsaved, both are measured again from the next reply.
      .catch(() => {});

  return {
    now,
    save,
    /** The correction, and the server's time at its last reply. */
    reading: () => ({ offset, heardAt }),
    /** A true clock puts the server's time between the request and its reply. */
    correct(serverTime, sentAt) {
      if (serverTime > heardAt || serverTime < heardAt - OVERTAKING_MS) {
        heardAt = serverTime;
      }
      const isPlausible =
        serverTime >= sentAt - TOLERANCE_MS &&
        serverTime <= now() + TOLERANCE_MS;
      if (isPlausible) return;
      offset = serverTime - deviceNow();
      save();
    },
  };
}
