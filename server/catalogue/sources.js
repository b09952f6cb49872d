import {
  parseNumber,
  parseRate,
  parseSuppression,
  parseText,
  parseWholeNumber,
  SUPPRESSED,
} from './cells.js';
import { fallOf, schoolYear } from './years.js';

const SCORECARD_GAPS = ['', 'NA', 'NULL', ...SUPPRESSED];
const IPEDS_GAPS = ['', '.', '-1', '-2', '-3'];

/** Every kind of file. Defining one adds it. */
export const SOURCES = [];

/**
 * A kind of file. Asking it for a column, as in `scorecard.rate('ADM_RATE')`, marks
 * that column to be kept, and gives a reader: a function from one college's rows
 * (`{scorecard, directory, ...}`) to the value.
 *
 * signature     the columns by which it is known
 * published     its official name, less the extension. Its year is the first group.
 * describeYear  that year in words
 * gaps          how it writes a missing value
 * optional      columns whose absence is not worth a note
 * without       what its absence costs, if not just its figures
 * isOfColleges  false for a file with no UNITID, whose rows `idOf` names
 * keeps         whether a row is wanted, from `cellOf(column)`
 * idOf          the college that a row is about, from `cellOf(column)`
 * hasManyRows   a college has several: read them with `each(reader)`
 */
export function defineSource({ id, gaps = IPEDS_GAPS, ...traits }) {
  const columns = new Map();
  const column = (name, parse) => {
    columns.set(name, parse);
    const position = [...columns.keys()].indexOf(name);
    return (rows) => rows[id]?.[position] ?? null;
  };
  const source = {
    id,
    gaps: new Set(gaps),
    describeYear: schoolYear,
    neverMissing: [],
    optional: [],
    without: 'what only it has will read "Not reported"',
    isOfColleges: true,
    keeps: () => true,
    idOf: (cellOf) => cellOf('UNITID'),
    ...traits,
    columns,
    column,
    number: (name) => column(name, parseWholeNumber),
    degrees: (name) => column(name, parseNumber),
    rate: (name) => column(name, parseRate),
    text: (name) => column(name, parseText),
    isSuppressed: (name) => column(name, parseSuppression),
    each: (read) => (rows) => {
      const one = { ...rows };
      return (rows[id] ?? []).map((row) => {
        one[id] = row;
        return read(one);
      });
    },
  };
  SOURCES.push(source);
  return source;
}

export const scorecard = defineSource({
  id: 'scorecard',
  title: 'College Scorecard',
  signature: ['INSTNM', 'CITY', 'STABBR', 'CONTROL', 'PREDDEG', 'UGDS'],
  published:
    /merged(20\d\d)\w*|(?:most-recent-cohorts-|scorecard-)institution\w*/,
  gaps: SCORECARD_GAPS,
  neverMissing: ['INSTNM', 'CITY', 'STABBR'],
  // In the official file, but an extract that leaves them out is still whole.
  optional: [
    'C150_L4_PELL',
    'D150_4_PELL',
    'D150_L4_PELL',
    'RET_FT_DEN4_POOLED',
    'RET_FT_DENL4_POOLED',
  ],
});

export const directory = defineSource({
  id: 'directory',
  title: 'IPEDS Directory',
  signature: ['CYACTIVE', 'GENTELE'],
  published: /hd[_ ]?(20\d\d)/,
});

export const offerings = defineSource({
  id: 'offerings',
  title: 'IPEDS Institutional Characteristics',
  signature: ['CALSYS', 'ASSOC1'],
  published: /ic[_ ]?(20\d\d)/,
});

// From 2024, the next three are all in COST1. Until then, housing is with `offerings`.
export const housing = defineSource({
  id: 'housing',
  title: 'IPEDS Housing and Fees',
  signature: ['ROOMCAP', 'APPLFEEU'],
  published: /cost1[_ ]?(20\d\d)/,
});

export const prices = defineSource({
  id: 'prices',
  title: 'IPEDS Student Charges',
  signature: ['CHG1AY3', 'CHG2AY3', 'CHG3AY3'],
  published: /ic(20\d\d)_ay/,
  // Surveyed from 2024.
  optional: ['CHG10AY3'],
});

export const programLiving = defineSource({
  id: 'programLiving',
  title: 'IPEDS Program Charges',
  signature: ['CHG7PY3', 'CHG5PY3', 'MTHCMP1'],
  published: /ic(20\d\d)_py/,
});

