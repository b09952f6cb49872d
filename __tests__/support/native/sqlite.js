// The part of expo-sqlite that the app uses, on real SQLite.
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { disk } from './disk';

// Read when used, since a test may move the disk.
export const defaultDatabaseDirectory = { toString: () => disk.root };

export async function openDatabaseAsync(name) {
  const sqlite = new Database(join(disk.root, name));
  return {
    execAsync: async (sql) => void sqlite.exec(sql),
    runAsync: async (sql, values) => sqlite.prepare(sql).run(values),
    getFirstAsync: async (sql, values) =>
      sqlite.prepare(sql).get(values) ?? null,
    getAllAsync: async (sql, values) => sqlite.prepare(sql).all(values),
    async withTransactionAsync(task) {
      try {
        sqlite.exec('BEGIN');
        await task();
        sqlite.exec('COMMIT');
      } catch (error) {
        sqlite.exec('ROLLBACK');
        throw error;
      }
    },
    closeAsync: async () => void sqlite.close(),
  };
}

export const deleteDatabaseAsync = async (name) =>
  rmSync(join(disk.root, name));
