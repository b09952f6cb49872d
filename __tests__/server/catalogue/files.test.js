import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { buildCatalogue } from '../../../server/catalogue/build.js';
import { CatalogueError } from '../../../server/catalogue/CatalogueError.js';
import { sampleFiles } from '../../../server/catalogue/sample/index.js';
import {
  federalFolder,
  rowsWith,
  toCsv,
  toWorkbook,
  toZip,
} from '../../support/federalFiles.js';

const FILES = sampleFiles();
const ROWS = FILES['scorecard.csv'];
const CSV = toCsv(ROWS);

const build = async (t, changes) =>
  buildCatalogue(await federalFolder(t, changes));
const asScorecard = (content) => ({ 'scorecard.csv': content });
const instead = (name, content) => ({ 'scorecard.csv': null, [name]: content });
const firstHalf = (content) => content.slice(0, content.length / 2);
const utf16 = (text) => Buffer.from(`\uFEFF${text}`, 'utf16le');
const reversed = (row) => Object.fromEntries(Object.entries(row).reverse());

describe('the same colleges come from', () => {
  const forms = {
    'a file of any name': instead('download (1).CSV', CSV),
    gzip: instead('a.csv.gz', gzipSync(CSV)),
    'a zip made on a Mac': instead(
      'a.zip',
      toZip({ 'a/b.csv': CSV, '__MACOSX/a/._b.csv': '\0', 'notes.txt': '' })
    ),
    'a workbook in a zip': {
      'eada2023.csv': null,
      'EADA.zip': toZip({
        'instLevel.xlsx': toWorkbook(FILES['eada2023.csv']),
      }),
    },
    'other columns, in another order': asScorecard(
      ROWS.map((row) => reversed({ ...row, EXTRA: 'a, "b"\nc' }))
    ),
    'rows in another order': asScorecard(ROWS.toReversed()),
    'a BOM, quotes and CRLF': asScorecard(
      `\uFEFF${toCsv(ROWS, { quotes: true, newline: '\r\n' }).trim()}\r\n`
    ),
    semicolons: asScorecard(toCsv(ROWS, { delimiter: ';' })),
    tabs: asScorecard(toCsv(ROWS, { delimiter: '\t' })),
    'a title and empty rows': asScorecard(`Colleges\n\n${CSV},,,\n\n`),
    'a lower-case, padded header': asScorecard(
      CSV.replace(/.*/, (header) => `${header.toLowerCase()}  `)
    ),
    'Excel’s “Unicode Text”': instead(
      'scorecard.txt',
      utf16(toCsv(ROWS, { delimiter: '\t' }).replaceAll('\n', '\r\n'))
    ),
    'big-endian UTF-16 in a zip': instead(
      'a.zip',
      toZip({ 'a.csv': utf16(CSV).swap16() })
    ),
    'ids saved as decimals': asScorecard(
      ROWS.map((row) => ({ ...row, UNITID: `${row.UNITID}.0` }))
    ),
    'decomposed accents': asScorecard(CSV.normalize('NFD')),
    'a folder with other files in it': {
      'codes.csv': 'code,label\n1,Yes\n',
      'README.md': '',
      'read me.txt': '"Figures for 2023\n',
    },
  };
  for (const [form, changes] of Object.entries(forms)) {
    test(form, async (t) => {
      assert.deepEqual(
        (await build(t, changes)).colleges,
        (await build(t)).colleges
      );
    });
  }
});

