import { setImmediate } from 'node:timers/promises';

const MAX_BATCH = 64;

/**
 * Returns `add(item)`, which resolves to the item's result. Items that arrive
 * together, or during a run, share the next `runAll(items)`. That must do all or
 * nothing: when it fails, each half is run again, until the cause is alone.
 */
export function createBatches(runAll) {
  const waiting = [];
  let isRunning = false;

  async function settle(batch) {
    try {
      const results = await runAll(batch.map(({ item }) => item));
      batch.forEach(({ resolve }, index) => resolve(results[index]));
    } catch (error) {
      if (batch.length === 1) return batch[0].reject(error);
      const middle = Math.ceil(batch.length / 2);
      await settle(batch.slice(0, middle));
      await settle(batch.slice(middle));
    }
  }

  async function runWaiting() {
    isRunning = true;
    while (waiting.length > 0) {
      // Lets the requests that have already arrived join in.
      await setImmediate();
      await settle(waiting.splice(0, MAX_BATCH));
    }
    isRunning = false;
  }

  return (item) =>
    new Promise((resolve, reject) => {
      waiting.push({ item, resolve, reject });
      if (!isRunning) runWaiting();
    });
}
