import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { NICKNAMES } from '../../core/search/nicknames.js';
import { buildCatalogue } from '../../server/catalogue/build.js';
import { namesFound, storedFinder } from '../support/searchColleges.js';

const { colleges } = await buildCatalogue(
  process.env.CATALOGUE_DIR ?? '../shared/catalogue'
);
const finder = storedFinder(colleges);
const search = (q) => namesFound(finder, { q });

for (const file of ['search-queries.json', 'search-queries-more.json']) {
  test(`the meant college comes first for 95% of ${file}`, () => {
    const cases = JSON.parse(
      readFileSync(new URL(`../cases/${file}`, import.meta.url))
    );
    const missed = cases
      .filter(
        ({ q, unitid }) => finder.find({ q }).items[0]?.id !== String(unitid)
      )
      .map(({ q }) => q);
    assert.ok(missed.length <= cases.length * 0.05, missed.join('; '));
  });
}

test('names that other searches get wrong come first', () => {
  const FIRST_FOR = {
    'St Olaf College': ['St. O', 'st olaf', 'Saint Olaf'],
    'Alabama A & M University': [
      'Alabama A&M',
      'alabama a & m',
      'alabama a and m',
    ],
    'Massachusetts Institute of Technology': ['MIT'],
    'Boston College': ['Boston College'],
    'United States Military Academy': ['West Point'],
  };
  for (const [name, queries] of Object.entries(FIRST_FOR)) {
    for (const q of queries) assert.equal(search(q)[0], name, q);
  }
});

test('spellings of one name give one list', () => {
  for (const [first, ...others] of [
    ['St. John’s', "St. John's", 'st johns'],
    ['mayaguez', 'Mayagüez'],
  ]) {
    assert.ok(search(first).length > 0);
    for (const q of others) assert.deepEqual(search(q), search(first));
  }
});

test('every nickname finds its college', () => {
  for (const [name, nicknames] of Object.entries(NICKNAMES)) {
    for (const q of nicknames.split(', ')) assert.equal(search(q)[0], name, q);
  }
});

test('a kind of college at a place finds those that aren’t named so', () => {
  const AMONG_FIRST_FIVE = {
    'community college seattle': 'Seattle Central College',
    'community colleges near austin': 'Austin Community College District',
    'nursing school tampa': 'Galen College of Nursing-Tampa Bay',
    'hbcu atlanta': 'Spelman College',
    'womens colleges in massachusetts': 'Wellesley College',
  };
  for (const [q, name] of Object.entries(AMONG_FIRST_FIVE))
    assert.ok(search(q).slice(0, 5).includes(name), q);
});
