import { forgetDownload, saveDownload } from '@/lib/device/saveDownload';
import { eraseAfter, updateUser } from './account';
import { showToast } from './messages';
import { workspace } from './records';

const EXPORT_NAME = 'college-visits.zip';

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
  await eraseAfter(workspace().api.delete('/me'));
  forgetDownload(EXPORT_NAME);
  showToast('Your account and everything in it have been deleted.');
}
