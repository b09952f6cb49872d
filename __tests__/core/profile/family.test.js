import assert from 'node:assert/strict';
import { test } from 'node:test';
import { plainSummary } from '../../../core/catalogue/summaries.js';
import { withDefaultWeights } from '../../../core/categories.js';
import { familyPrice } from '../../../core/profile/familyPrice.js';
import { sameTrip } from '../../../core/profile/nearby.js';
import { tourQuestions } from '../../../core/profile/tourQuestions.js';
import {
  aboutMeAsTyped,
  aboutMeForm,
} from '../../../core/schemas/aboutMeForm.js';
import {
  colleges,
  COMMUNITY,
  meta,
  PRIVATE,
  STATE,
  told,
} from '../../support/profiles.js';

test('the family’s price comes from a summary, and says what it is', () => {
  const price = (college, aboutMe) => {
    const { label, amount } = familyPrice(plainSummary(college), told(aboutMe));
    return [label, amount];
  };
  const incomeBracket = '30001-48000';
  const own = ({ netPriceByIncome }) => netPriceByIncome[incomeBracket];
  assert.deepEqual(price(STATE), [
    'Average in-state net price',
    STATE.netPrice,
  ]);
  assert.deepEqual(price(STATE, { incomeBracket }), [
    'In-state net price at your income',
    own(STATE),
  ]);
  assert.deepEqual(price(STATE, { incomeBracket, homeState: 'OH' }), [
    'Net price at your income',
    own(STATE),
  ]);
  assert.deepEqual(price(STATE, { incomeBracket, homeState: 'TX' }), [
    'Out-of-state sticker price',
    STATE.stickerOut,
  ]);
  assert.deepEqual(price(PRIVATE, { incomeBracket, homeState: 'TX' }), [
    'Net price at your income',
    own(PRIVATE),
  ]);
  const withBracket = (amount) => ({
    ...PRIVATE,
    netPriceByIncome: { [incomeBracket]: amount },
  });
  assert.deepEqual(price(withBracket(null), { incomeBracket }), [
    'Average net price',
    PRIVATE.netPrice,
  ]);
  assert.deepEqual(price(withBracket(0), { incomeBracket }), [
    'Net price at your income',
    0,
  ]);
});

test('a price that assumes the district says so, even to a family in the state', () => {
  const summary = plainSummary({ ...STATE, districtDiscount: 3000 });
  const incomeBracket = '0-30000';
  for (const aboutMe of [
    {},
    { homeState: 'OH' },
    { incomeBracket },
    { incomeBracket, homeState: 'OH' },
  ]) {
    const { label, caption } = familyPrice(summary, told(aboutMe));
    assert.match(label, /in-district/i);
    assert.match(caption, /^in-district/);
  }
  assert.equal(familyPrice(summary, told({ homeState: 'TX' })).kind, 'sticker');
});

const parse = (typed) =>
  aboutMeForm.safeParse({ ...aboutMeAsTyped(told()), ...typed });

test('About me takes what people type', () => {
  assert.deepEqual(parse({}).data, told());
  const states = {
    ' ohio ': 'OH',
    oh: 'OH',
    'N.Y.': 'NY',
    virginia: 'VA',
    'west  virginia': 'WV',
    mass: 'MA',
    MI: 'MI',
  };
  for (const [homeState, id] of Object.entries(states))
    assert.equal(parse({ homeState }).data.homeState, id);
  assert.deepEqual(
    parse({ sat: ' 1,310', act: '29 ' }).data,
    told({ sat: 1310, act: 29 })
  );
});

test('About me names what is wrong', () => {
  const problem = (typed) => parse(typed).error.issues[0].message;
  for (const homeState of ['Ontario', 'new', '12'])
    assert.match(problem({ homeState }), /US state/);
  for (const sat of ['399', '1601', '13e2', '-500'])
    assert.match(problem({ sat }), /400 to 1600/);
  for (const act of ['0', '37', '28.5'])
    assert.match(problem({ act }), /1 to 36/);
});

