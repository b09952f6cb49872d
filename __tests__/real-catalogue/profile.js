import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { parse } from 'csv-parse/sync';
import { readFigure } from '../../core/profile/figures/index.js';
import { buildSection, SECTIONS } from '../../core/profile/sections/index.js';
import { shownFigures, told } from '../support/profiles.js';
import { REAL_FOLDER } from '../support/realFiles.js';
import { colleges, meta } from './imported.js';

const named = (name) => colleges.find((college) => college.name === name);

test('lists and the profile give the same out-of-state sticker price', () => {
  for (const college of colleges)
    assert.equal(
      readFigure('stickerOut', college, meta).value,
      college.stickerOut,
      college.name
    );
});

test('a community college’s few bachelor’s students don’t stand for it', () => {
  assert.equal(named('Santa Monica College').outcomes.retention, null);
  assert.equal(named('MiraCosta College').outcomes.gradRateOnTime, null);
});

test('community colleges are two-year colleges, and shared earnings say so', () => {
  assert.deepEqual(
    [
      'Ivy Tech Community College',
      'Utah Tech University',
      'Tulsa Welding School-Tulsa',
    ].map((name) => named(name).level),
    ['two_year', 'four_year', 'certificate']
  );
  const whose = (name) =>
    readFigure('outcomes.earnings10', named(name), meta).qualifier;
  assert.equal(whose('Ohio State University-Lima Campus'), 'all campuses');
  assert.equal(whose('Kenyon College'), null);
});

const VARIED = [
  'University of Michigan-Ann Arbor',
  'University of California-Los Angeles',
  'The University of Alabama',
  'University of Alaska Fairbanks',
  'University of Puerto Rico-Mayaguez',
  'University of Guam',
  'Massachusetts Institute of Technology',
  'Yale University',
  'Kenyon College',
  'Berea College',
  'Spelman College',
  'Smith College',
  'Brigham Young University',
  'The Juilliard School',
  'Western Governors University',
  'University of Phoenix-Arizona',
  'Santa Monica College',
  'Austin Community College District',
  'College of DuPage',
  'Dine College',
  'New Beginning College of Cosmetology',
  'Tulsa Welding School-Tulsa',
  'Troy University-Phenix City Campus',
  'United States Naval Academy',
  'Notre Dame College',
].map(named);

/** The source files' own rows, read without the importer. */
async function sourceRows() {
  const rows = Object.fromEntries(VARIED.map(({ id }) => [id, {}]));
  const files = [
    'adm2024.csv.gz',
    'scorecard-institutions.csv',
    'ic2023_ay.csv',
    'ic2023.csv',
    'EADA_2024-2025/instLevel.csv',
  ];
  for (const file of files) {
    const bytes = await readFile(join(REAL_FOLDER, file));
    const [header, ...records] = parse(
      file.endsWith('.gz') ? gunzipSync(bytes) : bytes,
      { bom: true }
    );
    const names = header.map((name) => name.trim().toUpperCase());
    for (const record of records) {
      const row = rows[record[names.indexOf('UNITID')]];
      if (row) names.forEach((name, index) => (row[name] ??= record[index]));
    }
  }
  for (const row of Object.values(rows)) row.RATE = row.ADMSSN / row.APPLCN;
  return rows;
}

const dollars = (value) =>
  `${value < 0 ? '−' : ''}$${Math.abs(value).toLocaleString('en-US')}`;
const count = (value) => value.toLocaleString('en-US');
function percent(value) {
  if (value > 0 && value < 0.005) return '<1%';
  if (value < 1 && value >= 0.995) return '>99%';
  return value.toLocaleString('en-US', { style: 'percent' });
}

// A figure, its format, and the columns that may hold it.
const COLUMNS = [
  ['acceptanceRate', percent, 'RATE', 'ADM_RATE'],
  ['admissions.applied', count, 'APPLCN'],
  ['admissions.admitted', count, 'ADMSSN'],
  ['admissions.enrolled', count, 'ENRLT'],
  ['admissions.fee', dollars, 'APPLFEEU'],
  ['tuitionIn', dollars, 'CHG2AY3', 'TUITIONFEE_IN'],
  ['costs.program.tuition', dollars, 'TUITIONFEE_PROG'],
  ['roomBoard', dollars, 'CHG5AY3', 'ROOMBOARD_ON'],
  ['costs.roomBoardOffCampus', dollars, 'CHG7AY3', 'ROOMBOARD_OFF'],
  ['housing.beds', count, 'ROOMCAP'],
  ['netPrice', dollars, 'NPT4_PUB', 'NPT4_PRIV'],
  ['netPriceByIncome.0-30000', dollars, 'NPT41_PUB', 'NPT41_PRIV'],
  ['netPriceByIncome.48001-75000', dollars, 'NPT43_PUB', 'NPT43_PRIV'],
  ['netPriceByIncome.110001+', dollars, 'NPT45_PUB', 'NPT45_PRIV'],
  ['costs.attendance', dollars, 'COSTT4_A', 'COSTT4_P'],
  ['aidStats.pellShare', percent, 'PCTPELL'],
  ['aidStats.loanShare', percent, 'PCTFLOAN'],
  ['aidStats.medianDebt', dollars, 'GRAD_DEBT_MDN'],
  ['gradRate', percent, 'C150_4', 'C150_L4'],
  ['outcomes.gradRatePell', percent, 'C150_4_PELL'],
  ['outcomes.earnings6', dollars, 'MD_EARN_WNE_P6'],
  ['outcomes.earnings10', dollars, 'MD_EARN_WNE_P10'],
  ['size', count, 'UGDS'],
  ['demographics.women', percent, 'UGDS_WOMEN'],
  ['demographics.firstGeneration', percent, 'FIRST_GEN'],
  ['demographics.partTime', percent, 'PPTUG_EF'],
  ['athletics.women', count, 'UNDUP_CT_PARTIC_WOMEN'],
  ['athletics.aid', dollars, 'STUDENTAID_TOTAL'],
  ['academics.studentFacultyRatio', (value) => `${value} to 1`, 'STUFACR'],
];

test('for 25 varied colleges, what is shown equals the source files', async () => {
  const rows = await sourceRows();
  for (const college of VARIED) {
    const row = rows[college.id];
    const shown = Object.assign(
      {},
      ...SECTIONS.map(({ id }) =>
        shownFigures(buildSection(id, college, meta, told()))
      )
    );
    const numberIn = (...columns) =>
      columns.map((column) => parseFloat(row[column])).find(Number.isFinite);
    const check = (id, expected) =>
      assert.equal(
        (shown[id]?.value ?? null) === null ? undefined : shown[id].text,
        expected,
        `${college.name}: ${id}`
      );

    for (const [id, format, ...columns] of COLUMNS) {
      const value = numberIn(...columns);
      check(id, value === undefined ? undefined : format(value));
    }
    for (const [id, stem] of Object.entries({
      satReading: 'SATVR',
      satMath: 'SATMT',
      act: 'ACTCM',
    })) {
      const [low, high] = [numberIn(`${stem}25`), numberIn(`${stem}75`)];
      check(`admissions.${id}`, low && `${low}–${high}`);
    }
    const outOfState = numberIn('CHG3AY3', 'TUITIONFEE_OUT');
    if (outOfState && outOfState !== college.tuitionIn)
      check('tuitionOut', dollars(outOfState));
  }
});
