import fc from 'fast-check';
import { categoriesWith } from '../../core/categories.js';
import { rankColleges } from '../../core/ranking/rank.js';
import { tallyColleges } from '../../core/ranking/tally.js';
import { recordsOf } from './rankingRecords.js';

const OWN = [
  'Nursing program',
  'Marching band',
  'Surfing',
  'Greek life',
  'Co-ops',
];

/** The eleven, and as many of a student's own as there can be. */
export const { all: EVERY_CATEGORY } = categoriesWith(
  Object.fromEntries(
    OWN.map((label, index) => {
      const id = `00000000-0000-4000-8000-00000000000${index}`;
      return [id, { id, label }];
    })
  )
);

export const holds = (...property) =>
  fc.assert(fc.property(...property), { seed: 20260906, numRuns: 400 });

export const anyStars = fc.integer({ min: 1, max: 5 });

export const anyVisits = fc.array(
  fc.record({
    state: fc.oneof(
      { weight: 6, arbitrary: fc.constant('completed') },
      fc.constantFrom('live', 'cancelled', 'planned')
    ),
    ratings: fc.dictionary(
      fc.constantFrom(...EVERY_CATEGORY.map(({ id }) => id)),
      anyStars,
      {
        minKeys: 2,
      }
    ),
  }),
  { minLength: 1, maxLength: 7 }
);

export const anyWeights = fc.tuple(
  ...EVERY_CATEGORY.map(({ id, label }) =>
    fc.record({
      category: fc.constant(id),
      label: fc.constant(label),
      enabled: fc.oneof(fc.constant(true), fc.boolean()),
      weight: fc.integer({ min: 0, max: 10 }),
    })
  )
);

/** Ranks `{[name]: {status?, visits}}`; a college is Like unless it says otherwise. */
export function rankingOf(colleges, weights) {
  const saved = Object.entries(colleges).map(([name, college]) => [
    name,
    { status: 'like', ...college },
  ]);
  const records = recordsOf(Object.fromEntries(saved));
  return rankColleges(
    tallyColleges(records, (collegeId) => ({ name: collegeId })),
    weights
  );
}

export const ratedOnce = (ratings, status = 'like') => ({
  status,
  visits: [{ ratings }],
});

/**
 * The formula worked out apart from the app, by adding fractions one by one.
 * Gives the unrounded score as `[numerator, denominator]`, or null.
 */
function exactScore(visits, weights) {
  let [top, bottom, most] = [0n, 1n, 0n];
  for (const { category, enabled, weight } of weights) {
    const given = visits
      .filter(({ state = 'completed' }) => state === 'completed')
      .flatMap(({ ratings }) => ratings[category] ?? []);
    if (!enabled || given.length === 0) continue;
    const sum = BigInt(given.reduce((a, b) => a + b) * weight);
    top = top * BigInt(given.length) + sum * bottom;
    bottom *= BigInt(given.length);
    most += BigInt(weight * 5);
  }
  return most === 0n ? null : [top * 100n, bottom * most];
}

export function roundedScore(visits, weights) {
  const exact = exactScore(visits, weights);
  if (!exact) return null;
  const [top, bottom] = exact;
  return Number(top / bottom) + ((top % bottom) * 2n >= bottom ? 1 : 0);
}
