// Where each field of a College comes from. core/catalogue/college.js has the shape.
import {
  parseName,
  parseRawText,
  parseState,
  parseWebAddress,
} from '../cells.js';
import {
  athletics,
  directory,
  grants,
  homes,
  housing,
  offerings,
  scorecard,
} from '../sources.js';
import {
  acceptanceRate,
  actMid,
  actSenders,
  admissions,
  applicants,
  openAdmission,
  satMid,
  satSenders,
  testPolicy,
} from './admissions.js';
import { CONFERENCES, DIVISIONS, TYPES } from './codes.js';
import { level } from './level.js';
import { gradCohort, gradRate, outcomes } from './outcomes.js';
import { campus, lat, lon, serviceAcademy, setting } from './place.js';
import {
  costs,
  districtDiscount,
  netPrice,
  netPriceByIncome,
  programPrice,
  roomBoard,
  stickerOut,
  tuitionIn,
  tuitionOut,
} from './prices.js';
import {
  coded,
  derived,
  group,
  labelsWhere,
  listOf,
  sharesOf,
  yesNo,
} from './readers.js';
import { academics, fields } from './studies.js';
import { rosters } from './teams.js';

const { number, rate, text } = scorecard;

const CLOSED_IN_DIRECTORY = 3;
export const operating = number('CURROPER');
const active = directory.number('CYACTIVE');
export const isListedAsActive = (rows) => active(rows) === 1;

const aliasCell = scorecard.column('ALIAS', parseRawText);
function aliases(rows) {
  const names = (aliasCell(rows) ?? '').split(/[|,;]|\s{2,}/);
  return [...new Set(names.map((name) => name.trim()).filter(Boolean))];
}

const conference = (column) => coded(offerings.number(column), CONFERENCES);

// With nobody enrolled, the file gives every share as 0.
const enrolledShare = (column) =>
  derived([number('UGDS'), rate(column)], (size, share) =>
    size > 0 ? share : null
  );

const homeCounts = group({
  firstYears: homes.number('EFUG1ST'),
  inState: homes.number('RMINSTTN'),
  outOfState: homes.number('RMOUSTTN'),
  abroad: homes.number('RMFRGNCN'),
  unknown: homes.number('RMUNKNWN'),
});
const firstYearHomes = derived([homeCounts], (counts) =>
  counts.firstYears > 0 && !Object.values(counts).includes(null) ? counts : null
);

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
  hbcu: yesNo(number('HBCU')),
  hsi: yesNo(number('HSI')),
  womens: yesNo(number('WOMENONLY')),
  testPolicy,
  serviceAcademy,
  acceptanceRate,
  applicants,
  gradCohort,
  openAdmission,
  satMid,
  actMid,
  satSenders,
  actSenders,
  tuitionIn,
  tuitionOut,
  stickerOut,
  programPrice,
  gradRate,
  netPrice,
  netPriceByIncome,
  districtDiscount,
  fields,
  closed: (rows) =>
    operating(rows) === 0 || active(rows) === CLOSED_IN_DIRECTORY,
  aliases,
  website: scorecard.column('INSTURL', parseWebAddress),
  roomBoard,
  admissions,
  costs,
  housing: group({
    offered: yesNo(housing.number('ROOM')),
    beds: housing.number('ROOMCAP'),
    // A college says no if it makes any exception, so only a yes tells anything.
    firstYearsLiveIn: coded(housing.number('ALLONCAM'), { 1: true }),
    mealPlan: coded(housing.number('BOARD'), { 1: true, 2: true, 3: false }),
    room: housing.number('ROOMAMT'),
    board: housing.number('BOARDAMT'),
    roomAndBoard: housing.number('RMBRDAMT'),
  }),
  aidStats: group({
    pellShare: rate('PCTPELL'),
    loanShare: rate('PCTFLOAN'),
    medianDebt: number('GRAD_DEBT_MDN'),
    tuitionGuarantee: yesNo(housing.number('TUITPL1')),
    prepaidPlan: yesNo(housing.number('TUITPL2')),
    paymentPlan: yesNo(housing.number('TUITPL3')),
    url: directory.column('FAIDURL', parseWebAddress),
    firstYears: grants.number('SCUGFFN'),
    ownGrantCount: grants.number('IGRNT_N'),
    ownGrantShare: derived([grants.number('IGRNT_P')], (share) => share / 100),
    ownGrantAverage: grants.number('IGRNT_A'),
  }),
  outcomes,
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
    homes: firstYearHomes,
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
    teams: rosters,
  }),
  academics,
  campus,
});
