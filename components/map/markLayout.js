import { TARGET } from '@/constants/Layout';
import { PIN_KINDS } from '@/core/map/ownColleges';

export const isOwnPin = ({ kind }) => PIN_KINDS.some(({ id }) => id === kind);

/**
 * Where a mark's place falls within its square of TARGET points. A student's
 * own pin stands on its place, and the rest are centered on theirs.
 */
export function anchorOf(mark) {
  const { x = 0, y = 0 } = mark.offset ?? {};
  return { x: TARGET / 2 - x, y: (isOwnPin(mark) ? TARGET : TARGET / 2) - y };
}
