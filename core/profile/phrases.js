import { wholePercent } from '../format.js';

export const capitalize = (text) => text[0].toUpperCase() + text.slice(1);

/** Joins the sentences that there are. */
export const sentences = (...parts) => parts.filter(Boolean).join(' ') || null;

/** Joins the phrases that there are. */
export const commaList = (...parts) => parts.filter(Boolean).join(', ') || null;

const FRACTIONS = [2, 3, 4, 5, 10]
  .flatMap((whole) =>
    Array.from({ length: whole - 1 }, (_, index) => [index + 1, whole])
  )
  .concat([6, 7, 8].map((whole) => [1, whole]));
const NEAR_ENOUGH = 0.025;

/** `[part, whole]` in small numbers where they are close, and else out of 100. */
export function simpleFraction(share) {
  if (share < 0.035) return [wholePercent(share), 100];
  if (share < 0.095) return [1, Math.round(1 / share)];
  const error = ([part, whole]) => Math.abs(part / whole - share);
  const best = FRACTIONS.reduce((a, b) => (error(b) < error(a) ? b : a));
  return error(best) <= NEAR_ENOUGH ? best : [wholePercent(share), 100];
}

/** Such as "About 1 in 4 applicants gets in", from `['gets in', 'get in']`. */
export function shareInWords(share, people, [singular, plural = singular]) {
  if (share === 0) return `No ${people} ${plural}`;
  if (share < 0.01) return `Fewer than 1 in 100 ${people} ${plural}`;
  if (share === 1) return `All ${people} ${plural}`;
  if (share >= 0.97) return `Nearly all ${people} ${plural}`;
  const [part, whole] = simpleFraction(share);
  if (whole === 2) return `About half of ${people} ${plural}`;
  if (whole === 100 && Math.abs(part - 50) <= 5)
    return `Just ${part > 50 ? 'over' : 'under'} half of ${people} ${plural}`;
  return `About ${part} in ${whole} ${people} ${part === 1 ? singular : plural}`;
}
