import {
  parseNumber,
  parseRate,
  parseText,
  parseWholeNumber,
} from './cells.js';

const SCORECARD_GAPS = ['', 'NA', 'PS', 'NULL', 'PrivacySuppressed'];
const IPEDS_GAPS = ['', '.', '-1', '-2', '-3'];

/**
 * A kind of file, known by its `signature` columns. Asking it for a column, as in
 * `scorecard.rate('ADM_RATE')`, marks that column to be kept, and gives a reader:
 * a function from one college's rows (`{scorecard, directory, ...}`) to the value.
 */
function defineSource(
  id,
  title,
  signature,
  { gaps = IPEDS_GAPS, neverMissing = [], optional = [] } = {}
) {
  const columns = new Map();
  const column = (name, parse) => {
    columns.set(name, parse);
    const position = [...columns.keys()].indexOf(name);
    return (rows) => rows[id]?.[position] ?? null;
  };
  return {
    id,
    title,
    signature,
    gaps: new Set(gaps),
    neverMissing,
    optional,
    columns,
    column,
    number: (name) => column(name, parseWholeNumber),
    degrees: (name) => column(name, parseNumber),
    rate: (name) => column(name, parseRate),
    text: (name) => column(name, parseText),
  };
}

export const scorecard = defineSource(
  'scorecard',
  'College Scorecard',
  ['INSTNM', 'CITY', 'STABBR', 'CONTROL', 'PREDDEG', 'UGDS'],
  {
    gaps: SCORECARD_GAPS,
    neverMissing: ['INSTNM', 'CITY', 'STABBR'],
    // In the official file, but an extract that leaves them out is still whole.
    optional: ['C150_L4_PELL', 'D150_4_PELL', 'D150_L4_PELL'],
  }
);
export const directory = defineSource('directory', 'IPEDS Directory', [
  'CYACTIVE',
  'GENTELE',
]);
export const offerings = defineSource(
  'offerings',
  'IPEDS Institutional Characteristics',
  ['CALSYS', 'ASSOC1']
);
// In the same file as `offerings` up to 2023, and as `prices` from 2024.
export const housing = defineSource('housing', 'IPEDS Housing and Fees', [
  'ROOMCAP',
  'APPLFEEU',
]);
export const prices = defineSource(
  'prices',
  'IPEDS Student Charges',
  ['CHG1AY3', 'CHG2AY3', 'CHG3AY3'],
  // Surveyed from 2024.
  { optional: ['CHG10AY3'] }
);
// A file of its own up to 2023, and in the same file as `prices` from 2024.
export const programPrices = defineSource(
  'programPrices',
  'IPEDS Program Charges',
  ['CHG7PY3', 'MTHCMP1']
);
export const admissions = defineSource('admissions', 'IPEDS Admissions', [
  'APPLCN',
  'ADMSSN',
  'ADMCON1',
]);
export const branches = defineSource('branches', 'IPEDS Branch Campuses', [
  'CAMPUSID',
  'PCLATITUDE',
  'PCLONGITUD',
]);
export const athletics = defineSource(
  'athletics',
  'Equity in Athletics (EADA)',
  ['CLASSIFICATIONCODE', 'UNDUP_CT_PARTIC_MEN'],
  { gaps: [''] }
);

export const SOURCES = [
  scorecard,
  directory,
  offerings,
  housing,
  prices,
  programPrices,
  admissions,
  branches,
  athletics,
];
