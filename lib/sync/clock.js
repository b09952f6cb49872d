import { IN_ACCOUNT } from '@/constants/StoredKeys';

const TOLERANCE_MS = 1000;

/** The device's time, corrected by the server's. The correction is kept. */
export async function openClock(database, deviceNow = Date.now) {
  let offset = (await database.read(IN_ACCOUNT.sync, 'clockOffset')) ?? 0;
  const now = () => deviceNow() + offset;

  return {
    now,
    /** A true clock puts the server's time between the request and its reply. */
    correct(serverTime, sentAt) {
      const isPlausible =
        serverTime >= sentAt - TOLERANCE_MS &&
        serverTime <= now() + TOLERANCE_MS;
      if (isPlausible) return;
      offset = serverTime - deviceNow();
      database
        .commit([
          { collection: IN_ACCOUNT.sync, key: 'clockOffset', value: offset },
        ])
        // Unsaved, it is measured again from the next reply.
        .catch(() => {});
    },
  };
}
