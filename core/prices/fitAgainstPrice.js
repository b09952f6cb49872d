// Fit Scores set against a year's price. It goes by the scores as shown.
import { formatMoney } from '../format.js';
import { familyPrice, wholeYearPrice } from '../profile/familyPrice.js';
import { isPartlyRated } from '../ranking/fitScore.js';
import { coverageText } from '../ranking/wording.js';
import { countOf } from '../words.js';
import { basisOf, mixOf } from './mixedPrices.js';
import { usualDegree } from './typedPrice.js';

/** A scored row with its `familyPrice`, or null where there is none to pay for a whole year. */
export function withPrice(row, summary, aboutMe) {
  if (!summary || summary.closed) return null;
  if (wholeYearPrice(summary, aboutMe) === null) return null;
  const price = familyPrice(summary, aboutMe);
  const { score } = row;
  return {
    row,
    score,
    price,
    amount: price.amount,
    degree: usualDegree(summary),
  };
}

/** No dearer and no lower in score, and better in at least one. */
const beats = (a, b) =>
  a.amount <= b.amount &&
  a.score >= b.score &&
  (a.amount < b.amount || a.score > b.score);

const hasDealBreaker = ({ row }) => row.college.dealBreakers.length > 0;

/** Of those that beat a college, the most telling: a real option, well rated, at a price of the same kind. */
function bestOver(beaten, choices) {
  const isAlike = ({ price }) => basisOf(price) === basisOf(beaten.price);
  return choices
    .filter((other) => beats(other, beaten))
    .sort(
      (a, b) =>
        hasDealBreaker(a) - hasDealBreaker(b) ||
        b.row.ratedWeight - a.row.ratedWeight ||
        isAlike(b) - isAlike(a) ||
        b.score - a.score ||
        a.amount - b.amount
    )[0];
}

/** A to Z, then A2 to Z2. Numbers would pass for places. */
const letterAt = (index) =>
  String.fromCharCode(65 + (index % 26)) +
  (index < 26 ? '' : Math.floor(index / 26) + 1);

/**
 * Sorts the results of `withPrice` into `{unbeaten, beaten}`, cheapest first. Each
 * gains a `letter`, and the college to read it `against`: the one that beats it,
 * or else the next cheapest of the unbeaten.
 */
export function weighPrices(priced) {
  const choices = [...priced].sort(
    (a, b) => a.amount - b.amount || b.score - a.score
  );
  const unbeaten = [];
  const beaten = [];
  for (const choice of choices) {
    const winner = bestOver(choice, choices);
    const cheaper = unbeaten.filter(({ amount }) => amount < choice.amount);
    if (winner) beaten.push({ ...choice, isBeaten: true, against: winner });
    else unbeaten.push({ ...choice, isBeaten: false, against: cheaper.at(-1) });
  }
  [...unbeaten, ...beaten].forEach((choice, index) => {
    choice.letter = letterAt(index);
  });
  return { unbeaten, beaten };
}

function pointsBought(gain) {
  if (gain === 0) return 'the same score';
  return gain > 0 ? countOf(gain, 'point') : countOf(-gain, 'fewer point');
}

function overDegree(extra, { degree }, other) {
  return degree && degree === other.degree
    ? ` That is ${formatMoney(extra * degree.years)} over ${degree.span.toLowerCase()}.`
    : '';
}

/** Grants could close the gap where just one of two prices is a sticker price. */
function beforeAidText(pair) {
  const stickers = pair.filter(({ price }) => price.kind === 'sticker');
  return (
    stickers.length === 1 &&
    `The price of ${stickers[0].row.college.name} is before any aid.`
  );
}

/** What choosing one over a `cheaper` buys, such as "$9,000 a year more than Kenyon for 4 points." */
export function differenceText(choice, cheaper) {
  const { name } = cheaper.row.college;
  const extra = choice.amount - cheaper.amount;
  const mix = mixOf([choice.price, cheaper.price]);
  const bought = pointsBought(choice.score - cheaper.score);
  return [
    extra === 0
      ? `The same price as ${name} for ${bought}.`
      : `${formatMoney(extra)} a year more than ${name} for ${bought}.${overDegree(extra, choice, cheaper)}`,
    beforeAidText([choice, cheaper]),
    mix && `${mix}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** Why a college may be less of a bargain than its score makes it. */
function cautionText(choice, counted) {
  const { row } = choice;
  const doubts = [
    hasDealBreaker(choice) && 'has a deal-breaker',
    isPartlyRated(row, counted) && `has only ${coverageText(row, counted)}`,
  ].filter(Boolean);
  return doubts.length > 0
    ? ` But ${row.college.name} ${doubts.join(' and ')}.`
    : '';
}

/** The sentence for one of `weighPrices`, under the `counted` weights. */
export function verdictText(choice, counted) {
  const { against } = choice;
  if (!against) return 'No college on the chart costs less.';
  return differenceText(choice, against) + cautionText(against, counted);
}

/** The price with its kind, its loans and its total, and how it stands to the budget. */
export function priceFacts({ price, amount, degree }, budget) {
  const loans = price.typed?.loans;
  return [
    `${formatMoney(amount)}/yr ${price.caption}`,
    degree &&
      amount > 0 &&
      `${formatMoney(amount * degree.years)} over ${degree.years} years`,
    loans > 0 && `${formatMoney(loans)}/yr of it in loans`,
    budget !== null &&
      (amount > budget
        ? `${formatMoney(amount - budget)}/yr over budget`
        : 'within budget'),
  ].filter(Boolean);
}
