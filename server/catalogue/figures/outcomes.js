import { FEWEST_PEOPLE } from '../../../core/profile/fewPeople.js';
import { scorecard } from '../sources.js';
import { commonestAward, level } from './level.js';
import { either, except, firstOf, group } from './readers.js';

const { number, rate } = scorecard;

// Scorecard has one column for four-year colleges and another for the rest.
const byLength = (read, stem) => firstOf(read(`${stem}4`), read(`${stem}L4`));

// At a mainly two-year college that offers a bachelor's, the four-year columns for
// on-time graduation and retention count only its handful of bachelor's students.
function ofMostStudents(stem, read = (length) => rate(`${stem}${length}`)) {
  const fourYear = rate(`${stem}4`);
  return either(
    (rows) => level(rows) === 'four_year' && fourYear(rows) !== null,
    read('4'),
    read('L4')
  );
}

// Retention has no count of its own, but its average over several years has.
function isPooledFromFew(length) {
  const isWithheld = scorecard.isSuppressed(`RET_FT${length}_POOLED_SUPP`);
  const count = number(`RET_FT_DEN${length}_POOLED`);
  return (rows) =>
    Boolean(isWithheld(rows)) || (count(rows) ?? Infinity) < FEWEST_PEOPLE;
}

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
  retentionRestsOnFew: ofMostStudents('RET_FT', isPooledFromFew),
  // Colleges that don't track transfers report 0.
  transferRate: except(byLength(rate, 'TRANS_'), 0),
  earnings6: number('MD_EARN_WNE_P6'),
  earnings10: number('MD_EARN_WNE_P10'),
});
