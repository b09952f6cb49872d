import { offerings, scorecard } from '../sources.js';
import { LEVELS } from './codes.js';
import { coded } from './readers.js';

export const commonestAward = coded(scorecard.number('PREDDEG'), LEVELS);
const carnegieClass = scorecard.number('CCBASIC');
const yearlyTuition = scorecard.number('TUITIONFEE_IN');

const undergraduateDegrees = ['LEVEL3', 'LEVEL5'].map(offerings.number);
const offersNoUndergraduateDegree = (rows) =>
  undergraduateDegrees.every((read) => read(rows) === 0);

// Carnegie's associate's, baccalaureate/associate's and tribal colleges.
const TWO_YEAR_CLASSES = [1, 2, 3, 4, 5, 6, 7, 8, 9, 14, 23, 33];
// Its doctoral, master's and baccalaureate colleges.
const FOUR_YEAR_CLASSES = [15, 16, 17, 18, 19, 20, 21, 22];

/**
 * By the award that a college gives most. Hundreds of community colleges, and a few
 * universities, give more certificates than degrees without being trade schools,
 * and some universities give more associate's degrees than bachelor's.
 */
export function level(rows) {
  const byAward = commonestAward(rows);
  // A few law and health schools are listed by a bachelor's that they don't offer.
  if (byAward === 'four_year' && offersNoUndergraduateDegree(rows))
    return 'graduate';
  const isFourYearClass = FOUR_YEAR_CLASSES.includes(carnegieClass(rows));
  if (byAward === 'two_year' && isFourYearClass) return 'four_year';
  if (byAward !== 'certificate' || yearlyTuition(rows) === null) return byAward;
  if (TWO_YEAR_CLASSES.includes(carnegieClass(rows))) return 'two_year';
  return isFourYearClass ? 'four_year' : byAward;
}
