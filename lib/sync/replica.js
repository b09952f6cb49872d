import { indexRecords } from '@/core/records';
import { inSendingOrder } from './outboxRules';
import { keyOf, overlay } from './overlay';

const changesOf = (items) => items.flatMap((item) => item.changes);
const itemWrite = (key, value) => ({ collection: 'outbox', key, value });
const recordWrite = (change, value) => ({
  collection: 'records',
  key: keyOf(change),
  value,
});

/**
 * The device's copy of a student's records: what the server has confirmed, and
 * the outbox. An item holds its record, so one write commits both. Without
 * `keepsRecords` (a parent's device), confirmed records stay in memory.
 */
export async function openReplica(database, { keepsRecords, onChange }) {
  const [stored, outbox] = await Promise.all([
    database.readAll('records'),
    database.readAll('outbox'),
  ]);
  const confirmed = new Map(Object.entries(stored));
  const unsaved = new Set();
  let items = Object.values(outbox).sort(inSendingOrder);
  let records = indexRecords();
  let lastEdit = '';

  function publish(touched) {
    for (const { updatedAt = '' } of touched) {
      if (updatedAt > lastEdit) lastEdit = updatedAt;
    }
    records = overlay(records, touched, confirmed, items);
    onChange({ records, items });
  }

  function swap(removed, added) {
    const ids = new Set(removed.map(({ id }) => id));
    items = [...items.filter(({ id }) => !ids.has(id)), ...added].sort(
      inSendingOrder
    );
    publish(changesOf([...removed, ...added]));
  }

  publish([...confirmed.values(), ...changesOf(items)]);

  return {
    records: () => records,
    items: () => items,
    confirmed: () => [...confirmed.values()],
    /** The time of the latest edit that this device knows of, sent or not. */
    lastEdit: () =>
      items.reduce((last, { at }) => (at > last ? at : last), lastEdit),
    isSaved: (item) => !unsaved.has(item.id),

    /** Shows the items at once, and takes them back if they cannot be saved. */
    async add(added, { replacing = [] } = {}) {
      added.forEach(({ id }) => unsaved.add(id));
      swap(replacing, added);
      try {
        await database.commit([
          ...replacing.map(({ id }) => itemWrite(id, undefined)),
          ...added.map((item) => itemWrite(item.id, item)),
        ]);
      } catch (error) {
        swap(added, replacing);
        throw error;
      } finally {
        added.forEach(({ id }) => unsaved.delete(id));
      }
    },

    async update(id, fields) {
      const current = items.find((item) => item.id === id);
      if (!current) return;
      const updated = { ...current, ...fields };
      swap([current], [updated]);
      await database.commit([itemWrite(id, updated)]);
    },

    async remove(removed) {
      if (removed.length === 0) return;
      await database.commit(removed.map(({ id }) => itemWrite(id, undefined)));
      swap(removed, []);
    },

    /** Takes changes from the server, in any order, with `alsoWrite` in the same commit. */
    async receive(changes, alsoWrite = []) {
      const isNews = (change) =>
        change.seq > (confirmed.get(keyOf(change))?.seq ?? 0);
      if (keepsRecords) {
        const writes = changes
          .filter(isNews)
          .map((change) => recordWrite(change, change));
        await database.commit([...writes, ...alsoWrite]);
      }
      const news = changes.filter(isNews);
      for (const change of news) confirmed.set(keyOf(change), change);
      if (news.length > 0) publish(news);
    },

    /** Starts again from a restored server's records, with the outbox to match. */
    async startOver(changes, changedItems, alsoWrite) {
      const dropped = [...confirmed.values()];
      await database.commit([
        ...dropped.map((change) => recordWrite(change, undefined)),
        ...changes.map((change) => recordWrite(change, change)),
        ...changedItems.map((item) => itemWrite(item.id, item)),
        ...alsoWrite,
      ]);
      confirmed.clear();
      for (const change of changes) confirmed.set(keyOf(change), change);
      swap(changedItems, changedItems);
      publish([...dropped, ...changes]);
    },

    /** Drops what a parent's device has been shown. */
    forget() {
      const forgotten = [...confirmed.values()];
      confirmed.clear();
      publish(forgotten);
    },
  };
}
