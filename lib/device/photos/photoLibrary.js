import { launchImageLibraryAsync } from 'expo-image-picker';

/**
 * Opens the system's picker, which needs no permission. Resolves to the uris
 * of the chosen pictures, and to none if the user backs out.
 */
export async function pickPhotos({ multiple = false } = {}) {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: multiple,
    orderedSelection: true,
  });
  return assets?.map(({ uri }) => uri) ?? [];
}
