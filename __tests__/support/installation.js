import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

// Set by .ci/with-services. Without them, tests use SQLite and a folder.
const { TEST_DATABASE_URL, TEST_S3_BUCKET_URL } = process.env;

export const usesPostgres = Boolean(TEST_DATABASE_URL);

export async function runOnPostgres(statement) {
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

async function createDatabase(name) {
  await runOnPostgres(`CREATE DATABASE ${name}`);
  return new URL(`/${name}`, TEST_DATABASE_URL).href;
}

/** Empty storage for one server: its `settings`, and the way to remove it. */
export async function createInstallation({ embedded = !usesPostgres } = {}) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const folder = await mkdtemp(join(tmpdir(), 'visit-tracker-'));
  const hasBucket = !embedded && TEST_S3_BUCKET_URL;

  return {
    name,
    settings: {
      DATA_DIR: folder,
      DATABASE_URL: embedded ? '' : await createDatabase(name),
      S3_BUCKET_URL: hasBucket ? `${TEST_S3_BUCKET_URL}/${name}` : '',
      S3_ACCESS_KEY_ID: 'test-key',
      S3_SECRET_ACCESS_KEY: 'test-secret',
    },
    async remove() {
      await rm(folder, { recursive: true, force: true });
      if (!embedded) await runOnPostgres(`DROP DATABASE ${name} WITH (FORCE)`);
    },
  };
}
