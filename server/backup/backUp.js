import { createWriteStream } from 'node:fs';
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { lastMigration } from '../db/migrate.js';
import { fileName, IMAGE_SIZES } from '../media/images.js';
import { folderStore } from '../media/stores.js';
import {
  listTables,
  manifestPath,
  mediaPath,
  rowToLine,
  tablePath,
} from './format.js';

// These grant access, and a restore must revive none.
const LEFT_OUT = ['sessions', 'invites', 'throttles'];

async function writeTable(snapshot, folder, table) {
  const path = tablePath(folder, table);
  await mkdir(dirname(path), { recursive: true });
  let count = 0;
  await pipeline(
    async function* lines() {
      for await (const row of snapshot.selectFrom(table).selectAll().stream()) {
        count += 1;
        yield rowToLine(row);
      }
    },
    createWriteStream(path, { flush: true })
  );
  return count;
}

async function photoKeys(db) {
  const photos = await db
    .selectFrom('media')
    .select('key')
    .where('state', '=', 'attached')
    .execute();
  return photos.map(({ key }) => key);
}

async function writeTables({ db, config }, folder) {
  const tables = (await listTables(db)).filter(
    (name) => !LEFT_OUT.includes(name)
  );
  // SQLite gives every transaction one snapshot. PostgreSQL must be asked.
  const transaction = config.DATABASE_URL
    ? db.transaction().setIsolationLevel('repeatable read')
    : db.transaction();

  return transaction.execute(async (snapshot) => {
    const rows = {};
    for (const table of tables)
      rows[table] = await writeTable(snapshot, folder, table);
    return { rows, keys: await photoKeys(snapshot) };
  });
}

async function copyPhotos({ db, media }, folder, keys) {
  const copies = folderStore(mediaPath(folder));
  const files = [];
  const absent = new Set();
  for (const key of keys) {
    for (const name of IMAGE_SIZES.map((size) => fileName(key, size))) {
      const bytes = await media.get(name);
      if (bytes) {
        await copies.put(name, bytes);
        files.push({ name, bytes: bytes.length });
      } else absent.add(key);
    }
  }
  // One that its owner has deleted since the snapshot is not lost.
  const lost = (await photoKeys(db)).filter((key) => absent.has(key));
  return { files, lost: lost.length };
}

/** Copies one moment of the installation into a new folder, while it runs. */
export async function backUp(services, folder) {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  if ((await readdir(folder)).length > 0) {
    throw new Error(
      `${folder} is not empty. Name a new folder for each backup.`
    );
  }
  const { rows, keys } = await writeTables(services, folder);

  const { files, lost } = await copyPhotos(services, folder, keys);

  const manifest = { migration: await lastMigration(), rows, files };
  await writeFile(manifestPath(folder), JSON.stringify(manifest), {
    flush: true,
  });
  return {
    accounts: rows.users,
    photos: Math.floor(files.length / IMAGE_SIZES.length),
    lost,
  };
}
