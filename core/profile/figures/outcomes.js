import { countOf } from '../../words.js';
import { FEW_STUDENTS } from './admissions.js';
import { allCampusesIfShared } from './aid.js';

const STARTERS =
  'Students who began college here, full-time. Those who transferred in or study part-time are not counted.';
const BACHELORS_STARTERS =
  'Students who began college here, full-time; at a four-year college, those seeking a bachelor’s. Left out where that would be a small part of a mainly two-year college.';

const ifFewStarted = ({ outcomes: { cohortSize } }) =>
  cohortSize > 0 &&
  cohortSize < FEW_STUDENTS &&
  `only ${countOf(cohortSize, 'student')}`;

const rate = (id, label, meaning, covers = STARTERS) => ({
  id,
  label,
  format: 'percent',
  meaning,
  covers,
  source: 'graduation',
  qualifier: ifFewStarted,
});

const earnings = (years) => ({
  id: `outcomes.earnings${years}`,
  label: `Earnings after ${years} years`,
  format: 'money',
  meaning: `Median yearly pay ${years} years after starting college. It depends heavily on what students study and where they live.`,
  covers:
    'Former students who got federal aid and are working, whether or not they graduated; often from all of a college’s campuses.',
  source: 'earnings',
  qualifier: allCampusesIfShared,
});

export const OUTCOME_FIGURES = [
  rate(
    'gradRate',
    'Graduation rate',
    'The share who finish here within 150% of the usual time: six years for a bachelor’s, three for an associate’s. A student who transfers and graduates elsewhere does not count.'
  ),
  rate(
    'outcomes.gradRateOnTime',
    'Graduate on time',
    'The share who finish in the usual time: four years for a bachelor’s, two for an associate’s.',
    BACHELORS_STARTERS
  ),
  rate(
    'outcomes.gradRatePell',
    'Pell students who graduate',
    'The graduation rate of students from lower-income families.',
    'Students who began college here, full-time, with a Pell Grant.'
  ),
  {
    ...rate(
      'outcomes.retention',
      'Return for a second year',
      'The share of first-years who are back the next fall. In a short program, those who finished count too.',
      BACHELORS_STARTERS
    ),
    qualifier: ({ costs }) => Boolean(costs.program) && 'or finish the program',
  },
  rate(
    'outcomes.transferRate',
    'Transfer out',
    'The share known to have moved to another college without finishing here. At a two-year college that is often the plan. Not every college tracks it.'
  ),
  earnings(6),
  earnings(10),
];
