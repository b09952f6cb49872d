import { launchImageLibraryAsync } from 'expo-image-picker';
import { readTimeTags } from './timeTags';

const tagsByUri = new Map();

/** The EXIF tags that say when a picture from the library was taken. A camera's has none. */
export const timeTagsOf = (uri) => tagsByUri.get(uri);

/**
 * Opens the system's picker, which needs no permission. Resolves to the uris
 * of the chosen pictures, and to none if the user backs out.
 */
export async function pickPhotos({ multiple = false } = {}) {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: multiple,
    orderedSelection: true,
    exif: true,
  });
  for (const asset of assets ?? []) {
    tagsByUri.set(asset.uri, await readTimeTags(asset));
  }
  return assets?.map(({ uri }) => uri) ?? [];
}
