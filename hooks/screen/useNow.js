import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { currentTime } from '@/stores/records';

/** The time in milliseconds, renewed at an interval and on return to the app. */
export function useNow(intervalMs) {
  const [now, setNow] = useState(currentTime);

  useEffect(() => {
    const tick = () => setNow(currentTime());
    const timer = setInterval(tick, intervalMs);
    const foreground = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      foreground.remove();
    };
  }, [intervalMs]);

  return now;
}
