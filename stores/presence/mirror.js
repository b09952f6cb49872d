import { AppState } from 'react-native';
import { stopAll, whenChanged } from '@/stores/whenChanged';

/** Like whenChanged, and again on each return to the app: the system may have dropped our work. */
export function mirror(stores, read, update) {
  const foreground = AppState.addEventListener('change', (state) => {
    if (state === 'active') update(read());
  });
  return stopAll([
    whenChanged(stores, read, update),
    () => foreground.remove(),
  ]);
}
