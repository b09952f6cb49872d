import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `onBack` is given, Android's Back calls it and stays on the screen. */
export function useHardwareBack(onBack) {
  const isWanted = Boolean(onBack) && Platform.OS !== 'web';
  const goBack = useEffectEvent(() => onBack());

  // The newest listener is asked first, so listening again would jump the queue.
  useEffect(() => {
    if (!isWanted) return undefined;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => back.remove();
  }, [isWanted]);
}
