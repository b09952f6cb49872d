import { MAX_STARS } from '../categories.js';

const TOP_STARS = BigInt(MAX_STARS);

/** The weights that enter a score: turned on, and above zero. */
export const countedWeights = (weights) =>
  weights.filter(({ enabled, weight }) => enabled && weight > 0);

export const totalWeight = (weights) =>
  weights.reduce((sum, { weight }) => sum + weight, 0);

/** `earned / possible` out of 100, rounded half up. The only rounding there is. */
const outOf100 = (earned, possible) =>
  Number((200n * earned + possible) / (2n * possible));

/**
 * The Fit Score, Σ(weight × stars) / Σ(weight × 5) × 100 over the counted
 * categories that the college has a rating in; null where it has none.
 * `earned / possible` is the score before rounding.
 */
export function fitScore(college, counted) {
  let earned = 0n;
  let ratedWeight = 0;
  let ratedCount = 0;
  for (let index = 0; index < counted.length; index += 1) {
    const { category, weight } = counted[index];
    const stars = college.stars[category];
    if (!stars) continue;
    earned += BigInt(weight) * stars.scaled;
    ratedWeight += weight;
    ratedCount += 1;
  }
  const possible = BigInt(ratedWeight * MAX_STARS) * college.scale;
  return {
    college,
    score: ratedCount > 0 ? outOf100(earned, possible) : null,
    earned,
    possible,
    ratedWeight,
    ratedCount,
    place: null,
    tied: false,
  };
}

/** Where a score can still land once its unrated categories get 1 to 5 stars. */
export function scoreRange(
  { college, earned, possible, ratedWeight },
  counted
) {
  const oneStarEach =
    BigInt(totalWeight(counted) - ratedWeight) * college.scale;
  const fiveStarsEach = oneStarEach * TOP_STARS;
  return {
    low: outOf100(earned + oneStarEach, possible + fiveStarsEach),
    high: outOf100(earned + fiveStarsEach, possible + fiveStarsEach),
  };
}

export const isPartlyRated = (row, counted) =>
  row?.ratedCount > 0 && row.ratedCount < counted.length;

export const unratedCategories = (college, counted) =>
  counted
    .map(({ category }) => category)
    .filter((category) => !college.stars[category]);

/** What stands wherever a score is shown. */
export function scoreText({ needsWeights, score }) {
  if (needsWeights) return 'Set weights';
  return score === null ? '—' : String(score);
}
