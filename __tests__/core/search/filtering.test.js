import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  collegesQuery,
  toFindRequest,
} from '../../../core/schemas/colleges.js';
import { chosenFilters } from '../../../core/search/chosenFilters.js';
import { filtersWithoutData } from '../../../core/search/filters.js';
import {
  finderOf,
  giving,
  namesFound,
  playing,
} from '../../support/searchColleges.js';

const finder = finderOf([
  {
    name: 'Alder',
    state: 'CA',
    size: 30000,
    type: 'public',
    setting: 'city',
    hsi: true,
    testPolicy: 'blind',
    acceptanceRate: 0.1,
    tuitionIn: 12000,
    tuitionOut: 44000,
    netPrice: 15000,
    gradRate: 0.9,
    fields: ['14', '52'],
    lat: 34.07,
    lon: -118.44,
    division: 'd1',
    faith: 'none',
    ...giving('14.1901', '51.2001'),
    ...playing({ sport: 'Soccer', men: 20, women: 20 }),
  },
  {
    name: 'Birch',
    state: 'GA',
    size: 2000,
    type: 'private_nonprofit',
    setting: 'town',
    hbcu: true,
    womens: true,
    testPolicy: 'optional',
    acceptanceRate: 0.4,
    satMid: 1200,
    actMid: 25,
    tuitionIn: 30000,
    tuitionOut: 30000,
    netPrice: -1200,
    gradRate: 0.5,
    fields: ['52'],
    lat: 33.75,
    lon: -84.41,
    division: 'd3',
    faith: 'catholic',
    ...giving('51.3801'),
    ...playing({ sport: 'Soccer', women: 20 }),
  },
  {
    name: 'Cedar',
    level: 'two_year',
    size: 500,
    openAdmission: true,
    gradRate: 0,
    netPrice: 0,
  },
  { name: 'Dogwood', level: 'certificate', hbcu: null },
]);

const get = (query) =>
  namesFound(finder, toFindRequest(collegesQuery.parse(query))).join(' ');

const CASES = [
  [{ state: 'ca, GA' }, 'Alder Birch'],
  [{ state: ['GA', 'OH'], level: 'two_year' }, 'Cedar'],
  [{ size: 'medium' }, 'Birch'],
  [{ size: 'small,large' }, 'Alder Cedar'],
  [
    { type: 'public', setting: 'city', testPolicy: 'blind', hsi: 'true' },
    'Alder',
  ],
  [{ hbcu: 'true', womens: '1', includeUnreported: 'true' }, 'Birch'],
  [{ hbcu: 'false' }, 'Alder Cedar Dogwood'],
  [{ field: '14' }, 'Alder'],
  [{ major: '51' }, 'Alder Birch'],
  [{ major: '51.38' }, 'Birch'],
  [{ major: ' Nursing ' }, 'Birch'],
  [{ major: '51.38', includeUnreported: 'true' }, 'Birch Cedar Dogwood'],
  [{ sport: 'soccer' }, 'Alder Birch'],
  [{ sport: 'soccer', team: 'men' }, 'Alder'],
  [{ division: 'd3,naia', faith: 'catholic' }, 'Birch'],
  // Nashville is 213 miles from Birch.
  [{ zip: '37203', miles: '220' }, 'Birch'],
  [{ zip: '37203-1234', miles: '200' }, ''],
  [{ zip: '37203' }, 'Birch Alder Cedar Dogwood'],
  [{ zip: '80202', sort: 'nearest' }, 'Alder Birch Cedar Dogwood'],
  [{ zip: '10001', sort: 'nearest' }, 'Birch Alder Cedar Dogwood'],
  [{ tuitionMax: '30000' }, 'Alder Birch'],
  [{ tuitionMax: '30000', tuitionRate: 'out_of_state' }, 'Birch'],
  [{ satMin: '1200', satMax: '1200', actMin: '25' }, 'Birch'],
  [{ acceptanceRateMin: '0.3' }, 'Birch Cedar'],
  [{ netPriceMax: '0' }, 'Birch Cedar'],
  [{ gradRateMin: '0', gradRateMax: '0.5' }, 'Birch Cedar'],
  [{ gradRateMax: '0.5', includeUnreported: 'true' }, 'Birch Cedar Dogwood'],
  [{ q: 'alder', state: 'GA' }, ''],
  [{ satMin: '', state: '' }, 'Alder Birch Cedar Dogwood'],
  [{ sort: 'netPrice' }, 'Birch Cedar Alder Dogwood'],
  [{ sort: 'gradRate' }, 'Alder Birch Cedar Dogwood'],
  [{ sort: 'leastSelective' }, 'Cedar Birch Alder Dogwood'],
  [{ sort: 'name', page: '2', pageSize: '3' }, 'Dogwood'],
];

