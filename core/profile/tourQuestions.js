import { CATEGORY_BY_ID } from '../categories.js';
import { standouts } from './standouts.js';

const MOST_QUESTIONS = 5;
const MOST_FROM_FIGURES = 3;
// A college's prices tend to stand out together, and would crowd out all else.
const MOST_ABOUT_MONEY = 2;

const hasHousing = ({ housing }) => housing.offered === true;

/** For each ranking category, what to ask. Among equal weights, the earlier one is asked. */
const BY_CATEGORY = {
  academics: ({ level }) =>
    level === 'certificate'
      ? 'How much of the week is hands-on, and how many graduates pass their licensing exam?'
      : 'How big were your first-year classes, and who taught them?',

  student_life: (college) =>
    hasHousing(college)
      ? 'What did you do last weekend, and do most students stay around?'
      : 'How do students get to know each other outside class?',
  facilities: () => 'Which labs, studios or equipment can new students use?',
  housing: (college) =>
    hasHousing(college)
      ? 'Can we see a typical first-year room, and where do people live after that?'
      : 'Where do students live, and how long is their commute?',
  dining: ({ housing }) =>
    !housing.mealPlan
      ? 'Where do students eat between classes?'
      : 'Which dining hall do you avoid, and what is open late?',

  location: ({ setting }) =>
    setting === 'rural' || setting === 'town'
      ? 'How do students without a car get to a store, a doctor or home?'
      : 'Where do students go off campus, and how do they get there?',
  campus_beauty: () =>
    'What is your favorite spot here, and what isn’t on the tour?',
  athletics: () => 'How can I play a sport here if I’m not recruited?',
  safety: () =>
    'Would you walk across campus alone at night, and whom would you call?',
  value: () =>
    'Do scholarships renew every year, and what grades do they need?',
  religion: ({ campus }) =>
    campus.religion
      ? 'Is worship or a religion class required, and how do students of other faiths fit in?'
      : 'Which faith groups are active here, and where do they meet?',
};

const ORDER = Object.keys(BY_CATEGORY);

function fromWeights(college, weights) {
  const counted = weights.filter(
    ({ enabled, weight }) => enabled && weight > 0
  );
  const average =
    counted.reduce((sum, { weight }) => sum + weight, 0) / counted.length;
  return counted
    .sort(
      (a, b) =>
        b.weight - a.weight ||
        ORDER.indexOf(a.category) - ORDER.indexOf(b.category)
    )
    .map(({ category, weight }) => {
      const { label } = CATEGORY_BY_ID[category];
      return {
        id: category,
        category,
        text: BY_CATEGORY[category](college),
        reason: weight > average ? `${label} is a priority` : label,
      };
    });
}

/**
 * Up to five `{id, text, reason, category}` for a whole College: first where its
 * figures stand out, then what the student weights most.
 */
export function tourQuestions(college, meta, weights, aboutMe) {
  if (college.closed || college.academics.onlineOnly) return [];
  const striking = standouts(college, meta, aboutMe);
  const surplus = striking
    .filter(({ category }) => category === 'value')
    .slice(MOST_ABOUT_MONEY);
  const fromFigures = striking
    .filter((question) => !surplus.includes(question))
    .slice(0, MOST_FROM_FIGURES);
  // One question about rooms is enough.
  const isNew = ({ category }) =>
    category !== 'housing' ||
    fromFigures.every((question) => question.category !== category);
  return [...fromFigures, ...fromWeights(college, weights).filter(isNew)].slice(
    0,
    MOST_QUESTIONS
  );
}
