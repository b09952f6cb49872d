// The cache outlives a photo's deletion and an account's, so nothing is left in it.
import { Directory, File, Paths } from 'expo-file-system';

const SHARED = 'Shared';
// Where expo-camera, expo-image-picker and expo-image-manipulator write.
const FOLDERS = ['Camera', 'ImagePicker', 'ImageManipulator', SHARED];

export function removeTemporary(entry) {
  try {
    if (entry.exists) entry.delete();
  } catch (error) {
    // The next clearing gets it, and whatever was being saved is not held up.
    console.warn(error);
  }
}

/** A place for a file that another app may read until the next clearing. */
export function fileToShare(name) {
  const folder = new Directory(Paths.cache, SHARED);
  folder.create({ intermediates: true, idempotent: true });
  return new File(folder, name);
}

export function clearTemporaryFiles() {
  for (const name of FOLDERS) removeTemporary(new Directory(Paths.cache, name));
}
