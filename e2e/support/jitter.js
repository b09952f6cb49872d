/** Runs in the page. Delays each write and request at random, to bring out races. */
export function addJitter() {
  const { transaction } = IDBDatabase.prototype;
  IDBDatabase.prototype.transaction = function (...args) {
    const begun = transaction.apply(this, args);
    const store = begun.objectStore(begun.objectStoreNames[0]);
    // A transaction commits only once it has no request left.
    const hold = (reads) => {
      if (reads > 0) store.get(0).onsuccess = () => hold(reads - 1);
    };
    if (begun.mode === 'readwrite') hold(Math.random() * 200);
    return begun;
  };

  const { send } = XMLHttpRequest.prototype;
  XMLHttpRequest.prototype.send = function (body) {
    setTimeout(() => send.call(this, body), Math.random() ** 3 * 1500);
  };
}
