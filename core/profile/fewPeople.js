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
  count: ({ outcomes }) => outcomes?.cohortSize,
  describe: only('student'),
};
const UNDERGRADUATES = { count: ({ size }) => size, describe: only('student') };

/** Whom each rate counts, by its path in a College. */
const COUNTED = {
  acceptanceRate: APPLICANTS,
  gradRate: STARTERS,
  'outcomes.gradRateOnTime': STARTERS,
  'outcomes.transferRate': STARTERS,
  'aidStats.pellShare': UNDERGRADUATES,
  'aidStats.loanShare': UNDERGRADUATES,
};

function fewCounted(college, path) {
  const count = COUNTED[path]?.count(college);
  return count > 0 && count < FEWEST_PEOPLE ? count : null;
}

/** For the rates that a summary has, a summary is enough. */
export const restsOnFew = (college, path) => fewCounted(college, path) !== null;

/** Such as "only 4 students", or null where the figure rests on enough. */
export function fewInWords(college, path) {
  const count = fewCounted(college, path);
  return count && COUNTED[path].describe(count);
}
