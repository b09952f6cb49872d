// The orders that the ranking can be listed in: null for Fit Score, PRICE, or a category's id.
import { ascending } from '../order.js';
import { numberPlaces } from './rank.js';
import { averageStars } from './tally.js';

export const PRICE = 'price';

/** The category that an order is by, or null. */
export const categoryOf = (order) => (order === PRICE ? null : order);

/**
 * The rows renumbered in an order: most stars or lowest price first. Equals keep
 * their rank order, and those with no value come last.
 */
export function inOrder(rows, order, priceOf) {
  if (!order) return rows;
  const valueOf =
    order === PRICE
      ? ({ collegeId }) => priceOf(collegeId)
      : (college) => averageStars(college, order);
  const direction = order === PRICE ? 1 : -1;
  const sorted = rows
    .map((row) => ({ ...row, value: valueOf(row.college) }))
    .sort(
      (a, b) =>
        (a.value === null) - (b.value === null) ||
        direction * ascending(a.value, b.value)
    );
  return numberPlaces(sorted, ({ value }) => value);
}
