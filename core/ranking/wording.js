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

const edgesInWords = (edges) =>
  listInWords(
    edges
      .slice(0, REASONS_NAMED)
      .map(
        ({ category, points }) =>
          `${categoryLabel(category)} (+${Math.abs(points)})`
      )
  );

/** Why the first is first, from `judgeFirstPlace`. */
export function leadText({ leader, runnerUp, gap, edges }) {
  const [first, second] = [leader.college.name, runnerUp.college.name];
  const ahead = edges.filter(({ points }) => points > 0);
  const behind = edges.filter(({ points }) => points < 0).reverse();
  if (gap > 0) {
    const mostly = ahead.length > REASONS_NAMED ? 'mostly ' : '';
    return `${first} leads ${second} by ${countOf(gap, 'point')}, ${mostly}on ${edgesInWords(ahead)}.`;
  }
  const tie = `${first} and ${second} both score ${leader.score}.`;
  return ahead.length === 0
    ? tie
    : `${tie} The first wins on ${edgesInWords(ahead)}, the second on ${edgesInWords(behind)}.`;
}

/** What could, or could not, change first place. */
export function firmnessText({ verdict, swap, unsettled }) {
  if (swap) {
    return `${changeText(swap)} and ${swap.rival.college.name} moves ahead.`;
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
    ? 'You marked this Like, and it fits you best. Worth a second look?'
    : `You love this one, and it ranks ${ordinal(row.place)}. Your weights may be missing what you love about it.`;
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
