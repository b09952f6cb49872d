import { useRef } from 'react';

const LEAST_SWIPE = 48;

/** Props for a View. `onSwipe` gets 1 for a swipe to the left, and -1 to the right. */
export function useSwipe(onSwipe) {
  const startX = useRef(0);
  return {
    onStartShouldSetResponder: () => true,
    onResponderGrant: ({ nativeEvent }) => {
      startX.current = nativeEvent.pageX;
    },
    onResponderRelease: ({ nativeEvent }) => {
      const distance = startX.current - nativeEvent.pageX;
      if (Math.abs(distance) >= LEAST_SWIPE) onSwipe(Math.sign(distance));
    },
  };
}
