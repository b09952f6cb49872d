import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  findMajors,
  majorNamed,
  trackNamed,
} from '../../../core/majors/findMajors.js';
import {
  covers,
  isMajorId,
  majorById,
  majorOfCip,
  NAMED_MAJORS,
} from '../../../core/majors/majors.js';
import { MAJOR_NAMES, TRACK_NAMES } from '../../../core/majors/names.js';
import {
  givesMajor,
  listsWithoutGraduates,
  packMajorCodes,
  programsIn,
} from '../../../core/majors/offered.js';

const meta = { cipTitles: { 50.0505: 'Puppet Theater', 50.05: 'Theater' } };
const firstFor = (text) => findMajors(text, meta).majors[0]?.id;

function collegeWith(majors, level = 'four_year') {
  const college = { level, academics: { majors, cipsWithoutGraduates: [] } };
  return { ...college, majorCodes: packMajorCodes(college, majors) };
}

test('majors are found as students type them', () => {
  const typed = ['CS', ' Comp. Sci ', 'nurs', 'PSYCH major', 'mech eng', 'bus'];
  assert.deepEqual(typed.map(firstFor), [
    'computer-science',
    'computer-science',
    'nursing',
    'psychology',
    'mechanical-engineering',
    'business',
  ]);
  assert.equal(firstFor('pupp'), '50.0505');
  assert.equal(majorById('50.0505', meta).label, 'Puppet Theater');
  assert.equal(firstFor('zzz'), undefined);
  assert.equal(majorNamed('nurs'), null);
  assert.ok(!isMajorId('constructor') && majorById('nope') === null);
});

test('every name means one major or one track', () => {
  MAJOR_NAMES.forEach(([label, , others], at) => {
    for (const name of [label, ...others.split(', ')].filter(Boolean)) {
      assert.equal(majorNamed(name), NAMED_MAJORS[at], name);
      assert.equal(firstFor(name), NAMED_MAJORS[at].id, name);
    }
  });
  for (const [label] of TRACK_NAMES)
    assert.ok(trackNamed(label).majors.every(Boolean), label);
});

test('a misspelled major is found, and a word like none is not', () => {
  assert.deepEqual(
    ['nurisng', 'Phsycology', 'buisness', 'undecided', 'ard'].map(firstFor),
    ['nursing', 'psychology', 'business', undefined, undefined]
  );
});

test('pre-med is a track, with majors to choose from', () => {
  const { track, majors } = findMajors('Pre Med', meta);
  assert.match(track.note, /track, not a major/);
  assert.equal(majors[0].id, 'biology');
});

test('a certificate is a major only where certificates are usual', () => {
  const spanish = majorById('spanish');
  const rows = [{ cip: '16.0905', award: 'certificate' }];
  assert.equal(givesMajor(collegeWith(rows), spanish), false);
  assert.equal(givesMajor(collegeWith(rows, 'two_year'), spanish), true);
  assert.equal(givesMajor(collegeWith(rows), majorOfCip('16.09')), true);
  assert.equal(givesMajor({ majorCodes: null }, spanish), null);

  const listed = collegeWith([]);
  listed.academics.cipsWithoutGraduates = ['16.0905'];
  assert.equal(givesMajor(listed, spanish), false);
  assert.ok(listsWithoutGraduates(listed, spanish));
});

test('the summary’s answer is always that of the whole list', () => {
  const pair = fc.constantFrom('00', '01', '10', '11', '51', '57', '98', '99');
  const cip = fc
    .tuple(fc.constantFrom('01', '11', '51', '61'), pair, pair)
    .map(([family, field, program]) => `${family}.${field}${program}`);
  const award = fc.constantFrom('bachelor', 'certificate');
  fc.assert(
    fc.property(
      fc.array(fc.record({ cip, award }), { maxLength: 30 }),
      cip,
      fc.integer({ min: 2, max: 7 }),
      fc.boolean(),
      (rows, wanted, length, isAnyAward) => {
        const major = { cips: [wanted.slice(0, length)], isAnyAward };
        const college = collegeWith(rows);
        const found = programsIn(college, major);
        assert.ok(found.every((row) => covers(major, row.cip)));
        assert.equal(givesMajor(college, major), found.length > 0);
      }
    ),
    { seed: 1, numRuns: 500 }
  );
});
