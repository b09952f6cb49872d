import { CATEGORY_BY_ID } from '../categories.js';
import { countOf } from '../words.js';
import { CLOSE_WEIGHT_CHANGE } from './insights.js';

const REASONS_NAMED = 2;

export const categoryLabel = (category) => CATEGORY_BY_ID[category].label;

export function ordinal(number) {
  const isTeen = Math.floor((number % 100) / 10) === 1;
  return `${number}${(!isTeen && ['th', 'st', 'nd', 'rd'][number % 10]) || 'th'}`;
}

export function listInWords(items) {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** 4, 4.5 or 3.7. */
export const starsText = (stars) => String(Math.round(stars * 10) / 10);

export const placeText = ({ place, tied }) =>
  `${tied ? 'Tied for ' : ''}${ordinal(place)}`;

export const coverageText = ({ ratedCount }, counted) =>
  `${ratedCount} of ${counted.length} rated`;

export const changeText = ({ category, from, to }) =>
  `${to > from ? 'Raise' : 'Lower'} ${categoryLabel(category)} from ${from} to ${to}`;

/** What the two scores would be after a swap. */
export function swapOutcomeText({ leader, rival }) {
  return rival.score === leader.score
    ? `Both would score ${rival.score}, with ${rival.college.name} listed first.`
    : `${rival.college.name} would lead, ${rival.score} to ${leader.score}.`;
}

/** Of the categories rated at both, those that count most: `direction` 1 for the leader, -1 against. */
function mainEdges(edges, direction) {
  const labels = edges
    .filter(({ stars }) => !stars.includes(null))
    .filter(({ points }) => Math.sign(points) === direction)
    .sort((a, b) => Math.abs(b.points) - Math.abs(a.points))
    .map(({ category }) => categoryLabel(category));
  const mainly = labels.length > REASONS_NAMED ? 'mainly ' : '';
  const side = direction > 0 ? 'ahead' : 'behind';
  return labels.length > 0
    ? [`${side} ${mainly}on ${listInWords(labels.slice(0, REASONS_NAMED))}`]
    : [];
}

/** Why the first is first, from `judgeFirstPlace`. */
export function leadText({ leader, runnerUp, gap, edges }) {
  const [first, second] = [leader.college.name, runnerUp.college.name];
  const standing =
    gap > 0
      ? `${first} leads ${second} by ${countOf(gap, 'point')}`
      : `${first} is level with ${second} at ${leader.score}`;
  const coverage =
    leader.ratedCount === runnerUp.ratedCount
      ? ''
      : `, with ${countOf(leader.ratedCount, 'category', 'categories')} rated against ${runnerUp.ratedCount}`;
  const reasons = [...mainEdges(edges, 1), ...mainEdges(edges, -1)].join(', ');
  return `${standing}${coverage}${reasons && `: ${reasons}`}.`;
}

/** What could, or could not, change first place. */
export function firmnessText({ verdict, swap, unsettled }) {
  if (swap) {
    const { leader, rival } = swap;
    const effect = rival.score > leader.score ? 'moves ahead' : 'draws level';
    return `${changeText(swap)} and ${rival.college.name} ${effect}.`;
  }
  if (verdict === 'unsettled') {
    return `${unsettled.college.name} is only partly rated, and could still land anywhere from ${unsettled.low} to ${unsettled.high}.`;
  }
  if (verdict === 'safe') {
    return `It stays first if any one weight moves by up to ${CLOSE_WEIGHT_CHANGE}.`;
  }
  return 'A star or two either way could decide it.';
}

export function mismatchText({ kind, row }) {
  return kind === 'likeRanksFirst'
    ? 'Only a Like, yet it fits you best. Worth a second look?'
    : `You love it, yet it ranks ${ordinal(row.place)}. Your weights may be missing what you saw in it.`;
}

/** "2nd of 6", or null for a college with no place or no rival. */
export const standingText = ({ place, tied, scoredCount }) =>
  place && scoredCount > 1
    ? `${placeText({ place, tied })} of ${scoredCount}`
    : null;

export function spokenScore({ needsWeights, score }) {
  if (needsWeights) return 'Fit Score: set weights';
  return score === null ? 'No Fit Score yet' : `Fit Score ${score}`;
}

export const spokenStars = (stars) =>
  stars === null
    ? 'not rated'
    : `${starsText(stars)} ${stars === 1 ? 'star' : 'stars'}`;

/** "Academics 10, Dining 5", heaviest first. */
export const weightsText = (counted) =>
  [...counted]
    .sort((a, b) => b.weight - a.weight)
    .map(({ category, weight }) => `${categoryLabel(category)} ${weight}`)
    .join(', ');
