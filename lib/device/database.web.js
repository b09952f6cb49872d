import { openDB } from 'idb';

const STORE = 'stored';

/** The IndexedDB twin of database.js. It can hold Blobs as well. */
export async function openDatabase(name) {
  const idb = await openDB(name, 1, {
    upgrade: (created) => created.createObjectStore(STORE),
  });
  // Otherwise the browser may evict unsent notes when space runs low.
  navigator.storage?.persist?.();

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
    async commit(writes) {
      const { store, done } = idb.transaction(STORE, 'readwrite', {
        durability: 'strict',
      });
      await Promise.all([
        ...writes.map(({ collection, key, value }) =>
          value === undefined
            ? store.delete([collection, key])
            : store.put(value, [collection, key])
        ),
        done,
      ]);
    },
    close: async () => idb.close(),
    async destroy() {
      // Emptied, not deleted: deleting would wait on any other open tab.
      const emptied = idb.clear(STORE);
      // Closed at once, so that a download in flight can't write after it.
      idb.close();
      await emptied;
    },
  };
}
