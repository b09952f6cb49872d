import {
  forgetDownload,
  saveDownload,
} from '@/lib/device/sharing/saveDownload';
import { workspace } from '@/stores/records';
import { showToast } from '@/stores/ui/messages';
import { eraseAfter, updateUser } from './account';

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
