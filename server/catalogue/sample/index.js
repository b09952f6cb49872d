// Invented colleges, for a first start with no network and for the tests. They
// are made as federal files and imported, so they have the real catalogue's shape.
import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import {
  INVENTED_ID_PREFIX,
  INVENTED_SOURCE,
} from '../../../core/catalogue/college.js';
import { assembleCatalogue } from '../assemble.js';
import { yearInName } from '../files/names.js';
import { TableReader } from '../files/table.js';
import { KINDS } from './kinds.js';
import {
  admissionsRow,
  athleticsRow,
  directoryRow,
  grantsRow,
  homesRow,
  offeringsRow,
  pricesRow,
  programPricesRow,
  teamRows,
} from './otherRows.js';
import { completionRows, payRows, TITLE_ROWS } from './programRows.js';
import { scorecardRow } from './scorecardRow.js';

const UNITID_BASE = 900000;
const BRANCH_ID = `${UNITID_BASE + 1}01`;

const ROW_MAKERS = {
  'scorecard.csv': scorecardRow,
  'hd2023.csv': directoryRow,
  'ic2023.csv': offeringsRow,
  'ic2023_ay.csv': pricesRow,
  'ic2023_py.csv': programPricesRow,
  'adm2023.csv': admissionsRow,
  'eada2023.csv': athleticsRow,
  'eada2023-schools.csv': teamRows,
  'c2024_a.csv': completionRows,
  'Most-Recent-Cohorts-Field-of-Study_06102026.csv': payRows,
  'sfa2324.csv': grantsRow,
  'drvef2023.csv': homesRow,
  'campuses2023.csv': ({ kind, lat, lon, locale }) =>
    kind === 'branch' && {
      UNITID: BRANCH_ID.slice(0, 6),
      CAMPUSID: 1,
      PCLATITUDE: lat,
      PCLONGITUD: lon,
      PCLOCALE: locale,
    },
};

function invent(outline, index) {
  const { kind, tuition, traits, graduates } = outline;
  const ofKind = KINDS[kind];
  const number = index + 1;
  const strength = graduates ?? 0.3;
  return {
    ...outline,
    ...ofKind,
    number,
    strength,
    id: kind === 'branch' ? BRANCH_ID : String(UNITID_BASE + number),
    site: `college${number}.example.edu`,
    has: (trait) => Boolean(traits?.split(' ').includes(trait)),
    charges:
      tuition && !ofKind.program
        ? {
            inDistrict: kind === 'community' ? tuition - 600 : tuition,
            outOfState: ofKind.CONTROL === 1 ? tuition * 3 : tuition,
            roomBoard: ofKind.livingIn
              ? 8000 + Math.round(strength * 90) * 100
              : null,
          }
        : null,
  };
}

function readOutlines() {
  const text = readFileSync(new URL('colleges.csv', import.meta.url), 'utf8');
  return Papa.parse(text, {
    header: true,
    dynamicTyping: true,
    skipEmptyLines: true,
  }).data.map(invent);
}

/** `{[file name]: rows}`, each row an object keyed by the federal column names. */
export function sampleFiles(colleges = readOutlines()) {
  const rowsBy = (makeRow) =>
    colleges.flatMap((college) =>
      [makeRow(college) || []]
        .flat()
        .map((row) => ({ UNITID: college.id, ...row }))
    );
  return {
    ...Object.fromEntries(
      Object.entries(ROW_MAKERS).map(([name, makeRow]) => [
        name,
        rowsBy(makeRow),
      ])
    ),
    'CIPCode2020.csv': TITLE_ROWS,
  };
}

/** Rows as a header and arrays of cells. */
export function toGrid(rows) {
  const header = [...new Set(rows.flatMap(Object.keys))];
  return [header, ...rows.map((row) => header.map((name) => row[name] ?? ''))];
}

function readSampleTables(colleges) {
  const tables = {};
  for (const [name, rows] of Object.entries(sampleFiles(colleges))) {
    const reader = new TableReader();
    for (const cells of toGrid(rows)) reader.add(cells);
    for (const table of reader.tables)
      tables[table.source.id] = { ...table, name, year: yearInName(name) };
  }
  return tables;
}

/** `{meta, colleges}`. The ids, sample-01 and on, follow colleges.csv. */
export function buildSample() {
  const outlines = readOutlines();
  const { meta, colleges } = assembleCatalogue(readSampleTables(outlines));
  const ids = new Map(
    outlines.map(({ id, number }) => [
      id,
      `${INVENTED_ID_PREFIX}${String(number).padStart(2, '0')}`,
    ])
  );
  const sources = Object.entries(meta.sources).map(([group, { year }]) => [
    group,
    { source: INVENTED_SOURCE, year },
  ]);
  return {
    meta: { ...meta, sample: true, sources: Object.fromEntries(sources) },
    colleges: colleges.map((college) => ({
      ...college,
      id: ids.get(college.id),
      peerIds: college.peerIds.map((id) => ids.get(id)),
      campus: {
        ...college.campus,
        mainCampusId: ids.get(college.campus.mainCampusId) ?? null,
        unmappedBranches: college.campus.unmappedBranches.map((branch) => ({
          ...branch,
          id: ids.get(branch.id),
        })),
      },
    })),
  };
}
