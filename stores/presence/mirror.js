import { AppState } from 'react-native';
import { shallow } from 'zustand/shallow';

/**
 * Calls `update(read())` now, whenever a store changes what `read` returns, and
 * on each return to the app. Returns the function that stops it.
 */
export function mirror(stores, read, update) {
  let last = read();
  update(last);

  function check() {
    const next = read();
    if (shallow(next, last)) return;
    last = next;
    update(next);
  }
  const stops = stores.map((store) => store.subscribe(check));
  const foreground = AppState.addEventListener('change', (state) => {
    if (state === 'active') update(last);
  });

  return () => {
    stops.forEach((stop) => stop());
    foreground.remove();
  };
}
