import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  firmnessText,
  leadReasons,
} from '../../../core/ranking/firstPlaceWording.js';
import { countedWeights, fitScore } from '../../../core/ranking/fitScore.js';
import { categoryEdges } from '../../../core/ranking/headToHead.js';
import {
  findMismatches,
  judgeFirstPlace,
} from '../../../core/ranking/insights.js';
import { isScored } from '../../../core/ranking/rank.js';
import { changeWeight } from '../../../core/ranking/weights.js';
import { mismatchText, ordinal } from '../../../core/ranking/wording.js';
import {
  anyVisits,
  anyWeights,
  holds,
  rankingOf,
  ratedOnce,
} from '../../support/rankingProperties.js';
import { weightsOf } from '../../support/rankingRecords.js';

const WEIGHTS = weightsOf({ academics: 10, dining: 5 });

function judge(...ratings) {
  const colleges = ratings.map((stars, index) => [
    ['Aspen', 'Birch', 'Cedar'][index],
    ratedOnce(stars),
  ]);
  const { rows } = rankingOf(Object.fromEntries(colleges), WEIGHTS);
  return judgeFirstPlace(rows, WEIGHTS);
}

const why = (first) => [
  firmnessText(first),
  ...leadReasons(
    categoryEdges(first.leader, first.rival, countedWeights(WEIGHTS))
  ),
];

test('one score is no contest', () => {
  assert.equal(judge({ academics: 4 }, {}), null);
});

test('a clear lead is safe, and says where it comes from', () => {
  const first = judge({ academics: 5, dining: 4 }, { academics: 3, dining: 5 });
  assert.equal(first.verdict, 'safe');
  assert.deepEqual(why(first), [
    'It leads Birch by 20 points, and stays first if any one weight moves by up to 2.',
    'Ahead on Academics',
    'Behind on Dining',
  ]);
});

test('a lead is close when a small change lifts any rival, not only the second', () => {
  const first = judge(
    { academics: 5, dining: 2 },
    { academics: 5, dining: 1 },
    { academics: 3, dining: 5 }
  );
  assert.equal(first.rival.college.name, 'Cedar');
  assert.equal(first.verdict, 'close');
  assert.equal(
    firmnessText(first),
    'Raise Dining from 5 to 7 and Cedar moves ahead.'
  );
});

test('a lead that rests on one five-star rating is not called safe', () => {
  const first = judge({ dining: 5 }, { academics: 4, dining: 4 });
  assert.equal(first.verdict, 'unsettled');
  assert.match(firmnessText(first), /^It .* from 47 to 100\.$/);
});

test('a college is never said to be ahead on what it has no rating in', () => {
  const first = judge({ dining: 5 }, { academics: 2, dining: 5 });
  assert.deepEqual(why(first), [
    'It leads Birch by 40 points, but is partly rated, and could land from 47 to 100.',
    'Gains 40 points from missing ratings',
  ]);
});

test('equal scores are tied', () => {
  const first = judge({ academics: 4, dining: 3 }, { academics: 3, dining: 5 });
  assert.equal(first.verdict, 'tied');
  assert.deepEqual(why(first), [
    'Tied at 73 with Birch. A star or two could decide it.',
    'Ahead on Academics',
    'Behind on Dining',
  ]);
});

test('a three-way tie says so, and no Like in it is called the best', () => {
  const stars = { academics: 4, dining: 4 };
  const first = judge(stars, stars, stars);
  assert.deepEqual(why(first), [
    'Tied at 80 with Birch and 1 other. A star or two could decide it.',
  ]);
  assert.match(
    mismatchText({ kind: 'likeRanksFirst', row: first.leader }),
    /ties for first/
  );
});

test('points out a Like on top and a Love in the lower half', () => {
  const { rows } = rankingOf(
    {
      Aspen: ratedOnce({ academics: 5 }, 'like'),
      Birch: ratedOnce({ academics: 4 }, 'love'),
      Cedar: ratedOnce({ academics: 3 }, 'like'),
      Elm: ratedOnce({ academics: 2 }, 'love'),
      Fir: ratedOnce({}, 'love'),
    },
    WEIGHTS
  );
  assert.deepEqual(
    findMismatches(rows).map(({ kind, row }) => [kind, row.college.name]),
    [
      ['likeRanksFirst', 'Aspen'],
      ['loveRanksLow', 'Elm'],
    ]
  );
});

test('ordinals', () => {
  assert.equal(
    [1, 2, 3, 4, 11, 12, 13, 21, 102, 111].map(ordinal).join(' '),
    '1st 2nd 3rd 4th 11th 12th 13th 21st 102nd 111th'
  );
});

test('the verdict on first place names no college but the one whose head to head it opens', () => {
  const college = anyVisits.map((visits) => ({ visits }));
  holds(
    fc.record({ Aspen: college, Birch: college, Cedar: college }),
    anyWeights,
    (colleges, weights) => {
      const first = judgeFirstPlace(rankingOf(colleges, weights).rows, weights);
      fc.pre(first);
      assert.deepEqual(firmnessText(first).match(/Aspen|Birch|Cedar/g), [
        first.rival.college.name,
      ]);
    }
  );
});

test('first place is close whenever a small move of one weight ends the lead, by brute force', () => {
  const college = anyVisits.map((visits) => ({ visits }));
  holds(
    fc.record({ Aspen: college, Birch: college, Cedar: college }),
    anyWeights,
    (colleges, weights) => {
      const { rows } = rankingOf(colleges, weights);
      const first = judgeFirstPlace(rows, weights);
      fc.pre(first && first.verdict !== 'tied');
      const endsLead = (category, weight) => {
        const counted = countedWeights(
          changeWeight(weights, category, { weight })
        );
        const [leader, ...rivals] = rows
          .filter(isScored)
          .map((row) => fitScore(row.college, counted).score);
        return leader !== null && rivals.some((score) => score >= leader);
      };
      const canEnd = weights.some(({ category, weight }) =>
        [-2, -1, 1, 2]
          .map((step) => weight + step)
          .some((to) => to >= 0 && to <= 10 && endsLead(category, to))
      );
      assert.equal(Boolean(first.swap), canEnd);
    }
  );
});
