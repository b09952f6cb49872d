import { createWriteStream } from 'node:fs';
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { isSqlite } from '../db/dialects.js';
import { lastMigration } from '../db/migrate.js';
import { readTable } from '../db/readTable.js';
import { fileNamesOf, IMAGE_SIZES } from '../media/images.js';
import { folderStore } from '../media/stores.js';
import {
  listTables,
  manifestPath,
  mediaPath,
  photoKeys,
  rowToLine,
  tablePath,
} from './format.js';

// These grant access, and a restore must revive none.
const LEFT_OUT = ['sessions', 'invites', 'throttles'];
const MAX_SNAPSHOTS = 5;

async function writeTable(snapshot, folder, table) {
  const path = tablePath(folder, table);
  await mkdir(dirname(path), { recursive: true });
  let count = 0;
  await pipeline(
    async function* lines() {
      for await (const row of readTable(snapshot, table)) {
        count += 1;
        yield rowToLine(row);
      }
    },
    createWriteStream(path, { flush: true })
  );
  return count;
}

async function writeTables(db, folder) {
  const tables = (await listTables(db)).filter(
    (name) => !LEFT_OUT.includes(name)
  );
  // SQLite gives every transaction one snapshot. PostgreSQL must be asked.
  const transaction = isSqlite(db)
    ? db.transaction()
    : db.transaction().setIsolationLevel('repeatable read');

  return transaction.execute(async (snapshot) => {
    const rows = {};
    for (const table of tables)
      rows[table] = await writeTable(snapshot, folder, table);
    return { rows, keys: await photoKeys(snapshot) };
  });
}

/** Keeps the backup's folder of photos to one list of keys. */
function createPhotoCopier(media, folder) {
  const copies = folderStore(mediaPath(folder));
  const filesByKey = new Map();

  async function copy(key) {
    const names = fileNamesOf(key);
    const images = await Promise.all(names.map((name) => media.get(name)));
    if (images.includes(null)) return;
    const files = [];
    for (const [index, name] of names.entries()) {
      await copies.put(name, images[index]);
      files.push({ name, bytes: images[index].length });
    }
    filesByKey.set(key, files);
  }

  return async function copyOnly(keys) {
    for (const key of keys) if (!filesByKey.has(key)) await copy(key);
    const wanted = new Set(keys);
    for (const key of filesByKey.keys()) {
      if (wanted.has(key)) continue;
      for (const name of fileNamesOf(key)) await copies.remove(name);
      filesByKey.delete(key);
    }
    return {
      files: [...filesByKey.values()].flat(),
      absent: keys.filter((key) => !filesByKey.has(key)),
    };
  };
}

/**
 * A snapshot can't keep a photo's files from being deleted. So photos are
 * copied first, which leaves few for afterwards, and the snapshot is taken
 * again if one of those few has gone.
 */
async function copyOneMoment({ db, media }, folder) {
  const copyOnly = createPhotoCopier(media, folder);
  await copyOnly(await photoKeys(db));
  for (let attempt = 1; ; attempt += 1) {
    const { rows, keys } = await writeTables(db, folder);
    const { files, absent } = await copyOnly(keys);
    const current = new Set(await photoKeys(db));
    if (absent.every((key) => current.has(key)) || attempt === MAX_SNAPSHOTS) {
      return { rows, files, lost: absent.length };
    }
  }
}

/** Copies one moment of the installation into a new folder, while it runs. */
export async function backUp(services, folder) {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  if ((await readdir(folder)).length > 0) {
    throw new Error(
      `${folder} is not empty. Name a new folder for each backup.`
    );
  }
  const { rows, files, lost } = await copyOneMoment(services, folder);

  const manifest = { migration: await lastMigration(), rows, files };
  await writeFile(manifestPath(folder), JSON.stringify(manifest), {
    flush: true,
  });
  return {
    accounts: rows.users,
    photos: files.length / IMAGE_SIZES.length,
    lost,
  };
}
