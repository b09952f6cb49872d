import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { formatMoney } from '../../../core/format.js';
import { MOST_DOLLARS, readAmount } from '../../../core/money.js';
import { describeAboutMe, firstTold } from '../../../core/profile/aboutMe.js';
import {
  aboutMeEdit,
  stillOnlyHere,
} from '../../../core/profile/aboutMeEdit.js';
import { milesFromHome } from '../../../core/profile/home.js';
import { scoresAgainst } from '../../../core/profile/scores.js';
import {
  aboutMeAsTyped,
  aboutMeForm,
  picksAsText,
} from '../../../core/schemas/aboutMeForm.js';
import { stateOfZip } from '../../../core/zips/zipStates.js';

const NOTHING = firstTold([]);
const EVERYTHING = {
  homeState: 'OH',
  incomeBracket: '110001+',
  sat: 1310,
  act: 29,
  zip: '43210',
  majors: ['nursing', '51.0602'],
  sport: 'cross-country',
  team: 'women',
  maxMiles: 250,
  budget: 0,
  sizes: ['large', 'small'],
};
const submit = (typed) =>
  aboutMeForm.safeParse({ ...aboutMeAsTyped(NOTHING), ...typed });

test('an amount is read however it is typed', () => {
  for (const typed of [
    '$32,500',
    '32.5k',
    ' 32 500 ',
    '32,5 K',
    '32.500',
    '$32,499.99',
    'USD 32500/yr',
    '$32.5k a year',
    '３２５００',
  ])
    assert.deepEqual(readAmount(typed), { amount: 32500 }, typed);
  assert.deepEqual(readAmount(' '), { amount: null });
  for (const typed of ['-5', 'a lot', '32,50', '30-40k', '$', 'k', '1e3'])
    assert.match(readAmount(typed).error, /such as/, typed);
  assert.match(readAmount('32500k').error, /up to \$500,000/);
  fc.assert(
    fc.property(fc.nat(MOST_DOLLARS), (amount) => {
      assert.equal(readAmount(formatMoney(amount)).amount, amount);
      assert.equal(readAmount(`${amount / 1000}k`).amount, amount);
    }),
    { seed: 1 }
  );
});

test('the form gives back what it started from', () => {
  for (const told of [NOTHING, EVERYTHING])
    assert.deepEqual(aboutMeForm.parse(aboutMeAsTyped(told)), told);
  assert.match(
    describeAboutMe(EVERYTHING),
    /^Ohio · ZIP 43210 .* Nursing .* Women’s cross country · Within 250 miles · Budget \$0 a year · A small or large college$/
  );
});

test('a name typed in full is chosen, and half a name is asked about', () => {
  const { data } = submit({
    majors: picksAsText(['nursing'], 'CS'),
    sport: picksAsText(['golf'], 'xc'),
    zip: '43210-1234',
    maxMiles: '1,000 miles',
  });
  assert.deepEqual(
    [data.majors, data.sport, data.zip, data.maxMiles],
    [['nursing', 'computer-science'], 'cross-country', '43210', 1000]
  );
  const { error } = submit({ majors: picksAsText([], 'nurs'), zip: '4321' });
  assert.match(error.message, /five digits[^]*Choose a major/);
});

test('a ZIP code fills in a home state only where there is none', () => {
  const zip = '43210';
  assert.deepEqual(aboutMeEdit(undefined, { zip }), { zip, homeState: 'OH' });
  assert.deepEqual(aboutMeEdit({ homeState: 'TX' }, { zip }), { zip });
  assert.deepEqual(aboutMeEdit({}, { zip }, { homeState: 'TX' }), { zip });
  assert.deepEqual(aboutMeEdit(EVERYTHING, { homeState: null }), {
    homeState: null,
  });
  assert.deepEqual(
    ['00601', '06390', '06510', '96799', '99501', '09012'].map(stateOfZip),
    ['PR', 'NY', 'CT', 'AS', 'AK', null]
  );
});

test('only what changed is sent, and what was not saved stays on the device', () => {
  assert.equal(aboutMeEdit(EVERYTHING, structuredClone(EVERYTHING)), null);
  assert.deepEqual(aboutMeEdit(EVERYTHING, { sport: null }), {
    sport: null,
    team: null,
  });
  const onDevice = { homeState: 'OH', sat: 1310, act: null };
  assert.deepEqual(stillOnlyHere(onDevice, { sat: 1400 }), { homeState: 'OH' });
  assert.equal(stillOnlyHere(onDevice, EVERYTHING), undefined);
});

test('miles from home need both ends', () => {
  const cleveland = { lat: 41.5, lon: -81.69 };
  const miles = milesFromHome(cleveland, EVERYTHING);
  assert.ok(miles >= 123 && miles <= 127, String(miles));
  assert.equal(milesFromHome(cleveland, NOTHING), null);
  assert.equal(milesFromHome({ lat: null, lon: null }, EVERYTHING), null);
});

test('a score on the edge of a range is within it, and the better one leads', () => {
  const section = { low: 600, mid: 650, high: 700 };
  const college = {
    admissions: {
      satReading: section,
      satMath: section,
      act: { low: 26, high: 31 },
    },
  };
  const places = (told, at = college) =>
    scoresAgainst(at, told).map((it) => `${it.test} ${it.place}`);
  assert.deepEqual(places({ sat: 1190, act: 26 }), ['ACT within', 'SAT below']);
  assert.deepEqual(places({ sat: 1400, act: 32 }), ['ACT above', 'SAT within']);
  assert.deepEqual(places(NOTHING), []);
  assert.deepEqual(places(EVERYTHING, { ...college, testPolicy: 'blind' }), []);
});
