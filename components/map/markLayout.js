import { TARGET } from '@/constants/Layout';
import { PIN_KINDS } from '@/core/map/ownColleges';

export const isOwnPin = ({ kind }) => PIN_KINDS.some(({ id }) => id === kind);

/**
 * Where a mark's place falls within its square of TARGET points. A student's
 * own pin stands on its place, and the rest are centered on theirs.
 */
export const anchorOf = (mark) =>
  isOwnPin(mark)
    ? { x: TARGET / 2 - mark.shift * TARGET, y: TARGET }
    : { x: TARGET / 2, y: TARGET / 2 };
