import { photoKeyOf, RECORD_TYPES, textFieldsOf } from '@/core/records';
import { versionsOf } from '@/core/textVersions';
import { keyOf } from './overlay';

const differ = (a, b) => JSON.stringify(a) !== JSON.stringify(b);

function recoveryItem(change, isOnServer) {
  const { type, id, updatedAt, record, erasedEdits } = change;
  const needsPhoto = !isOnServer && photoKeyOf({ type, record });
  return {
    label: 'Sent again after a server restore',
    text: textFieldsOf(type)
      .flatMap((field) => versionsOf(record, field))
      .join('\n\n'),
    subject: id,
    parent: record?.visitId,
    creates: !isOnServer,
    first: true,
    photoField: needsPhoto ? 'mediaKey' : undefined,
    request: {
      method: 'POST',
      path: '/sync/recovered',
      body: { type, id, updatedAt, record, erasedEdits },
    },
    changes: [{ type, id, record }],
  };
}

/** Sorts deletions first, a visit's after its parts'. Then records, a visit before its parts. */
function placeOf({ type, record }) {
  const step = RECORD_TYPES.indexOf(type) + 1;
  return record ? 500 + step : 500 - step;
}

/**
 * Outbox items that hand a restored server each record, or deletion, on which
 * this device differs. The server decides which version is the later.
 */
export function recoveryItems(confirmed, onServer, { at, newId }) {
  const serverByKey = new Map(
    onServer.map((change) => [keyOf(change), change])
  );
  return confirmed.flatMap((own) => {
    const theirs = serverByKey.get(keyOf(own));
    if (theirs && !differ(own.record, theirs.record)) return [];
    const id = `${at}/${placeOf(own)}/${newId()}`;
    return {
      ...recoveryItem(own, Boolean(theirs)),
      id,
      at,
      status: 'pending',
      attempts: 0,
    };
  });
}
