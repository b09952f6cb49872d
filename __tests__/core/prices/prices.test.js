import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { extremesOf } from '../../../core/compare/extremes.js';
import { familyPriceRows } from '../../../core/compare/familyPrices.js';
import { compareStatistics } from '../../../core/compare/statistics.js';
import {
  differenceText,
  priceFacts,
  verdictText,
  weighPrices,
  withPrice,
} from '../../../core/prices/fitAgainstPrice.js';
import { mixedPricesText } from '../../../core/prices/mixedPrices.js';
import { layOutPrices } from '../../../core/prices/priceChart.js';
import { priceSums } from '../../../core/prices/typedPrice.js';
import { NOTHING_ABOUT_ME } from '../../../core/profile/aboutMe.js';
import { priceAnswer } from '../../../core/profile/answers.js';
import {
  familyPrice,
  wholeYearPrice,
} from '../../../core/profile/familyPrice.js';
import { buildSection } from '../../../core/profile/sections/index.js';
import { standouts } from '../../../core/profile/standouts.js';
import { problemsByField } from '../../../core/schemas/fields.js';
import { priceAsTyped, priceForm } from '../../../core/schemas/prices.js';
import { priceFigure } from '../../../core/search/rowFigures.js';
import {
  colleges,
  meta,
  PRIVATE,
  shownFigures,
} from '../../support/profiles.js';
import { holds } from '../../support/rankingProperties.js';

const COUNTED = [{ category: 'academics' }, { category: 'dining' }];
const OFFER = { source: 'offer', cost: 58000, grants: 31000, loans: 5500 };
const summaryOf = (id, netPrice) => ({
  id,
  name: id,
  level: 'four_year',
  type: 'private',
  netPrice,
});
const withPrices = (prices) => ({ ...NOTHING_ABOUT_ME, prices });

/** `source` makes it a typed price. */
function choice(name, score, amount, source, dealBreakers = []) {
  const prices = source
    ? { [name]: { source, cost: amount, grants: 0, loans: 0 } }
    : {};
  const row = { score, college: { name, dealBreakers } };
  return withPrice(row, summaryOf(name, amount), withPrices(prices));
}

test('amounts are read as typed, and impossible sums are refused by name', () => {
  const typed = {
    source: 'offer',
    cost: ' $58,000 ',
    grants: '31k',
    loans: '5.5K/yr',
  };
  assert.deepEqual(priceForm.parse(typed), OFFER);
  assert.deepEqual(priceForm.parse(priceAsTyped(OFFER)), OFFER);
  assert.equal(priceForm.parse({ ...typed, loans: '' }).loans, 0);
  const problems = (fields) =>
    problemsByField(priceForm.safeParse({ ...typed, ...fields }).error);
  assert.deepEqual(problems({ cost: '' }), { cost: 'Type the year’s cost.' });
  assert.deepEqual(Object.keys(problems({ cost: 'lots' })), ['cost']);
  assert.match(problems({ source: null }).source, /^Choose/);
  assert.match(problems({ grants: '124k' }).grants, /one year’s share/);
  assert.match(problems({ loans: '28k' }).loans, /\$27,000 left/);
});

test('a typed price replaces its own college’s estimate, and loans take nothing off', () => {
  const aboutMe = withPrices({ A: OFFER });
  assert.equal(wholeYearPrice(summaryOf('A', 9000), aboutMe), 27000);
  assert.equal(wholeYearPrice(summaryOf('A', null), aboutMe), 27000);
  assert.equal(wholeYearPrice(summaryOf('B', 9000), aboutMe), 9000);
  assert.deepEqual(priceFigure(summaryOf('A', 9000), { aboutMe }), {
    text: '$27,000',
    label: 'your offer',
    isYearly: true,
  });

  const sums = (level) =>
    priceSums(OFFER, { level }).map(({ amount }) => amount);
  assert.deepEqual(sums('four_year'), [27000, 21500, 108000, 22000]);
  assert.deepEqual(sums('two_year'), [27000, 21500, 54000, 11000]);
  assert.deepEqual(sums('graduate'), [27000, 21500]);
});

