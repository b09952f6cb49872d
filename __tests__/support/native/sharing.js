// The part of expo-sharing that the app uses.
import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { system } from './system';

export async function shareAsync(uri, { mimeType }) {
  const bytes = readFileSync(uri.replace('file://', ''));
  system.shared.push({ name: basename(uri), mimeType, bytes });
}