describe('the message names the file and the cause for', () => {
  const damagedZip = toZip({ 'a.csv': [Buffer.from(CSV), { level: 0 }] });
  damagedZip[Buffer.from(damagedZip).indexOf('Alderbrook')] = 'B'.charCodeAt(0);
  const withCells = (cells) => asScorecard(rowsWith('scorecard.csv', cells));

  const faults = {
    'a cut in a row': [
      asScorecard(CSV.slice(0, -90)),
      /^scorecard.csv: row 41: .* cut short/,
    ],
    'a cut in a text file': [
      instead('a.txt', CSV.slice(0, -90)),
      /^a.txt: row 41: .* cut short/,
    ],
    'a cut between rows': [
      asScorecard(ROWS.slice(0, 20)),
      /^scorecard.csv: it has only 19 of the 39 .* cut short/,
    ],
    'a cut between an IPEDS file’s rows': [
      { 'adm2023.csv': firstHalf(FILES['adm2023.csv']) },
      /^adm2023.csv: .* cut short/,
    ],
    'a header alone': [
      asScorecard(CSV.split('\n')[0]),
      /^scorecard.csv: it has no rows/,
    ],
    'an empty file': [{ 'hd2023.csv': '' }, /^hd2023.csv: it is empty/],
    'a cut gzip': [
      instead('a.csv.gz', firstHalf(gzipSync(CSV))),
      /^a.csv.gz: it is cut short/,
    ],
    'a cut zip': [
      instead('a.zip', firstHalf(toZip({ 'a.csv': CSV }))),
      /^a.zip: it is cut short/,
    ],
    'a damaged zip': [
      instead('a.zip', damagedZip),
      /^a.zip\/a.csv: it is damaged/,
    ],
    'a cut workbook': [
      { 'a.xlsx': firstHalf(toWorkbook(FILES['eada2023.csv'])) },
      /^a.xlsx: it is cut short/,
    ],
    'a web page': [
      asScorecard('<!doctype html>\n<p>Sign in'),
      /^scorecard.csv: it is a web page/,
    ],
    'a wrong file under a published name': [
      { 'adm2023.csv': 'a,b\n1,2\n' },
      /^adm2023.csv: it has no UNITID/,
    ],
    'a lost column': [
      asScorecard(ROWS.map(({ PREDDEG, ...row }) => row)),
      /scorecard.csv: it lacks PREDDEG/,
    ],
    'no Scorecard file': [asScorecard(null), /found no College Scorecard/],
    'Windows text': [
      asScorecard(Buffer.from(CSV, 'latin1')),
      /^scorecard.csv: row 21: .* not UTF-8/,
    ],
    'UTF-16 with no byte order mark': [
      asScorecard(Buffer.from(CSV, 'utf16le')),
      /^scorecard.csv: it is not UTF-8/,
    ],
    'a decimal comma': [
      withCells({ ADM_RATE: '0,56' }),
      /row 2: ADM_RATE "0,56" is not a plain number/,
    ],
    'a dot between thousands': [
      withCells({ UGDS: '38.400' }),
      /row 2: UGDS "38.400" is not a whole number/,
    ],
    'a percentage': [
      withCells({ ADM_RATE: 56 }),
      /row 2: ADM_RATE "56" is not a fraction/,
    ],
    'a mangled id': [
      withCells({ UNITID: '9.0E+05' }),
      /row 2: UNITID "9.0E\+05" is not a college/,
    ],
    'a college twice': [
      asScorecard([...ROWS, ROWS[0]]),
      /row 42: UNITID 900001 appears twice/,
    ],
    'no name': [withCells({ INSTNM: '' }), /row 2: INSTNM is missing/],
  };
  for (const [fault, [changes, message]] of Object.entries(faults)) {
    test(fault, (t) => assert.rejects(build(t, changes), { message }));
  }
});

test('a file cut anywhere in its first three quarters is refused', async (t) => {
  const cutAt = fc.nat({ max: Math.floor(CSV.length * 0.75) });
  await fc.assert(
    fc.asyncProperty(cutAt, (length) =>
      assert.rejects(
        build(t, asScorecard(CSV.slice(0, length))),
        CatalogueError
      )
    ),
    { seed: 1, numRuns: 25 }
  );
});

test('of two files of a kind it takes the newer, and says so', async (t) => {
  const applicants = (APPLCN) => toCsv(rowsWith('adm2023.csv', { APPLCN }));
  const newer = await build(t, {
    'adm2024.csv': applicants(24),
    'z/adm2022.csv': applicants(22),
  });
  assert.equal(newer.colleges[0].applicants, 24);
  assert.equal(newer.meta.sources.applicants.year, 'fall 2024');
  assert.match(newer.notes.join(), /Took adm2024.csv over adm2023.csv/);

  const revised = await build(t, {
    'ADM2024.zip': toZip({
      'adm2024_rv.csv': applicants(2),
      'adm2024.csv': applicants(1),
    }),
  });
  assert.equal(revised.colleges[0].applicants, 2);

  const unnamed = await build(t, {
    'a.csv': [...ROWS, { ...ROWS[0], UNITID: 900099 }],
  });
  assert.equal(unnamed.colleges.length, ROWS.length + 1);
});

test('the Scorecard file is enough, and the notes say what is lacking', async (t) => {
  const nothing = Object.fromEntries(
    Object.keys(FILES).map((name) => [name, null])
  );
  const { colleges, notes } = await build(t, {
    ...nothing,
    ...asScorecard(CSV),
  });
  assert.equal(colleges[0].tuitionOut, 37200);
  assert.equal(colleges[0].athletics.division, null);
  assert.match(notes.join(), /Found no IPEDS Admissions file/);
});

test('a note is made only where something may be amiss', async (t) => {
  const remarks = async (changes) =>
    (await build(t, changes)).notes.filter((note) =>
      /^(Skipped|Took)/.test(note)
    );
  const codes = { 'codes.csv': 'code,label\n1,Yes\n' };
  assert.deepEqual(await remarks({ ...codes, 'copy.csv': CSV }), []);
  assert.deepEqual(await remarks({ ...codes, 'adm2023.csv': null }), [
    'Skipped codes.csv: it has no UNITID column.',
  ]);
  assert.match(
    (await remarks({ 'new.csv': ROWS.map(({ UGDS, ...row }) => row) })).join(),
    /^Skipped new.csv: it lacks UGDS/
  );
});

test('a lost column is named, unless it is optional', async (t) => {
  const { notes } = await build(
    t,
    asScorecard(ROWS.map(({ PCTPELL, ...row }) => row))
  );
  assert.match(notes.join(), /scorecard.csv lacks .*\bPCTPELL/);
  assert.doesNotMatch(notes.join(), /C150_L4_PELL/);
});
