import { AppState } from 'react-native';
import { create } from 'zustand';
import { watchConnectivity } from '@/lib/device/connectivity';

export const useConnection = create(() => ({ isOnline: true }));

watchConnectivity((isOnline) => useConnection.setState({ isOnline }));

/** Calls back when the signal returns or the app comes to the foreground. */
export function onReconnect(listener) {
  const stopWatching = useConnection.subscribe((now, before) => {
    if (now.isOnline && !before.isOnline) listener();
  });
  const foreground = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => {
    stopWatching();
    foreground.remove();
  };
}
