import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

/** `isStill` while the system asks for less motion. */
export const useMotion = create(() => ({ isStill: false }));

/** Runs until the function that it returns is called. */
export function watchMotionSetting() {
  const note = (isStill) => useMotion.setState({ isStill });
  AccessibilityInfo.isReduceMotionEnabled().then(note);
  const changes = AccessibilityInfo.addEventListener(
    'reduceMotionChanged',
    note
  );
  return () => changes.remove();
}
