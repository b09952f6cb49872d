/*
 * A rate from fewer than 30 people is shown with its count. It comes last in a
 * sort, passes no filter unasked, enters no median, isn't set against one, and
 * raises no tour question.
 */
import { countOf } from '../words.js';

const FEWEST_PEOPLE = 30;

const only = (noun) => (count) => `only ${countOf(count, noun)}`;

const APPLICANTS = {
  count: ({ applicants }) => applicants,
  describe: only('applicant'),
};
const STARTERS = {
  count: ({ gradCohort }) => gradCohort,
  describe: only('student'),
};
const UNDERGRADUATES = { count: ({ size }) => size, describe: only('student') };

const PELL_STARTERS = {
  count: ({ outcomes, gradCohort }) => outcomes.pellCohortSize ?? gradCohort,
  describe: (count, { outcomes }) =>
    outcomes.pellCohortSize === null
      ? `in a class of only ${count}`
      : only('student')(count),
};
// The files give no count for retention, so another year's class stands in.
const ANOTHER_CLASS = {
  count: ({ admissions, gradCohort, size }) =>
    admissions.enrolled ?? gradCohort ?? size,
  describe: (count) => `a recent first-year class had only ${count}`,
};

const SPORTS_COUNT = {
  count: ({ athletics }) => athletics.undergraduates,
  describe: only('student'),
};

/** A test's senders, from the class and the share of it that sent a score. */
const senders = (shareKey) => ({
  count: ({ admissions }) =>
    Math.round(admissions?.enrolled * admissions?.[shareKey]),
  describe: (count) => `only about ${count} sent a score`,
});
const FIRST_YEARS = {
  count: ({ admissions }) => admissions.enrolled,
  describe: only('first-year'),
};

const HOMES = {
  count: ({ demographics }) => demographics.homes?.firstYears,
  describe: only('first-year'),
};

const AID_CLASS = {
  count: ({ aidStats }) => aidStats.firstYears,
  describe: only('first-year'),
};
const GRANT_HOLDERS = {
  count: ({ aidStats }) => aidStats.ownGrantCount,
  describe: only('student'),
};

const each = (counted, ...paths) => paths.map((path) => [path, counted]);

/** Whom each rate counts, by its figure's id. */
const COUNTED = Object.fromEntries([
  ...each(APPLICANTS, 'acceptanceRate'),
  ...each(
    senders('satShare'),
    'satMid',
    'admissions.satTotal',
    'admissions.satReading',
    'admissions.satMath'
  ),
  ...each(senders('actShare'), 'actMid', 'admissions.act'),
  ...each(FIRST_YEARS, 'admissions.satShare', 'admissions.actShare'),
  ...each(
    STARTERS,
    'gradRate',
    'outcomes.gradRateOnTime',
    'outcomes.transferRate'
  ),
  ...each(PELL_STARTERS, 'outcomes.gradRatePell'),
  ...each(ANOTHER_CLASS, 'outcomes.retention'),
  ...each(
    UNDERGRADUATES,
    'aidStats.pellShare',
    'aidStats.loanShare',
    'demographics.women',
    'demographics.men',
    'demographics.race',
    'demographics.international',
    'demographics.partTime',
    'demographics.over25'
  ),
  ...each(HOMES, 'demographics.homes'),
  ...each(AID_CLASS, 'aidStats.ownGrantShare'),
  ...each(GRANT_HOLDERS, 'aidStats.ownGrantAverage'),
  ...each(SPORTS_COUNT, 'athleteShare'),
]);

function fewCounted(college, id) {
  const count = COUNTED[id]?.count(college);
  return count > 0 && count < FEWEST_PEOPLE ? count : null;
}

/** For the acceptance and graduation rates, a summary is enough. */
export const restsOnFew = (college, id) => fewCounted(college, id) !== null;

/** Such as "only 4 students", or null where the figure rests on enough. */
export function fewInWords(college, id) {
  const count = fewCounted(college, id);
  return count && COUNTED[id].describe(count, college);
}
