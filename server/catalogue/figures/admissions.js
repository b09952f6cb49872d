// A college's rate, counts, scores and test policy all come from one file: the newer.
import { parseWebAddress } from '../cells.js';
import {
  admissions as survey,
  directory,
  housing,
  offerings,
  scorecard,
} from '../sources.js';
import { FACTOR_USES, TEST_POLICIES } from './codes.js';
import {
  coded,
  derived,
  either,
  firstOf,
  group,
  ifReported,
  isScorecardNewer,
  listOf,
  nothing,
} from './readers.js';

const admitsAll = (source) =>
  coded(source.number('OPENADMP'), { 1: true, 2: false });
const nowAdmitsAll = either(
  isScorecardNewer('admissions', offerings),
  admitsAll(scorecard),
  firstOf(admitsAll(offerings), admitsAll(scorecard))
);

const isSurveyOutdated = isScorecardNewer('admissions', survey);

// A college leaves the survey when it starts to admit everyone.
const usesSurvey = (rows) =>
  !isSurveyOutdated(rows) &&
  (Boolean(rows.admissions) ||
    (rows.years.admissions !== null && nowAdmitsAll(rows) === true));

const inBoth = (column) =>
  either(usesSurvey, survey.number(column), scorecard.number(column));
const inSurvey = (column) => either(usesSurvey, survey.number(column), nothing);

export const applicants = survey.number('APPLCN');

// Cut, not rounded: a rate rounded twice can end a point away from its counts.
export const acceptanceRate = either(
  usesSurvey,
  derived([survey.number('ADMSSN'), applicants], (admitted, applied) =>
    applied > 0 && admitted <= applied
      ? Math.floor((admitted * 1e4) / applied) / 1e4
      : null
  ),
  scorecard.rate('ADM_RATE')
);

export const openAdmission = (rows) =>
  acceptanceRate(rows) === null && nowAdmitsAll(rows);

export const satSenders = inSurvey('SATNUM');
export const actSenders = inSurvey('ACTNUM');
export const testPolicy = coded(inBoth('ADMCON7'), TEST_POLICIES);
export const actMid = inBoth('ACTCM50');
export const satMid = derived(
  [inBoth('SATVR50'), inBoth('SATMT50')],
  (reading, math) => reading + math
);

const scoreRange = (stem) =>
  ifReported(
    group({
      low: inBoth(`${stem}25`),
      mid: inBoth(`${stem}50`),
      high: inBoth(`${stem}75`),
    })
  );
const percent = (column) => derived([inSurvey(column)], (value) => value / 100);
const factor = (column) => coded(survey.number(column), FACTOR_USES);

export const admissions = group({
  source: (rows) => (usesSurvey(rows) ? 'admissions' : 'scorecardAdmissions'),
  applied: inSurvey('APPLCN'),
  admitted: inSurvey('ADMSSN'),
  enrolled: inSurvey('ENRLT'),
  satReading: scoreRange('SATVR'),
  satMath: scoreRange('SATMT'),
  act: scoreRange('ACTCM'),
  satShare: percent('SATPCT'),
  actShare: percent('ACTPCT'),
  factors: listOf('label', 'use', {
    'High school GPA': factor('ADMCON1'),
    'Class rank': factor('ADMCON2'),
    'High school transcript': factor('ADMCON3'),
    'College-prep courses': factor('ADMCON4'),
    Recommendations: factor('ADMCON5'),
    'Demonstration of skills': factor('ADMCON6'),
    'English proficiency test': factor('ADMCON8'),
    'Work experience': factor('ADMCON10'),
    Essay: factor('ADMCON11'),
    'Legacy status': factor('ADMCON12'),
  }),
  fee: housing.number('APPLFEEU'),
  url: directory.column('ADMINURL', parseWebAddress),
  applyUrl: directory.column('APPLURL', parseWebAddress),
});
