import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { NICKNAMES } from '../../core/search/nicknames.js';
import { FORMER_NAMES, SCHOOLS_WITHIN } from '../../core/search/otherNames.js';
import { namesFound, storedFinder } from '../support/searchColleges.js';
import { colleges } from './imported.js';

const finder = storedFinder(colleges);
const search = (q) => namesFound(finder, { q });

for (const file of [
  'search-queries.json',
  'search-queries-more.json',
  'search-queries-hard.json',
]) {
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
    'University of Cincinnati-Main Campus': ['cincinatti'],
    'The Juilliard School': ['juliard'],
    'Tulane University of Louisiana': ['tulain'],
    'Colgate University': ['colgait'],
    'New York University': [
      'nyu stern',
      'stern school of business',
      'nyc',
      'nyu football',
    ],
    'Lehigh University': ['https://www.lehigh.edu/'],
    'CUNY Hunter College': ['hunter.cuny.edu'],
    'Binghamton University': ['suny'],
    'University of Michigan-Ann Arbor': ['uofm', 'michigan', 'michigan ross'],
    'University of Kentucky': ['uofk', 'U of K'],
    'Syracuse University': ['upstate new york'],
    'University of California-Los Angeles': ['socal', 'west coast'],
    'University of Colorado Boulder': ['colorado'],
    'University of North Dakota': ['und'],
    'Idaho State University': ['Idaho St'],
    'University of South Florida': ['South Fla', 'south florida'],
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

test('every nickname, school and former name finds its college', () => {
  const lists = [NICKNAMES, SCHOOLS_WITHIN, FORMER_NAMES];
  for (const [name, nicknames] of lists.flatMap(Object.entries)) {
    for (const q of nicknames.split(', ')) assert.equal(search(q)[0], name, q);
  }
});

test('a kind of college at a place finds those that aren’t named so', () => {
  const AMONG_FIRST_FIVE = {
    'community college seattle': 'Seattle Central College',
    'community colleges near austin': 'Austin Community College District',
    'nursing school tampa': 'University of South Florida',
    'hbcu atlanta': 'Spelman College',
    'womens colleges in massachusetts': 'Wellesley College',
  };
  for (const [q, name] of Object.entries(AMONG_FIRST_FIVE))
    assert.ok(search(q).slice(0, 5).includes(name), q);
});

test('a city’s nickname lists what “colleges near” it does', () => {
  for (const city of ['nyc', 'philly', 'dc', 'sf']) {
    const near = search(`colleges near ${city}`);
    assert.ok(near.length > 50, city);
    assert.deepEqual(search(city).slice(0, near.length), near, city);
  }
});

test('a description lists only colleges that fit it, four-year ones first', () => {
  const byId = new Map(colleges.map((college) => [college.id, college]));
  const gives =
    (codes) =>
    ({ academics }) =>
      academics.majors.some(({ cip }) => codes.test(cip));
  const isIn =
    (id) =>
    ({ state }) =>
      state === id;
  const playsIn =
    (league) =>
    ({ athletics }) =>
      athletics.conferences.some(({ name }) => name === league);
  const FITS = {
    'colleges in virginia': [isIn('VA')],
    'computer science': [gives(/^(11|30.08)/)],
    'biology in new jersey': [gives(/^(26|30.27)/), isIn('NJ')],
    'nursing in pennsylvania': [gives(/^51.3/), isIn('PA')],
    'catholic colleges in pennsylvania': [
      ({ campus }) => campus.religion === 'Roman Catholic',
      isIn('PA'),
    ],
    'ivy league': [playsIn('Ivy Group')],
    'big ten': [playsIn('Big Ten Conference')],
    'd3 soccer': [
      ({ athletics }) => athletics.division.includes('Division III'),
      ({ athletics }) =>
        athletics.teams.some(({ sport }) => sport === 'Soccer'),
    ],
  };
  for (const [q, tests] of Object.entries(FITS)) {
    const found = finder.find({ q }).items.map(({ id }) => byId.get(id));
    assert.ok(found.length >= 8, q);
    assert.equal(found[0].level, 'four_year', q);
    for (const college of found)
      assert.ok(
        tests.every((fits) => fits(college)),
        `${q}: ${college.name}`
      );
  }
});
