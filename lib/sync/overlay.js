/** A refused edit is undone on screen, but a refused creation stays readable. */
const shows = (item) => item.status !== 'failed' || item.creates;

export const keyOf = ({ type, id }) => `${type}/${id}`;

function applyChange(record, change, { status, creates }) {
  const changed = change.fields
    ? record && { ...record, ...change.fields }
    : change.record;
  if (!changed || status === 'sent') return changed;
  const hasFailed =
    record?.syncState === 'failed' || (creates && status === 'failed');
  return { ...changed, syncState: hasFailed ? 'failed' : 'pending' };
}

/**
 * What the screens show: the server's records with the outbox laid over them.
 * Only the `touched` records are worked out again; the rest keep their identity.
 * A record that `belongs` turns down is left out.
 */
export function overlay(records, touched, confirmed, items, belongs) {
  const fresh = new Map();
  for (const { type, id } of touched) {
    const key = keyOf({ type, id });
    fresh.set(key, { type, id, record: confirmed.get(key)?.record });
  }
  for (const item of items.filter(shows)) {
    for (const change of item.changes) {
      const slot = fresh.get(keyOf(change));
      if (slot) slot.record = applyChange(slot.record, change, item);
    }
  }

  const next = { ...records };
  for (const { type, id, record } of fresh.values()) {
    if (next[type] === records[type]) next[type] = { ...records[type] };
    if (record && belongs(record)) next[type][id] = record;
    else delete next[type][id];
  }
  return fresh.size > 0 ? next : records;
}
