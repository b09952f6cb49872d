import { PHOTO_TYPES } from '@/core/records';
import { mediaKeyOf } from './photos';

/** Downloads the photos that other devices added, so that they open offline. */
export function createPhotoFetcher({ replica, photos, mayContinue }) {
  const fetched = new Set();
  let wasKept;

  return async function fetchMissingPhotos() {
    // One listing spares each launch a look-up of every photo.
    wasKept ??= await photos.listKept();
    const missing = PHOTO_TYPES.flatMap((type) =>
      Object.values(replica.records()[type])
    ).filter(
      (record) =>
        mediaKeyOf(record) && !fetched.has(record.id) && !wasKept(record)
    );

    for (const size of ['thumbnail', 'full']) {
      for (const record of missing) {
        if (!mayContinue()) return;
        await photos.uri(record, size).catch((error) => {
          if (error.status !== 404) throw error;
        });
        if (size === 'full') fetched.add(record.id);
      }
    }
  };
}
