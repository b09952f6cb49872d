// Accounts that are signed out but still have something on this device.
import { create } from 'zustand';
import { DATABASES, IN_ACCOUNT, ON_DEVICE } from '@/constants/StoredKeys';
import { publicApi } from '@/lib/api/publicApi';
import { listDatabases } from '@/lib/device/storage/database';
import { deviceDatabase } from '@/lib/deviceDatabase';
import { inTurns } from '@/lib/inTurns';
import { createRetryLoop } from '@/lib/sync/retryLoop';
import {
  adoptCopy,
  eraseCopy,
  eraseSynced,
  isCopyEmpty,
  readOwner,
} from '@/lib/sync/storedCopy';
import { onReconnect } from '@/stores/connection';
import { setPreference, usePreferences } from '@/stores/preferences';
import { openStorage, useRecords, workspace } from '@/stores/records';
import { askToConfirm, reportUnsaved, showToast } from '@/stores/ui/messages';
import { stopAll } from '@/stores/whenChanged';

/**
 * A copy is `{id, role, displayName, wasChosen, standing?, isEmpty?, isFromOldRelease?}`. `standing` is the
 * server's last word on its account. `deletion` is that on one just deleted here.
 */
export const useLeftCopies = create(() => ({ copies: [], deletion: null }));

export const askStanding = (question) =>
  publicApi.post('/auth/standing', question);

// A copy must not be thinned or erased while its account is being opened.
const inTurn = inTurns();

async function loadCopies() {
  const database = await deviceDatabase();
  const copies = Object.values(await database.readAll(ON_DEVICE.leftCopies));
  useLeftCopies.setState({ copies });
  return copies;
}

async function noteCopy(key, value) {
  const database = await deviceDatabase();
  await database.commit([{ collection: ON_DEVICE.leftCopies, key, value }]);
  await loadCopies();
}

/** Runs `work(storage)`, unless the account has signed in again meanwhile. */
const withCopy = ({ id }, work) =>
  inTurn(async () => {
    if (!(await loadCopies()).some((copy) => copy.id === id)) return undefined;
    return work(await openStorage(id));
  });

const andClose = (work) => (storage) =>
  work(storage).finally(storage.database.close);

/** Notes a copy, and once `closing` is done, thins it if it `keeps` only the 'unsent'. */
export async function leaveCopy({ id, role, displayName }, keeps, closing) {
  const copy = { id, role, displayName, wasChosen: keeps === 'unsent' };
  await inTurn(() => Promise.all([noteCopy(id, copy), closing]));
  if (copy.wasChosen) await withCopy(copy, andClose(eraseSynced));
}

async function listCopy(id, storage) {
  if (await isCopyEmpty(storage)) return;
  const owner = await readOwner(storage, id);
  await noteCopy(id, { id, ...owner, isFromOldRelease: true });
}

/** Release 0.1.0 left an account whole at sign-out, and no note of it. Resolves to true the one time that it looks. */
const listOldCopies = () =>
  inTurn(async () => {
    if (usePreferences.getState().hasListedCopies) return false;
    const database = await deviceDatabase();
    const names = await listDatabases();
    const user = await database.read(ON_DEVICE.account, 'user');
    const known = [user, ...(await loadCopies())].map((it) => it?.id);
    const prefix = DATABASES.account('');
    for (const name of names.filter((it) => it.startsWith(prefix))) {
      const id = name.slice(prefix.length);
      if (known.includes(id)) continue;
      await andClose((storage) => listCopy(id, storage))(await openStorage(id));
    }
    await setPreference('hasListedCopies', true);
    return true;
  });

/** For an account that is signing in. Notes on copies that hold nothing go too. */
export function reclaimCopy({ id }) {
  useLeftCopies.setState({ deletion: null });
  return inTurn(async () => {
    for (const copy of await loadCopies()) {
      if (copy.id === id || copy.isEmpty) await noteCopy(copy.id, undefined);
    }
  });
}

async function discard(copy, storage) {
  await eraseCopy(storage);
  await noteCopy(copy.id, undefined);
}

export async function confirmErasure(copy) {
  const agreed = await askToConfirm({
    title: 'Erase this device’s copy?',
    message: `Whatever ${copy.displayName} has only on this device will be gone for good.`,
    confirmLabel: 'Erase',
    destructive: true,
  });
  if (!agreed) return;
  await withCopy(copy, (storage) => discard(copy, storage)).catch(
    reportUnsaved
  );
}

/** Asks the server what became of the account, and erases what it is sure to hold. */
async function checkCopy(copy) {
  const cursor = await withCopy(
    copy,
    andClose(({ database }) => database.read(IN_ACCOUNT.sync, 'cursor'))
  );
  const { hasAll, ...outcome } = await askStanding({
    accountId: copy.id,
    cursor,
  });
  await withCopy(
    copy,
    andClose(async (storage) => {
      if (hasAll) await eraseSynced(storage);
      const isEmpty = await isCopyEmpty(storage);
      // Whoever signed out of their own accord needs no explanation.
      const isSettled = isEmpty && copy.isFromOldRelease;
      const checked = { ...copy, ...outcome, isEmpty };
      await noteCopy(copy.id, isSettled ? undefined : checked);
    })
  );
}

async function checkCopies() {
  for (const copy of await inTurn(loadCopies)) {
    if (copy.id !== workspace()?.user.id) await checkCopy(copy);
  }
  if (await listOldCopies()) await checkCopies();
}

/** Keeps the copies' standing current. Runs until the function that it returns is called. */
export function watchLeftCopies() {
  const checking = createRetryLoop(checkCopies);
  checking.run();
  return stopAll([onReconnect(checking.run), checking.stop]);
}

/** Whether this is what a restored server has lost, and a user in this role could take over. */
export const isLostCopy = (role) => (copy) =>
  copy.standing === 'unknown' && copy.role === role;

/** Asks, and then moves a lost account's notes into the one that is signed in. */
export async function confirmAdoption(copy) {
  const opened = workspace();
  const agreed = await askToConfirm({
    title: 'Add the notes on this device?',
    message: `They are from ${copy.displayName}’s account, which the server no longer has. They would be uploaded to the account that you are in now, with their visits, photos and ratings.`,
    confirmLabel: 'Add to this account',
    cancelLabel: 'Not now',
  });
  if (!agreed || workspace() !== opened) return;
  try {
    await withCopy(copy, async (storage) => {
      const kept = await adoptCopy(storage, copy.id, opened);
      useRecords.setState((state) => ({ kept: { ...state.kept, ...kept } }));
      await discard(copy, storage);
    });
    showToast('Added to this account.');
    opened.sync();
  } catch (error) {
    console.error(error);
    reportUnsaved();
  }
}

export function offerLostCopy() {
  const { copies } = useLeftCopies.getState();
  const lost = copies.find(isLostCopy(workspace()?.user.role));
  if (lost) confirmAdoption(lost);
}
