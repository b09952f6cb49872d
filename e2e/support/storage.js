/** Runs in the page. A read waits its turn behind every write begun before it. */
async function countStored(prefix) {
  const result = (request) =>
    new Promise(
      (resolve) => (request.onsuccess = () => resolve(request.result))
    );
  let count = 0;
  for (const { name } of await indexedDB.databases()) {
    if (!name.startsWith(prefix)) continue;
    const database = await result(indexedDB.open(name));
    for (const store of database.objectStoreNames) {
      count += await result(
        database.transaction(store).objectStore(store).count()
      );
    }
    database.close();
  }
  return count;
}

/** How many values the browser holds for accounts. */
export const storedOnDevice = (page) => page.evaluate(countStored, 'account-');

/**
 * The app shows a change a moment before it is stored. A test, unlike a person,
 * can leave the page within that moment, so it is made to wait.
 */
export function storeBeforeLeaving(page) {
  for (const method of ['goto', 'reload']) {
    const leave = page[method].bind(page);
    page[method] = async (...args) => {
      if (page.url() !== 'about:blank') await page.evaluate(countStored, '');
      return leave(...args);
    };
  }
}
