import { create } from 'zustand';
import { ON_DEVICE, SECRETS } from '@/constants/StoredKeys';
import { publicApi } from '@/lib/api/publicApi';
import { readSecret, writeSecret } from '@/lib/device/storage/secrets';
import { clearTemporaryFiles } from '@/lib/device/storage/temporaryFiles';
import { deviceDatabase } from '@/lib/deviceDatabase';
import { setPreference } from '@/stores/preferences';
import { offerUpgrade } from '@/stores/premium/upgrade';
import { closeRecords, openRecords, workspace } from '@/stores/records';
import { leaveCopy, offerLostCopy, reclaimCopy } from './leftCopies';
import { revoke } from './revocations';

/** `recoveryCode` stays until the user says that they have saved it. */
export const useAccount = create(() => ({ user: null, recoveryCode: null }));

async function storeUser(value) {
  const database = await deviceDatabase();
  await database.commit([
    { collection: ON_DEVICE.account, key: 'user', value },
  ]);
}

async function enter({ user, token, recoveryCode = null }) {
  // Whatever the app was last closed in the middle of.
  clearTemporaryFiles();
  await openRecords(
    { user, token },
    { onUnauthorized: expire, onHeld: ({ limit }) => offerUpgrade(limit) }
  );
  useAccount.setState({ user, recoveryCode });
}

/** Signs out on this device. `keeps` is 'nothing', 'unsent' or 'everything'. */
async function leave(keeps = 'nothing') {
  const { user } = useAccount.getState();
  const erase = keeps === 'nothing' || Boolean(user?.isDemo);
  useAccount.setState({ user: null, recoveryCode: null });
  clearTemporaryFiles();
  const leaving = Promise.all([
    closeRecords({ erase }),
    writeSecret(SECRETS.token, null),
    writeSecret(SECRETS.recoveryCode, null),
    storeUser(undefined),
  ]);
  await (erase ? leaving : leaveCopy(user, keeps, leaving));
}

let deletion = null;

/** Erases the account from this device once the server has deleted it. Resolves as `request` does. */
export function eraseAfter(request) {
  deletion = request.then((outcome) => leave().then(() => outcome));
  return deletion.finally(() => (deletion = null));
}

async function expire() {
  // The token dies before a deletion is answered.
  await deletion?.catch(() => {});
  // A restored server may lack what it once confirmed, so nothing goes until it has been asked.
  if (workspace()) await leave('everything');
}

/** Another browser tab has changed the user, signed out, or signed in as someone else. */
function followOtherTab([{ value: user }]) {
  if (user?.id === useAccount.getState().user?.id) {
    return useAccount.setState({ user: user ?? null });
  }
  useAccount.setState({ user: null, recoveryCode: null });
  return closeRecords();
}

/** Opens the account that was signed in last, with no need of a network. */
export async function resumeAccount() {
  const database = await deviceDatabase();
  database.watch(ON_DEVICE.account, followOtherTab);
  const [user, token, recoveryCode] = await Promise.all([
    database.read(ON_DEVICE.account, 'user'),
    readSecret(SECRETS.token),
    readSecret(SECRETS.recoveryCode),
  ]);
  if (!token) return;
  if (user) await enter({ user, token, recoveryCode });
  // An iPhone's keychain outlives the app, so this is from before a reinstall.
  else await revoke(token).then(() => leave());
}

/** Posts to one of the /auth routes, and opens the account that it returns. */
export async function signInThrough(path, body) {
  const session = await publicApi.post(path, body);
  // The token goes last and is cleared first, so it never pairs with another user.
  await writeSecret(SECRETS.token, null);
  await storeUser(session.user);
  await writeSecret(SECRETS.recoveryCode, session.recoveryCode);
  await writeSecret(SECRETS.token, session.token);
  await setPreference('hasSignedIn', true);
  await setPreference('wasPasswordReset', path === '/auth/recover');
  await reclaimCopy(session.user);
  await enter(session);
  if (!session.recoveryCode) offerLostCopy();
}

export async function updateUser(fields) {
  const { user: before } = useAccount.getState();
  if (!before) return;
  const user = { ...before, ...fields };
  useAccount.setState({ user });
  await storeUser(user);
}

export async function dismissRecoveryCode() {
  useAccount.setState({ recoveryCode: null });
  await writeSecret(SECRETS.recoveryCode, null);
  offerLostCopy();
}

/** Erases the account from this device, but for its unsent items and drafts if `keepsUnsent`. */
export async function signOut({ keepsUnsent } = {}) {
  const keeps = keepsUnsent ? 'unsent' : 'nothing';
  await Promise.all([revoke(workspace().token), leave(keeps)]);
}
