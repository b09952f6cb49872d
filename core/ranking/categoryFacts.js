// What the catalogue knows about a category, to set beside its stars. None enters a score.
import { formatMoney, formatPercent } from '../format.js';
import { givesMajor } from '../majors/offered.js';
import { majorsOf, teamInWords } from '../profile/aboutMe.js';
import { restsOnFew } from '../profile/fewPeople.js';
import { milesFromHome, milesInWords } from '../profile/home.js';
import { cityAndState } from '../search/rowFigures.js';
import { hasTeam } from '../sports.js';
import { countOf } from '../words.js';

const ANSWERS = {
  major: { true: 'offered', false: 'no recent graduates' },
  team: { true: 'varsity team', false: 'no varsity team' },
};

const answerOn = (subject, kind, answer) =>
  `${subject}: ${ANSWERS[kind][answer] ?? 'not reported'}`;

const yearly = (what, amount) =>
  amount > 0 && `${what}: ${formatMoney(amount)} a year`;

function distanceFact(college, aboutMe) {
  const miles = milesFromHome(college, aboutMe);
  return (
    miles !== null && `${milesInWords(miles)} from home, in a straight line`
  );
}

const FACTS = {
  academics: (college, { aboutMe, meta }) => [
    ...majorsOf(aboutMe, meta).map((major) =>
      answerOn(major.label, 'major', givesMajor(college, major))
    ),
    college.academics.studentFacultyRatio &&
      `${countOf(college.academics.studentFacultyRatio, 'student')} to each faculty member`,
  ],
  student_life: (college) => [
    college.size && countOf(college.size, 'undergraduate'),
    college.outcomes.retention !== null &&
      // A short program's figure also counts those who finished.
      !college.costs.program &&
      !restsOnFew(college, 'outcomes.retention') &&
      `${formatPercent(college.outcomes.retention)} of first-years return for a second year`,
  ],
  housing: ({ housing }) =>
    housing.offered === false
      ? ['No campus housing']
      : [
          yearly('Room', housing.room) ||
            yearly('Room and meals', housing.roomAndBoard),
          housing.firstYearsLiveIn && 'All first-years must live on campus',
        ],
  dining: ({ housing }) => [
    housing.mealPlan === false
      ? 'No meal plan'
      : yearly('Meal plan', housing.board),
  ],
  location: (college, { aboutMe }) => [
    distanceFact(college, aboutMe),
    [cityAndState(college), college.campus.locale].filter(Boolean).join(' · '),
  ],
  athletics: (college, { aboutMe }) => [
    teamInWords(aboutMe) &&
      answerOn(teamInWords(aboutMe), 'team', hasTeam(college, aboutMe)),
    college.athletics.division,
  ],
  value: (college, { aboutMe: { budget }, price }) => [
    price,
    Number.isInteger(budget) && `Your budget: ${formatMoney(budget)} a year`,
  ],
  religion: ({ religion, faith }) => [
    faith === 'none' ? 'No religious affiliation' : religion,
  ],
};

/**
 * Short lines on a whole College in one category, the student's own concerns
 * first. `context` is `{aboutMe, meta, price}`, with the family's price in words.
 */
export const categoryFacts = (category, college, context) =>
  (FACTS[category]?.(college, context) ?? []).filter(Boolean);
