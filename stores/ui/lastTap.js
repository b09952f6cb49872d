import { create } from 'zustand';
import { TARGET } from '@/constants/Layout';

const DOUBLE_TAP_MS = 350;

/** `spot` is where a finger has just been, for as long as a second tap there would be a double one. */
export const useLastTap = create(() => ({ spot: null }));

const isWithin = (spot, x, y) =>
  Math.max(Math.abs(spot.x - x), Math.abs(spot.y - y)) < TARGET / 2;

/** Whether a press may act. It may unless it is the second half of a double tap. */
export function admitPress(event) {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  // A keyboard or a screen reader presses at no place.
  if (!x && !y) return true;
  const before = useLastTap.getState().spot;
  if (before && isWithin(before, x, y)) return false;

  const spot = { x, y };
  const forget = () =>
    useLastTap.getState().spot === spot && useLastTap.setState({ spot: null });
  useLastTap.setState({ spot });
  // Counted from the next frame, since a slow phone holds the second tap back until it has drawn.
  requestAnimationFrame(() => setTimeout(forget, DOUBLE_TAP_MS));
  return true;
}

/** An `onPress` that sits out a double tap, unless its control `repeats`, as a stepper does. */
export const oncePerTap = (onPress, repeats) =>
  onPress && ((event) => (repeats || admitPress(event)) && onPress());
