// The cache outlives a photo's deletion and an account's, so nothing is left in it.
import { Directory, File, Paths } from 'expo-file-system';
import { SHARED_FOLDER } from '@/lib/device/sharing/fileToShare';

// Where expo-camera, expo-image-picker and expo-image-manipulator write.
const PICTURE_FOLDERS = ['Camera', 'ImagePicker', 'ImageManipulator'];

function remove(entry) {
  try {
    if (entry.exists) entry.delete();
  } catch (error) {
    // The next clearing gets it, and whatever was being saved is not held up.
    console.warn(error);
  }
}

/** Removes a picture that the camera, the library's picker or an edit made for us. */
export const discardPicture = (uri) => remove(new File(uri));

export function clearTemporaryFiles() {
  for (const name of [...PICTURE_FOLDERS, SHARED_FOLDER]) {
    remove(new Directory(Paths.cache, name));
  }
}
