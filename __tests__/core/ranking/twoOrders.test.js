import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { withDefaultWeights } from '../../../core/categories.js';
import {
  weighPrices,
  withPrice,
} from '../../../core/prices/fitAgainstPrice.js';
import { NOTHING_ABOUT_ME } from '../../../core/profile/aboutMe.js';
import {
  parentWeightChange,
  weightsOfParent,
} from '../../../core/ranking/parentWeights.js';
import { isScored, rankColleges } from '../../../core/ranking/rank.js';
import { tallyColleges } from '../../../core/ranking/tally.js';
import {
  compareOrders,
  differingWeights,
} from '../../../core/ranking/twoOrders.js';
import {
  anyVisits,
  anyWeights,
  EVERY_CATEGORY,
  holds,
  ratedOnce,
  roundedScore,
} from '../../support/rankingProperties.js';
import { recordsOf, weightsOf } from '../../support/rankingRecords.js';

const LINK = {
  id: 'link',
  studentId: 'student',
  parentId: 'parent',
  parentName: 'Parent',
};
const tally = (records) => tallyColleges(records, (name) => ({ name }));
const anyColleges = fc.array(anyVisits, { minLength: 2, maxLength: 5 });

function recordsWith(visitsOfEach, students, parents) {
  const records = recordsOf(
    Object.fromEntries(
      visitsOfEach.map((visits, at) => [at, { status: 'like', visits }])
    )
  );
  for (const own of EVERY_CATEGORY.filter(({ isOwn }) => isOwn))
    records.category[own.id] = own;
  for (const weight of students) records.weight[weight.category] = weight;
  for (const weight of parents) {
    const { id, blank, fields } = parentWeightChange(LINK, weight);
    records.parentWeight[id] = { ...blank, ...fields };
  }
  return records;
}

test('prices and a parent’s weights never change a student’s score', () =>
  holds(
    anyColleges,
    anyWeights,
    anyWeights,
    fc.nat(90000),
    (visitsOfEach, students, parents, cost) => {
      const records = recordsWith(visitsOfEach, students, parents);
      for (const collegeId of Object.keys(records.listEntry)) {
        records.price[collegeId] = {
          collegeId,
          source: 'offer',
          cost: cost + 999 * collegeId,
          grants: 0,
          loans: 0,
        };
      }
      const colleges = tally(records);
      const own = withDefaultWeights(records.weight, records.category);
      const { rankings } = compareOrders(colleges, [
        own,
        weightsOfParent(records, LINK.id),
      ]);
      const aboutMe = { ...NOTHING_ABOUT_ME, prices: records.price };
      const { rows } = rankColleges(colleges, own);
      const { unbeaten, beaten } = weighPrices(
        rows
          .filter(isScored)
          .map((row) => withPrice(row, { id: row.college.collegeId }, aboutMe))
      );

      const expected = ({ college }, weights) =>
        roundedScore(visitsOfEach[college.collegeId], weights);
      for (const row of [...rows, ...rankings[0].rows])
        assert.equal(row.score, expected(row, students));
      for (const { row, score } of [...unbeaten, ...beaten])
        assert.equal(score, expected(row, students));
      for (const row of rankings[1].rows)
        assert.equal(row.score, expected(row, parents));
    }
  ));

test('a disagreement is told exactly when two colleges stand differently', () =>
  holds(anyColleges, anyWeights, anyWeights, (visitsOfEach, ...weights) => {
    const { disagreements } = compareOrders(
      tally(recordsWith(visitsOfEach, [], [])),
      weights
    );
    const scores = visitsOfEach
      .map((visits) => weights.map((side) => roundedScore(visits, side)))
      .filter((pair) => !pair.includes(null));
    const differs = (a) =>
      scores.some((b) => Math.sign(a[0] - b[0]) !== Math.sign(a[1] - b[1]));
    assert.equal(disagreements.length > 0, scores.some(differs));
    for (const { risen, passed } of disagreements) {
      assert.ok(
        risen[1].score >= passed[1].score && risen[0].score <= passed[0].score
      );
    }
  }));

test('the categories that account for a difference come largest first, and add up to it', () => {
  const records = recordsOf({
    Pretty: ratedOnce({ campus_beauty: 5, value: 2, dining: 3 }),
    Thrifty: ratedOnce({ campus_beauty: 3, value: 5, dining: 3 }),
  });
  const weights = [
    weightsOf({ campus_beauty: 8, dining: 2 }),
    weightsOf({ campus_beauty: 2, value: 6, dining: 2 }),
  ];
  const [{ risen, passed, reasons }, ...others] = compareOrders(
    tally(records),
    weights
  ).disagreements;
  assert.deepEqual(others, []);
  assert.deepEqual(
    [risen, passed].map((pair) => pair.map(({ score }) => score)),
    [
      [60, 84],
      [92, 56],
    ]
  );
  assert.deepEqual(
    reasons.map(({ label, tenths, stars, shares }) => [
      label,
      tenths,
      stars,
      shares,
    ]),
    [
      ['Value', 360, [5, 2], [0, 60]],
      ['Campus Beauty', 240, [3, 5], [80, 20]],
    ]
  );
  assert.deepEqual(
    differingWeights(weights).map((it) => it.weights),
    [
      [8, 2],
      [0, 6],
    ]
  );
});
