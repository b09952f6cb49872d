import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import Database from 'better-sqlite3';
import { SqliteDialect } from 'kysely';
import { statementNameOf } from './prepared.js';

export const IN_MEMORY = ':memory:';

function keepPreparedStatements(database) {
  const prepare = database.prepare.bind(database);
  const kept = new Map();
  database.prepare = (sql) => {
    if (!statementNameOf(sql)) return prepare(sql);
    if (!kept.has(sql)) kept.set(sql, prepare(sql));
    return kept.get(sql);
  };
}

export function sqliteDialect(file) {
  if (file !== IN_MEMORY) {
    mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  }
  const database = new Database(file);
  database.pragma('journal_mode = WAL');
  // WAL's default skips the fsync that makes a reply a promise.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  database.pragma('secure_delete = ON');
  keepPreparedStatements(database);
  return new SqliteDialect({ database });
}