test('an offer is never set against an estimate without a word', () => {
  const aboutMe = withPrices({
    A: OFFER,
    B: OFFER,
    C: { ...OFFER, source: 'calculator' },
  });
  const said = (ids) =>
    mixedPricesText(
      [...ids].map((id) => familyPrice(summaryOf(id, 9000), aboutMe))
    );
  assert.equal(said('AB'), null);
  assert.equal(said('XY'), null);
  assert.match(said('AX'), /^This sets an offer against an estimate,/);
  assert.match(
    said('ABCXY'),
    /2 offers against a calculator result and 2 estimates/
  );

  const [year, loans, total] = familyPriceRows(
    [summaryOf('A', 9000), summaryOf('X', 9000)],
    aboutMe
  );
  assert.equal(year.caveat, said('AX'));
  assert.deepEqual(
    loans.cells.map(({ text }) => text),
    ['$5,500', 'No price typed']
  );
  assert.equal(total.cells[0].note, '$27,000 × 4');
});

test('it says what the difference buys, and who beats whom', () => {
  const { unbeaten, beaten } = weighPrices([
    choice('Dear', 84, 29000, 'offer'),
    choice('Cheap', 80, 20000, 'offer'),
    choice('Worse', 79, 30000, 'offer'),
    choice('Guess', 80, 21000),
  ]);
  assert.deepEqual(
    [...unbeaten, ...beaten].map((it) => verdictText(it, COUNTED)),
    [
      'No college on the chart costs less.',
      '$9,000 a year more than Cheap for 4 points. That is $36,000 over four years.',
      '$1,000 a year more than Cheap for the same score. That is $4,000 over four years. This sets an offer against an estimate.',
      '$1,000 a year more than Dear for 5 fewer points. That is $4,000 over four years.',
    ]
  );
  assert.deepEqual(priceFacts(unbeaten[1], 25000), [
    '$29,000/yr your offer',
    '$116,000 over 4 years',
    '$4,000/yr over budget',
  ]);
  assert.equal(
    differenceText(choice('A', 79, 5), choice('B', 80, 5)),
    'The same price as B for 1 fewer point.'
  );
  const sticker = choice('Away', 90, 70000);
  sticker.price.kind = 'sticker';
  assert.match(
    differenceText(sticker, choice('Home', 80, 9000)),
    /The price of Away is before any aid\.$/
  );
  const [second] = weighPrices([
    choice('Flawed', 90, 1, null, [{}]),
    choice('Other', 80, 2),
  ]).beaten;
  assert.match(
    verdictText(second, COUNTED),
    /But Flawed has a deal-breaker\.$/
  );
});

test('a partly rated college is the last to be held up, and is named as such', () => {
  const rated = (ratedCount, it) => ({
    ...it,
    row: { ...it.row, ratedCount, ratedWeight: 5 * ratedCount },
  });
  const glimpsed = rated(1, choice('Glimpsed', 100, 1));
  const last = (...others) =>
    verdictText(
      weighPrices([
        glimpsed,
        ...others,
        rated(2, choice('Last', 70, 3)),
      ]).beaten.at(-1),
      COUNTED
    );
  assert.match(last(), /But Glimpsed has only 1 of 2 rated\.$/);
  assert.match(
    last(rated(2, choice('Seen', 80, 2))),
    /^\$1 a year more than Seen/
  );
});

test('a parent is told whose offer it is', () => {
  const aboutMe = { ...withPrices({ A: OFFER }), isForParent: true };
  assert.equal(
    familyPrice(summaryOf('A', 9000), aboutMe).label,
    'Your student’s offer, after grants'
  );
});

test('a closed college is no bargain', () => {
  const summary = { ...summaryOf('A', 9000), closed: true };
  assert.equal(withPrice({ score: 90 }, summary, NOTHING_ABOUT_ME), null);
});

const anyChoices = fc
  .array(
    fc.tuple(
      fc.integer({ min: 20, max: 100 }),
      fc.integer({ min: -2, max: 90 }),
      fc.constantFrom(null, 'offer', 'calculator')
    ),
    { minLength: 1, maxLength: 15 }
  )
  .map((all) =>
    all.map(([score, thousands, source], at) =>
      choice(`C${at}`, score, 1000 * thousands, source)
    )
  );

