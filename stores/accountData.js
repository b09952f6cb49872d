import { forgetDownload, saveDownload } from '@/lib/device/saveDownload';
import { eraseAfter, updateUser } from './account';
import { showToast } from './messages';
import { workspace } from './records';

const EXPORT_NAME = 'college-visits.zip';
// The server answers only once it has removed every photo.
const DELETION_TIMEOUT_MS = 5 * 60_000;

export async function rename(fields) {
  const { displayName } = await workspace().api.patch('/me', fields);
  await updateUser({ displayName });
}

export async function exportAccount() {
  const opened = workspace();
  // The server builds the zip, so what is waiting here goes up first.
  await opened.sync();
  await saveDownload(opened, '/me/export', EXPORT_NAME, 'application/zip');
}

export async function deleteAccount() {
  await eraseAfter(
    workspace().api.send({
      method: 'DELETE',
      url: '/me',
      timeout: DELETION_TIMEOUT_MS,
    })
  );
  forgetDownload(EXPORT_NAME);
  showToast('Your account and everything in it have been deleted.');
}
