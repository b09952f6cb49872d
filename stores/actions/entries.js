import { DRAFTS } from '@/constants/StoredKeys';
import { changedFields } from '@/core/records';
import { newId } from '@/lib/device/newId';
import * as operations from '@/lib/sync/operations/entries';
import { keep, write } from '@/stores/records';
import { askToConfirm } from '@/stores/ui/messages';

/** Resolves to the new entry's id, or null. */
export async function addEntry(visitId, { id = newId(), ...fields }) {
  const args = { id, visitId, ...fields };
  return (await write(operations.addEntry, args)) ? id : null;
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
