import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { useReveal } from '@/components/ui/layout/Scroller';

/** Brings the view of an error into sight and has it spoken, again at each `attempt`. */
export function useAlert(view, message, attempt) {
  const reveal = useReveal();
  const alert = useEffectEvent(() => {
    reveal(view.current);
    // Elsewhere role="alert" does this.
    if (Platform.OS === 'ios')
      AccessibilityInfo.announceForAccessibilityWithOptions(message, {
        queue: true,
      });
  });
  useEffect(() => {
    if (message) alert();
  }, [message, attempt]);
}
