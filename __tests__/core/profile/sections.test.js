import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import fc from 'fast-check';
import { INCOME_BRACKETS } from '../../../core/catalogue/college.js';
import { FIGURES, readFigure } from '../../../core/profile/figures/index.js';
import {
  buildSection,
  digestOf,
} from '../../../core/profile/sections/index.js';
import {
  FIGURES_PAGE,
  figuresPage,
} from '../../../scripts/document-figures.js';
import {
  ACADEMY,
  assertSoundPage,
  buildProfile,
  BEAUTY,
  BRANCH,
  colleges,
  COMMUNITY,
  meta,
  PRIVATE,
  shownFigures,
  STATE,
  told,
} from '../../support/profiles.js';

const section = (id, college, aboutMe) =>
  buildSection(id, college, meta, told(aboutMe));
const block = ({ blocks }, type) => blocks.find((each) => each.type === type);
const changed = (college, group, fields) => ({
  ...college,
  [group]: { ...college[group], ...fields },
});

const OPTIONAL_PATHS = Object.keys(FIGURES)
  .filter((id) => !['breakdown', 'list'].includes(FIGURES[id].format))
  .map((id) => id.split('.'));

function without(college, paths) {
  const copy = structuredClone(college);
  for (const path of paths) {
    const owner = path.slice(0, -1).reduce((group, key) => group?.[key], copy);
    if (owner && path.at(-1) in owner) owner[path.at(-1)] = null;
  }
  return copy;
}

test('a profile reads well whichever figures are missing, for any family', () => {
  const family = fc.record({
    homeState: fc.constantFrom(null, 'OH', 'CA'),
    incomeBracket: fc.constantFrom(null, ...INCOME_BRACKETS),
    sat: fc.option(fc.integer({ min: 400, max: 1600 })),
    act: fc.option(fc.integer({ min: 1, max: 36 })),
  });
  fc.assert(
    fc.property(
      fc.constantFrom(...colleges),
      fc.subarray(OPTIONAL_PATHS),
      family,
      (college, missing, aboutMe) =>
        assertSoundPage({
          college,
          ...buildProfile(without(college, missing), meta, aboutMe),
        })
    ),
    { seed: 3, numRuns: 400 }
  );
});

test('a missing rate is not reported, and a real zero is 0%', () => {
  const text = (gradRate) =>
    readFigure('gradRate', { ...STATE, gradRate }, meta).text;
  assert.deepEqual([text(null), text(0)], ['Not reported', '0%']);
});

test('net prices of −1,200, 0 and null', () => {
  const college = changed(PRIVATE, 'netPriceByIncome', {
    '0-30000': -1200,
    '30001-48000': 0,
    '48001-75000': null,
  });
  const built = section('netPrice', college, { incomeBracket: '0-30000' });
  const rows = block(built, 'bars').figures;
  assert.deepEqual(
    rows.slice(0, 3).map(({ text }) => text),
    ['−$1,200', '$0', 'Not reported']
  );
  assert.deepEqual(
    rows.map(({ isOwn }) => isOwn),
    [true, false, false, false, false]
  );
  assert.match(built.lead, /\$1,200 more in grants/);
  assert.match(block(built, 'note').text, /below zero/);
  assert.equal(block(built, 'tiles'), undefined, 'no four-year total');
});

test('a public college’s net price is never an out-of-state family’s', () => {
  const family = { homeState: 'TX', incomeBracket: '0-30000' };
  const built = section('netPrice', STATE, family);
  assert.match(built.lead, /for Ohio residents, so they aren’t yours/);
  assert.ok(block(built, 'bars').figures.every(({ isOwn }) => !isOwn));
  assert.equal(block(built, 'tiles').figures[0].value, STATE.stickerOut * 4);
  const [price] = block(section('overview', STATE, family), 'meters').figures;
  assert.deepEqual(
    [price.label, price.value],
    ['Out-of-state sticker price', STATE.stickerOut]
  );
});

test('the sticker price is the sum of its parts, and starts on the family’s residency', () => {
  const { prices, residency } = block(
    section('costs', STATE, { homeState: 'TX' }),
    'sticker'
  );
  assert.equal(residency, 'outOfState');
  assert.equal(
    prices[0].total.value,
    STATE.tuitionIn +
      STATE.roomBoard +
      STATE.costs.otherOnCampus +
      STATE.costs.books
  );
  assert.equal(prices.length, 6);
});

test('in-district tuition shows only where it differs', () => {
  const hasRate = (college) =>
    'costs.tuitionInDistrict' in shownFigures(section('costs', college));
  assert.deepEqual(
    [
      hasRate(changed(STATE, 'costs', { tuitionInDistrict: 900 })),
      hasRate(STATE),
    ],
    [true, false]
  );
});

test('a family in the state may or may not be in the district', () => {
  const college = {
    ...changed(STATE, 'costs', { tuitionInDistrict: 900 }),
    districtDiscount: STATE.tuitionIn - 900,
  };
  const family = { homeState: 'OH' };
  const costs = section('costs', college, family);
  assert.match(costs.detail, /own district pay \$900/);
  assert.doesNotMatch(costs.lead, /like you/);
  assert.ok(block(costs, 'meters').figures.every(({ isOwn }) => !isOwn));
  assert.match(
    block(section('netPrice', college, family), 'bars').caption,
    /assume in-district tuition/
  );
  assert.match(
    section('netPrice', college, family).lead,
    /^In-district families/
  );
});

