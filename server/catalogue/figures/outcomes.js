import { scorecard } from '../sources.js';
import { commonestAward, level } from './level.js';
import { except, firstOf, group } from './readers.js';

const { number, rate } = scorecard;

// Scorecard has one column for four-year colleges and another for the rest.
const byLength = (read, stem) => firstOf(read(`${stem}4`), read(`${stem}L4`));

// At a mainly two-year college that offers a bachelor's, the four-year columns for
// on-time graduation and retention count only its handful of bachelor's students.
const ofMostStudents = (stem) => {
  const [fourYear, shorter] = [rate(`${stem}4`), rate(`${stem}L4`)];
  return (rows) =>
    (level(rows) === 'four_year' ? fourYear(rows) : null) ?? shorter(rows);
};

export const gradRate = byLength(rate, 'C150_');
export const gradCohort = byLength(number, 'D150_');

const [longRate, shortRate] = [rate('C150_4'), rate('C150_L4')];
const isShortRate = (rows) =>
  longRate(rows) === null && shortRate(rows) !== null;

/** Each student is allowed 150% of their own program, whichever column counts them. */
function gradRateSpan(rows) {
  if (gradRate(rows) === null) return null;
  if (level(rows) === 'certificate') return 'by_program';
  if (isShortRate(rows))
    return level(rows) === 'two_year' ? 'three_years' : 'by_program';
  return commonestAward(rows) === 'four_year' ? 'six_years' : 'by_degree';
}

export const outcomes = group({
  source: (rows) => (isShortRate(rows) ? 'shortGraduation' : 'graduation'),
  cohortSize: gradCohort,
  gradRateSpan,
  pellCohortSize: firstOf(number('D150_4_PELL'), number('D150_L4_PELL')),
  gradRateOnTime: ofMostStudents('C100_'),
  gradRatePell: firstOf(rate('C150_4_PELL'), rate('C150_L4_PELL')),
  retention: ofMostStudents('RET_FT'),
  // Colleges that don't track transfers report 0.
  transferRate: except(byLength(rate, 'TRANS_'), 0),
  earnings6: number('MD_EARN_WNE_P6'),
  earnings10: number('MD_EARN_WNE_P10'),
});
