import { DOUBLE_TAP_MS } from '@/stores/ui/tapShield';
import { useHasLasted } from './useHasLasted';

/** False just after mounting, for a control that appears under the finger that summoned it. */
export const useIsPastDoubleTap = () => useHasLasted(true, DOUBLE_TAP_MS);
