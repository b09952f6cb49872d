import { ascending } from '../order.js';

/**
 * Rounds each `numerator / denominator` (BigInts) down or up so that together
 * they make `total`, which must be within 1 of their sum. The largest
 * remainders go up, and a whole number never moves.
 */
export function apportion(numerators, denominator, total) {
  const parts = numerators.map((numerator) => {
    const remainder = ((numerator % denominator) + denominator) % denominator;
    return { whole: Number((numerator - remainder) / denominator), remainder };
  });
  const short = parts.reduce((left, { whole }) => left - whole, total);
  [...parts]
    .sort((a, b) => ascending(b.remainder, a.remainder))
    .slice(0, short)
    .forEach((part) => {
      part.whole += 1;
    });
  return parts.map(({ whole }) => whole);
}
