import { apportion } from './apportion.js';
import { averageStars } from './tally.js';

/**
 * Where a scored row's points came from, one line for each rated category.
 * `points` add up to the score; `share` is the most that the line could give.
 */
export function scoreBreakdown(row, counted) {
  const { college } = row;
  const rated = counted.filter(({ category }) => college.stars[category]);
  const points = apportion(
    rated.map(
      ({ category, weight }) =>
        100n * BigInt(weight) * college.stars[category].scaled
    ),
    row.possible,
    row.score
  );
  return rated
    .map(({ category, weight }, index) => ({
      category,
      weight,
      stars: averageStars(college, category),
      visitCount: college.stars[category].count,
      points: points[index],
      share: (100 * weight) / row.ratedWeight,
    }))
    .sort((a, b) => b.points - a.points || b.weight - a.weight);
}
