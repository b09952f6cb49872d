import assert from 'node:assert/strict';
import { test } from 'node:test';
import { withDefaultWeights } from '../../../core/categories.js';
import { inOrder } from '../../../core/ranking/order.js';
import { rankColleges } from '../../../core/ranking/rank.js';
import { tallyColleges } from '../../../core/ranking/tally.js';
import {
  changedWeights,
  weightShares,
  weightsFromPriorities,
} from '../../../core/ranking/weights.js';
import { rankingOf, ratedOnce } from '../../support/rankingProperties.js';
import { recordsOf, weightsOf } from '../../support/rankingRecords.js';

const places = (rows) =>
  rows.map(({ college, place }) => [college.name, place]);

test('orders by score, then weight rated, then name, with unrated colleges last', () => {
  const { rows } = rankingOf(
    {
      Aspen: { visits: [] },
      Birch: ratedOnce({ academics: 4 }),
      Elm: ratedOnce({ academics: 4, dining: 4 }),
      deLand: ratedOnce({ academics: 4, dining: 4 }),
      Fir: ratedOnce({ academics: 2, dining: 2 }),
      Oak: ratedOnce({ academics: 5, dining: 4 }),
    },
    weightsOf({ academics: 5, dining: 5 })
  );
  assert.deepEqual(places(rows), [
    ['Oak', 1],
    ['deLand', 2],
    ['Elm', 2],
    ['Birch', 2],
    ['Fir', 5],
    ['Aspen', null],
  ]);
  assert.deepEqual(
    rows.map(({ tied }) => tied),
    [false, true, true, true, false, false]
  );
});

test('scores that round alike share a place, in the order of their exact values', () => {
  const { rows } = rankingOf(
    {
      Aspen: ratedOnce({ academics: 4, dining: 4, housing: 4 }),
      Birch: ratedOnce({ academics: 5, dining: 3, housing: 4, location: 4 }),
    },
    weightsOf({ academics: 10, dining: 9, housing: 20, location: 20 })
  );
  assert.deepEqual(places(rows), [
    ['Birch', 1],
    ['Aspen', 1],
  ]);
});

test('ranks saved and visited colleges, and ignores the ratings of a deleted visit', () => {
  const records = recordsOf({
    saved: { status: 'love' },
    visited: {
      visits: [{ ratings: { dining: 5 } }, { ratings: { dining: 1 } }],
    },
    onlyPlanned: { visits: [{ state: 'planned', ratings: {} }] },
  });
  delete records.visit['visited-1'];
  const { rows } = rankColleges(
    tallyColleges(records, (name) => ({ name })),
    withDefaultWeights()
  );
  assert.deepEqual(
    rows.map(({ college, score }) => [college.name, score]),
    [
      ['visited', 100],
      ['saved', null],
    ]
  );
});

test('sorts by one category without renumbering the ranking itself', () => {
  const { rows } = rankingOf(
    {
      Aspen: ratedOnce({ academics: 5 }),
      Birch: ratedOnce({ academics: 4, dining: 3 }),
      Cedar: ratedOnce({ academics: 1, dining: 5 }),
      Alder: ratedOnce({ academics: 1, dining: 3 }),
    },
    weightsOf({ academics: 10, dining: 1 })
  );
  assert.deepEqual(places(inOrder(rows, 'dining')), [
    ['Cedar', 1],
    ['Birch', 2],
    ['Alder', 2],
    ['Aspen', null],
  ]);
  assert.deepEqual(
    rows.map(({ place }) => place),
    [1, 2, 3, 4]
  );
});

test('shares cover only the categories that count', () => {
  assert.deepEqual(
    weightShares(weightsOf({ academics: 10, dining: 5, housing: 0 })),
    { academics: 67, dining: 33 }
  );
});

test('three priorities outweigh the rest, and turn on an optional category', () => {
  const before = withDefaultWeights();
  const after = weightsFromPriorities(before, ['value', 'dining', 'housing']);
  assert.deepEqual(
    changedWeights(before, after)
      .filter(({ enabled }) => enabled)
      .map(({ category, weight }) => `${category} ${weight}`),
    [
      'academics 4',
      'campus_beauty 4',
      'student_life 4',
      'housing 8',
      'dining 9',
      'facilities 4',
      'location 4',
      'value 10',
    ]
  );
});

test('picking a top three leaves a weight of 0 alone', () => {
  const before = weightsOf({ academics: 5, dining: 0, housing: 5 });
  const after = weightsFromPriorities(before, ['academics', 'value', 'safety']);
  assert.equal(after.find(({ category }) => category === 'dining').weight, 0);
});

test('namesakes are told apart by their towns', () => {
  const summaries = {
    east: { name: 'St. Jude College', city: 'Annapolis', state: 'MD' },
    west: { name: 'St. Jude College', city: 'Santa Fe', state: 'NM' },
    other: { name: 'Birch', city: 'Akron', state: 'OH' },
  };
  const like = { status: 'like' };
  const records = recordsOf({ east: like, west: like, other: like });
  assert.deepEqual(
    tallyColleges(records, (id) => summaries[id]).map(({ name }) => name),
    [
      'St. Jude College (Annapolis, MD)',
      'St. Jude College (Santa Fe, NM)',
      'Birch',
    ]
  );
});
