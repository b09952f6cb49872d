import { join } from 'node:path';
import { createCatalogue } from './catalogue/service.js';
import { connect, IN_MEMORY } from './db/connect.js';
import { createEvents } from './events.js';
import { folderStore, memoryStore } from './media/stores.js';

/** What the routes and commands work on. With `inMemory`, nothing is kept. */
export async function openServices(config, { inMemory = false } = {}) {
  const db = await (inMemory ? connect({}, IN_MEMORY) : connect(config));
  const events = createEvents();
  const media = inMemory
    ? memoryStore()
    : folderStore(join(config.DATA_DIR, 'media'));
  const catalogue = createCatalogue(db);

  async function close() {
    await events.close();
    await db.destroy();
  }
  return { config, db, events, media, catalogue, close };
}
