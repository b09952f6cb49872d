// Where each field of a College comes from. core/catalogue/college.js has the shape.
import {
  parseName,
  parseRawText,
  parseState,
  parseWebAddress,
} from '../cells.js';
import {
  admissions,
  athletics,
  directory,
  housing,
  offerings,
  scorecard,
} from '../sources.js';
import {
  CONFERENCES,
  DIVISIONS,
  FACTOR_USES,
  TEST_POLICIES,
  TYPES,
} from './codes.js';
import { level } from './level.js';
import { campus, lat, lon, setting } from './place.js';
import {
  costs,
  districtDiscount,
  netPrice,
  netPriceByIncome,
  roomBoard,
  stickerOut,
  tuitionIn,
  tuitionOut,
} from './prices.js';
import {
  coded,
  derived,
  except,
  firstOf,
  group,
  ifReported,
  isYes,
  labelsWhere,
  listOf,
  sharesOf,
  yesNo,
} from './readers.js';
import { academics, fields } from './studies.js';

const { number, rate, text } = scorecard;

const CLOSED_IN_DIRECTORY = 3;
export const operating = number('CURROPER');
const active = directory.number('CYACTIVE');

const aliasCell = scorecard.column('ALIAS', parseRawText);
function aliases(rows) {
  const names = (aliasCell(rows) ?? '').split(/[|,;]|\s{2,}/);
  return [...new Set(names.map((name) => name.trim()).filter(Boolean))];
}

const scoreRange = (stem) =>
  ifReported(
    group({
      low: number(`${stem}25`),
      mid: number(`${stem}50`),
      high: number(`${stem}75`),
    })
  );
const percent = (column) =>
  derived([admissions.number(column)], (value) => value / 100);
const factor = (column) => coded(admissions.number(column), FACTOR_USES);
const conference = (column) => coded(offerings.number(column), CONFERENCES);

// With nobody enrolled, the file gives every share as 0.
const enrolledShare = (column) =>
  derived([number('UGDS'), rate(column)], (size, share) =>
    size > 0 ? share : null
  );

// Scorecard has one column for four-year colleges and another for the rest.
const byLength = (read, stem) => firstOf(read(`${stem}4`), read(`${stem}L4`));

// At a mainly two-year college that offers a bachelor's, the four-year columns for
// on-time graduation and retention count only its handful of bachelor's students.
const ofMostStudents = (stem) => {
  const [fourYear, shorter] = [rate(`${stem}4`), rate(`${stem}L4`)];
  return (rows) =>
    (level(rows) === 'four_year' ? fourYear(rows) : null) ?? shorter(rows);
};

