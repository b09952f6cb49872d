import { Directory, File, Paths } from 'expo-file-system';

export const SHARED_FOLDER = 'Shared';

/** A place for a file that another app may read until temporary files are next cleared. */
export function fileToShare(name) {
  const folder = new Directory(Paths.cache, SHARED_FOLDER);
  folder.create({ intermediates: true, idempotent: true });
  return new File(folder, name);
}
