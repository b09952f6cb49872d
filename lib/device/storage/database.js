import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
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

/**
 * JSON values by collection and key. `commit` takes `{collection, key, value}`
 * writes and applies all or none, in the order called; no value means delete.
 */
export async function openDatabase(name) {
  const file = `${name}.sqlite`;
  const sqlite = await openDatabaseAsync(file);
  await sqlite.execAsync(SET_UP);

  const apply = ({ collection, key, value }) =>
    value === undefined
      ? sqlite.runAsync('DELETE FROM stored WHERE collection = ? AND key = ?', [
          collection,
          key,
        ])
      : sqlite.runAsync('INSERT OR REPLACE INTO stored VALUES (?, ?, ?)', [
          collection,
          key,
          JSON.stringify(value),
        ]);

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
      inTurn(() =>
        sqlite.withTransactionAsync(async () => {
          for (const write of writes) await apply(write);
        })
      ),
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
