import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { viewOfPins } from '@/core/map/frame';

/**
 * The view of the student's `pins` that the map opens on. Pins can come later,
 * from a sync or from Search, so the map follows them until the user takes over
 * through `steer()`, which gives the canvas.
 */
export function useOpeningView(canvas, pins) {
  const opening = viewOfPins(pins);
  const wanted = JSON.stringify(opening);
  const framed = useRef(wanted);
  const isSteered = useRef(false);

  useFocusEffect(
    useCallback(() => {
      if (isSteered.current || framed.current === wanted) return;
      framed.current = wanted;
      canvas.current?.frame(JSON.parse(wanted));
    }, [canvas, wanted])
  );

  function steer() {
    isSteered.current = true;
    return canvas.current;
  }

  return { opening, steer };
}
