import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { categoriesWith } from '../../../core/categories.js';
import { compareRatings } from '../../../core/compare/impressions.js';
import { columnsOf } from '../../../core/compare/names.js';
import { traceStars } from '../../../core/compare/radar.js';
import {
  afterRun,
  hasResult,
  NO_COMPARISON,
  withCollege,
  withoutCollege,
} from '../../../core/compare/slots.js';
import { compareStatistics } from '../../../core/compare/statistics.js';
import { readFigure } from '../../../core/profile/figures/index.js';
import {
  BEAUTY,
  colleges,
  COMMUNITY,
  meta,
  PRIVATE,
  STATE,
  told,
} from '../../support/profiles.js';
import { anyStars, holds, rankingOf } from '../../support/rankingProperties.js';
import { weightsOf } from '../../support/rankingRecords.js';

const rowsOf = (compared, aboutMe, sources) =>
  Object.fromEntries(
    compareStatistics(compared, {
      meta: { ...meta, sources: { ...meta.sources, ...sources } },
      aboutMe: told(aboutMe),
    })
      .flatMap(({ rows }) => rows)
      .map(({ id, cells }) => [id, cells])
  );

test('four colleges fit, each once, and a fifth does not', () => {
  const full = [...'abbcd'].reduce(withCollege, NO_COMPARISON);
  assert.deepEqual(full.collegeIds, [...'abcd']);
  assert.equal(withCollege(full, 'e'), null);
  assert.equal(withCollege(full, 'a'), full);
});

test('a result belongs to the set that was run, in any order', () => {
  const ran = afterRun([...'abc'].reduce(withCollege, NO_COMPARISON));
  const fewer = withoutCollege(ran, 'a');
  assert.deepEqual(
    [
      ran,
      fewer,
      withCollege(fewer, 'd'),
      withCollege(ran, 'd'),
      withCollege(fewer, 'a'),
    ].map(hasResult),
    [true, false, false, false, true]
  );
});

test('every figure reads as it does on the profile', () => {
  const figures = Object.entries(rowsOf(colleges));
  for (const [id, cells] of figures.filter(([id]) => id !== 'familyPrice')) {
    assert.deepEqual(
      cells.map(({ text }) => text),
      colleges.map((college) => readFigure(id, college, meta).text)
    );
  }
});

test('a net price below zero is explained, zero is a price, and none is not reported', () => {
  const priced = [-1200, 0, null].map((netPrice) => ({ ...PRIVATE, netPrice }));
  const worded = rowsOf(priced).netPrice.map(
    ({ value, isUnsure, ...words }) => words
  );
  assert.deepEqual(worded, [
    { text: '−$1,200', isMissing: false, note: 'aid exceeds the cost' },
    { text: '$0', isMissing: false, note: null },
    { text: 'Not reported', isMissing: true, note: null },
  ]);
});

test('prices from different years say which', () => {
  const sources = { old: { year: '2022–23' }, new: { year: '2023–24' } };
  const from = (source) => ({
    ...PRIVATE,
    costs: { ...PRIVATE.costs, source },
  });
  const notesOf = (keys) =>
    rowsOf(keys.map(from), {}, sources).tuitionIn.map(({ note }) => note);
  assert.deepEqual(notesOf(['old', 'new']), ['2022–23', '2023–24']);
  assert.deepEqual(notesOf(['new', 'new']), [null, null]);
});

test('the family’s price and a program’s price appear only where they add something', () => {
  const usual = rowsOf([STATE, PRIVATE]);
  assert.equal(usual.familyPrice, undefined);
  assert.equal(usual['costs.program.tuition'], undefined);

  const rows = rowsOf([STATE, BEAUTY], { homeState: 'TX' });
  assert.equal(rows.familyPrice[0].note, 'out-of-state, before aid');
  assert.equal(rows['costs.program.tuition'][1].isMissing, false);
});

test('an in-district price is not passed off as the state’s', () => {
  const rows = rowsOf([{ ...STATE, districtDiscount: 900 }, STATE], {
    homeState: 'OH',
    incomeBracket: '0-30000',
  });
  const notes = (id) => rows[id].map(({ note }) => note);
  assert.deepEqual(notes('familyPrice'), [
    'in-district, at your income',
    'at your income',
  ]);
  assert.deepEqual(notes('netPrice'), ['in-district', 'in-state']);
});

test('namesakes are told apart by their towns', () => {
  const namesakes = colleges.filter(({ name }) => name === PRIVATE.name);
  assert.deepEqual(
    columnsOf([STATE, ...namesakes]).map(({ shortName }) => shortName),
    [
      'Alderbrook State Univ.',
      'Wrenfield College (Granville, OH)',
      'Wrenfield College (Bangor, ME)',
    ]
  );
});

test('ratings are averages in the categories turned on, and null where there is none', () => {
  const weights = weightsOf({ academics: 5, dining: 5, housing: 5 });
  const { rows } = rankingOf(
    {
      twice: {
        visits: [
          { ratings: { academics: 4, safety: 1 } },
          { ratings: { academics: 5 } },
        ],
      },
      once: { visits: [{ ratings: { dining: 2 } }] },
      saved: {},
    },
    weights
  );
  const { categories, rated } = compareRatings(
    ['twice', 'saved', 'unknown', 'once'].map((id) => ({ id })),
    {
      weights,
      categoryById: categoriesWith().byId,
      rowByCollege: new Map(rows.map((row) => [row.college.collegeId, row])),
    }
  );
  assert.deepEqual(
    categories.map(({ id }) => id),
    ['academics', 'dining']
  );
  assert.deepEqual(rated, [
    { id: 'twice', stars: [4.5, null] },
    { id: 'once', stars: [null, 2] },
  ]);
});

test('on the chart an unrated category has no point and no line', () => {
  holds(
    fc.array(fc.option(anyStars), { minLength: 3, maxLength: 11 }),
    (stars) => {
      const { points, path } = traceStars(stars, 100);
      assert.deepEqual(
        points.map(({ x, y }) => Math.round(Math.hypot(x, y))),
        stars.filter(Boolean).map((each) => each * 20)
      );
      const joined = stars.filter((each, at) => each && stars.at(at - 1));
      assert.equal(path.split('L').length - 1, joined.length);
    }
  );
});

test('beside a community college, in-district tuition and the time to graduate are spelled out', () => {
  const mixed = rowsOf([COMMUNITY, STATE]);
  assert.notEqual(
    mixed['costs.tuitionInDistrict'][0].text,
    mixed.tuitionIn[0].text
  );
  assert.deepEqual(
    mixed.gradRate.map(({ note }) => note),
    [
      'within three years, students who started in fall 2020',
      'within six years, students who started in fall 2017',
    ]
  );
  const alike = rowsOf([PRIVATE, STATE]);
  assert.equal(alike['costs.tuitionInDistrict'], undefined);
  assert.equal(alike.gradRate[0].note, null);
});
