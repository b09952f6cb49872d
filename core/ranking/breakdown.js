import { averageStars } from './tally.js';
import { inTenths, sumOfTenths } from './tenths.js';

/**
 * Where a scored row's points came from, in tenths: one line for each rated
 * category, with the `most` that it could give. Each line is rounded alone, so
 * equal ones look equal, and with `rounding` they add up to the score.
 */
export function scoreBreakdown(row, counted) {
  const { college } = row;
  const lines = counted
    .filter(({ category }) => college.stars[category])
    .map(({ category, label, weight }) => ({
      category,
      label,
      weight,
      stars: averageStars(college, category),
      tenths: inTenths(
        BigInt(100 * weight) * college.stars[category].scaled,
        row.possible
      ),
      most: inTenths(BigInt(100 * weight), BigInt(row.ratedWeight)),
    }))
    .sort((a, b) => b.tenths - a.tenths || b.weight - a.weight);
  return { lines, rounding: 10 * row.score - sumOfTenths(lines) };
}
