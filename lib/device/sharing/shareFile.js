import { shareAsync } from 'expo-sharing';
import { fileToShare } from './fileToShare';

/** Hands the user a file. `content` is text or a Uint8Array. */
export async function shareFile(name, content, mimeType) {
  const file = fileToShare(name);
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}
