import { isOwnCategory } from '../categories.js';
import { questionsAboutMe } from './questionsAboutMe.js';
import { CATEGORY_ORDER, questionsByKind } from './questionsByKind.js';
import { standouts } from './standouts.js';

const MOST_QUESTIONS = 5;
const MOST_FROM_FIGURES = 3;
// A college's prices tend to stand out together, and would crowd out all else.
const MOST_ABOUT_MONEY = 2;

function fromWeights(askAbout, weights) {
  const counted = weights.filter(
    ({ enabled, weight }) => enabled && weight > 0
  );
  const average =
    counted.reduce((sum, { weight }) => sum + weight, 0) / counted.length;
  return counted
    .filter(({ category }) => !isOwnCategory(category))
    .sort(
      (a, b) =>
        b.weight - a.weight ||
        CATEGORY_ORDER.indexOf(a.category) - CATEGORY_ORDER.indexOf(b.category)
    )
    .map(({ category, label, weight }) => ({
      id: category,
      category,
      text: askAbout(category),
      reason: weight > average ? `${label} is a priority` : label,
    }))
    .filter(({ text }) => text);
}

/**
 * Up to five `{id, text, reason, category}` for a whole College: what its kind
 * calls for, then the student's major and sport, then where its figures stand out, then what the student weights most.
 */
export function tourQuestions(college, meta, weights, aboutMe) {
  if (college.closed) return [];
  const { openers, askAbout } = questionsByKind(college);
  const own = questionsAboutMe(college, meta, aboutMe);
  const striking = standouts(college, meta, aboutMe).filter(({ category }) =>
    askAbout(category)
  );
  const surplus = striking
    .filter(({ category }) => category === 'value')
    .slice(MOST_ABOUT_MONEY);
  const fromFigures = striking
    .filter((question) => !surplus.includes(question))
    .slice(0, MOST_FROM_FIGURES - openers.length - (own.length > 1 ? 1 : 0));
  // One question about rooms is enough.
  const isNew = ({ category }) =>
    category !== 'housing' ||
    fromFigures.every((question) => question.category !== category);
  return [
    ...openers,
    ...own,
    ...fromFigures,
    ...fromWeights(askAbout, weights).filter(isNew),
  ].slice(0, MOST_QUESTIONS);
}
