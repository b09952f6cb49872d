import { dealBreakersText } from '../visits/dealBreakers.js';
import { countOf } from '../words.js';
import { isPartlyRated } from './fitScore.js';
import { PRICE } from './order.js';
import { scoreInTenths } from './tenths.js';

export const labelIn = (weights, category) =>
  weights.find((entry) => entry.category === category).label;

export function ordinal(number) {
  const isTeen = Math.floor((number % 100) / 10) === 1;
  return `${number}${(!isTeen && ['th', 'st', 'nd', 'rd'][number % 10]) || 'th'}`;
}

/** 4, 4.5 or 3.67. */
export const starsText = (stars) => String(Math.round(stars * 100) / 100);

export const pointsText = (tenths) => (tenths / 10).toFixed(1);

export const spokenPoints = (tenths) => countOf(tenths / 10, 'point');

export const placeText = ({ place, tied }) =>
  `${tied ? 'Tied for ' : ''}${ordinal(place)}`;

export const coverageText = ({ ratedCount }, counted) =>
  `${ratedCount} of ${counted.length} rated`;

export const changeText = ({ label, from, to }) =>
  `${to > from ? 'Raise' : 'Lower'} ${label} from ${from} to ${to}`;

export const unroundedText = (row) => pointsText(scoreInTenths(row));

export const orderText = (order, weights) =>
  order === PRICE
    ? 'Lowest price'
    : `Best ${order ? labelIn(weights, order) : 'fit'}`;

/** What the colleges that an order can't place have in common. */
export function unplacedText(order, weights) {
  if (order === PRICE) return 'No price for a whole year';
  return order
    ? `No ${labelIn(weights, order)} rating yet`
    : 'No Fit Score yet';
}

export function mismatchText({ kind, row }) {
  return kind === 'likeRanksFirst'
    ? `Only a Like, yet it ${row.tied ? 'ties for' : 'ranks'} first. Look again?`
    : `You love it, yet it ranks ${ordinal(row.place)}. Your weights may be missing what you saw in it.`;
}

/** "2nd of 6", or null for a college with no place or no rival. */
export const standingText = ({ place, tied, scoredCount }) =>
  place && scoredCount > 1
    ? `${placeText({ place, tied })} of ${scoredCount}`
    : null;

function spokenScore({ needsWeights, score }) {
  if (needsWeights) return 'Fit Score: set weights';
  return score === null ? 'No Fit Score yet' : `Fit Score ${score}`;
}

/** A row's score, how much of it is rated if not all is, and any deal-breaker. The row may be missing. */
export function spokenFit(row, counted) {
  const score = spokenScore({
    needsWeights: counted.length === 0,
    score: row?.score ?? null,
  });
  const dealBreakers = row && dealBreakersText(row.college.dealBreakers);
  return [
    score,
    isPartlyRated(row, counted) && coverageText(row, counted),
    dealBreakers && `has ${dealBreakers}`,
  ]
    .filter(Boolean)
    .join(', ');
}

export const spokenStars = (stars) =>
  stars === null
    ? 'not rated'
    : `${starsText(stars)} ${stars === 1 ? 'star' : 'stars'}`;

/** "Academics 10, Dining 5", heaviest first. Past `most` of them, "and 3 more". */
export function weightsText(counted, most = counted.length) {
  const named = [...counted]
    .sort((a, b) => b.weight - a.weight)
    .slice(0, most)
    .map(({ label, weight }) => `${label} ${weight}`)
    .join(', ');
  const rest = counted.length - most;
  return rest > 0 ? `${named} and ${rest} more` : named;
}
