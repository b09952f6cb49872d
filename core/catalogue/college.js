/*
 * A College is its summary fields plus the details below. Missing or suppressed
 * is null, rates and shares run from 0 to 1, and money is whole dollars a year.
 * Every group is always there, and a list with nothing in it is [].
 *
 * aliases, website, applicants
 * roomBoard      on campus
 * admissions     applied, admitted, enrolled, satShare, actShare, fee, url,
 *                applyUrl; satReading, satMath, act: {low, mid, high} or null;
 *                factors: [{label, use: required | considered | not_considered}]
 * costs          year and source (a key of `meta.sources`) of tuition, roomBoard,
 *                tuitionInDistrict, books, otherOnCampus, roomBoardOffCampus,
 *                otherOffCampus, otherWithFamily;
 *                trend: [{year, inState, outOfState}], oldest first;
 *                attendance: the sticker price of the net price's own year;
 *                calculatorUrl;
 *                program: null, or at a school that prices by program its largest
 *                one: {name, months, tuition and price (with books) for the WHOLE
 *                program}
 * housing        offered, beds, firstYearsLiveIn (true or null), mealPlan,
 *                room, board
 * aidStats       pellShare, loanShare, medianDebt, tuitionGuarantee, prepaidPlan,
 *                paymentPlan, url
 * outcomes       cohortSize, gradRateOnTime, gradRatePell, retention,
 *                transferRate, earnings6, earnings10
 * demographics   graduateStudents, men, women, international, partTime, over25,
 *                firstGeneration; race: [{label, share}], largest first, which
 *                with `international` makes up the whole
 * athletics      associations, division, conferences: [{sport, name}], men, women,
 *                undergraduates (full-time, in the athletes' year), aid
 * academics      fieldShares: [{id, share}], largest first; degrees,
 *                studentFacultyRatio, fullTimeFaculty, calendar, studyAbroad, rotc,
 *                apCredit, onlineOnly, accreditor
 * campus         locale (in words), address, zip, phone (ten digits), religion,
 *                services, designations, serviceAcademy, mainCampusId (of a branch),
 *                sharesAidRecords (its debt, earnings and first-generation share
 *                are those of several campuses together)
 *
 * The catalogue's `meta` is {sample, count, sources, medians}: `count` is of open
 * colleges, `sources` gives {source, year} for each group of figures (the year is
 * text, or null where the files don't tell), and `medians` is read with
 * `similarColleges`.
 */

/** What search, filters, lists and the map need, and start-up loads. */
export const SUMMARY_FIELDS = [
  'id',
  'name',
  'city',
  'state',
  'lat',
  'lon',
  'size',
  'setting',
  'type',
  'level',
  'hbcu',
  'hsi',
  'womens',
  'testPolicy',
  'acceptanceRate',
  'openAdmission',
  'satMid',
  'actMid',
  'tuitionIn',
  'tuitionOut',
  // A year's full out-of-state price: on campus, or off where there are no rooms.
  'stickerOut',
  'gradRate',
  'netPrice',
  'netPriceByIncome',
  // How much less tuition is in its own district, which net prices then assume.
  'districtDiscount',
  'fields',
  'closed',
  'search',
];

/** The keys of `netPriceByIncome`, lowest family income first. */
export const INCOME_BRACKETS = [
  '0-30000',
  '30001-48000',
  '48001-75000',
  '75001-110000',
  '110001+',
];

/** The figure at a path such as `outcomes.retention`. */
export function figureAt(college, path) {
  return path.split('.').reduce((value, key) => value?.[key], college) ?? null;
}

export const isFourYear = ({ level }) => level === 'four_year';

/** Colleges are similar when they share a level and a type. */
export function similarityKey({ level, type }) {
  return level && type ? `${level}:${type}` : null;
}

/** `{count, figures: {[path]: {median, count}}}`, or null where there are none. */
export function similarColleges(meta, college) {
  return meta?.medians[similarityKey(college)] ?? null;
}
