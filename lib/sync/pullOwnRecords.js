import { PHOTO_TYPES } from '@/core/records';
import { queuedAgain } from './forgotten';
import { recoveryItems } from './recovery';

const fetchPage = (api, cursor) => api.get('/sync', { params: { cursor } });

async function removeDeletedPhotos(photos, changes) {
  for (const { type, id, record } of changes) {
    if (!record && PHOTO_TYPES.includes(type)) await photos.remove(id);
  }
}

/** The server was restored or rolled back: queue again all that it has forgotten. */
async function recover({ api, replica, photos, clock, newId }, firstPage) {
  const onServer = [...firstPage.changes];
  let page = firstPage;
  while (page.more) {
    page = await fetchPage(api, page.cursor);
    if (page.reset) onServer.length = 0;
    onServer.push(...page.changes);
  }

  const at = new Date(clock.now()).toISOString();
  await removeDeletedPhotos(photos, onServer);
  await replica.startOver(
    onServer,
    [
      ...recoveryItems(replica.confirmed(), onServer, { at, newId }),
      ...queuedAgain(replica.items()),
    ],
    page.cursor
  );
}

/** Brings a student's device up to date. Pages show as they come, and are stored together. */
export async function pullOwnRecords(parts) {
  const { api, replica, photos } = parts;
  const received = [];
  const before = replica.cursor();
  let cursor = before;
  let page = { more: true };
  try {
    while (page.more) {
      page = await fetchPage(api, cursor);
      if (page.reset) break;
      replica.show(page.changes);
      received.push(...page.changes);
      cursor = page.cursor;
    }
  } finally {
    // What came before a dropped connection is kept too.
    if (cursor !== before) {
      await removeDeletedPhotos(photos, received);
      await replica.receive(received, cursor);
    }
  }
  if (page.reset) await recover(parts, page);
}
