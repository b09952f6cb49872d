import { File } from 'expo-file-system';
import { removeTemporary } from '@/lib/device/storage/temporaryFiles';

/** Removes a picture that the camera, the library's picker or an edit made for us. */
export const discardPicture = (uri) => removeTemporary(new File(uri));
