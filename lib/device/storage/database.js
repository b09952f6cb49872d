import { Directory } from 'expo-file-system';
import {
  defaultDatabaseDirectory,
  deleteDatabaseAsync,
  openDatabaseAsync,
} from 'expo-sqlite';
import { inTurns } from '@/lib/inTurns';

const SET_UP = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA secure_delete = ON;
  CREATE TABLE IF NOT EXISTS stored (
    collection TEXT NOT NULL,
    key TEXT NOT NULL,
    value TEXT NOT NULL,
    PRIMARY KEY (collection, key)
  );`;

// Far below SQLite's limit on a statement's parameters.
const ROWS_A_STATEMENT = 500;

/** Call it once a database has been opened, which makes the folder. */
export const listDatabases = async () =>
  new Directory(`file://${defaultDatabaseDirectory}`)
    .list()
    .flatMap(({ name }) => name.match(/^(.+)\.sqlite$/)?.[1] ?? []);

/**
 * JSON values by collection and key. `commit` takes `{collection, key, value}`
 * writes and applies all or none, in the order called; no value means delete.
 */
export async function openDatabase(name) {
  const file = `${name}.sqlite`;
  const sqlite = await openDatabaseAsync(file);
  await sqlite.execAsync(SET_UP);

  // Each call crosses to the system's thread and back, so rows go many at a time.
  async function runForRows(statement, rows) {
    for (let at = 0; at < rows.length; at += ROWS_A_STATEMENT) {
      const some = rows.slice(at, at + ROWS_A_STATEMENT);
      const values = some.map((row) => `(${row.map(() => '?')})`);
      await sqlite.runAsync(statement(`VALUES ${values}`), some.flat());
    }
  }

  async function apply(writes) {
    const byKey = new Map(
      writes.map((it) => [`${it.collection}/${it.key}`, it])
    );
    const [removed, stored] = [[], []];
    for (const { collection, key, value } of byKey.values()) {
      if (value === undefined) removed.push([collection, key]);
      else stored.push([collection, key, JSON.stringify(value)]);
    }
    await runForRows(
      (rows) => `DELETE FROM stored WHERE (collection, key) IN (${rows})`,
      removed
    );
    await runForRows((rows) => `INSERT OR REPLACE INTO stored ${rows}`, stored);
  }

  // One connection holds one transaction at a time, so everything takes turns.
  const inTurn = inTurns();

  return {
    read: (collection, key) =>
      inTurn(async () => {
        const row = await sqlite.getFirstAsync(
          'SELECT value FROM stored WHERE collection = ? AND key = ?',
          [collection, key]
        );
        return row ? JSON.parse(row.value) : undefined;
      }),
    readAll: (collection) =>
      inTurn(async () => {
        const rows = await sqlite.getAllAsync(
          'SELECT key, value FROM stored WHERE collection = ?',
          [collection]
        );
        return Object.fromEntries(
          rows.map(({ key, value }) => [key, JSON.parse(value)])
        );
      }),
    commit: (writes) =>
      inTurn(() => sqlite.withTransactionAsync(() => apply(writes))),
    // Only a browser has other tabs to hear from.
    watch() {},
    close: () => inTurn(() => sqlite.closeAsync()),
    destroy: () =>
      inTurn(async () => {
        await sqlite.closeAsync();
        await deleteDatabaseAsync(file);
      }),
  };
}
