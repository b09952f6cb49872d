import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { finderOf, namesFound } from '../../support/searchColleges.js';

// A tenth of a degree of latitude is about seven miles.
const at = (city, state, lat) => ({ city, state, lat, lon: -100 });
const SEAHOLM = at('Seaholm', 'WA', 47);
const COMMUNITY = { level: 'two_year', type: 'public', size: 3000 };
const inHealth = (share) => ({
  fields: ['51'],
  academics: { fieldShares: [{ id: '51', share }] },
});

const finder = finderOf([
  { name: 'Central College', ...COMMUNITY, ...SEAHOLM },
  { name: 'Tern College', ...COMMUNITY, ...at('Tern', 'WA', 47.2) },
  { name: 'Upland College', ...COMMUNITY, ...at('Upland', 'WA', 48.5) },
  { name: 'Pine College', ...COMMUNITY, ...at('Seaholm', 'ME', 30) },
  { name: 'Upland Community College', ...COMMUNITY, ...at('Dray', 'OH', 40) },
  {
    name: 'Seaholm University',
    type: 'public',
    size: 30000,
    ...SEAHOLM,
    ...inHealth(0.01),
  },
  {
    name: 'Lark University',
    type: 'private_nonprofit',
    size: 900,
    hbcu: true,
    ...SEAHOLM,
    ...inHealth(0.2),
  },
  {
    name: 'Wren School of Nursing',
    level: 'certificate',
    ...at('Tern', 'WA', 47.2),
  },
]);
const search = (q, filters) => namesFound(finder, { q, filters });

const AROUND_SEAHOLM = ['Central College', 'Tern College', 'Pine College'];

test('a kind at a city lists those in it, near it, and then in its namesakes', () => {
  for (const q of [
    'community college seaholm',
    'Community Colleges near Seaholm',
    'seaholm cc',
    'best 2-year schools in the Seaholm area',
    'community college seah',
    'comunity college seaholn',
  ])
    assert.deepEqual(search(q), AROUND_SEAHOLM, q);
});

test('a state narrows a city, or stands alone', () => {
  assert.deepEqual(search('junior college seaholm, maine'), ['Pine College']);
  for (const place of ['washington', 'WA', 'washington state'])
    assert.deepEqual(search(`community colleges in ${place}`), [
      'Central College',
      'Tern College',
      'Upland College',
    ]);
});

test('a subject is one that a college is named for, or gives many degrees in', () => {
  assert.deepEqual(search('nursing school seaholm'), [
    'Wren School of Nursing',
    'Lark University',
  ]);
});

test('kinds combine with each other and with filters', () => {
  assert.deepEqual(search('small private hbcus near tern'), [
    'Lark University',
  ]);
  assert.deepEqual(search('community college seaholm', { state: ['ME'] }), [
    'Pine College',
  ]);
});

test('"near" needs no kind, and "near me" is not Maine', () => {
  assert.ok(search('colleges near tern').includes('Seaholm University'));
  assert.deepEqual(
    search('community college near me'),
    search('community college')
  );
});

test('a college’s own name comes before a place that it sounds like', () => {
  for (const q of ['upland community', 'upland community college'])
    assert.deepEqual(search(q), ['Upland Community College', 'Upland College']);
});

test('no mix of kinds and places lists a college twice', () => {
  const word = fc.constantFrom(
    ...'community college near seaholm sea wa me nursing hbcu state area top tern'.split(
      ' '
    )
  );
  fc.assert(
    fc.property(fc.array(word, { maxLength: 5 }), (words) => {
      const names = search(words.join(' '));
      assert.equal(new Set(names).size, names.length);
    }),
    { seed: 4, numRuns: 500 }
  );
});
