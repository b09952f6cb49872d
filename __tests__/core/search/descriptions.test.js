import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  finderOf,
  giving,
  namesFound,
  playing,
} from '../../support/searchColleges.js';

// A tenth of a degree of latitude is about seven miles.
const at = (city, state, lat) => ({ city, state, lat, lon: -122.3 });
const SEAHOLM = at('Seaholm', 'WA', 47.6);
const TERN = at('Tern', 'WA', 47.8);
const COMMUNITY = { level: 'two_year', type: 'public', size: 3000 };
const [NURSING, BIOLOGY, HEALTH_SCIENCE] = ['51.3801', '26.0101', '51.0000'];

const finder = finderOf([
  { name: 'Central College', ...COMMUNITY, ...SEAHOLM, ...giving(NURSING) },
  { name: 'Tern College', ...COMMUNITY, ...TERN },
  { name: 'Upland College', ...COMMUNITY, ...at('Upland', 'WA', 48.9) },
  { name: 'Pine College', ...COMMUNITY, ...at('Seaholm', 'ME', 30) },
  { name: 'Upland Community College', ...COMMUNITY, ...at('Dray', 'OH', 40) },
  {
    name: 'Heron University',
    type: 'public',
    size: 30000,
    division: 'd1',
    conferences: ['Big Ten Conference'],
    ...SEAHOLM,
    ...giving(BIOLOGY, HEALTH_SCIENCE),
    ...playing({ sport: 'Soccer', men: 25 }),
  },
  {
    name: 'Lark University',
    type: 'private_nonprofit',
    size: 900,
    hbcu: true,
    division: 'd3',
    conferences: ['Cascade League'],
    religion: 'Roman Catholic',
    ...TERN,
    ...giving(NURSING, BIOLOGY),
    ...playing({ sport: 'Soccer', women: 22 }),
  },
  { name: 'Virginia State University', size: 9000, ...at('Elm', 'VA', 37) },
  { name: 'University of Virginia', size: 2000, ...at('Ash', 'VA', 38) },
  { name: 'Ridge College', size: 3000, ...at('Gap', 'WV', 39) },
  { name: 'Quaker Hill College', ...at('Philadelphia', 'PA', 20) },
  { name: 'Phillips College', size: 9000, ...at('Helena', 'AR', 34) },
]);
const search = (q, more) => namesFound(finder, { q, ...more });
const chips = (q) => finder.find({ q }).terms.map(({ label }) => label);

const AROUND_SEAHOLM = ['Central College', 'Tern College'];

const LISTS = [
  [
    AROUND_SEAHOLM,
    'community college seaholm',
    'Community Colleges near Seaholm',
    'seaholm cc',
    'best 2-year schools in the Seaholm area',
    'community college seah',
    'comunity college seaholn',
    'junior colleges near 98101',
  ],
  [['Pine College'], 'junior college seaholm, maine'],
  [
    [...AROUND_SEAHOLM, 'Upland College'],
    'community colleges in washington',
    'community colleges in WA',
    'community colleges in the pacific northwest',
    'community colleges within 100 miles of seaholm',
  ],
  [
    ['Lark University', 'Central College'],
    'nursing',
    'BSN programs in washington',
  ],
  [
    ['Lark University'],
    'small private hbcus near tern',
    'd3 soccer',
    'd3 soccer in washingtin',
    'Division III',
    'women’s soccer',
    'catholic colleges in washington with biology',
    'cascade league',
    'lark nursing',
  ],
  [
    ['Heron University'],
    'big ten',
    'Big 10 schools',
    'boys soccer',
    'heron bio',
  ],
  [
    ['Virginia State University', 'University of Virginia'],
    'colleges in virginia',
  ],
  [['University of Virginia', 'Virginia State University'], 'virginia'],
  [['Quaker Hill College'], 'philly', 'colleges near philly'],
  [['Phillips College', 'Ridge College'], 'colleges in arkansas or wv'],
];

for (const [expected, ...queries] of LISTS) {
  test(`${queries.join('; ')} lists ${expected.join(', ')}`, () => {
    for (const q of queries) assert.deepEqual(search(q), expected, q);
  });
}

test('each thing asked for is a chip, and removing one leaves the others', () => {
  const q = 'D3 women’s soccer with nursing near Tern';
  const labels = chips(q);
  assert.deepEqual(labels, [
    'NCAA Division III',
    'Women’s soccer',
    'Nursing',
    'Within 40 miles of Tern, WA',
  ]);
  for (const { label, without } of finder.find({ q }).terms)
    assert.deepEqual(
      chips(without),
      labels.filter((other) => other !== label)
    );
  assert.equal(finder.find({ q: 'colleges in ohio' }).terms[0].without, '');
});

test('a college that doesn’t report its majors is offered, and not claimed', () => {
  const q = 'nursing near tern';
  assert.equal(finder.find({ q }).unreported, 1);
  assert.ok(
    search(q, { filters: { includeUnreported: true } }).includes('Tern College')
  );
});

test('"near me" means home, asks for one, and is never Maine', () => {
  const q = 'community college near me';
  assert.deepEqual(search(q, { aboutMe: { zip: '98101' } }), AROUND_SEAHOLM);
  assert.deepEqual(search(q, { aboutMe: { homeState: 'OH' } }), [
    'Upland Community College',
  ]);
  const { total, needsHome } = finder.find({ q });
  assert.deepEqual([total, needsHome], [0, true]);
});

test('a college’s own name is not read as a description', () => {
  for (const q of [
    'upland community',
    'upland community college',
    'quaker hill',
  ]) {
    assert.match(search(q)[0], /^(Upland Community|Quaker Hill) College/);
    assert.deepEqual(chips(q), []);
  }
});

test('a word that can’t be met is left out, and said to be', () => {
  for (const [q, first, word] of [
    ['cheap colleges in ohio', 'Upland Community College', 'cheap'],
    ['heron nursing', 'Heron University', 'nursing'],
  ]) {
    const { items, notice } = finder.find({ q });
    assert.deepEqual(
      [items[0].name, notice],
      [first, `Searched without “${word}”.`]
    );
  }
});

test('no mix of words lists a college twice, or has a chip that can’t be removed', () => {
  const word = fc.constantFrom(
    ...'community colleges near in or seaholm sea wa me nursing womens soccer state area within 5 miles tern lark xq'.split(
      ' '
    )
  );
  fc.assert(
    fc.property(fc.array(word, { maxLength: 6 }), (words) => {
      const q = words.join(' ');
      const { items, terms } = finder.find({ q });
      assert.equal(new Set(items).size, items.length);
      for (const { without } of terms) assert.ok(without.length < q.length);
    }),
    { seed: 4, numRuns: 1000 }
  );
});

test('“jesuit” lists Catholic colleges, and says why', () => {
  assert.deepEqual(search('jesuit'), ['Lark University']);
  assert.match(finder.find({ q: 'jesuit' }).notice, /which Catholic/);
  assert.equal(finder.find({ q: 'catholic' }).notice, null);
});
