import { defaultWeight, MAX_WEIGHT } from '../categories.js';
import { countedWeights, totalWeight } from './fitScore.js';

export const PRIORITY_COUNT = 3;
const BACKGROUND_WEIGHT = 4;

export const changeWeight = (weights, category, change) =>
  weights.map((entry) =>
    entry.category === category ? { ...entry, ...change } : entry
  );

/** Only what differs is saved, so that two devices' edits merge by category. */
export const changedWeights = (before, after) =>
  after.filter(
    ({ enabled, weight }, index) =>
      enabled !== before[index].enabled || weight !== before[index].weight
  );

export const resetWeights = (weights) =>
  weights.map((entry) => ({ ...entry, ...defaultWeight(entry.category) }));

export const areDefaultWeights = (weights) =>
  changedWeights(resetWeights(weights), weights).length === 0;

/**
 * Each counted category's percentage of the whole. Each is rounded alone, so
 * that equal weights always show equal shares.
 */
export function weightShares(weights) {
  const counted = countedWeights(weights);
  const total = totalWeight(counted);
  return Object.fromEntries(
    counted.map(({ category, weight }) => [
      category,
      Math.round((100 * weight) / total),
    ])
  );
}

/** Weights for someone who has named what matters most, first things first. */
export function weightsFromPriorities(weights, priorities) {
  return weights.map((entry) => {
    const position = priorities.indexOf(entry.category);
    if (position >= 0) {
      return { ...entry, enabled: true, weight: MAX_WEIGHT - position };
    }
    // A weight of 0 was set on purpose.
    return entry.enabled && entry.weight > 0
      ? { ...entry, weight: BACKGROUND_WEIGHT }
      : entry;
  });
}
