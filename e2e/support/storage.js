/** Runs in the page. A read waits its turn behind every write begun before it. */
async function readStored({ prefix, asText }) {
  const result = (request) =>
    new Promise(
      (resolve) => (request.onsuccess = () => resolve(request.result))
    );
  const found = [];
  for (const { name } of await indexedDB.databases()) {
    if (!name.startsWith(prefix)) continue;
    const database = await result(indexedDB.open(name));
    for (const storeName of database.objectStoreNames) {
      const store = database.transaction(storeName).objectStore(storeName);
      found.push(...(await result(store[asText ? 'getAll' : 'getAllKeys']())));
    }
    database.close();
  }
  if (!asText) return found.length;
  return JSON.stringify([found, localStorage, sessionStorage], (key, value) =>
    value instanceof Blob ? `<${value.type}>` : value
  );
}

/** How many values the browser holds for accounts. */
export const storedOnDevice = (page) =>
  page.evaluate(readStored, { prefix: 'account-' });

/** All that the app has stored, as text in which a file is `<its type>`. */
export const everythingStored = (page) =>
  page.evaluate(readStored, { prefix: '', asText: true });

/** Puts a value among an account's kept ones, for the next page load to find. */
export const keepOnDevice = (page, { id }, key, value) =>
  page.evaluate(
    ([name, path, kept]) =>
      new Promise((resolve) => {
        indexedDB.open(name).onsuccess = ({ target: { result } }) => {
          const writing = result.transaction('stored', 'readwrite');
          writing.objectStore('stored').put(kept, path);
          writing.oncomplete = () => resolve(result.close());
        };
      }),
    [`account-${id}`, ['kept', key], value]
  );

/**
 * The app shows a change a moment before it is stored. A test, unlike a person,
 * can leave the page within that moment, so it is made to wait.
 */
export function storeBeforeLeaving(page) {
  for (const method of ['goto', 'reload']) {
    const leave = page[method].bind(page);
    page[method] = async (...args) => {
      if (page.url() !== 'about:blank')
        await page.evaluate(readStored, { prefix: '' });
      return leave(...args);
    };
  }
}
