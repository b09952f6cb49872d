import { mkdirSync } from 'node:fs';
import { dirname, join } from 'node:path';
import Database from 'better-sqlite3';
import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  SqliteDialect,
} from 'kysely';
import pg from 'pg';
import Cursor from 'pg-cursor';
import { migrate } from './migrate.js';

export const IN_MEMORY = ':memory:';

function sqliteDialect(file) {
  if (file !== IN_MEMORY) {
    mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  }
  const database = new Database(file);
  database.pragma('journal_mode = WAL');
  // WAL's default skips the fsync that makes a reply a promise.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  database.pragma('secure_delete = ON');
  return new SqliteDialect({ database });
}

function postgresDialect(connectionString) {
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: 10_000,
  });
  // A lost connection fails its query and is replaced. Unheard, it would end the process.
  const ignore = () => {};
  pool
    .on('error', ignore)
    .on('connect', (client) => client.on('error', ignore));
  return new PostgresDialect({ pool, cursor: Cursor });
}

export const sqlitePath = (config) => join(config.DATA_DIR, 'tracker.sqlite');

/** Opens the database that the settings name, migrated to this release. */
export async function connect(config, sqliteFile = sqlitePath(config)) {
  const db = new Kysely({
    dialect: config.DATABASE_URL
      ? postgresDialect(config.DATABASE_URL)
      : sqliteDialect(sqliteFile),
    plugins: [new CamelCasePlugin()],
  });
  await migrate(db);
  return db;
}
