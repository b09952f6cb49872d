// A server can accept an item and then be rolled back before the device has
// pulled it. No cursor shows that, so a sent item is checked against the pull.
import { changedFields } from '@/core/records';
import { TYPES } from '@/core/recordTypes';
import { editIdsOf, EDITS_REMEMBERED } from '@/core/textVersions';
import { keyOf } from './overlay';

const MOST_RESENDS = 4;

function hasEdit(record, editId) {
  const editIds = editIdsOf(record);
  return editIds.includes(editId) || editIds.length === EDITS_REMEMBERED;
}

function hasValues(record, change) {
  const wanted = change.fields ?? change.record;
  if (!wanted || !record) return !wanted === !record;
  // The time of a start or an end may have yielded to another device's.
  if (wanted.state) return wanted.state === record.state;
  return !changedFields(record, { ...wanted, updatedAt: record.updatedAt });
}

/** Whether the server's records lack the effect of any of these sent items. */
export function isAnyForgotten(sent, confirmedOf) {
  const lastChanges = new Map(
    sent.flatMap(({ changes }) => changes).map((it) => [keyOf(it), it])
  );

  function isKept(item, change) {
    const known = confirmedOf(change);
    // Deleting a visit leaves no trace of parts that never arrived.
    if (!known) return change.record === null && change.id !== item.subject;
    // A record that is handed back may rightly lose to the server's.
    if (item.creates || item.first) return true;
    if (!known.record && !TYPES[change.type].key) return true;
    if (change.fields?.state === 'completed')
      return hasValues(known.record, change);
    if (change.editId && known.record) {
      return hasEdit(known.record, change.editId);
    }
    const isOvertaken =
      known.updatedAt >= item.at || lastChanges.get(keyOf(change)) !== change;
    return isOvertaken || hasValues(known.record, change);
  }

  return sent.some(
    (item) =>
      !item.isMoot &&
      (item.resends ?? 0) < MOST_RESENDS &&
      !item.changes.every((change) => isKept(item, change))
  );
}

/** What to queue again for a server that has forgotten things, which is also why some failed. */
export const queuedAgain = (items) =>
  items
    .filter(({ status }) => status === 'sent' || status === 'failed')
    .filter(({ changes }) => changes.length > 0)
    .map((item) => ({
      ...item,
      status: 'pending',
      reason: null,
      isMoot: false,
      resends: (item.resends ?? 0) + 1,
    }));
