// Points are whole numbers of tenths, so that adding them up is exact.

/** `numerator / denominator` (BigInts) in tenths. A half goes away from zero, so a lead and a lag match. */
export function inTenths(numerator, denominator) {
  const half = numerator < 0n ? -denominator : denominator;
  return Number((20n * numerator + half) / (2n * denominator));
}

export const sumOfTenths = (lines) =>
  lines.reduce((sum, { tenths }) => sum + tenths, 0);

/** A row's score to one decimal. 82.46 gives 82.4, since 82.5 would not round to its score. */
export const scoreInTenths = ({ earned, possible, score }) =>
  Math.min(inTenths(100n * earned, possible), 10 * score + 4);
