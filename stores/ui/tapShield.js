import { create } from 'zustand';

export const DOUBLE_TAP_MS = 350;

export const useTapShield = create(() => ({ isUp: false }));

let raisings = 0;

/** For a tap that puts other controls under the finger: the second half of a double tap would press one. */
export function raiseTapShield() {
  const raising = ++raisings;
  const lower = () =>
    raising === raisings && useTapShield.setState({ isUp: false });
  useTapShield.setState({ isUp: true });
  // Counted from the next frame, since a slow phone holds the second tap back until it has drawn.
  requestAnimationFrame(() => setTimeout(lower, DOUBLE_TAP_MS));
}
