import { forbidden, notPossible } from '../errors.js';
import { fileNamesOf } from './images.js';

const PURGED_AT_ONCE = 16;

export const findMedia = (db, key) =>
  db
    .selectFrom('media')
    .selectAll()
    .where('key', '=', key)
    .where('state', '!=', 'deleted')
    .executeTakeFirst();

/** Ties an upload to the one record that shows it. */
export async function attachMedia(account, user, key, recordType, recordId) {
  const media = await findMedia(account.db, key);
  if (media && media.uploaderId !== user.id) {
    throw forbidden('Only its uploader can attach a photo.');
  }
  const { numUpdatedRows } = await account.db
    .updateTable('media')
    .set({ state: 'attached', ownerId: account.owner.id, recordType, recordId })
    .where('key', '=', key)
    .where('state', '=', 'uploaded')
    .executeTakeFirst();
  if (Number(numUpdatedRows) === 0) {
    // The app answers this code by uploading its copy again.
    throw notPossible('The server does not have this photo.', 'media_missing');
  }
}

/** Removes the files, then the rows, so that a crash leaves no file unlisted. */
export async function purgeMedia({ db, media }, keys) {
  for (let start = 0; start < keys.length; start += PURGED_AT_ONCE) {
    const batch = keys.slice(start, start + PURGED_AT_ONCE);
    const names = batch.flatMap(fileNamesOf);
    await Promise.all(names.map((name) => media.remove(name)));
    await db.deleteFrom('media').where('key', 'in', batch).execute();
  }
}

/** Hides these photos at once, and removes their files after the commit. */
export async function releaseMedia(account, maybeKeys) {
  const keys = maybeKeys.filter(Boolean);
  if (keys.length === 0) return;
  await account.db
    .updateTable('media')
    .set({ state: 'deleted' })
    .where('key', 'in', keys)
    .execute();
  account.afterCommit.push((services) => purgeMedia(services, keys));
}
