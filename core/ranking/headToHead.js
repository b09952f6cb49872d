import { MAX_WEIGHT } from '../categories.js';
import { countedWeights, fitScore, totalWeight } from './fitScore.js';
import { isScored } from './rank.js';
import { averageStars } from './tally.js';
import { inTenths } from './tenths.js';
import { changeWeight } from './weights.js';

/**
 * A row's stars in a category, in units of which five stars are `row.possible`.
 * Leaving a category out of a score is the same as giving it the college's own
 * average, so that is what an unrated one is worth here.
 */
function worthIn(row, category) {
  const stars = row.college.stars[category];
  return stars ? stars.scaled * BigInt(row.ratedWeight) : row.earned;
}

/**
 * How many tenths of a point each category puts `a` ahead of `b` (negative:
 * behind), largest lead first. Before rounding, they add up to the exact gap.
 */
export function categoryEdges(a, b, counted) {
  const rated = counted.filter(
    ({ category }) => a.college.stars[category] || b.college.stars[category]
  );
  const whole = BigInt(totalWeight(rated)) * a.possible * b.possible;
  const leadIn = (category) =>
    worthIn(a, category) * b.possible - worthIn(b, category) * a.possible;
  return rated
    .map(({ category, label, weight }) => ({
      category,
      label,
      weight,
      tenths: inTenths(BigInt(100 * weight) * leadIn(category), whole),
      stars: [a, b].map(({ college }) => averageStars(college, category)),
    }))
    .sort((x, y) => y.tenths - x.tenths || y.weight - x.weight);
}

export const isRatedAtBoth = ({ stars }) => !stars.includes(null);

function changesOfSize(weights, size) {
  return weights
    .filter(({ enabled }) => enabled)
    .flatMap(({ category, label, weight }) =>
      [weight + size, weight - size]
        .filter((to) => to >= 0 && to <= MAX_WEIGHT)
        .map((to) => ({ category, label, from: weight, to }))
    );
}

// From one star in everything to five.
const SCORE_SPAN = 80;
// Two scores are rounded before a change, and again after it.
const ROUNDING = 2;

/** The most that moving one weight by `size` can move a row's score. */
const reachOf = ({ ratedWeight }, size) =>
  (SCORE_SPAN * size) / Math.max(size, ratedWeight - size);

const withinReach = (leader, rivals, size) =>
  rivals.filter(
    (rival) =>
      leader.score - rival.score <=
      reachOf(leader, size) + reachOf(rival, size) + ROUNDING
  );

/**
 * The smallest change to one weight after which one of `rivals` shows a score at
 * least `lead` above `leader`'s, or null. Of changes of one size, the most decisive.
 */
function smallestChange(lead, leader, rivals, weights, maxSize = MAX_WEIGHT) {
  for (let size = 1; size <= maxSize; size += 1) {
    const near = withinReach(leader, rivals, size);
    if (near.length === 0) continue;
    let best = null;
    for (const change of changesOfSize(weights, size)) {
      const counted = countedWeights(
        changeWeight(weights, change.category, { weight: change.to })
      );
      const overtaken = fitScore(leader.college, counted);
      if (!isScored(overtaken)) continue;
      for (const { college } of near) {
        const rival = fitScore(college, counted);
        const margin = rival.score - overtaken.score;
        if (isScored(rival) && margin >= lead && !(best?.margin >= margin))
          best = { ...change, leader: overtaken, rival, margin };
      }
    }
    if (best) return best;
  }
  return null;
}

/** Each takes `(leader, rivals, weights, maxSize?)`. */
export const smallestSwap = (...args) => smallestChange(1, ...args);
export const smallestTie = (...args) => smallestChange(0, ...args);
