import { randomUUID } from 'node:crypto';
import { open, readFile } from 'node:fs/promises';
import { now } from '../clock.js';
import { migrate, rebuildAt } from '../db/migrate.js';
import { checkMediaStore } from '../media/checkStore.js';
import { fileNamesOf } from '../media/images.js';
import { folderStore } from '../media/stores.js';
import {
  lineToRow,
  listTables,
  manifestPath,
  mediaPath,
  photoKeys,
  tablePath,
} from './format.js';

const ROWS_PER_INSERT = 200;

const damaged = (what) =>
  new Error(`The backup is damaged: ${what}. Nothing was restored.`);

async function readManifest(folder) {
  try {
    return JSON.parse(await readFile(manifestPath(folder), 'utf8'));
  } catch {
    throw new Error(
      `${folder} is not a finished backup: it has no readable manifest.json.`
    );
  }
}

async function* readRows(folder, table) {
  try {
    const file = await open(tablePath(folder, table));
    for await (const line of file.readLines()) yield lineToRow(line);
  } catch {
    throw damaged(`its ${table} table cannot be read`);
  }
}

async function loadTable(db, folder, table, expected) {
  const batch = [];
  const insert = () => db.insertInto(table).values(batch.splice(0)).execute();
  let count = 0;
  for await (const row of readRows(folder, table)) {
    count += 1;
    if (batch.push(row) === ROWS_PER_INSERT) await insert();
  }
  if (batch.length > 0) await insert();
  if (count !== expected)
    throw damaged(`its ${table} table has ${count} of ${expected} rows`);
}

async function copyPhotos(media, folder, files) {
  const copies = folderStore(mediaPath(folder));
  for (const { name, bytes } of files) {
    const photo = await copies.get(name);
    if (photo?.length !== bytes)
      throw damaged(`${name} is missing or cut short`);
    await media.put(name, photo);
  }
}

/** Access may have been taken away since the backup, so all of it is asked for again. */
async function withdrawAccess(db) {
  await db
    .updateTable('links')
    .set({ state: 'pending' })
    .where('state', '=', 'active')
    .execute();
  // The new epoch makes every phone compare its records with the server's.
  await db
    .updateTable('users')
    .set({ syncEpoch: randomUUID(), restoredAt: now() })
    .execute();
  // The backup holds no file for these. Phones upload them again.
  await db.deleteFrom('media').where('state', '!=', 'attached').execute();
}

/** Loads a backup, from either database, into an installation with no accounts. */
export async function restore({ config, db, media }, folder) {
  const { migration, rows, files } = await readManifest(folder);
  if (await db.selectFrom('users').select('id').limit(1).executeTakeFirst()) {
    throw new Error(
      'This installation already has accounts. Restore into a new DATA_DIR or an empty database, so that nothing is overwritten.'
    );
  }

  await checkMediaStore({ config, media });
  await rebuildAt(db, migration, await listTables(db));
  await copyPhotos(media, folder, files);
  await db.transaction().execute(async (transaction) => {
    for (const [table, count] of Object.entries(rows)) {
      await loadTable(transaction, folder, table, count);
    }
    await withdrawAccess(transaction);
  });
  await migrate(db);
  const copied = new Set(files.map(({ name }) => name));
  const keys = await photoKeys(db);
  const photos = keys.filter((key) =>
    fileNamesOf(key).every((name) => copied.has(name))
  ).length;
  return { accounts: rows.users, photos, lost: keys.length - photos };
}
