import { openDB } from 'idb';

const STORE = 'stored';

/** Resolves to whether the write applied. */
async function apply(store, { collection, key, value, onlyIf }) {
  const path = [collection, key];
  if (onlyIf && !onlyIf(await store.get(path))) return false;
  await (value === undefined ? store.delete(path) : store.put(value, path));
  return true;
}

export const listDatabases = async () =>
  (await indexedDB.databases()).map(({ name }) => name);

/**
 * The IndexedDB twin of database.js. It can hold Blobs as well, and every tab
 * shares it: a write with `onlyIf(stored)` gives way to what another tab has
 * stored, and `watch` hears another tab's writes.
 */
export async function openDatabase(name) {
  const idb = await openDB(name, 1, {
    upgrade: (created) => created.createObjectStore(STORE),
  });
  // Otherwise the browser may evict unsent notes when space runs low.
  navigator.storage?.persist?.();

  const channel = new BroadcastChannel(name);
  const watchers = new Map();
  channel.onmessage = ({ data: { collection, writes } }) =>
    watchers.get(collection)?.(writes);

  function tellOtherTabs(applied) {
    for (const collection of watchers.keys()) {
      const writes = applied
        .filter((write) => write.collection === collection)
        .map(({ key, value }) => ({ key, value }));
      if (writes.length > 0) channel.postMessage({ collection, writes });
    }
  }

  // The channel stays open, so that a commit under way is still told.
  function close() {
    idb.close();
    channel.onmessage = null;
  }

  async function commit(writes) {
    const { store, done } = idb.transaction(STORE, 'readwrite', {
      durability: 'strict',
    });
    const [applied] = await Promise.all([
      Promise.all(writes.map((write) => apply(store, write))),
      done,
    ]);
    tellOtherTabs(writes.filter((_, index) => applied[index]));
  }

  return {
    read: (collection, key) => idb.get(STORE, [collection, key]),
    async readAll(collection) {
      // An array sorts after every string, so this spans the collection.
      const range = IDBKeyRange.bound([collection], [collection, []]);
      const { store } = idb.transaction(STORE);
      const [keys, values] = await Promise.all([
        store.getAllKeys(range),
        store.getAll(range),
      ]);
      return Object.fromEntries(keys.map(([, key], i) => [key, values[i]]));
    },
    commit,
    watch: (collection, listener) => void watchers.set(collection, listener),
    close: async () => close(),
    async destroy() {
      // Emptied, not deleted: deleting would wait on any other open tab.
      const emptied = idb.clear(STORE);
      // Closed at once, so that a download in flight can't write after it.
      close();
      await emptied;
    },
  };
}
