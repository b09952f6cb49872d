// What an account leaves on a device, worked on while it is signed out.
import { IN_ACCOUNT, isDraftKey, KEPT } from '@/constants/StoredKeys';
import { photoKeyOf } from '@/core/records';
import { createPhotos } from './photos';
import { recoveryItems } from './recovery';

const removals = (collection, keys) => keys.map((key) => ({ collection, key }));

async function readCopy({ database }) {
  const [records, outbox, kept, sync] = await Promise.all(
    ['records', 'outbox', 'kept', 'sync'].map((name) =>
      database.readAll(IN_ACCOUNT[name])
    )
  );
  return { records, items: Object.values(outbox), kept, sync };
}

export async function eraseCopy({ database, files }) {
  await files.destroy();
  await database.destroy();
}

const isOnlyHere = (keptKey) => isDraftKey(keptKey) || keptKey === KEPT.aboutMe;

/** Erases all that the server can give back. Unsent items and drafts stay, with their photos. */
export async function eraseSynced({ database, files }) {
  const { records, items, kept, sync } = await readCopy({ database });
  const toUpload = items
    .filter(({ photoField }) => photoField)
    .map(({ subject }) => subject);

  const photos = createPhotos({ files });
  for (const change of Object.values(records).filter(photoKeyOf)) {
    if (!toUpload.includes(change.id)) await photos.remove(change.id);
  }

  // No pull has confirmed these, and sending one twice is harmless.
  const sentAgain = items
    .filter(({ status }) => status === 'sent')
    .map((item) => ({
      collection: IN_ACCOUNT.outbox,
      key: item.id,
      value: { ...item, status: 'pending' },
    }));
  await database.commit([
    ...removals(IN_ACCOUNT.records, Object.keys(records)),
    ...removals(IN_ACCOUNT.sync, Object.keys(sync)),
    ...sentAgain,
    ...removals(
      IN_ACCOUNT.kept,
      Object.keys(kept).filter((key) => !isOnlyHere(key))
    ),
  ]);
}

export async function isCopyEmpty(storage) {
  const { records, items, kept } = await readCopy(storage);
  const drafts = Object.keys(kept).filter(isOnlyHere);
  return Object.keys(records).length + items.length + drafts.length === 0;
}

/** Whose an unlabeled copy is, as far as it tells. Only a student's device has a cursor. */
export async function readOwner(storage, id) {
  const { records, sync } = await readCopy(storage);
  const written = Object.values(records).find(
    ({ record }) => record?.authorId === id
  );
  return {
    role: sync.cursor ? 'student' : 'parent',
    displayName: written?.record.authorName ?? 'Someone',
  };
}

const fromAnotherAccount = ({ request, ...item }) => ({
  ...item,
  label: 'Added from an earlier account',
  request: { ...request, body: { ...request.body, fromAnotherAccount: true } },
});

/**
 * Queues a lost account's records and outbox in another account's workspace, as
 * a restored server would be sent them. Resolves to the drafts that came along.
 */
export async function adoptCopy(storage, lostId, workspace) {
  const { user, database, files, replica, clock, newId } = workspace;
  const stored = JSON.stringify(await readCopy(storage));
  const { records, items, kept } = JSON.parse(
    stored.replaceAll(lostId, user.id)
  );

  for (const name of await storage.files.names()) {
    await files.copyIn(name, await storage.files.uri(name));
  }
  const drafts = Object.entries(kept).filter(([key]) => isOnlyHere(key));
  await database.commit(
    drafts.map(([key, value]) => ({ collection: IN_ACCOUNT.kept, key, value }))
  );
  const at = new Date(clock.now()).toISOString();
  await replica.add([
    ...recoveryItems(Object.values(records), [], { at, newId }).map(
      fromAnotherAccount
    ),
    // An upload's key belongs to the account that made it.
    ...items.map(({ mediaKey, ...item }) => ({ ...item, status: 'pending' })),
  ]);
  return Object.fromEntries(drafts);
}
