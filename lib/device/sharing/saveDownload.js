import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { ApiError } from '@/lib/api/ApiError';
import { fileToShare } from './fileToShare';

/** Hands the user a file from the server. It streams to disk, however large. */
export async function saveDownload({ api, token }, path, name, mimeType) {
  const file = await File.downloadFileAsync(
    api.baseUrl + path,
    fileToShare(name),
    { headers: { Authorization: `Bearer ${token}` }, idempotent: true }
  ).catch(() => {
    throw new ApiError(0);
  });
  await shareAsync(file.uri, { mimeType });
}
