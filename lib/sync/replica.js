import { IN_ACCOUNT } from '@/constants/StoredKeys';
import { indexRecords } from '@/core/records';
import { inSendingOrder } from './outboxRules';
import { keyOf, overlay } from './overlay';

const changesOf = (items) => items.flatMap((item) => item.changes);
const itemWrite = (key, value) => ({
  collection: IN_ACCOUNT.outbox,
  key,
  value,
});
const recordWrite = (change, value) => ({
  collection: IN_ACCOUNT.records,
  key: keyOf(change),
  value,
});
const cursorWrite = (value) => ({
  collection: IN_ACCOUNT.sync,
  key: 'cursor',
  value,
});

const isLater = (change, known) => change.seq > (known?.seq ?? 0);
const isUnsent = (item) => item !== undefined && item.status !== 'sent';
const valuesOf = (writes) => writes.flatMap(({ value }) => value ?? []);

/**
 * The device's copy of a student's records: what the server has confirmed, and
 * the outbox. An item holds its record, so one write commits both. Without
 * `keepsRecords` (a parent's device), confirmed records stay in memory.
 *
 * Browser tabs share one database. Each takes in what the others store, pulls
 * from a cursor of its own, and may send any item: sending twice is harmless.
 */
export async function openReplica(
  database,
  { keepsRecords, onChange, onAdopted }
) {
  // Watching begins before reading, so that no write falls between the two.
  const heardEarly = [];
  let hear = (takeIn) => heardEarly.push(takeIn);
  database.watch(IN_ACCOUNT.records, (writes) =>
    hear(() => confirm(valuesOf(writes)))
  );
  database.watch(IN_ACCOUNT.outbox, (writes) => hear(() => adoptItems(writes)));

  let cursor = await database.read(IN_ACCOUNT.sync, 'cursor');
  const [stored, outbox] = await Promise.all([
    database.readAll(IN_ACCOUNT.records),
    database.readAll(IN_ACCOUNT.outbox),
  ]);
  const confirmed = new Map(Object.entries(stored));
  const unsaved = new Set();
  let items = Object.values(outbox).sort(inSendingOrder);
  let records = indexRecords();
  let restarts = 0;
  let shownStudentId = null;

  // A parent's one outbox holds suggestions for all of their students.
  const belongs = ({ studentId }) =>
    keepsRecords || !studentId || studentId === shownStudentId;

  function publish(touched) {
    records = overlay(records, touched, confirmed, items, belongs);
    onChange({ records, items });
  }

  function swap(removed, added) {
    const ids = new Set(removed.map(({ id }) => id));
    items = [...items.filter(({ id }) => !ids.has(id)), ...added].sort(
      inSendingOrder
    );
    publish(changesOf([...removed, ...added]));
  }

  const isNews = (change) => isLater(change, confirmed.get(keyOf(change)));

  const isLatest = (change) =>
    change.seq >= (confirmed.get(keyOf(change))?.seq ?? 0);

  function confirm(changes) {
    const news = changes.filter(isNews);
    for (const change of news) confirmed.set(keyOf(change), change);
    if (news.length > 0) publish(news);
  }

  function adoptItems(writes) {
    const ids = new Set(writes.map(({ key }) => key));
    const replaced = items.filter(({ id }) => ids.has(id));
    swap(replaced, valuesOf(writes));
    onAdopted();
  }

  publish([...confirmed.values(), ...changesOf(items)]);
  hear = (takeIn) => takeIn();
  heardEarly.forEach(hear);

  return {
    records: () => records,
    items: () => items,
    cursor: () => cursor,
    confirmed: () => [...confirmed.values()],
    confirmedOf: (change) => confirmed.get(keyOf(change)),
    /** How often it has started over. A reply from before that says nothing. */
    restarts: () => restarts,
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
      if (!isUnsent(current)) return;
      const updated = { ...current, ...fields };
      swap([current], [updated]);
      await database.commit([{ ...itemWrite(id, updated), onlyIf: isUnsent }]);
    },

    async remove(removed) {
      if (removed.length === 0) return;
      await database.commit(removed.map(({ id }) => itemWrite(id, undefined)));
      swap(removed, []);
    },

    /** Shows changes from the server ahead of `receive`, which stores them. */
    show: confirm,

    /** Takes changes from the server, in any order. A pull gives the cursor that follows them. */
    async receive(changes, newCursor) {
      if (keepsRecords) {
        const writes = changes.filter(isLatest).map((change) => ({
          ...recordWrite(change, change),
          onlyIf: (known) => isLater(change, known),
        }));
        if (newCursor !== undefined) writes.push(cursorWrite(newCursor));
        await database.commit(writes);
        cursor = newCursor ?? cursor;
      }
      confirm(changes);
    },

    /** Starts again from a restored server's records, with the outbox to match. */
    async startOver(changes, changedItems, newCursor) {
      const dropped = [...confirmed.values()];
      await database.commit([
        ...dropped.map((change) => recordWrite(change, undefined)),
        ...changes.map((change) => recordWrite(change, change)),
        ...changedItems.map((item) => itemWrite(item.id, item)),
        cursorWrite(newCursor),
      ]);
      cursor = newCursor;
      restarts += 1;
      confirmed.clear();
      for (const change of changes) confirmed.set(keyOf(change), change);
      swap(changedItems, changedItems);
      publish([...dropped, ...changes]);
    },

    /** Drops what a parent's device has been shown, ready for this student's records. */
    turnTo(studentId) {
      shownStudentId = studentId;
      const forgotten = [...confirmed.values()];
      confirmed.clear();
      publish([...forgotten, ...changesOf(items)]);
    },
  };
}
