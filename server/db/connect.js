import { join } from 'node:path';
import { CamelCasePlugin, Kysely } from 'kysely';
import { migrate } from './migrate.js';
import { postgresDialect } from './postgres.js';
import { sqliteDialect } from './sqlite.js';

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
