/*
 * A College is its summary fields plus the details below. Missing or suppressed
 * is null, rates and shares run from 0 to 1, and money is whole dollars a year.
 * Every group is always there, and a list with nothing in it is [].
 *
 * aliases, website
 * roomBoard      on campus
 * admissions     applied, admitted, enrolled (null unless of the rate's own year),
 *                satShare, actShare, fee, url, applyUrl, source;
 *                satReading, satMath, act: {low, mid, high} or null;
 *                factors: [{label, use: required | considered | not_considered}]
 * costs          year and source of tuition, roomBoard,
 *                tuitionInDistrict, books, otherOnCampus, roomBoardOffCampus,
 *                otherOffCampus, roomBoardWithFamily, otherWithFamily;
 *                earlierWithFamily: null, or where only an older year prices food
 *                at home, that year's prices at a College's own paths: {tuitionIn,
 *                tuitionOut, costs: {year, tuitionInDistrict, books,
 *                roomBoardWithFamily, otherWithFamily}};
 *                trend: [{year, inState, outOfState}], oldest first;
 *                attendance: the sticker price of the net price's own year;
 *                calculatorUrl;
 *                program: null, or at a school that prices by program its largest
 *                one: {name, months, tuition and price (with books) for the WHOLE
 *                program};
 *                programLiving: null, or {months, roomBoard, roomBoardOffCampus},
 *                also for the WHOLE program
 * housing        offered, beds, firstYearsLiveIn (true or null), mealPlan,
 *                room, board; roomAndBoard where it sets one charge for both
 * aidStats       pellShare, loanShare, medianDebt, tuitionGuarantee, prepaidPlan,
 *                paymentPlan, url; of its full-time firstYears, the ownGrantCount
 *                and ownGrantShare who had a grant from the college itself, for
 *                need, merit or sport, and ownGrantAverage among them
 * outcomes       cohortSize, gradRateOnTime, gradRatePell, retention,
 *                transferRate, earnings6, earnings10, pellCohortSize, source,
 *                retentionRestsOnFew (under 30 people, even over several years);
 *                gradRateSpan, the time that gradRate allows: six_years,
 *                three_years, by_degree (six years for a bachelor's, three for an
 *                associate's) or by_program (150% of each program's length)
 * demographics   graduateStudents, men, women, international, partTime, over25,
 *                firstGeneration; race: [{label, share}], largest first, which
 *                with `international` makes up the whole;
 *                homes: null, or counts {firstYears, inState, outOfState, abroad,
 *                unknown}
 * athletics      associations, division, conferences: [{sport, name}], men, women,
 *                undergraduates (full-time, in the athletes' year), aid;
 *                teams: [{sport, men, women, isCoed}], roster sizes, or null for
 *                a team that it lacks
 * academics      fieldShares: [{id, share}], largest first; degrees,
 *                studentFacultyRatio, fullTimeFaculty, calendar, studyAbroad, rotc,
 *                apCredit, onlineOnly, accreditor;
 *                majors: [{cip, title, award, graduates, earnings, debt, isShared}],
 *                most graduates first. `award` is bachelor, associate or
 *                certificate. Earnings (four years on) and debt are those of the
 *                four-digit field, and if isShared, of several campuses together;
 *                cipsWithoutGraduates: programs that it lists but nobody finished
 * campus         locale (in words), address, zip, phone (ten digits), religion,
 *                services, designations, serviceAcademy, mainCampusId (of a branch),
 *                placedByZip (lat and lon are the middle of its ZIP code),
 *                unmappedBranches: [{id, name, city, state}] with no lat or lon,
 *                sharesAidRecords (its debt, earnings and first-generation share
 *                are those of several campuses together)
 * peerIds        the colleges most like it, closest first
 * peerLikeness   for each of them, which of size, selectivity, price and majors
 *                are close to its own
 * peerMedians    null, or their medians in the shape that `similarColleges` gives
 *
 * The catalogue's `meta` is {sample, count, sources, files, medians, cipTitles,
 * fieldMedians}: `count` is of open colleges, `sources` is read with `sourceOf`,
 * `files` with `lacksFile`, `medians` with `similarColleges`, and the last two by
 * core/majors.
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
  // These three are null where the files don't say.
  'hbcu',
  'hsi',
  'womens',
  'testPolicy',
  'serviceAcademy',
  'acceptanceRate',
  // How many people acceptanceRate and gradRate rest on.
  'applicants',
  'gradCohort',
  'openAdmission',
  'satMid',
  'actMid',
  // How many first-years sent each score.
  'satSenders',
  'actSenders',
  'tuitionIn',
  'tuitionOut',
  // A year's full out-of-state price: on campus, or off where there are no rooms.
  'stickerOut',
  // For the whole of its largest program, at a school that prices by program.
  'programPrice',
  'gradRate',
  'netPrice',
  'netPriceByIncome',
  // How much less tuition is in its own district, which net prices then assume.
  'districtDiscount',
  'fields',
  // An IANA name.
  'timeZone',
  // Read with givesMajor in core/majors/offered.js and hasTeam in core/sports.js.
  'majorCodes',
  'teamCodes',
  // Ids from affiliations.js.
  'division',
  'faith',
  // Names.
  'conferences',
  'religion',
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

export const INVENTED_ID_PREFIX = 'sample-';
export const INVENTED_SOURCE = 'Invented sample data';

/** One of the sample's colleges, which outlast it for those who saved them. */
export const isInvented = ({ id }) => isInventedId(id);
export const isInventedId = (id) => Boolean(id?.startsWith(INVENTED_ID_PREFIX));

/** Such a college, once the real ones have replaced the sample. */
export const outlivedSample = (college, meta) =>
  isInvented(college) && !meta?.sample;

// The groups in which each college names its own key of `meta.sources`.
const OWN_SOURCE = {
  admissions: 'admissions.source',
  prices: 'costs.source',
  graduation: 'outcomes.source',
};

/**
 * `{source, year}` of one of a college's groups of figures, which are listed in
 * server/catalogue/provenance.js. The year is text, such as "fall 2024" or
 * "students who started in fall 2017". Either is null where the files don't tell.
 */
export function sourceOf(college, meta, group) {
  if (outlivedSample(college, meta))
    return { source: INVENTED_SOURCE, year: null };
  const own = OWN_SOURCE[group] && figureAt(college, OWN_SOURCE[group]);
  return meta?.sources[own ?? group] ?? { source: null, year: null };
}

/** The catalogue was imported without majors, majorPay, teams, grants or homes. */
export const lacksFile = (meta, kind) => !meta?.files?.includes(kind);

export const isFourYear = ({ level }) => level === 'four_year';

/** Colleges are similar when they share a level and a type. */
export function similarityKey({ level, type }) {
  return level && type ? `${level}:${type}` : null;
}

/** `{count, figures: {[path]: {median, count}}}`, or null where there are none. */
export function similarColleges(meta, college) {
  return meta?.medians[similarityKey(college)] ?? null;
}
