import { useHasLasted } from './useHasLasted';

export const DOUBLE_TAP_MS = 350;

/** False just after mounting, for a control that appears under the finger that summoned it. */
export const useIsPastDoubleTap = () => useHasLasted(true, DOUBLE_TAP_MS);
