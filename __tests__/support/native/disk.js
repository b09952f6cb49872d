import { randomUUID } from 'node:crypto';
import { mkdirSync, mkdtempSync, readdirSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** The stand-in phone's storage. A test may point `root` elsewhere. */
export const disk = {
  root: mkdtempSync(join(tmpdir(), 'visit-tracker-phone-')),
};

/** Writes a picture where an Expo module would, and returns its uri. */
export function cachePicture(folder, bytes) {
  const path = join(disk.root, 'cache', folder);
  mkdirSync(path, { recursive: true });
  const file = join(path, `${randomUUID()}.jpg`);
  writeFileSync(file, bytes);
  return `file://${file}`;
}

export const cachedFiles = () =>
  readdirSync(join(disk.root, 'cache'), {
    recursive: true,
    withFileTypes: true,
  })
    .filter((entry) => entry.isFile())
    .map(({ name }) => name);