test('the top income bracket is not passed off as every richer family’s price', () => {
  const detail = (incomeBracket) =>
    section('netPrice', PRIVATE, { incomeBracket }).detail;
  assert.match(
    detail('110001+'),
    /federal grants or loans.*full sticker price/
  );
  assert.doesNotMatch(detail('0-30000'), /sticker/);
});

test('debt and earnings that campuses share are never one campus’s own', () => {
  const college = changed(STATE, 'campus', { sharesAidRecords: true });
  assert.match(
    section('aid', college).blocks.find(({ type }) => type === 'passage').text,
    /^Across all campuses/
  );
  assert.match(
    shownFigures(section('overview', college))['outcomes.earnings10'].qualifier,
    /all campuses/
  );
  assert.match(
    shownFigures(section('aid', college)).monthlyPayment.qualifier,
    /all campuses/
  );
  assert.doesNotMatch(
    section('aid', STATE).blocks.find(({ type }) => type === 'passage').text,
    /campuses/
  );
});

test('a figure that stands for few of the students says so', () => {
  const caveat = (college) => block(section('outcomes', college), 'note')?.text;
  assert.equal(caveat(STATE), undefined);
  assert.match(
    caveat({ ...STATE, gradCohort: 200 }),
    /follow only 200 students/
  );
  assert.match(
    caveat(changed(STATE, 'outcomes', { gradRateOnTime: 0 })),
    /longer by design/
  );
  const college = changed(STATE, 'admissions', {
    satShare: 0.02,
    actShare: 0.6,
  });
  const ranges = shownFigures(section('admissions', college));
  assert.deepEqual(
    [
      ranges['admissions.satMath'].qualifier,
      ranges['admissions.act'].qualifier,
    ],
    ['few sent a score', null]
  );
});

test('an online college has no rent nearby', () => {
  const college = changed(COMMUNITY, 'academics', { onlineOnly: true });
  assert.match(section('housing', college).lead, /live anywhere/);
});

test('a whole program’s price is never called a year’s', () => {
  const { lead, detail } = section('costs', BEAUTY);
  assert.match(lead, /from start to finish/);
  assert.doesNotMatch(lead + detail, /year/);
  assert.equal(block(section('netPrice', BEAUTY), 'tiles'), undefined);
});

test('scores are placed on a range, with no chance of admission', () => {
  const { low, high } = STATE.admissions.act;
  const placed = (act) =>
    shownFigures(section('admissions', STATE, { act }))['admissions.act'].own
      .text;
  assert.deepEqual(
    [low - 1, low, high, high + 1].map((act) => placed(act).split(' ')[3]),
    ['below', 'within', 'within', 'above']
  );
});

test('a rate that rests on a few students says so', () => {
  const college = {
    ...PRIVATE,
    gradCohort: 4,
    gradRate: 0.75,
  };
  const built = section('outcomes', college);
  assert.match(built.lead, /only 4 students, of whom 3 finished/);
  assert.equal(shownFigures(built).gradRate.qualifier, 'only 4 students');
  assert.equal(block(built, 'dots'), undefined);
});

test('the monthly payment states its rate and term', () => {
  const payment = readFigure(
    'monthlyPayment',
    changed(STATE, 'aidStats', { medianDebt: 10000 }),
    meta
  );
  assert.deepEqual(
    [payment.text, payment.qualifier],
    ['$114', 'at 6.5% over 10 years']
  );
});

test('a branch points to its main campus, and an academy explains its lack of prices', () => {
  const built = section('admissions', BRANCH);
  assert.equal(
    built.lead,
    'This branch reports no admissions figures of its own.'
  );
  assert.equal(block(built, 'links').items[0].collegeId, STATE.id);
  assert.ok(
    digestOf(BRANCH, meta, told()).every(({ id }) => id !== 'admissions')
  );
  assert.match(section('costs', ACADEMY).lead, /in return for service/);
});

test('a median says who it is taken from', () => {
  const { median } = readFigure('gradRate', COMMUNITY, meta);
  assert.deepEqual(median, {
    value: 0.31,
    text: '31%',
    standing: 'below',
    name: 'similar colleges',
    key: 'Similar',
    about: '31% is the median of the 5 similar colleges that report it.',
    national:
      '29% is the median of the 6 public two-year colleges in the US that report it.',
  });
});

test('docs/figures.md is current: run scripts/document-figures.js', async () => {
  assert.equal(await readFile(FIGURES_PAGE, 'utf8'), await figuresPage());
});

test('a tuition that everyone pays is not called in-state or out-of-state', () => {
  const college = { ...PRIVATE, netPrice: null, stickerOut: null };
  for (const homeState of [null, college.state, 'TX']) {
    const overview = buildSection(
      'overview',
      college,
      meta,
      told({ homeState })
    );
    assert.equal(shownFigures(overview).tuitionIn.label, 'Tuition and fees');
  }
});
