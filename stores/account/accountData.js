import { countOf } from '@/core/words';
import { saveDownload } from '@/lib/device/sharing/saveDownload';
import { workspace } from '@/stores/records';
import { showToast } from '@/stores/ui/messages';
import { eraseAfter, updateUser, useAccount } from './account';
import { askStanding, useLeftCopies } from './leftCopies';

const EXPORT_NAME = 'college-visits.zip';
// The server answers only once it has removed every photo.
const DELETION_TIMEOUT_MS = 5 * 60_000;

export async function rename(fields) {
  const { displayName } = await workspace().api.patch('/me', fields);
  await updateUser({ displayName });
}

export async function changePassword(passwords) {
  await workspace().api.post('/auth/password', passwords);
  showToast('Password changed. Any other device is signed out.');
}

export async function renewRecoveryCode(proof) {
  const reply = await workspace().api.post('/auth/recovery-code', proof);
  return reply.recoveryCode;
}

export async function signOutOthers() {
  const { signedOut } = await workspace().api.post('/auth/logout-others');
  showToast(
    signedOut > 0
      ? `Signed out of ${countOf(signedOut, 'other device')}.`
      : 'No other device was signed in.'
  );
}

export async function exportAccount() {
  const opened = workspace();
  // The server builds the zip, so what is waiting here goes up first.
  await opened.sync();
  await saveDownload(opened, '/me/export', EXPORT_NAME, 'application/zip');
}

/** Resolves to the account's standing. The reply to a deletion can be lost, so that decides. */
async function requestDeletion(accountId) {
  const failure = await workspace()
    .api.send({ method: 'DELETE', url: '/me', timeout: DELETION_TIMEOUT_MS })
    .then(
      () => null,
      (error) => error
    );
  const outcome = await askStanding({ accountId }).catch(() => ({}));
  if (failure && outcome.standing !== 'deleted') throw failure;
  return outcome;
}

export async function deleteAccount() {
  const { id } = useAccount.getState().user;
  const deletion = await eraseAfter(requestDeletion(id));
  useLeftCopies.setState({ deletion });
}
