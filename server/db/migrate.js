import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';
import { Migrator } from 'kysely';

const FOLDER = new URL('./migrations/', import.meta.url);

async function getMigrations() {
  const migrations = {};
  for (const file of await readdir(FOLDER)) {
    migrations[basename(file, '.js')] = await import(new URL(file, FOLDER));
  }
  return migrations;
}

export async function migrate(db) {
  const migrator = new Migrator({ db, provider: { getMigrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
