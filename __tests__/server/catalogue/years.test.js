// Which file each group of figures comes from, and the year that it is given.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sourceOf } from '../../../core/catalogue/college.js';
import { buildCatalogue } from '../../../server/catalogue/build.js';
import { sampleFiles } from '../../../server/catalogue/sample/index.js';
import { federalFolder, rowsWith } from '../../support/federalFiles.js';

const FILES = sampleFiles();
const stamped = (stamp, cells) => ({
  'scorecard.csv': null,
  [`Most-Recent-Cohorts-Institution_${stamp}.csv`]: rowsWith(
    'scorecard.csv',
    cells
  ),
});

async function build(t, changes, id = '900001') {
  const { meta, colleges, notes } = await buildCatalogue(
    await federalFolder(t, changes)
  );
  const college = colleges.find((one) => one.id === id);
  const yearsOf = (...groups) =>
    groups.map((group) => sourceOf(college, meta, group).year);
  return { ...college, yearsOf, notes: notes.join('\n') };
}

test('a known release has its years, whatever prices it matches', async (t) => {
  const november = await build(t, stamped('11022026'));
  assert.deepEqual(
    november.yearsOf(
      'prices',
      'netPrice',
      'aid',
      'graduation',
      'retention',
      'debt'
    ),
    [
      '2025–26',
      '2024–25',
      '2024–25',
      'students who started in fall 2019',
      'students who started in fall 2023',
      'fiscal 2024 and 2025',
    ]
  );
  const twoYear = await build(t, stamped('11022026'), '900003');
  assert.deepEqual(twoYear.yearsOf('graduation'), [
    'students who started in fall 2022',
  ]);
});

test('of two releases it takes the later', async (t) => {
  const { size } = await build(t, {
    ...stamped('01152027', { UGDS: 27 }),
    ...stamped('11022026', { UGDS: 26 }),
  });
  assert.equal(size, 27);
});

test('a file with no stamp takes the year of the prices that it repeats, or none', async (t) => {
  assert.deepEqual((await build(t)).yearsOf('netPrice'), ['2022–23']);
  const dearer = FILES['ic2023_ay.csv'].map((row) => ({
    ...row,
    CHG1AY3: row.CHG1AY3 + 100,
  }));
  const unknown = await build(t, { 'ic2023_ay.csv': dearer });
  assert.deepEqual(unknown.yearsOf('netPrice'), [null]);
  assert.match(unknown.notes, /no release date in its name/);

  const nextYear = dearer.map((row) => ({
    ...row,
    CHG1AY2: row.CHG1AY3 - 100,
  }));
  const behind = await build(t, { 'cost1_2024.csv': nextYear });
  assert.deepEqual(behind.yearsOf('netPrice', 'prices'), [
    '2022–23',
    '2024–25',
  ]);
});

test('the rate, counts, scores and policy are all the newer file’s', async (t) => {
  const survey = rowsWith('adm2023.csv', {
    APPLCN: 1000,
    ADMSSN: 905,
    ADMCON7: 3,
    ACTCM50: 20,
  });
  const shown = (college) => [
    college.acceptanceRate,
    college.admissions.applied,
    college.testPolicy,
    college.actMid,
    ...college.yearsOf('admissions'),
  ];
  assert.deepEqual(shown(await build(t, { 'adm2024.csv': survey })), [
    0.905,
    1000,
    'blind',
    20,
    'fall 2024',
  ]);
  assert.deepEqual(
    shown(await build(t, { ...stamped('11022026'), 'adm2023.csv': survey })),
    [0.56, null, 'optional', 28, 'fall 2024']
  );
});

test('a college that left the survey keeps its older rate, unless it admits everyone', async (t) => {
  const without = { 'adm2024.csv': FILES['adm2023.csv'].slice(1) };
  const older = await build(t, without);
  assert.deepEqual(
    [older.acceptanceRate, ...older.yearsOf('admissions')],
    [0.56, 'fall 2023']
  );
  const open = await build(t, {
    ...without,
    'ic2024.csv': rowsWith('ic2023.csv', { OPENADMP: 1 }),
  });
  assert.deepEqual([open.acceptanceRate, open.openAdmission], [null, true]);
});

test('Scorecard’s newer prices win whole, unless they would hide an in-state price', async (t) => {
  const files = (cells) => ({
    ...stamped('11022026', { TUITIONFEE_IN: 13000, BOOKSUPPLY: 900 }),
    'cost1_2024.csv': rowsWith('ic2023_ay.csv', { CHG10AY3: 7000, ...cells }),
  });
  const { tuitionIn, roomBoard, costs } = await build(t, files());
  assert.deepEqual(
    [costs.year, tuitionIn, costs.books, roomBoard, costs.roomBoardWithFamily],
    ['2025–26', 13000, 900, null, null]
  );
  assert.deepEqual(
    costs.trend.slice(-2).map(({ year, inState }) => [year, inState]),
    [
      ['2024–25', 12400],
      ['2025–26', 13000],
    ]
  );
  const earlier = costs.earlierWithFamily;
  assert.deepEqual(
    [earlier.costs.year, earlier.tuitionIn, earlier.costs.roomBoardWithFamily],
    ['2024–25', 12400, 7000]
  );

  const district = await build(t, files({ CHG1AY3: 5000 }));
  assert.deepEqual(
    [
      district.costs.year,
      district.tuitionIn,
      district.costs.roomBoardWithFamily,
    ],
    ['2024–25', 12400, 7000]
  );
});