test('tour questions start with what stands out, then what is weighted most', () => {
  const college = {
    ...PRIVATE,
    outcomes: { ...PRIVATE.outcomes, retention: 0.5 },
  };
  const weights = withDefaultWeights({
    dining: { enabled: true, weight: 10 },
    academics: { enabled: true, weight: 0 },
    safety: { enabled: false, weight: 10 },
  });
  const questions = tourQuestions(college, meta, weights, told());
  assert.equal(questions.length, 5);
  assert.equal(
    questions[0].text,
    'About half of first-years don’t come back. Why?'
  );
  const fromWeights = questions
    .filter(({ id, category }) => id === category)
    .map(({ id }) => id);
  assert.equal(fromWeights[0], 'dining');
  assert.ok(
    !fromWeights.includes('academics') && !fromWeights.includes('safety')
  );
});

test('a high price is asked about at the family’s own income', () => {
  const college = { ...PRIVATE, netPriceByIncome: { '0-30000': 90000 } };
  const [{ text }] = tourQuestions(
    college,
    meta,
    withDefaultWeights(),
    told({ incomeBracket: '0-30000' })
  );
  assert.match(text, /at our income is \$90,000/);
});

const questionsAt = (college, aboutMe) =>
  tourQuestions(college, meta, withDefaultWeights(), told(aboutMe));

test('a question about a public college’s price says whose price it is', () => {
  const trend = [
    { year: '2020–21', inState: 10000, outOfState: 30000 },
    { year: '2023–24', inState: 13000, outOfState: 36000 },
  ];
  const college = {
    ...STATE,
    size: 5000,
    netPrice: 9000,
    costs: { ...STATE.costs, trend, attendance: 30000 },
    aidStats: { ...STATE.aidStats, tuitionGuarantee: false },
  };
  const asked = (aboutMe) =>
    questionsAt(college, aboutMe)
      .map(({ text, reason }) => `${text} ${reason}`)
      .join('\n');
  assert.match(asked(), /half of the in-state sticker price/);
  assert.match(asked(), /In-state tuition has risen 30%.*\$10,000 to \$13,000/);
  assert.match(
    asked({ homeState: 'TX' }),
    /Out-of-state tuition has risen 20%.*\$30,000 to \$36,000/
  );
  assert.doesNotMatch(asked({ homeState: 'TX' }), /in-state/i);
});

test('money takes at most two of the questions that figures raise', () => {
  const college = {
    ...PRIVATE,
    netPrice: 90000,
    aidStats: { ...PRIVATE.aidStats, medianDebt: 90000 },
    outcomes: { ...PRIVATE.outcomes, earnings10: 9000 },
  };
  const aboutMoney = questionsAt(college).filter(
    ({ id, category }) => category === 'value' && id !== category
  );
  assert.equal(aboutMoney.length, 2);
});

test('a question about debt that campuses share says whose it is', () => {
  const college = {
    ...PRIVATE,
    aidStats: { ...PRIVATE.aidStats, medianDebt: 90000 },
    campus: { ...PRIVATE.campus, sharesAidRecords: true },
  };
  const [{ text }] = tourQuestions(college, meta, withDefaultWeights(), told());
  assert.match(text, /^Across all campuses, borrowers .* \$90,000/);
});

test('a community college is not faulted for students who transfer', () => {
  const asksWhy = (transferRate) =>
    tourQuestions(
      {
        ...COMMUNITY,
        gradRate: 0.1,
        outcomes: { ...COMMUNITY.outcomes, transferRate },
      },
      meta,
      withDefaultWeights(),
      told()
    ).some(({ id }) => id === 'gradRate');
  assert.deepEqual([asksWhy(null), asksWhy(0.4)], [true, false]);
});

test('no question assumes rooms that aren’t there, and a closed college has no tour', () => {
  const weights = withDefaultWeights({
    housing: { enabled: true, weight: 10 },
  });
  const housing = tourQuestions(COMMUNITY, meta, weights, told()).find(
    ({ id }) => id === 'housing'
  );
  assert.match(housing.text, /commute/);
  assert.deepEqual(
    tourQuestions({ ...STATE, closed: true }, meta, weights, told()),
    []
  );
});

test('the same trip has saved colleges first, then the nearest of the same level', () => {
  const names = (statuses) =>
    sameTrip(STATE, colleges, (id) => statuses[id]).map(
      ({ college }) => college.name
    );
  assert.deepEqual(names({}), [
    "St. Brendan's University",
    'Wrenfield College',
  ]);
  assert.deepEqual(
    names({ [COMMUNITY.id]: 'like', [PRIVATE.id]: 'not_interested' }),
    [COMMUNITY.name, "St. Brendan's University"]
  );
});
