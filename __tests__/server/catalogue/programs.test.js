import assert from 'node:assert/strict';
import { test } from 'node:test';
import { lacksFile } from '../../../core/catalogue/college.js';
import { majorById } from '../../../core/majors/majors.js';
import { fieldFacts, givesMajor } from '../../../core/majors/offered.js';
import { hasTeam } from '../../../core/sports.js';
import { buildCatalogue } from '../../../server/catalogue/build.js';
import { sampleFiles } from '../../../server/catalogue/sample/index.js';
import { installation } from '../../support/catalogueSite.js';
import { federalFolder } from '../../support/federalFiles.js';
import {
  copyOfFirstRelease,
  storeAsEdition,
} from '../../support/oldCatalogue.js';

const BY_FIELD = 'Most-Recent-Cohorts-Field-of-Study_06102026.csv';
const FIRST = '900001';
const FILES = sampleFiles();

/** The sample's file, with these rows for the first college. */
const rowsFor = (name, rows) => ({
  [name]: [
    ...rows.map((row) => ({ UNITID: FIRST, ...row })),
    ...FILES[name].filter(({ UNITID }) => UNITID !== FIRST),
  ],
});

async function build(t, changes) {
  const { meta, colleges } = await buildCatalogue(
    await federalFolder(t, changes)
  );
  return { meta, college: colleges.find(({ id }) => id === FIRST) };
}

test('majors leave out totals, second majors, graduate awards and idle programs', async (t) => {
  const completed = (CIPCODE, AWLEVEL, CTOTALT, MAJORNUM = 1) => ({
    CIPCODE,
    AWLEVEL,
    CTOTALT,
    MAJORNUM,
  });
  const paid = { OPEID6: 1, CIPDESC: 'x', EARN_MDN_4YR: 50000, CREDLEV: 3 };
  const { college, meta } = await build(t, {
    ...rowsFor('c2024_a.csv', [
      // As a spreadsheet saves 04.0201.
      completed('4.0201', 5, 12),
      completed('04.0201', 5, 3, 2),
      completed('04.0201', 7, 40),
      completed('99', 5, 12),
      completed('51.3801', 5, 0),
      completed('48.0508', 21, 4),
      completed('48.0508', 2, 5),
    ]),
    ...rowsFor(BY_FIELD, [
      { ...paid, CIPCODE: '402', DEBT_ALL_STGP_EVAL_MDN: 'PS' },
      { ...paid, CIPCODE: '0402', UNITID: 'NA' },
      { ...paid, CIPCODE: '4805' },
    ]),
  });
  const { majors, cipsWithoutGraduates } = college.academics;
  assert.deepEqual(majors.map(Object.values), [
    ['04.0201', 'Architecture', 'bachelor', 12, 50000, null, false],
    ['48.0508', 'Welding', 'certificate', 9, null, null, false],
  ]);
  assert.deepEqual(cipsWithoutGraduates, ['51.3801']);
  assert.equal(givesMajor(college, majorById('nursing')), false);

  const history = FILES[BY_FIELD].filter(
    (row) => row.CIPCODE === '5401' && row.UNITID !== FIRST
  )
    .map((row) => row.EARN_MDN_4YR)
    .filter(Number.isFinite);
  const { earnings } = fieldFacts({ cip: '54.0101', award: 'bachelor' }, meta);
  const count = (holds) => history.filter(holds).length;
  assert.ok(count((one) => one > earnings) <= history.length / 2);
  assert.ok(count((one) => one < earnings) <= history.length / 2);
});

test('every release’s spelling of a sport is one team', async (t) => {
  const { college } = await build(
    t,
    rowsFor('eada2023-schools.csv', [
      { SPORTS: 'Track and Field and Cross Country (combined)', PARTIC_MEN: 9 },
      { SPORTS: 'Track and Field (Outdoor)', PARTIC_WOMEN: 8 },
      { SPORTS: 'Rifle', PARTIC_COED_MEN: 4, PARTIC_COED_WOMEN: 3 },
      { SPORTS: 'Quidditch', PARTIC_MEN: 7 },
      { SPORTS: 'Golf', PARTIC_MEN: 0 },
    ])
  );
  assert.deepEqual(college.athletics.teams.map(Object.values), [
    ['Outdoor track and field', null, 8, false],
    ['Quidditch', 7, null, false],
    ['Rifle', 4, 3, true],
    ['Track and field and cross country', 9, null, false],
  ]);
});

test('without its file a major or team is unknown, and the catalogue says so', async (t) => {
  const { college, meta } = await build(t, {
    'c2024_a.csv': null,
    'eada2023-schools.csv': null,
  });
  assert.equal(givesMajor(college, majorById('nursing')), null);
  assert.equal(hasTeam(college, { sport: 'soccer' }), null);
  assert.deepEqual(
    ['majors', 'teams', 'grants'].map((kind) => lacksFile(meta, kind)),
    [true, true, false]
  );
});

test('a catalogue that 0.1.0 stored gains time zones and affiliations', async (t) => {
  const { db, current } = await installation(t);
  await storeAsEdition(db, copyOfFirstRelease());
  const { allColleges, college, meta } = await current();
  assert.ok(allColleges().every(({ timeZone }) => timeZone));
  const { timeZone, faith, division } = college('sample-06');
  assert.deepEqual(
    [timeZone, faith, division, lacksFile(meta, 'majors')],
    ['America/New_York', 'catholic', 'd3', true]
  );
});
