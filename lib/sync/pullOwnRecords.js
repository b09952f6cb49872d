import { mediaKeyOf } from './photos';

const TYPES_WITH_PHOTOS = ['entry', 'contact'];

/** Brings a student's device up to date, a page at a time. */
export async function pullOwnRecords({ api, database, replica, photos }) {
  let page = { cursor: await database.read('sync', 'cursor'), more: true };
  while (page.more) {
    page = await api.get('/sync', { params: { cursor: page.cursor } });
    if (page.changes.length === 0) return;
    for (const { type, id, record } of page.changes) {
      if (!record && TYPES_WITH_PHOTOS.includes(type)) await photos.remove(id);
    }
    await replica.receive(page.changes, [
      { collection: 'sync', key: 'cursor', value: page.cursor },
    ]);
  }
}

/** Downloads the photos that other devices added, so that they open offline. */
export function createPhotoFetcher({ replica, photos, mayContinue }) {
  const fetched = new Set();

  return async function fetchMissingPhotos() {
    const missing = TYPES_WITH_PHOTOS.flatMap((type) =>
      Object.values(replica.records()[type])
    ).filter((record) => mediaKeyOf(record) && !fetched.has(record.id));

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
