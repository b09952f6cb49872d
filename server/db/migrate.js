import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';
import { DEFAULT_MIGRATION_TABLE, Migrator } from 'kysely';

const FOLDER = new URL('./migrations/', import.meta.url);

async function getMigrations() {
  const migrations = {};
  for (const file of (await readdir(FOLDER)).sort()) {
    migrations[basename(file, '.js')] = await import(new URL(file, FOLDER));
  }
  return migrations;
}

export const lastMigration = async () =>
  Object.keys(await getMigrations()).at(-1);

/** Brings the schema up to the migration named, or to the last. */
export async function migrate(db, target) {
  const migrator = new Migrator({ db, provider: { getMigrations } });
  const { error } = await (target
    ? migrator.migrateTo(target)
    : migrator.migrateToLatest());
  if (error) throw error;
}

/** Replaces these tables with the empty schema that an older backup was taken at. */
export async function rebuildAt(db, migration, tables) {
  if (!(migration in (await getMigrations()))) {
    throw new Error('This backup comes from a newer release. Upgrade first.');
  }
  for (const table of [...tables].reverse())
    await db.schema.dropTable(table).execute();
  await db.deleteFrom(DEFAULT_MIGRATION_TABLE).execute();
  await migrate(db, migration);
}
