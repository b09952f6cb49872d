/*
 * A backup is a folder that either database can be restored from:
 *   tables/<name>.ndjson  one row a line, with bytes as {"base64": "..."}
 *   media/                the photos
 *   manifest.json         the last migration and each table's row count,
 *                         written last, so that a backup cut short has none
 */
import { join } from 'node:path';

export const manifestPath = (folder) => join(folder, 'manifest.json');
export const tablePath = (folder, table) =>
  join(folder, 'tables', `${table}.ndjson`);
export const mediaPath = (folder) => join(folder, 'media');

const mapValues = (row, map) =>
  Object.fromEntries(
    Object.entries(row).map(([name, value]) => [name, map(value)])
  );

export const rowToLine = (row) =>
  `${JSON.stringify(
    mapValues(row, (value) =>
      Buffer.isBuffer(value) ? { base64: value.toString('base64') } : value
    )
  )}\n`;

export const lineToRow = (line) =>
  mapValues(JSON.parse(line), (value) =>
    value?.base64 === undefined ? value : Buffer.from(value.base64, 'base64')
  );

/** Our tables, with `users` first because the others refer to it. */
export async function listTables(db) {
  const tables = await db.introspection.getTables();
  const names = tables.map(({ name }) => name);
  return names.sort((a, b) => Number(b === 'users') - Number(a === 'users'));
}

/** The photos that a backup of this database must hold. */
export async function photoKeys(db) {
  const photos = await db
    .selectFrom('media')
    .select('key')
    .where('state', '=', 'attached')
    .execute();
  return photos.map(({ key }) => key);
}
