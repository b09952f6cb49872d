import { join } from 'node:path';
import { CamelCasePlugin, Kysely } from 'kysely';
import { migrate } from './migrate.js';
import { postgresDialect } from './postgres.js';
import { sqliteDialect } from './sqlite.js';

export const sqlitePath = (config) => join(config.DATA_DIR, 'tracker.sqlite');

async function open(config, sqliteFile) {
  const db = new Kysely({
    dialect: config.DATABASE_URL
      ? postgresDialect(config.DATABASE_URL)
      : sqliteDialect(sqliteFile),
    plugins: [new CamelCasePlugin()],
  });
  await migrate(db);
  return db;
}

/** Opens the database that the settings name, migrated to this release. */
export async function connect(config, sqliteFile = sqlitePath(config)) {
  try {
    return await open(config, sqliteFile);
  } catch (cause) {
    const place = config.DATABASE_URL
      ? 'at DATABASE_URL'
      : `in DATA_DIR (${config.DATA_DIR}), which must be a folder that this user can write to`;
    // Refused at each of a host's addresses, Node gives a code and no message.
    const reason = cause.message || cause.code;
    throw new Error(`Can’t open the database ${place}: ${reason}`, { cause });
  }
}
