import { impactAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

/** Tells a hand, and a screen reader, what eyes on the tour guide would miss. */
export function confirmSaved(words) {
  impactAsync().catch(() => {});
  AccessibilityInfo.announceForAccessibility(words);
}
