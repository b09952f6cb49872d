import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { foldText } from '../../../core/search/normalize.js';
import { finderOf, namesFound } from '../../support/searchColleges.js';

const SEEDED = { seed: 20, numRuns: 300 };
const FAMOUS = { applicants: 40000, size: 20000 };

const COLLEGES = [
  { name: 'St Orrin College', city: 'Northmoor', state: 'MN' },
  { name: "Saint Bede's University", state: 'NY' },
  { name: 'Tallow A & M University', state: 'AL' },
  { name: 'Tallow State University-Main Campus', ...FAMOUS },
  { name: 'Universidad de Peñagüez', state: 'PR' },
  { name: 'Marrow Institute of Technology', size: 900 },
  { name: 'Smithfield College', ...FAMOUS },
  { name: 'Harbor College', city: 'Harbor', size: 800 },
  { name: 'Harbor University', city: 'Harbor', ...FAMOUS },
  { name: 'Juniper College', city: 'Rock Bend', state: 'IL' },
  { name: 'Juniper University', city: 'Sable', state: 'SD', ...FAMOUS },
  { name: 'University of North Quill at Ashby', city: 'Ashby' },
  { name: 'Veldt Military Academy', aliases: ['East Point'] },
  { name: 'University of Kestrel', website: 'https://www.ukes.edu/' },
  { name: 'DeLorme University' },
  { name: 'Ace Barber School', level: 'certificate', ...FAMOUS },
  { name: 'Shuttered College', closed: true },
];
const finder = finderOf(COLLEGES);
const search = (q) => namesFound(finder, { q });

const FIRST_FOR = {
  'St Orrin College': [
    'St. O',
    'st orrin',
    'Saint Orrin',
    'northmoor',
    'minnesota',
  ],
  'Tallow A & M University': ['Tallow A&M', 'tallow a & m', 'tallow a and m'],
  'Tallow State University-Main Campus': [
    'tallow st',
    'tallow st university',
    'state tallow',
    'tallow state admissions office',
    'xyzzy tallow state',
  ],
  'Marrow Institute of Technology': ['MIT', 'M.I.T.', 'marrow tech'],
  'Harbor College': ['harbor college', 'college of harbor'],
  'Harbor University': ['harbor', 'harb', 'u of harbor'],
  'Juniper College': [
    'juniper il',
    'Juniper, Rock Bend IL',
    'juniper illinois',
  ],
  'University of North Quill at Ashby': [
    'unq ashby',
    'unqa',
    'northquill',
    'n quill',
  ],
  'Veldt Military Academy': ['East Point'],
  'University of Kestrel': [
    'ukes',
    'ukes.edu',
    'university fo kestrel',
    'https://apply.ukes.edu/visit?from=harbor',
    'kestrell',
    'questrul',
  ],
  'Smithfield College': ['smythfeeld', 'www.smithfield.com'],
  'DeLorme University': ['de lorme', 'delorme college'],
};

for (const [name, queries] of Object.entries(FIRST_FOR)) {
  test(`${name} comes first for ${queries.join('; ')}`, () => {
    for (const q of queries) assert.equal(search(q)[0], name, q);
  });
}

test('apostrophes, accents, case and spacing change nothing', () => {
  for (const q of ['St. Bede’s', "St. Bede's", '  ST   BEDES ']) {
    assert.deepEqual(search(q), ["Saint Bede's University"]);
  }
  for (const q of ['penaguez', 'Peñagüez', 'Peñagüez'.normalize('NFD')]) {
    assert.deepEqual(search(q), ['Universidad de Peñagüez']);
  }
  assert.equal(foldText('Hawaiʻi — 北京!'), 'hawaii 北京');
});

test('any one typo in a name still finds the college', () => {
  const word = 'smithfield';
  const typos = fc
    .tuple(fc.nat(word.length - 2), fc.constantFrom(...'aenrstz'))
    .chain(([at, letter]) =>
      fc.constantFrom(
        word.slice(0, at) + word.slice(at + 1),
        word.slice(0, at) + letter + word.slice(at),
        word.slice(0, at) + letter + word.slice(at + 1),
        word.slice(0, at) + word[at + 1] + word[at] + word.slice(at + 2)
      )
    );
  fc.assert(
    fc.property(typos, (typo) => search(typo)[0] === 'Smithfield College'),
    SEEDED
  );
});

test('a college stays listed at every keystroke of its name', () => {
  for (const { name } of COLLEGES.filter(({ closed }) => !closed)) {
    for (let length = 1; length <= name.length; length += 1) {
      const q = name.slice(0, length);
      const halfTypedFiller = / [oa]$/.test(q);
      assert.ok(halfTypedFiller || search(q).includes(name), q);
    }
  }
});

test('a small college wins its exact name among hundreds of matches', () => {
  const crowd = Array.from({ length: 400 }, (_, at) => ({
    name: `Number${at} College`,
    size: 900,
  }));
  const crowded = finderOf([...crowd, { name: 'Ohio College', size: 200 }]);
  const { items, total } = crowded.find({ q: 'ohio college' });
  assert.deepEqual([items[0].name, total], ['Ohio College', 401]);
});

test('a guess says that it is one', () => {
  const notice = (q) => finder.find({ q }).notice;
  assert.equal(notice('kestrel'), null);
  assert.match(notice('kestrul'), /^Nothing matches exactly/);
  assert.equal(notice('kestrel xyzzy'), 'Searched without “xyzzy”.');
});

test('one unknown word never loses a college', () => {
  const stray = fc.stringMatching(/^zq[a-z]{1,8}$/);
  const named = fc.constantFrom(...COLLEGES.filter(({ closed }) => !closed));
  fc.assert(
    fc.property(named, stray, fc.boolean(), ({ name }, word, isFirst) => {
      const q = isFirst ? `${word} ${name}` : `${name} ${word}`;
      assert.equal(search(q)[0], name);
    }),
    SEEDED
  );
});

test('the college named stays first in any order, or is said to be hidden', () => {
  const q = 'harbor university';
  assert.equal(
    namesFound(finder, { q, sort: 'smallest' })[0],
    'Harbor University'
  );
  const { hidden } = finder.find({ q, filters: { size: ['small'] } });
  assert.equal(hidden.name, 'Harbor University');
  assert.equal(finder.find({ q }).hidden, null);
  const begun = finder.find({ q: 'marro', filters: { size: ['large'] } });
  assert.equal(begun.hidden.name, 'Marrow Institute of Technology');
});

test('nonsense and closed colleges match nothing', () => {
  for (const q of [
    'xyzzy',
    'xyzzy college',
    '%',
    '.*',
    'constructor',
    'shuttered',
  ]) {
    assert.deepEqual(search(q), [], q);
  }
});

test('browsing opens on well-known four-year colleges', () => {
  const names = search('  ');
  assert.equal(names.length, COLLEGES.length - 1);
  assert.equal(names[0], 'Tallow State University-Main Campus');
  assert.equal(names.at(-1), 'Ace Barber School');
});

test('any text gives a list with no college twice', () => {
  const pieces = fc.constantFrom(
    'st',
    'a',
    '&',
    'of',
    'colege',
    'harbor',
    'u',
    '|',
    ','
  );
  const text = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.array(pieces, { maxLength: 40 }).map((words) => words.join(' '))
  );
  fc.assert(
    fc.property(text, (q) => new Set(search(q)).size === search(q).length),
    SEEDED
  );
  assert.deepEqual(search('z'.repeat(1_000_000)), []);
});
