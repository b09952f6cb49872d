import { create } from 'zustand';

export const DOUBLE_TAP_MS = 350;

export const useTapShield = create(() => ({ isUp: false }));

let timer;

/** For a tap that puts other controls under the finger: the second half of a double tap would press one. */
export function raiseTapShield() {
  useTapShield.setState({ isUp: true });
  clearTimeout(timer);
  timer = setTimeout(
    () => useTapShield.setState({ isUp: false }),
    DOUBLE_TAP_MS
  );
}
