// Shrinking a picture takes far longer than copying it. So chosen pictures are
// first listed and copied as they are, and a closed app goes on from the copies.
import { DRAFTS } from '@/constants/StoredKeys';
import { takenOnVisit } from '@/core/visits/photoTimes';
import { zoneIn } from '@/core/visits/times';
import { countOf } from '@/core/words';
import { newId } from '@/lib/device/newId';
import { compressPhoto } from '@/lib/device/photos/compressPhoto';
import { timeTagsOf } from '@/lib/device/photos/photoLibrary';
import { discardPicture } from '@/lib/device/storage/temporaryFiles';
import { useCatalogue } from '@/stores/catalogue';
import { currentTime, keep, useRecords, workspace } from '@/stores/records';
import { showToast } from '@/stores/ui/messages';
import { addEntry, selectStartsPrivate } from './entries';

const copyName = (id) => `${id}.chosen.jpg`;
const batchOf = (id) => useRecords.getState().kept[DRAFTS.photos(id)];
const isAdded = (id) => id in useRecords.getState().records.entry;

/**
 * The unfinished batches, as `{id, visitId, at, total, waiting, takenAt, lost, isStalled}`.
 * `waiting` lists the ids that their photos will have, `takenAt` holds their times by
 * id, and `lost` counts those that the app closed too soon to copy.
 */
export const selectPhotoBatches = ({ kept }) =>
  Object.keys(kept)
    .filter((key) => kept[key] && key.startsWith(DRAFTS.photos('')))
    .map((key) => kept[key]);

function store(batch) {
  const isOver = batch.waiting.length + batch.lost === 0;
  keep(DRAFTS.photos(batch.id), isOver ? undefined : batch);
}

/** Resolves to 'added', 'unreadable', 'lost', or 'unsaved' if it is worth another try. */
async function addOne(batch, id, uri, isWanted) {
  if (isAdded(id)) return 'added';
  const photo = uri && (await compressPhoto(uri).catch(() => null));
  if (!isWanted()) return 'unsaved';
  if (!photo) return uri ? 'unreadable' : 'lost';
  const fields = {
    ...batch.fields,
    id,
    kind: 'photo',
    photo,
    createdAt: batch.takenAt?.[id],
  };
  return (await addEntry(batch.visitId, fields)) ? 'added' : 'unsaved';
}

/** Adds what is waiting, from `uris` by id or else from the copies. Resolves to the ids added. */
async function finish(batch, opened, uris = {}) {
  const added = [];
  let unreadable = 0;
  for (const id of batch.waiting) {
    // Meanwhile the account can sign out, the visit go, or another tab get there first.
    const isWanted = () =>
      workspace() === opened && batchOf(batch.id)?.waiting.includes(id);
    if (!isWanted()) continue;
    const uri = uris[id] ?? (await opened.files.uri(copyName(id)));
    const outcome = await addOne(batch, id, uri, isWanted);
    if (!isWanted()) continue;
    if (outcome === 'unsaved') {
      store({ ...batchOf(batch.id), isStalled: true });
      break;
    }
    if (outcome === 'added') added.push(id);
    if (outcome === 'unreadable') unreadable += 1;

    // Asked for first, so that no copy outlasts the list that names it.
    opened.files.remove(copyName(id)).catch(console.warn);
    const latest = batchOf(batch.id);
    store({
      ...latest,
      waiting: latest.waiting.filter((other) => other !== id),
      lost: latest.lost + Number(outcome === 'lost'),
    });
  }
  if (unreadable > 0) {
    showToast(
      `${countOf(unreadable, 'file')} couldn’t be read as a picture. Try a JPEG or PNG.`
    );
  }
  return added;
}

function timeTaken(visitId, uri) {
  const visit = useRecords.getState().records.visit[visitId];
  const zone = visit && zoneIn(useCatalogue.getState().byId, visit);
  return visit && takenOnVisit(timeTagsOf(uri), visit, zone, currentTime());
}

const resumed = new WeakSet();

/** Adds the pictures in order, each with these entry `fields`. Resolves to the ids of those that were saved. */
export async function addPhotos(visitId, uris, fields) {
  resumePhotos();
  const opened = workspace();
  const waiting = uris.map(() => newId());
  const at = new Date(currentTime()).toISOString();
  const batch = {
    id: newId(),
    visitId,
    at,
    total: uris.length,
    waiting,
    takenAt: Object.fromEntries(
      waiting.map((id, index) => [id, timeTaken(visitId, uris[index])])
    ),
    lost: 0,
    fields: { private: selectStartsPrivate(useRecords.getState()), ...fields },
  };
  store(batch);
  // With no room for a copy, the smaller photo may still fit.
  await Promise.allSettled(
    waiting.map((id, index) => opened.files.copyIn(copyName(id), uris[index]))
  );
  const uriById = Object.fromEntries(
    waiting.map((id, index) => [id, uris[index]])
  );
  return finish(batch, opened, uriById).finally(() =>
    uris.forEach(discardPicture)
  );
}

export function retryPhotos(batch) {
  store({ ...batch, isStalled: false });
  return finish(batch, workspace());
}

/** Goes on with whatever the app was adding when it last closed. Only the first call counts. */
export async function resumePhotos() {
  const opened = workspace();
  if (!opened || resumed.has(opened)) return;
  resumed.add(opened);
  await Promise.all(selectPhotoBatches(useRecords.getState()).map(retryPhotos));
}

export function dropPhotos({ id, waiting }) {
  for (const photoId of waiting) {
    workspace().files.remove(copyName(photoId)).catch(console.warn);
  }
  keep(DRAFTS.photos(id), undefined);
}
