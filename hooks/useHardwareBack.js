import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `onBack` is given, Android's Back calls it and stays on the screen. */
export function useHardwareBack(onBack) {
  useEffect(() => {
    if (!onBack || Platform.OS === 'web') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => back.remove();
  }, [onBack]);
}
