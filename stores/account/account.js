import { create } from 'zustand';
import { ON_DEVICE, SECRETS } from '@/constants/StoredKeys';
import { createApi } from '@/lib/api/createApi';
import { SERVER_URL } from '@/lib/api/serverUrl';
import { readSecret, writeSecret } from '@/lib/device/storage/secrets';
import { deviceDatabase } from '@/lib/deviceDatabase';
import { setPreference } from '@/stores/preferences';
import { offerUpgrade } from '@/stores/premium/upgrade';
import { closeRecords, openRecords, workspace } from '@/stores/records';
import { revoke } from './revocations';

/** `recoveryCode` stays until the user says that they have saved it. */
export const useAccount = create(() => ({ user: null, recoveryCode: null }));

export const publicApi = createApi({ baseUrl: SERVER_URL });

async function storeUser(value) {
  const database = await deviceDatabase();
  await database.commit([
    { collection: ON_DEVICE.account, key: 'user', value },
  ]);
}

async function enter({ user, token, recoveryCode = null }) {
  await openRecords(
    { user, token },
    { onUnauthorized: expire, onHeld: ({ limit }) => offerUpgrade(limit) }
  );
  useAccount.setState({ user, recoveryCode });
}

/** Signs out on this device. The outbox stays, for the same account's return. */
async function leave({ erase = false } = {}) {
  const isDemo = useAccount.getState().user?.isDemo;
  useAccount.setState({ user: null, recoveryCode: null });
  await Promise.all([
    closeRecords({ erase: erase || isDemo }),
    writeSecret(SECRETS.token, null),
    writeSecret(SECRETS.recoveryCode, null),
    storeUser(undefined),
  ]);
}

let deletion = null;

/** Erases the account from this device once the server has deleted it. */
export async function eraseAfter(request) {
  deletion = request.then(() => leave({ erase: true }));
  await deletion.finally(() => (deletion = null));
}

async function expire() {
  // The token dies before a deletion is answered. Leaving now would erase nothing.
  await deletion?.catch(() => {});
  if (!workspace()) return;
  // Stored before the token goes: the user may not look until the next launch.
  await setPreference('wasSignedOutByServer', true);
  if (workspace()) await leave();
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
  else await revoke(token).then(leave);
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
  await setPreference('wasSignedOutByServer', false);
  await enter(session);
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
}

export async function signOut() {
  await Promise.all([revoke(workspace().token), leave()]);
}
