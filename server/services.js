import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { createUserFinder } from './auth/sessions.js';
import { createBatches } from './batches.js';
import { createCatalogue } from './catalogue/service.js';
import { connect, sqlitePath } from './db/connect.js';
import { createSharedEvents } from './db/sharedEvents.js';
import { IN_MEMORY } from './db/sqlite.js';
import { createEraser } from './erasure/eraser.js';
import { createEvents } from './events.js';
import { bucketStore } from './media/bucketStore.js';
import { folderStore, memoryStore } from './media/stores.js';
import { commitWrites } from './records/writeAccount.js';

const mediaStore = (config) =>
  config.S3_BUCKET_URL
    ? bucketStore(config)
    : folderStore(join(config.DATA_DIR, 'media'));

/** What the routes and commands work on. With `inMemory`, nothing is kept. */
export async function openServices(config, { inMemory = false } = {}) {
  const db = await (inMemory ? connect({}, IN_MEMORY) : connect(config));
  const events =
    config.DATABASE_URL && !inMemory
      ? await createSharedEvents(config.DATABASE_URL)
      : createEvents();
  const media = inMemory ? memoryStore() : mediaStore(config);
  const catalogue = createCatalogue(db);
  const findUserByToken = createUserFinder(db);
  const commitInBatch = createBatches((writes) =>
    commitWrites({ db, events }, writes)
  );

  async function close() {
    await events.close();
    await db.destroy();
  }
  return {
    config,
    db,
    events,
    media,
    catalogue,
    commitInBatch,
    eraseDeleted: createEraser(db),
    findUserByToken,
    close,
  };
}

/** Runs a command's work, and closes the services after it. */
export async function withServices(config, work) {
  const services = await openServices(config);
  try {
    return await work(services);
  } finally {
    await services.close();
  }
}

/** Opening a mistyped DATA_DIR would make an empty installation there. */
export function requireInstallation(config) {
  if (config.DATABASE_URL || existsSync(sqlitePath(config))) return;
  throw new Error(
    `There is no database in ${config.DATA_DIR}. Check DATA_DIR.`
  );
}
