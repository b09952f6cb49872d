import { CATEGORY_BY_ID } from '../categories.js';
import { standouts } from './standouts.js';

const MOST_QUESTIONS = 5;
const MOST_FROM_FIGURES = 3;

const hasHousing = ({ housing }) => housing.offered !== false;

/** For each ranking category, what to ask, or nothing where the college lacks it. */
const BY_CATEGORY = {
  academics: ({ level }) =>
    level === 'certificate'
      ? 'How much of the week is hands-on, and how many graduates pass their licensing exam?'
      : 'How big were your first-year classes, and who taught them?',
  campus_beauty: () =>
    'Where do you go when you want to be outside, and what is it like in February?',
  student_life: () =>
    'What did you do last weekend, and do most students stay around?',
  housing: (college) =>
    hasHousing(college)
      ? 'Can we see a typical first-year room, and where do people live after that?'
      : 'Where do students live, and how long is their commute?',
  dining: ({ housing }) =>
    housing.mealPlan === false
      ? 'Where do students eat between classes?'
      : 'Which dining hall do you avoid, and what is open late?',
  facilities: () => 'Which labs, studios or equipment can first-years use?',
  location: ({ setting }) =>
    setting === 'rural' || setting === 'town'
      ? 'How do students without a car get to a store, a doctor or home?'
      : 'Where do students go off campus, and how do they get there?',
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

function fromWeights(college, weights) {
  const counted = weights.filter(
    ({ enabled, weight }) => enabled && weight > 0
  );
  const lowest = Math.min(...counted.map(({ weight }) => weight));
  return counted
    .sort((a, b) => b.weight - a.weight)
    .map(({ category, weight }) => {
      const { label } = CATEGORY_BY_ID[category];
      return {
        id: category,
        category,
        text: BY_CATEGORY[category](college),
        reason: weight > lowest ? `${label} is a priority` : label,
      };
    });
}

/**
 * Up to five `{id, text, reason, category}` for a whole College: first where its
 * figures stand out, then what the student weights most.
 */
export function tourQuestions(college, meta, weights, aboutMe) {
  if (college.closed || college.academics.onlineOnly) return [];
  const fromFigures = standouts(college, meta, aboutMe).slice(
    0,
    MOST_FROM_FIGURES
  );
  return [...fromFigures, ...fromWeights(college, weights)].slice(
    0,
    MOST_QUESTIONS
  );
}
