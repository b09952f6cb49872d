import { shallow } from 'zustand/shallow';

/** One function that calls each of these. */
export const stopAll = (stops) => () => stops.forEach((stop) => stop());

/**
 * Calls `update(value, before)` now, and whenever one of the stores changes what
 * `read` returns. Returns the function that stops it.
 */
export function whenChanged(stores, read, update) {
  let last = read();

  function check() {
    const [next, before] = [read(), last];
    if (shallow(next, before)) return;
    last = next;
    update(next, before);
  }

  const stop = stopAll(stores.map((store) => store.subscribe(check)));
  update(last);
  return stop;
}