test('a college is called beaten exactly when another is as good on both and better on one', () =>
  holds(anyChoices, (choices) => {
    const { unbeaten, beaten } = weighPrices(choices);
    const isBetter = (a, b) =>
      a.score >= b.score &&
      a.amount <= b.amount &&
      a.score - a.amount > b.score - b.amount;
    assert.equal(unbeaten.length + beaten.length, choices.length);
    for (const it of beaten) assert.ok(isBetter(it.against, it));
    for (const it of unbeaten) {
      assert.ok(!choices.some((other) => isBetter(other, it)));
      assert.equal(
        Boolean(it.against),
        choices.some(({ amount }) => amount < it.amount)
      );
      assert.ok(!it.against || it.score > it.against.score);
    }
    for (const it of [...unbeaten, ...beaten].filter(
      ({ against }) => against
    )) {
      const isMixed = it.price.typed?.source !== it.against.price.typed?.source;
      assert.equal(verdictText(it, COUNTED).includes('This sets'), isMixed);
    }
  }));

test('up to 15 markers and the budget stay on the chart, and no marker covers another', () =>
  holds(anyChoices, fc.option(fc.nat(500000)), (choices, budget) => {
    const plot = { width: 250, height: 230, radius: 11, mostSteps: 5 };
    const { markers, budgetX, scoreTicks } = layOutPrices(
      choices,
      budget,
      plot
    );
    assert.ok(budget === null || (budgetX > 0 && budgetX < plot.width));
    assert.ok(Number(scoreTicks.at(-1).label) <= 100);
    markers.forEach(({ spot: { x, y } }, at) => {
      assert.ok(x >= 11 && x <= 239 && y >= 11 && y <= 219);
      for (const { spot } of markers.slice(0, at))
        assert.ok(Math.hypot(spot.x - x, spot.y - y) >= 22);
    });
  }));

test('Compare marks the ends of a row, but not from a few people or a hidden decimal', () => {
  const cell = (value, isUnsure) => ({
    value,
    text: String(Math.round(value)),
    isUnsure,
  });
  const marks = (...cells) => extremesOf(cells).map((mark) => mark?.word ?? '');
  assert.deepEqual(marks(cell(3), cell(9), cell(null), cell(5)), [
    'Lowest',
    'Highest',
    '',
    '',
  ]);
  assert.deepEqual(marks(cell(3), cell(9)), ['Lower', 'Higher']);
  assert.deepEqual(marks(cell(9.2), cell(9), cell(1)), [
    'Highest',
    'Highest',
    'Lowest',
  ]);
  assert.deepEqual(marks(cell(9.2), cell(9)), ['', '']);
  assert.deepEqual(marks(cell(100, true), cell(60)), ['', '']);
  assert.deepEqual(marks(cell(100, true), cell(60), cell(50)), [
    '',
    '',
    'Lowest',
  ]);
});

test('the profile and its tour questions go by a typed price, at every kind of college', () => {
  for (const college of colleges.filter(({ closed }) => !closed)) {
    const aboutMe = withPrices({ [college.id]: OFFER });
    const [overview, netPrice] = ['overview', 'netPrice'].map((id) =>
      buildSection(id, college, meta, aboutMe)
    );
    assert.equal(
      netPrice.lead,
      'Your offer comes to $27,000 a year, after grants.'
    );
    assert.ok(!shownFigures(netPrice).wholeDegree);
    const figure = shownFigures(overview).typedPrice;
    assert.equal(figure.arithmetic, '$58,000 cost − $31,000 grants');
    assert.equal(priceAnswer(college, aboutMe).text, '$27,000');
    const asked = standouts(college, meta, aboutMe).map(({ text }) => text);
    assert.match(asked[0], /my \$31,000 in grants/);
    assert.doesNotMatch(asked.join(), /price after grants|sticker price/);
  }
});

test('Compare lets no rate from a few people lead', () => {
  const rated = (gradRate, gradCohort) => ({
    ...PRIVATE,
    gradRate,
    gradCohort,
  });
  const marks = (...compared) =>
    extremesOf(
      compareStatistics(compared, { meta, aboutMe: NOTHING_ABOUT_ME })
        .flatMap(({ rows }) => rows)
        .find(({ id }) => id === 'gradRate').cells
    ).map((mark) => mark?.end);
  assert.deepEqual(marks(rated(1, 30), rated(0.5, 300)), ['highest', 'lowest']);
  assert.deepEqual(marks(rated(1, 29), rated(0.5, 300)), [
    undefined,
    undefined,
  ]);
});
