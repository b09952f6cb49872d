// A first run, with the real names and headers of the pinned downloads and a few rows.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sourceOf } from '../../core/catalogue/college.js';
import { stickerPrices } from '../../core/profile/sticker.js';
import { PINNED_FILES } from '../../server/catalogue/downloads.js';
import { installation } from '../support/catalogueSite.js';
import { toCsv, toWorkbook, toZip } from '../support/federalFiles.js';
import { brokenRules } from '../support/profileRules.js';
import { familiesAt } from '../support/profiles.js';
import { realRows, realText } from '../support/realFiles.js';

const [ALABAMA, MONTGOMERY, TROY_BRANCH] = ['100751', '100830', '10236801'];
const IDS = [ALABAMA, MONTGOMERY, TROY_BRANCH, '125028', '136455'];

const rowsOf = (name) =>
  realRows(name).filter((row) => IDS.includes(row.UNITID ?? row.unitid));

const scorecardRows = [
  ...rowsOf(
    '../cases/next-release/scorecard-institution-2026-three-rows.csv.gz'
  ),
  ...rowsOf('scorecard-institutions.csv').filter(({ UNITID }) =>
    [ALABAMA, TROY_BRANCH].includes(UNITID)
  ),
];
const scorecardZip = toZip({
  'Most-Recent-Cohorts-Institution.csv': toCsv(scorecardRows),
});
const zipOf = (member, name) => toZip({ [member]: toCsv(rowsOf(name)) });
const OTHERS = {
  'HD2024.zip': zipOf('HD2024.csv', 'hd2024.csv'),
  'IC2024.zip': zipOf('ic2024.csv', 'ic2024.csv.gz'),
  'COST1_2024.zip': zipOf(
    'cost1_2024.csv',
    '../cases/next-release/cost1_2024-two-rows.csv'
  ),
  'ADM2024.zip': zipOf('adm2024.csv', 'adm2024.csv.gz'),
  'C2024_A.zip': zipOf('c2024_a.csv', 'c2024_a.csv.gz'),
  'SFA2324.zip': zipOf('sfa2324.csv', 'sfa2324.csv.gz'),
  'DRVEF2024.zip': zipOf('drvef2024.csv', 'drvef2024.csv.gz'),
  'CIPCode2020.csv': realText('CIPCode2020.csv.gz'),
  'Most-Recent-Cohorts-Field-of-Study_06102026.zip': zipOf(
    'Most-Recent-Cohorts-Field-of-Study.csv',
    'scorecard-field-of-study.csv.gz'
  ),
  'EADA_2024-2025.zip': toZip({
    'instLevel.csv': toCsv(rowsOf('EADA_2024-2025/instLevel.csv')),
    'schools.xlsx': toWorkbook(rowsOf('EADA_2023-2024/schools.csv.gz')),
  }),
};

async function firstRun(t, replies) {
  const { start, current } = await installation(t, { ...OTHERS, ...replies });
  const said = await start();
  const { meta, college, allColleges } = await current();
  assert.equal(meta.sample, false, said);
  const broken = brokenRules(allColleges(), meta, familiesAt);
  // The 2026 releases have no known year for degrees, which show the release's date.
  const cases = Object.values(broken).flat();
  assert.deepEqual(
    cases.filter((one) => !one.endsWith('fieldShares')),
    []
  );
  return { said, meta, college };
}

const withFamily = (college) =>
  stickerPrices(college).find(
    ({ residency, living }) =>
      residency.id === 'inState' && living.id === 'withFamily'
  ).total;

test('the pinned files, whose prices are a year apart, lack no column and no year', async (t) => {
  const { said, meta, college } = await firstRun(t, {
    [PINNED_FILES[0].name]: scorecardZip,
  });
  assert.doesNotMatch(said, /lacks|Could not|Skipped/);
  const undated = Object.keys(meta.sources).filter(
    (group) => !meta.sources[group].year
  );
  assert.deepEqual(undated, []);

  const alabama = college(ALABAMA);
  assert.equal(sourceOf(alabama, meta, 'prices').year, '2025–26');
  assert.equal(withFamily(alabama), 28003);
  const nursing = alabama.academics.majors.find(({ cip }) => cip === '51.3801');
  assert.match(nursing.title, /^Registered Nursing/);
  assert.ok(nursing.earnings > 0 && alabama.aidStats.ownGrantAverage > 0);
  assert.ok(alabama.athletics.teams.length > 0 && alabama.demographics.homes);
  const branch = college(TROY_BRANCH);
  assert.ok(branch.campus.placedByZip && branch.lat > 30 && branch.lon < -84);
});

test('with Scorecard’s renamed, one file missing and one cut, the rest are whole', async (t) => {
  const june = 'Most-Recent-Cohorts-Institution_06102026.zip';
  const { said, meta, college } = await firstRun(t, {
    'data/': `<a href="/${june}">Download</a>`,
    [june]: scorecardZip,
    'EADA_2024-2025.zip': undefined,
    'ADM2024.zip': OTHERS['ADM2024.zip'].slice(0, 300),
  });
  assert.match(
    said,
    /ADM2024.zip: .*not a whole zip.*EADA_2024-2025.zip: .*404/s
  );
  const montgomery = college(MONTGOMERY);
  assert.deepEqual(
    [
      montgomery.acceptanceRate,
      montgomery.tuitionIn,
      montgomery.athletics.division,
    ],
    [0.9157, 9700, null]
  );
  assert.deepEqual(
    ['admissions', 'prices', 'earnings'].map(
      (group) => sourceOf(montgomery, meta, group).year
    ),
    ['fall 2024', '2024–25', '2020–21, in 2022 dollars']
  );
  assert.equal(withFamily(college(ALABAMA)), 28003);
});
