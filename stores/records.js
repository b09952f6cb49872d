import { create } from 'zustand';
import { DATABASES, IN_ACCOUNT } from '@/constants/StoredKeys';
import { indexRecords } from '@/core/records';
import { SERVER_URL } from '@/lib/api/serverUrl';
import { newId } from '@/lib/device/newId';
import { openDatabase } from '@/lib/device/storage/database';
import { openPhotoFiles } from '@/lib/device/storage/photoFiles';
import { NOBODY } from '@/lib/family/following';
import { eraseCopy } from '@/lib/sync/storedCopy';
import { openWorkspace } from '@/lib/sync/workspace';
import { reportUnsaved } from '@/stores/ui/messages';
import { onReconnect, useConnection } from './connection';

const CLOSED = {
  records: indexRecords(),
  items: [],
  kept: {},
  followed: NOBODY,
};

/**
 * `records` are the student's, by type and then id; on a parent's device, those
 * of the student who is `followed`. `items` is the outbox. `kept` holds drafts
 * and other values that never leave this device.
 */
export const useRecords = create(() => CLOSED);

let current = null;

/** The signed-in account's api, clock, outbox, photos and replica, or null. */
export const workspace = () => current;

/** Milliseconds now, by the server's clock where the device's is wrong. */
export const currentTime = () => current?.clock.now() ?? Date.now();

function showKept(writes) {
  const changed = Object.fromEntries(writes.map((it) => [it.key, it.value]));
  useRecords.setState(({ kept }) => ({ kept: { ...kept, ...changed } }));
}

export async function openStorage(userId) {
  const database = await openDatabase(DATABASES.account(userId));
  return { database, files: openPhotoFiles(userId, database) };
}

export async function openRecords({ user, token }, listeners) {
  const { database, files } = await openStorage(user.id);
  const isOnline = () => useConnection.getState().isOnline;
  database.watch(IN_ACCOUNT.kept, showKept);
  const [, opened] = await Promise.all([
    database
      .readAll(IN_ACCOUNT.kept)
      .then((kept) => useRecords.setState({ kept })),
    openWorkspace({
      user,
      token,
      device: {
        database,
        files,
        newId,
        isOnline,
        serverUrl: SERVER_URL,
      },
      listeners: {
        ...listeners,
        onChange: useRecords.setState,
        onFollowed: (followed) => useRecords.setState({ followed }),
      },
    }),
  ]);
  current = { ...opened, user, token, files };
}

/** Syncs now and on each reconnection, until the function that it returns is called. */
export function watchSync() {
  current.sync();
  return onReconnect(current.sync);
}

/** With `erase`, also removes all that the account has on this device. */
export async function closeRecords({ erase = false } = {}) {
  const closing = current;
  if (!closing) return;
  current = null;
  closing.close();
  useRecords.setState(CLOSED);
  await (erase ? eraseCopy(closing) : closing.database.close());
}

/**
 * Applies an operation from lib/sync/operations. Resolves to false, having told
 * the user, if it could not be saved: the caller then keeps what was typed.
 */
export async function write(operation, args) {
  try {
    await current.outbox.write(operation, args);
    return true;
  } catch (error) {
    console.error(error);
    reportUnsaved();
    return false;
  }
}

/** Keeps a value for this account on this device. Undefined removes it. */
export function keep(key, value) {
  if (!current) return;
  showKept([{ key, value }]);
  current.database
    .commit([{ collection: IN_ACCOUNT.kept, key, value }])
    .catch(reportUnsaved);
}
