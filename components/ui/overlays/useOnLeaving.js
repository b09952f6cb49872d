import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

/** Calls back when another screen covers this one, as after a link or a browser's Back. */
export function useOnLeaving(onLeave) {
  const isFocused = useIsFocused();
  const leave = useEffectEvent(() => onLeave());
  useEffect(() => {
    if (!isFocused) leave();
  }, [isFocused]);
}
