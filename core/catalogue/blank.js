/*
 * A College with nothing reported: every field that college.js describes. It says
 * which fields the offline copy holds, and stands in for those that an older copy
 * lacks. After changing it, raise COPY_FORMAT in offlineCopy.js.
 */
import { divisionOf, faithOf } from './affiliations.js';
import { figureAt, INCOME_BRACKETS } from './college.js';

const each = (value, names) =>
  Object.fromEntries(names.split(/\s+/).map((name) => [name, value]));
const nulls = (names) => each(null, names);
const lists = (names) => each(Object.freeze([]), names);
const noes = (names) => each(false, names);

export const BLANK_COLLEGE = {
  ...nulls(`id name city state lat lon size setting type level hbcu hsi womens
    testPolicy acceptanceRate applicants gradCohort openAdmission satMid actMid
    satSenders actSenders
    tuitionIn tuitionOut stickerOut programPrice gradRate netPrice website
    roomBoard timeZone majorCodes teamCodes division faith religion peerMedians`),
  ...lists('fields aliases conferences peerIds peerLikeness'),
  ...noes('serviceAcademy closed'),
  districtDiscount: 0,
  netPriceByIncome: nulls(INCOME_BRACKETS.join(' ')),
  admissions: {
    ...nulls(`source applied admitted enrolled satReading satMath act satShare
      actShare fee url applyUrl`),
    ...lists('factors'),
  },
  costs: {
    ...nulls(`year source tuitionInDistrict books otherOnCampus
      roomBoardOffCampus otherOffCampus roomBoardWithFamily otherWithFamily
      earlierWithFamily attendance calculatorUrl program programLiving`),
    ...lists('trend'),
  },
  housing: nulls(
    'offered beds firstYearsLiveIn mealPlan room board roomAndBoard'
  ),
  aidStats: nulls(`pellShare loanShare medianDebt tuitionGuarantee prepaidPlan
    paymentPlan url firstYears ownGrantCount ownGrantShare ownGrantAverage`),
  outcomes: {
    ...nulls(`source cohortSize pellCohortSize gradRateSpan gradRateOnTime
      gradRatePell retention transferRate earnings6 earnings10`),
    ...noes('retentionRestsOnFew'),
  },
  demographics: {
    ...nulls(`graduateStudents men women international partTime over25
      firstGeneration homes`),
    ...lists('race'),
  },
  athletics: {
    ...nulls('division men women undergraduates aid'),
    ...lists('associations conferences teams'),
  },
  academics: {
    ...nulls(`studentFacultyRatio fullTimeFaculty calendar studyAbroad rotc
      apCredit onlineOnly accreditor`),
    ...lists('fieldShares degrees majors cipsWithoutGraduates'),
  },
  campus: {
    ...nulls('locale address zip phone religion mainCampusId'),
    ...lists('services designations unmappedBranches'),
    ...noes('serviceAcademy placedByZip sharesAidRecords'),
  },
};

const isGroup = (value) => value?.constructor === Object;

/** `[field]` or `[group, key]` for each figure of a College. */
export const FIGURE_PATHS = Object.entries(BLANK_COLLEGE).flatMap(
  ([field, blank]) =>
    isGroup(blank) ? Object.keys(blank).map((key) => [field, key]) : [[field]]
);

// Summary fields that repeat a detail, which an older copy has only there.
const REPEATED = {
  serviceAcademy: 'campus.serviceAcademy',
  gradCohort: 'outcomes.cohortSize',
  programPrice: 'costs.program.price',
};

/** The summary fields that filters need of a College's athletics and campus. */
export function affiliationsOf({ athletics, campus }) {
  const names = athletics.conferences.map(({ name }) => name);
  // A branch's row says nothing of religion, which is not to say that it has none.
  const isSilent = campus.mainCampusId !== null && campus.religion === null;
  return {
    division: divisionOf(athletics.division),
    conferences: [...new Set(names)].filter((name) => name !== 'Other'),
    faith: isSilent ? null : faithOf(campus.religion),
    religion: campus.religion,
  };
}

/** A College of any format, with exactly the fields of this one. */
export function inCurrentShape(college) {
  const shaped = {};
  for (const [field, key] of FIGURE_PATHS) {
    const blank = BLANK_COLLEGE[field];
    if (key) (shaped[field] ??= {})[key] = college[field]?.[key] ?? blank[key];
    else shaped[field] = college[field] ?? blank;
  }
  for (const [field, path] of Object.entries(REPEATED))
    shaped[field] = college[field] ?? figureAt(shaped, path);
  const hasOnlyDetails = college.campus && college.conferences === undefined;
  return hasOnlyDetails ? { ...shaped, ...affiliationsOf(shaped) } : shaped;
}
