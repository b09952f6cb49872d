// One set of stars under two sets of weights. Every pair is [student's, parent's].
import { countedWeights } from './fitScore.js';
import { categoryEdges } from './headToHead.js';
import { isScored, rankColleges } from './rank.js';
import { weightShares } from './weights.js';

const MOST_DISAGREEMENTS = 3;
const MOST_REASONS = 3;
// Every share moves a little when one weight does, which is no reason worth telling.
const LEAST_TENTHS = 5;

const standing = (row, other) => Math.sign(row.score - other.score);

/** The categories that move `risen` up on `passed` from the student's order to the parent's, most first. */
function reasonsFor(risen, passed, rankings, shares) {
  const edges = rankings.map(({ counted }, side) =>
    categoryEdges(risen[side], passed[side], counted)
  );
  const tenthsIn = (side, category) =>
    edges[side].find((edge) => edge.category === category)?.tenths ?? 0;
  const byCategory = new Map(edges.flat().map((edge) => [edge.category, edge]));
  return [...byCategory.values()]
    .map(({ category, label, stars }) => ({
      category,
      label,
      stars,
      shares: shares.map((side) => side[category] ?? 0),
      tenths: tenthsIn(1, category) - tenthsIn(0, category),
    }))
    .filter(({ tenths }) => tenths > 0)
    .sort((a, b) => b.tenths - a.tenths)
    .filter(({ tenths }, at) => at === 0 || tenths >= LEAST_TENTHS)
    .slice(0, MOST_REASONS);
}

/**
 * `{rankings, disagreements}`. A disagreement is `{risen, passed, reasons}`: a
 * college that the parent's weights lift, as its pair of rows, and the student's
 * best that it catches or passes. The parent's favorites come first.
 */
export function compareOrders(colleges, weights) {
  const rankings = weights.map((side) => {
    const ranking = rankColleges(colleges, side);
    return { ...ranking, rows: ranking.rows.filter(isScored) };
  });
  const [students, parents] = rankings.map(
    ({ rows }) => new Map(rows.map((row) => [row.college, row]))
  );
  const inBoth = (order) =>
    [...order.keys()]
      .map((college) => [students.get(college), parents.get(college)])
      .filter((pair) => pair.every(Boolean));
  const inStudentsOrder = inBoth(students);
  const shares = weights.map(weightShares);

  const disagreements = inBoth(parents)
    .flatMap((risen) => {
      const passed = inStudentsOrder.find(
        (other) => standing(risen[1], other[1]) > standing(risen[0], other[0])
      );
      return passed ? { risen, passed } : [];
    })
    .slice(0, MOST_DISAGREEMENTS)
    .map(({ risen, passed }) => ({
      risen,
      passed,
      reasons: reasonsFor(risen, passed, rankings, shares),
    }));
  return { rankings, disagreements };
}

/** `{category, label, weights}` wherever the two differ, the widest gap first. Off counts as 0. */
export function differingWeights(weights) {
  const weightIn = (category) => (side) =>
    countedWeights(side).find((it) => it.category === category)?.weight ?? 0;
  const gapOf = ({ weights: [one, other] }) => Math.abs(one - other);
  return weights[0]
    .map(({ category, label }) => ({
      category,
      label,
      weights: weights.map(weightIn(category)),
    }))
    .filter(gapOf)
    .sort((a, b) => gapOf(b) - gapOf(a));
}
