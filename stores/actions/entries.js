import { DRAFTS } from '@/constants/StoredKeys';
import { changedFields } from '@/core/records';
import { countOf } from '@/core/words';
import { newId } from '@/lib/device/newId';
import { compressPhoto } from '@/lib/device/photos/compressPhoto';
import * as operations from '@/lib/sync/operations/entries';
import { keep, write } from '@/stores/records';
import { askToConfirm, showToast } from '@/stores/ui/messages';

/** Resolves to the new entry's id, or null. */
export async function addEntry(visitId, fields) {
  const id = newId();
  const args = { id, visitId, ...fields };
  return (await write(operations.addEntry, args)) ? id : null;
}

/** Adds the pictures in order. Resolves to the ids of those that were saved. */
export async function addPhotos(visitId, uris) {
  const ids = [];
  let unreadable = 0;
  for (const uri of uris) {
    const photo = await compressPhoto(uri).catch(() => null);
    if (photo) ids.push(await addEntry(visitId, { kind: 'photo', photo }));
    else unreadable += 1;
  }
  if (unreadable > 0) {
    showToast(
      `${countOf(unreadable, 'file')} couldn’t be read as a picture. Try a JPEG or PNG.`
    );
  }
  return ids.filter(Boolean);
}

export async function editEntry(entry, fields) {
  const changed = changedFields(entry, fields);
  const { id, visitId } = entry;
  return !changed || write(operations.editEntry, { id, visitId, ...changed });
}

export async function deleteEntry({ id, visitId, kind }) {
  const agreed = await askToConfirm({
    title: `Delete this ${kind}?`,
    message: 'It goes from every device, and can’t be brought back.',
    confirmLabel: `Delete ${kind}`,
    destructive: true,
  });
  const isDeleted =
    agreed && (await write(operations.deleteEntry, { id, visitId }));
  if (isDeleted) keep(DRAFTS.entry(id), undefined);
  return isDeleted;
}
