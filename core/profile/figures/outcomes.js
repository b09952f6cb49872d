import { allCampusesIfShared } from './aid.js';

const STARTERS =
  'Students who began college here, full-time. Those who transferred in or study part-time are not counted.';
const BACHELORS_STARTERS =
  'Students who began college here, full-time; at a four-year college, those seeking a bachelor’s. Left out where that would be a small part of a mainly two-year college.';

const TIME_ALLOWED = {
  six_years: 'within six years',
  three_years: 'within three years',
  by_degree: 'within three years for an associate’s or six for a bachelor’s',
  by_program: 'within one and a half times their program’s length',
};

/** How long a college's graduation rate gives a student to finish. */
export const timeAllowed = ({ outcomes }) =>
  TIME_ALLOWED[outcomes.gradRateSpan] ?? TIME_ALLOWED.by_program;

// The survey asks any college that offers a bachelor's about those students alone.
const ifBachelorsOnly = ({ level, outcomes }) =>
  level === 'two_year' &&
  outcomes.gradRateSpan === 'by_degree' &&
  'Not counted here';

const rate = (id, label, meaning, covers = STARTERS) => ({
  id,
  label,
  format: 'percent',
  meaning,
  covers,
  source: 'graduation',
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
    'The share who finish here within 150% of the usual time: six years for a bachelor’s, three for an associate’s, less for a certificate. A student who transfers and graduates elsewhere does not count.'
  ),
  {
    ...rate(
      'outcomes.gradRateOnTime',
      'Graduate on time',
      'The share who finish in the usual time: four years for a bachelor’s, two for an associate’s, or a certificate’s own length.',
      BACHELORS_STARTERS
    ),
    absent: ifBachelorsOnly,
  },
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
    source: 'retention',
    absent: ifBachelorsOnly,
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
