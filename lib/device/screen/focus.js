import { AccessibilityInfo } from 'react-native';

/** Moves the screen reader to a view. */
export function lendFocus(view) {
  AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}
