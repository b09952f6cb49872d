import { mergeEdit, unlessEmptied } from '@/core/merge';

/** A refused edit is undone on screen, but a refused creation stays readable. */
const shows = (item) => item.status !== 'failed' || item.creates;

export const keyOf = ({ type, id }) => `${type}/${id}`;

/** As the server will merge it, if it is the latest edit. */
function applyEdit(record, { type, fields, base, editId }, at) {
  const edit = { at, base, editId };
  const merged = mergeEdit(type, { record, times: {} }, fields, edit);
  return unlessEmptied(type, merged.record);
}

function applyChange(record, change, { at, status, creates }) {
  const start = record ?? change.blank;
  const changed = change.fields
    ? start && applyEdit(start, change, at)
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
