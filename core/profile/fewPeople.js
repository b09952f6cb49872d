/*
 * A rate from fewer than 30 people is shown with its count. It comes last in a
 * sort, passes no filter unasked, enters no median, isn't set against one, and
 * raises no tour question.
 */
import { countOf } from '../words.js';

export const FEWEST_PEOPLE = 30;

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
// Retention has no count. Unless it is known to be few, another year's class stands in.
const RETURNERS = {
  count: ({ outcomes, admissions, gradCohort, size }) =>
    outcomes.retentionRestsOnFew
      ? FEWEST_PEOPLE - 1
      : (admissions.enrolled ?? gradCohort ?? size),
  describe: (count, { outcomes }) =>
    outcomes.retentionRestsOnFew
      ? `fewer than ${FEWEST_PEOPLE} students`
      : `a recent first-year class had only ${count}`,
};

const SPORTS_COUNT = {
  count: ({ athletics }) => athletics.undergraduates,
  describe: only('student'),
};

const senders = (field) => ({
  count: (college) => college[field],
  describe: (count) => `only ${count} sent a score`,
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
    senders('satSenders'),
    'satMid',
    'admissions.satTotal',
    'admissions.satReading',
    'admissions.satMath'
  ),
  ...each(senders('actSenders'), 'actMid', 'admissions.act'),
  ...each(FIRST_YEARS, 'admissions.satShare', 'admissions.actShare'),
  ...each(
    STARTERS,
    'gradRate',
    'outcomes.gradRateOnTime',
    'outcomes.transferRate'
  ),
  ...each(PELL_STARTERS, 'outcomes.gradRatePell'),
  ...each(RETURNERS, 'outcomes.retention'),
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

/** For the acceptance and graduation rates and the median scores, a summary is enough. */
export const restsOnFew = (college, id) => fewCounted(college, id) !== null;

/** Such as "only 4 students", or null where the figure rests on enough. */
export function fewInWords(college, id) {
  const count = fewCounted(college, id);
  return count && COUNTED[id].describe(count, college);
}
