import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import { CATEGORY_IDS } from '../../../core/categories.js';
import { scoreBreakdown } from '../../../core/ranking/breakdown.js';
import {
  scoreRange,
  scoreText,
  unratedCategories,
} from '../../../core/ranking/fitScore.js';
import { scoreInTenths } from '../../../core/ranking/tenths.js';
import {
  anyStars,
  anyVisits,
  anyWeights,
  holds,
  rankingOf,
  roundedScore,
} from '../../support/rankingProperties.js';
import { weightsOf } from '../../support/rankingRecords.js';

const CASES = JSON.parse(
  readFileSync(new URL('../../cases/fit-score.json', import.meta.url))
);

function scored(visits, weights) {
  const { rows, ...ranking } = rankingOf({ only: { visits } }, weights);
  return { ...ranking, row: rows[0], score: rows[0].score };
}

for (const { about, enabledWeights, visits, expect } of CASES) {
  test(`Fit Score: ${about}`, () => {
    const fit = scored(visits, weightsOf(enabledWeights));
    assert.equal(scoreText(fit), String(expect));
  });
}

test('the score equals an independent exact calculation', () => {
  holds(anyVisits, anyWeights, (visits, weights) => {
    assert.equal(scored(visits, weights).score, roundedScore(visits, weights));
  });
});

test('the score stays exact when visit counts have a huge common multiple', () => {
  const primes = [31, 37, 41, 43, 47, 53, 59, 61, 67, 71, 73];
  const visits = Array.from({ length: 73 }, (_, visit) => ({
    ratings: Object.fromEntries(
      CATEGORY_IDS.filter((_, index) => visit < primes[index]).map(
        (category, index) => [category, 1 + ((visit * visit + index) % 5)]
      )
    ),
  }));
  const weights = weightsOf(
    Object.fromEntries(CATEGORY_IDS.map((category) => [category, 7]))
  );
  const { row } = scored(visits, weights);
  assert.ok(row.college.scale > Number.MAX_SAFE_INTEGER);
  assert.equal(row.score, roundedScore(visits, weights));
});

test('raising a star never lowers the score', () => {
  holds(anyVisits, anyWeights, fc.nat(), (visits, weights, pick) => {
    const raised = structuredClone(visits);
    const { ratings } = raised[pick % raised.length];
    const rated = Object.keys(ratings);
    const category = rated[pick % rated.length];
    ratings[category] = Math.min(5, ratings[category] + 1);
    assert.ok(scored(raised, weights).score >= scored(visits, weights).score);
  });
});

test('scaling every weight leaves the score alone', () => {
  const anyFactor = fc.integer({ min: 2, max: 10 });
  holds(anyVisits, anyWeights, anyFactor, (visits, weights, factor) => {
    const larger = weights.map((entry) => ({
      ...entry,
      weight: entry.weight * factor,
    }));
    assert.equal(scored(visits, larger).score, scored(visits, weights).score);
  });
});

test('the points add up to the score, each the nearest tenth to its exact value', () => {
  holds(anyVisits, anyWeights, (visits, weights) => {
    const { row, counted } = scored(visits, weights);
    fc.pre(row.score !== null);
    const { lines, rounding } = scoreBreakdown(row, counted);
    assert.equal(
      lines.reduce((sum, { tenths }) => sum + tenths, rounding),
      10 * row.score
    );
    assert.ok(Math.abs(rounding) <= 5 + lines.length / 2);
    for (const { tenths, weight, stars } of lines) {
      const exact = (200 * weight * stars) / row.ratedWeight;
      assert.ok(Math.abs(tenths - exact) < 0.5001);
    }
  });
});

test('the same weight and stars show the same points', () => {
  const ratings = { academics: 4, dining: 4, housing: 4 };
  const { row, counted } = scored(
    [{ ratings }],
    weightsOf({ academics: 5, dining: 5, housing: 5 })
  );
  const { lines, rounding } = scoreBreakdown(row, counted);
  assert.deepEqual(
    lines.map(({ tenths, most }) => [tenths, most]),
    Array(3).fill([267, 333])
  );
  assert.equal(rounding, -1);
});

test('a score to one decimal still rounds to the score', () => {
  holds(anyVisits, anyWeights, (visits, weights) => {
    const { row } = scored(visits, weights);
    fc.pre(row.score !== null);
    assert.equal(Math.round(scoreInTenths(row) / 10), row.score);
  });
});

test('the range holds every completion, and both of its ends can be reached', () => {
  const anyFill = fc.array(anyStars, { minLength: 11, maxLength: 11 });
  holds(anyVisits, anyWeights, anyFill, (visits, weights, fill) => {
    const { row, counted } = scored(visits, weights);
    fc.pre(row.score !== null);
    const completedWith = (starsAt) => {
      const ratings = Object.fromEntries(
        unratedCategories(row.college, counted).map((category, index) => [
          category,
          starsAt(index),
        ])
      );
      return roundedScore([...visits, { ratings }], weights);
    };
    const { low, high } = scoreRange(row, counted);
    const completed = completedWith((index) => fill[index]);
    assert.ok(low <= completed && completed <= high);
    assert.deepEqual(
      [completedWith(() => 1), completedWith(() => 5)],
      [low, high]
    );
  });
});
