import { join } from 'node:path';
import { sql } from 'kysely';
import { migrate } from './migrate.js';
import { createDatabase } from './pipeline.js';
import { postgresDialect } from './postgres.js';
import { sqliteDialect } from './sqlite.js';

export const sqlitePath = (config) => join(config.DATA_DIR, 'tracker.sqlite');

function unusable(config, cause) {
  // Refused at each of a host's addresses, Node gives a code and no message.
  const reason = cause.message || cause.code;
  if (config.DATABASE_URL) {
    return `Can’t use the database at DATABASE_URL: ${reason}`;
  }
  if (cause.code?.startsWith('SQLITE_READONLY')) {
    return `Can’t write to ${sqlitePath(config)}. Let this user write to it, to the -wal and -shm files beside it, and to their folder.`;
  }
  return `Can’t open the database in DATA_DIR (${config.DATA_DIR}), which must be a folder that this user can write to: ${reason}`;
}

/** Opens the database that the settings name, migrated to this release. */
export async function connect(config, sqliteFile = sqlitePath(config)) {
  let db;
  try {
    db = createDatabase(
      config.DATABASE_URL
        ? postgresDialect(config.DATABASE_URL)
        : sqliteDialect(sqliteFile)
    );
    await migrate(db);
    return db;
  } catch (cause) {
    await db?.destroy();
    throw new Error(unusable(config, cause), { cause });
  }
}

/** Either database opens read-only without a word, and fails at the first write. */
export async function checkDatabase({ config, db }) {
  try {
    await sql`delete from users where 1 = 0`.execute(db);
  } catch (cause) {
    throw new Error(unusable(config, cause), { cause });
  }
}
