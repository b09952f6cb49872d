import { readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import Database from 'better-sqlite3';

const DEVICE = new URL(
  '../releases/0.1.0/phone/device.sqlite',
  import.meta.url
);

/** The offline copy of the sample as a phone with 0.1.0 stored it, by key. */
export function copyOfFirstRelease() {
  // Opened in memory, which SQLite allows unless bytes 18 and 19 say WAL.
  const sqlite = new Database(readFileSync(DEVICE).fill(1, 18, 20));
  const rows = sqlite
    .prepare("SELECT key, value FROM stored WHERE collection = 'catalogue'")
    .all();
  sqlite.close();
  return new Map(rows.map(({ key, value }) => [key, JSON.parse(value)]));
}

/** Puts a device's copy in a server's database, as the import that it came from did. */
export function storeAsEdition(db, copy, origin = {}) {
  const summaries = copy.get('summaries');
  const { version } = summaries;
  const shards = Array.from({ length: 128 }, (_, at) =>
    copy.get(`shard-${at}`)
  );
  return db
    .insertInto('catalogue')
    .values({
      id: 1,
      version,
      origin: JSON.stringify(origin),
      summaries: gzipSync(JSON.stringify(summaries)),
      details: gzipSync(JSON.stringify({ version, shards })),
    })
    .execute();
}
