import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { ApiError } from '@/lib/api/ApiError';

/** Hands the user a file from the server. It streams to disk, however large. */
export async function saveDownload({ api, token }, path, name, mimeType) {
  const file = await File.downloadFileAsync(
    api.baseUrl + path,
    new File(Paths.cache, name),
    { headers: { Authorization: `Bearer ${token}` }, idempotent: true }
  ).catch(() => {
    throw new ApiError(0);
  });
  await shareAsync(file.uri, { mimeType });
}

/** Removes the app's own copy, which another app may read until then. */
export function forgetDownload(name) {
  const file = new File(Paths.cache, name);
  if (file.exists) file.delete();
}