for (const [query, expected] of CASES) {
  test(`${new URLSearchParams(query)} lists ${expected || 'nothing'}`, () => {
    assert.equal(get(query), expected);
  });
}

test('a family’s own price replaces the average in the filter and the sort', () => {
  const priceFor = ({ name }) =>
    ({ Alder: 100, Birch: 9000, Cedar: 200 })[name];
  const request = { priceFor, sort: 'netPrice', filters: { netPriceMax: 500 } };
  assert.deepEqual(namesFound(finder, request), ['Alder', 'Cedar']);
});

test('including the unreported adds exactly as many as were offered', () => {
  const filters = fc.record(
    {
      state: fc.subarray(['CA', 'GA', 'OH']),
      size: fc.subarray(['small', 'medium', 'large']),
      satMin: fc.integer({ min: 400, max: 1600 }),
      gradRateMax: fc.constantFrom(0, 0.5, 1),
    },
    { requiredKeys: [] }
  );
  fc.assert(
    fc.property(filters, (chosen) => {
      const { total, unreported } = finder.find({ filters: chosen });
      const wider = finder.find({
        filters: { ...chosen, includeUnreported: true },
      });
      assert.equal(wider.total, total + unreported);
    }),
    { seed: 20 }
  );
  assert.equal(finder.find({ filters: { satMin: 1000 } }).unreported, 3);
});

test('a bad parameter is refused by name', () => {
  const BAD = {
    state: 'XX',
    satMin: 'high',
    gradRateMin: '80',
    hbcu: 'maybe',
    sort: 'fame',
    page: '0',
    pageSize: '5000',
    major: '5138',
    sport: 'quidditch',
    team: 'women',
    zip: '00000',
    miles: '-5',
  };
  for (const [name, value] of Object.entries(BAD)) {
    const { error } = collegesQuery.safeParse({ [name]: value });
    assert.match(error.issues[0].message, new RegExp(`^${name} must`));
  }
});

test('a distance is refused without a ZIP code, and on a device waits for one', () => {
  for (const query of [{ miles: '50' }, { sort: 'nearest' }])
    assert.match(
      collegesQuery.safeParse(query).error.issues[0].message,
      /must come with a zip/
    );
  const filters = { miles: 50 };
  assert.equal(finder.find({ filters, aboutMe: {} }).total, 4);
  assert.deepEqual(chosenFilters(filters, { aboutMe: {} }), []);
});

test('filters that release 0.1.0 stored still apply, and show as chips', () => {
  const filters = {
    state: ['CA', 'GA'],
    field: ['52'],
    satMin: 1100,
    hbcu: true,
    tuitionRate: 'out_of_state',
  };
  assert.deepEqual(namesFound(finder, { filters }), ['Birch']);
  assert.equal(chosenFilters(filters).length, 5);
});

test('a rate from under 30 people follows the rest, and passes a filter only when asked', () => {
  const few = finderOf([
    { name: 'One', acceptanceRate: 0, applicants: 1, size: 0 },
    { name: 'Few', acceptanceRate: 0.1, applicants: 29, size: 9 },
    { name: 'Enough', acceptanceRate: 0.2, applicants: 30, size: 90 },
    { name: 'Silent' },
  ]);
  const names = (request) => namesFound(few, request).join(' ');
  assert.equal(names({ sort: 'mostSelective' }), 'Enough One Few Silent');
  assert.match(names({ sort: 'smallest' }), /^Few Enough /);
  const filters = { acceptanceRateMin: 0.05 };
  assert.equal(names({ filters }), 'Enough');
  assert.equal(few.find({ filters }).unreported, 2);
});

test('a figure that no college reports is unknown, not a no', () => {
  const blank = finderOf([
    { name: 'Alder', hsi: null },
    { name: 'Birch', hsi: null },
  ]);
  const filters = { hsi: true, hbcu: false, state: ['OH'] };
  assert.equal(blank.find({ filters }).unreported, 2);
  const colleges = [...blank.find().items, { closed: true, hsi: true }];
  assert.deepEqual(
    filtersWithoutData(colleges, filters, {}).map(({ id }) => id),
    ['hsi']
  );
});