export const readCollege = group({
  id: (rows) => rows.id,
  name: scorecard.column('INSTNM', parseName),
  city: text('CITY'),
  state: scorecard.column('STABBR', parseState),
  lat,
  lon,
  size: number('UGDS'),
  setting,
  type: coded(number('CONTROL'), TYPES),
  level,
  hbcu: isYes(number('HBCU')),
  hsi: isYes(number('HSI')),
  womens: isYes(number('WOMENONLY')),
  testPolicy: coded(number('ADMCON7'), TEST_POLICIES),
  acceptanceRate: rate('ADM_RATE'),
  openAdmission: coded(number('OPENADMP'), { 1: true, 2: false }),
  satMid: derived([number('SATVR50'), number('SATMT50')], (a, b) => a + b),
  actMid: number('ACTCM50'),
  tuitionIn,
  tuitionOut,
  stickerOut,
  gradRate: byLength(rate, 'C150_'),
  netPrice,
  netPriceByIncome,
  districtDiscount,
  fields,
  closed: (rows) =>
    operating(rows) === 0 || active(rows) === CLOSED_IN_DIRECTORY,
  aliases,
  website: scorecard.column('INSTURL', parseWebAddress),
  applicants: admissions.number('APPLCN'),
  roomBoard,
  admissions: group({
    applied: admissions.number('APPLCN'),
    admitted: admissions.number('ADMSSN'),
    enrolled: admissions.number('ENRLT'),
    satReading: scoreRange('SATVR'),
    satMath: scoreRange('SATMT'),
    act: scoreRange('ACTCM'),
    satShare: percent('SATPCT'),
    actShare: percent('ACTPCT'),
    factors: listOf('label', 'use', {
      'High school GPA': factor('ADMCON1'),
      'Class rank': factor('ADMCON2'),
      'High school transcript': factor('ADMCON3'),
      'College-prep courses': factor('ADMCON4'),
      Recommendations: factor('ADMCON5'),
      'Demonstration of skills': factor('ADMCON6'),
      'English proficiency test': factor('ADMCON8'),
      'Work experience': factor('ADMCON10'),
      Essay: factor('ADMCON11'),
      'Legacy status': factor('ADMCON12'),
    }),
    fee: housing.number('APPLFEEU'),
    url: directory.column('ADMINURL', parseWebAddress),
    applyUrl: directory.column('APPLURL', parseWebAddress),
  }),
  costs,
  housing: group({
    offered: yesNo(housing.number('ROOM')),
    beds: housing.number('ROOMCAP'),
    // A college says no if it makes any exception, so only a yes tells anything.
    firstYearsLiveIn: coded(housing.number('ALLONCAM'), { 1: true }),
    mealPlan: coded(housing.number('BOARD'), { 1: true, 2: true, 3: false }),
    room: housing.number('ROOMAMT'),
    board: housing.number('BOARDAMT'),
  }),
  aidStats: group({
    pellShare: rate('PCTPELL'),
    loanShare: rate('PCTFLOAN'),
    medianDebt: number('GRAD_DEBT_MDN'),
    tuitionGuarantee: yesNo(housing.number('TUITPL1')),
    prepaidPlan: yesNo(housing.number('TUITPL2')),
    paymentPlan: yesNo(housing.number('TUITPL3')),
    url: directory.column('FAIDURL', parseWebAddress),
  }),
  outcomes: group({
    cohortSize: byLength(number, 'D150_'),
    gradRateOnTime: ofMostStudents('C100_'),
    gradRatePell: firstOf(rate('C150_4_PELL'), rate('C150_L4_PELL')),
    retention: ofMostStudents('RET_FT'),
    // Colleges that don't track transfers report 0.
    transferRate: except(byLength(rate, 'TRANS_'), 0),
    earnings6: number('MD_EARN_WNE_P6'),
    earnings10: number('MD_EARN_WNE_P10'),
  }),
  demographics: group({
    graduateStudents: number('GRADS'),
    men: enrolledShare('UGDS_MEN'),
    women: enrolledShare('UGDS_WOMEN'),
    race: sharesOf('label', {
      White: rate('UGDS_WHITE'),
      Black: rate('UGDS_BLACK'),
      Hispanic: rate('UGDS_HISP'),
      Asian: rate('UGDS_ASIAN'),
      'American Indian or Alaska Native': rate('UGDS_AIAN'),
      'Native Hawaiian or Pacific Islander': rate('UGDS_NHPI'),
      'Two or more races': rate('UGDS_2MOR'),
      Unknown: rate('UGDS_UNKN'),
    }),
    international: enrolledShare('UGDS_NRA'),
    partTime: enrolledShare('PPTUG_EF'),
    over25: rate('UG25ABV'),
    firstGeneration: rate('FIRST_GEN'),
  }),
  athletics: group({
    associations: labelsWhere(offerings, {
      NCAA: 'ASSOC1',
      NAIA: 'ASSOC2',
      NJCAA: 'ASSOC3',
      NSCAA: 'ASSOC4',
      NCCAA: 'ASSOC5',
    }),
    division: coded(athletics.number('CLASSIFICATIONCODE'), DIVISIONS),
    conferences: listOf('sport', 'name', {
      Football: conference('CONFNO1'),
      Basketball: conference('CONFNO2'),
      Baseball: conference('CONFNO3'),
      'Cross country and track': conference('CONFNO4'),
    }),
    men: athletics.number('UNDUP_CT_PARTIC_MEN'),
    women: athletics.number('UNDUP_CT_PARTIC_WOMEN'),
    undergraduates: athletics.number('EFTOTALCOUNT'),
    aid: athletics.number('STUDENTAID_TOTAL'),
  }),
  academics,
  campus,
});
