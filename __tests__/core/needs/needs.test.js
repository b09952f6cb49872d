import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { balanceText, standingAt } from '../../../core/needs/balance.js';
import { figureBehind } from '../../../core/needs/needFigures.js';
import { judgeNeeds, needsOf, needsText } from '../../../core/needs/needs.js';
import {
  visitNext,
  withUnratedByNeeds,
} from '../../../core/needs/visitNext.js';
import { rankColleges } from '../../../core/ranking/rank.js';
import { tallyColleges } from '../../../core/ranking/tally.js';
import {
  ACADEMY,
  colleges,
  meta,
  PRIVATE,
  STATE,
  told,
} from '../../support/profiles.js';
import {
  anyVisits,
  anyWeights,
  holds,
  rankingOf,
  ratedOnce,
} from '../../support/rankingProperties.js';
import { recordsOf, weightsOf } from '../../support/rankingRecords.js';

const ME = told({
  majors: ['nursing'],
  sport: 'soccer',
  team: 'women',
  zip: '43210',
  homeState: 'OH',
  maxMiles: 100,
  budget: 30000,
  sizes: ['large'],
});
const kinds = (needs) => needs.map(({ kind }) => kind);
const byId = Object.fromEntries(
  colleges.map((college) => [college.id, college])
);
const judgeFor = (aboutMe) => (id) =>
  judgeNeeds(byId[id], needsOf(aboutMe, meta));

test('a need is only what was told, and a distance needs a home', () => {
  assert.deepEqual(needsOf(told({ maxMiles: 100, sat: 1200 }), meta), []);
  assert.deepEqual(kinds(needsOf(told({ budget: 0 }), meta)), ['budget']);
  assert.deepEqual(kinds(needsOf(ME, meta)), [
    'major',
    'sport',
    'distance',
    'budget',
    'size',
  ]);
});

test('what a college doesn’t report is neither met nor missed', () => {
  assert.equal(needsText(judgeFor(ME)(STATE.id)), 'Meets 5 of 5 needs');
  assert.ok(kinds(judgeFor(ME)(ACADEMY.id).unknown).includes('sport'));
  const silent = {
    ...STATE,
    majorCodes: null,
    teamCodes: null,
    lat: null,
    lon: null,
    size: 0,
  };
  const judged = judgeNeeds(silent, needsOf(ME, meta));
  assert.equal(needsText(judged), 'Meets 1 of 5 needs, 4 unknown');
  assert.deepEqual(judged.missed, []);
});

test('each verdict agrees with the figure behind it', () => {
  const number = (text) =>
    Number(text.match(/\d[\d,]*/)?.[0].replaceAll(',', '') ?? 0);
  const PASSES = {
    major: (text) => /^[1-9][\d,]* graduate/.test(text),
    sport: (text) => /: [1-9]\d* athlete/.test(text),
    distance: (text) => number(text) <= ME.maxMiles,
    budget: (text) => number(text) <= ME.budget,
    size: (text) => number(text) > 15000,
  };
  for (const college of colleges) {
    const { met, missed } = judgeFor(ME)(college.id);
    for (const need of [...met, ...missed]) {
      const text = figureBehind(need, college, ME, meta);
      assert.equal(
        PASSES[need.kind](text),
        met.includes(need),
        `${college.id}: ${text}`
      );
    }
  }
  const [nursing] = needsOf(ME, meta);
  assert.match(
    figureBehind(nursing, PRIVATE, ME, meta),
    /^Listed, but nobody finished it/
  );
});

test('the next visit is the unseen college that meets most, and says why', () => {
  const next = (listed, canVisit = () => true) => {
    const { rows } = rankingOf(listed, weightsOf({ academics: 5 }));
    return visitNext(
      withUnratedByNeeds(rows, judgeFor(ME)),
      judgeFor(ME),
      canVisit
    );
  };
  const unseen = { [ACADEMY.id]: {}, [PRIVATE.id]: { status: 'love' } };
  assert.deepEqual(next({ ...unseen, [STATE.id]: {} }), {
    collegeId: STATE.id,
    name: STATE.id,
    why: 'Meets 5 of 5 needs, the most of those not yet seen.',
  });
  const seen = next({ ...unseen, [STATE.id]: ratedOnce({}) });
  assert.notEqual(seen.collegeId, STATE.id);
  assert.match(seen.why, /It misses .*“Nursing”/);
  assert.equal(
    next({ [STATE.id]: {} }, () => false),
    null
  );
});

test('a closed college comes last, and is never suggested', () => {
  const rows = withUnratedByNeeds(
    rankColleges(
      tallyColleges(
        recordsOf({
          [STATE.id]: { status: 'love' },
          [PRIVATE.id]: { status: 'like' },
        }),
        (id) => ({ name: id, closed: id === STATE.id })
      ),
      weightsOf({ academics: 5 })
    ).rows,
    judgeFor(ME)
  );
  assert.equal(rows.at(-1).college.collegeId, STATE.id);
  assert.equal(
    visitNext(rows.slice(-1), judgeFor(ME), () => true),
    null
  );
});

test('needs order the unrated, and change no score or place', () => {
  const anyMe = fc
    .subarray(Object.keys(ME))
    .map((keys) => told(Object.fromEntries(keys.map((key) => [key, ME[key]]))));
  const anyList = fc.dictionary(
    fc.constantFrom(...Object.keys(byId)),
    fc.record({ visits: fc.oneof(fc.constant([]), anyVisits) }),
    { maxKeys: 6 }
  );
  holds(anyList, anyWeights, anyMe, (listed, weights, aboutMe) => {
    const { rows } = rankingOf(listed, weights);
    const before = structuredClone(rows);
    const after = withUnratedByNeeds(rows, judgeFor(aboutMe));
    const scoredCount = before.filter(({ score }) => score !== null).length;
    assert.deepEqual(after.slice(0, scoredCount), before.slice(0, scoredCount));
    assert.equal(after.length, before.length);
    const met = after.slice(scoredCount).map(({ college, score }) => {
      assert.equal(score, null);
      return judgeFor(aboutMe)(college.collegeId).met.length;
    });
    assert.deepEqual(
      met,
      [...met].sort((a, b) => b - a)
    );
  });
});

test('the balance counts each college once, and notes those that refuse most', () => {
  const withRange = (low, high, fields) => ({
    ...STATE,
    acceptanceRate: 0.6,
    admissions: { ...STATE.admissions, act: { low, high } },
    ...fields,
  });
  const selective = withRange(20, 26, { acceptanceRate: 0.08 });
  const list = [
    selective,
    withRange(22, 27),
    withRange(28, 32),
    withRange(29, 33),
    withRange(20, 26, { testPolicy: 'blind' }),
    withRange(29, 33, { acceptanceRate: 0, applicants: 1 }),
  ];
  assert.equal(
    balanceText(list, told({ act: 28 })),
    'ACT 28 is above the middle range at 2 colleges, within it at 1 and below it at 2, with no range at 1; 1 college turns away most applicants whatever their scores.'
  );
  assert.equal(
    standingAt(selective, told({ act: 28 })),
    'ACT 28 is above its middle range of 20 to 26. It admits 8%, and turns away most applicants whatever their scores.'
  );
});