export const admissions = defineSource({
  id: 'admissions',
  title: 'IPEDS Admissions',
  signature: ['APPLCN', 'ADMSSN', 'ADMCON1'],
  published: /adm[_ ]?(20\d\d)/,
  describeYear: fallOf,
});

export const branches = defineSource({
  id: 'branches',
  title: 'IPEDS Branch Campuses',
  signature: ['CAMPUSID', 'PCLATITUDE', 'PCLONGITUD'],
  published: /ic(20\d\d)_?campuses/,
  without: 'branch campuses are placed by their ZIP codes',
  // Scorecard's id for a branch is its parent's, then the campus's number.
  idOf: (cellOf) => cellOf('UNITID') + cellOf('CAMPUSID').padStart(2, '0'),
});

export const athletics = defineSource({
  id: 'athletics',
  title: 'Equity in Athletics (EADA)',
  signature: ['CLASSIFICATIONCODE', 'UNDUP_CT_PARTIC_MEN'],
  published: /eada[_ ]?(20\d\d)|instlevel/,
  gaps: [''],
});

export const teams = defineSource({
  id: 'teams',
  title: 'Equity in Athletics (EADA), by sport',
  signature: ['SPORTS', 'PARTIC_MEN', 'PARTIC_WOMEN'],
  published: /eada[_ ]?(20\d\d)/,
  gaps: [''],
  hasManyRows: true,
});

/** Undergraduate awards, by the completions file's AWLEVEL. */
export const AWARDS = {
  5: 'bachelor',
  3: 'associate',
  ...Object.fromEntries([1, 2, 4, 20, 21].map((code) => [code, 'certificate'])),
};

/** The same, by the field-of-study file's CREDLEV. */
export const CREDENTIALS = { 1: 'certificate', 2: 'associate', 3: 'bachelor' };

const EVERY_PROGRAM = 99;
const SECOND_MAJOR = 2;

export const majors = defineSource({
  id: 'majors',
  title: 'IPEDS Completions',
  signature: ['MAJORNUM', 'AWLEVEL', 'CTOTALT'],
  published: /c(20\d\d)_a/,
  // C2024_A counts the awards of 2023–24.
  describeYear: (year) => schoolYear(year && year - 1),
  neverMissing: ['CIPCODE'],
  hasManyRows: true,
  keeps: (cellOf) =>
    Number(cellOf('AWLEVEL')) in AWARDS &&
    Number(cellOf('MAJORNUM')) !== SECOND_MAJOR &&
    Number(cellOf('CIPCODE')) !== EVERY_PROGRAM,
});

export const majorPay = defineSource({
  id: 'majorPay',
  title: 'College Scorecard, by field of study',
  signature: ['CIPDESC', 'CREDLEV', 'EARN_MDN_4YR'],
  published: /(?:most-recent-cohorts-|scorecard-)field-of-study\w*/,
  gaps: SCORECARD_GAPS,
  neverMissing: ['CIPCODE'],
  hasManyRows: true,
  // Colleges that have closed have no UNITID, and most rows have neither figure.
  keeps(cellOf) {
    const has = (column) => !SCORECARD_GAPS.includes(cellOf(column));
    return (
      Number(cellOf('CREDLEV')) in CREDENTIALS &&
      has('UNITID') &&
      (has('EARN_MDN_4YR') || has('DEBT_ALL_STGP_EVAL_MDN'))
    );
  },
});

export const programTitles = defineSource({
  id: 'programTitles',
  title: 'Classification of Instructional Programs',
  signature: ['CIPFAMILY', 'CIPTITLE', 'ACTION'],
  published: /cipcode(20\d\d)/,
  describeYear: (year) => year && String(year),
  without: 'majors are named by their family and code',
  isOfColleges: false,
  keeps: (cellOf) => !['Deleted', 'Moved from'].includes(cellOf('ACTION')),
  // Written ="01.0000", so that a spreadsheet keeps its zeros.
  idOf: (cellOf) => cellOf('CIPCODE').replace(/[="]/g, ''),
});

export const grants = defineSource({
  id: 'grants',
  title: 'IPEDS Student Financial Aid',
  signature: ['SCUGFFN', 'IGRNT_N', 'IGRNT_A'],
  published: /sfa(\d\d)\d\d/,
  // SFA2324 is of 2023–24.
  describeYear: (year) => schoolYear(year && 2000 + year),
});

export const homes = defineSource({
  id: 'homes',
  title: 'IPEDS Fall Enrollment',
  signature: ['RMINSTTN', 'RMOUSTTN', 'EFUG1ST'],
  published: /drvef(20\d\d)/,
  describeYear: fallOf,
});
