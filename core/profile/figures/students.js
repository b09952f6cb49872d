import { formatNumber } from '../../format.js';
import { allCampusesIfShared } from './aid.js';

const UNDERGRADUATES = 'Undergraduates seeking a degree or certificate.';

const share = (key, label, meaning, more) => ({
  id: `demographics.${key}`,
  label,
  format: 'percent',
  meaning,
  covers: UNDERGRADUATES,
  source: 'students',
  ...more,
});
const TWO_SEXES =
  'The federal survey counts every student as a man or a woman.';

export const STUDENT_FIGURES = [
  {
    id: 'size',
    label: 'Undergraduates',
    format: 'number',
    meaning:
      'How many were enrolled in the fall, full-time or part-time, online or in person.',
    covers: UNDERGRADUATES,
    source: 'students',
  },
  share(
    'graduateStudents',
    'Graduate students',
    'How many study for a master’s, doctoral or professional degree.',
    { format: 'number', covers: 'Graduate students enrolled in the fall.' }
  ),
  share(
    'homes',
    'Where first-years come from',
    'By where they lived when they applied. Colleges often quote an out-of-state share that leaves out students from abroad.',
    {
      format: 'breakdown',
      covers: 'First-time students, full-time or part-time.',
      source: 'homes',
    }
  ),
  share('women', 'Women', TWO_SEXES),
  share('men', 'Men', TWO_SEXES),
  share(
    'race',
    'Race and ethnicity',
    'As students describe themselves. Hispanic students may be of any race, and international students are counted apart.',
    { format: 'breakdown' }
  ),
  share(
    'international',
    'International',
    'Students in the US on a temporary visa.'
  ),
  share(
    'partTime',
    'Part-time',
    'Students who take less than a full load of classes.'
  ),
  share(
    'over25',
    'Age 25 or older',
    'A high share often means that many students work and commute.',
    { source: 'age' }
  ),
  share(
    'firstGeneration',
    'First-generation',
    'Students whose parents did not go to college.',
    {
      covers: 'Students who got federal aid.',
      source: 'firstGeneration',
      qualifier: allCampusesIfShared,
    }
  ),
];

const athleteCount = ({ athletics: { men, women } }) =>
  men === null && women === null ? null : (men ?? 0) + (women ?? 0);

// A few colleges count more athletes over the year than students in the fall.
function athleteShare(college) {
  const athletes = athleteCount(college);
  const { undergraduates } = college.athletics;
  return athletes !== null && undergraduates > 0 && athletes <= undergraduates
    ? athletes / undergraduates
    : null;
}

const varsity = (id, label, format, meaning, more) => ({
  id,
  label,
  format,
  meaning,
  covers: 'Varsity teams. Club and intramural sports are not counted.',
  source: 'athletics',
  ...more,
});
const COUNTED_ONCE = 'An athlete on several teams is counted once.';

export const ATHLETICS_FIGURES = [
  varsity(
    'athletics.associations',
    'Association',
    'list',
    'The national bodies that its teams belong to.',
    { source: 'offerings' }
  ),
  varsity(
    'athletics.division',
    'Division',
    'text',
    'The level at which most of its teams play. FBS and FCS are the upper and lower tiers of Division I football.'
  ),
  varsity(
    'athletics.conferences',
    'Conferences',
    'breakdown',
    'The league for each of the four sports that are surveyed. Colleges change conferences, so this may be out of date.',
    { source: 'offerings' }
  ),
  varsity(
    'athletics.teams',
    'Teams',
    'breakdown',
    'Rosters on the day of the first contest. An athlete may be on several teams, and a women’s roster may count men who practice with it.',
    { source: 'teams' }
  ),
  varsity('athletes', 'Varsity athletes', 'number', COUNTED_ONCE, {
    value: athleteCount,
    arithmetic: ({ athletics: { men, women } }) =>
      `${formatNumber(women ?? 0)} women + ${formatNumber(men ?? 0)} men`,
  }),
  varsity('athletics.women', 'On women’s teams', 'number', COUNTED_ONCE),
  varsity('athletics.men', 'On men’s teams', 'number', COUNTED_ONCE),
  varsity(
    'athleteShare',
    'Students who are athletes',
    'percent',
    'Varsity athletes as a share of full-time undergraduates in the same year.',
    {
      value: athleteShare,
      arithmetic: (college) =>
        `${formatNumber(athleteCount(college))} athletes ÷ ${formatNumber(college.athletics.undergraduates)} full-time undergraduates`,
    }
  ),
  varsity(
    'athletics.aid',
    'Athletic aid a year',
    'money',
    'All scholarships given for playing a sport, added up.',
    {
      caveat: ({ athletics: { aid, division } }) =>
        division?.includes('Division III') &&
        (aid === 0
          ? 'Division III teams can’t give them.'
          : 'Most of its teams are in Division III, which allows none. A few may play in a higher division, it may be changing division, or it may have counted other aid. Ask which teams get it.'),
      qualifier: ({ athletics: { aid } }) =>
        aid > 0 ? 'for all teams together' : 'no athletic scholarships',
    }
  ),
];
