import Papa from 'papaparse';
import { formatMoney } from '../format.js';
import { INTEREST_BY_ID } from '../interest.js';
import { mixedPricesText } from '../prices/mixedPrices.js';
import { dealBreakersText } from '../visits/dealBreakers.js';
import { isPartlyRated, scoreRange } from './fitScore.js';
import { categoryOf, PRICE } from './order.js';
import { isScored } from './rank.js';
import { averageStars } from './tally.js';
import {
  labelIn,
  coverageText,
  orderText,
  spokenStars,
  unplacedText,
  weightsText,
} from './wording.js';

// Papa's own pattern misses a formula that runs over several lines.
const STARTS_A_FORMULA = /^\s*[=+\-@]|^[\t\r]/;
// Without it, Excel reads "Mayagüez" in the computer's legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';

const sharedDealBreakers = ({ college }) =>
  college.dealBreakers.filter((note) => !note.private);

function titleOf(order, weights) {
  if (order === PRICE)
    return 'Colleges by price, lowest first, with Fit Scores (out of 100)';
  return order
    ? `Colleges by ${labelIn(weights, order)} stars, with Fit Scores (out of 100)`
    : 'College ranking by Fit Score (out of 100)';
}

/**
 * The `listed` rows as a message, in their `order`. `priceOf(collegeId)` gives
 * a `familyPrice`, or nothing where prices are to be left out.
 */
export function rankingAsText({ listed, counted, weights, order }, priceOf) {
  const category = categoryOf(order);
  const lineOf = (row) => {
    const price = priceOf(row.college.collegeId);
    const remarks = [
      category && spokenStars(averageStars(row.college, category)),
      row.tied && 'tied',
      row.college.isClosed && 'closed',
      isPartlyRated(row, counted) && coverageText(row, counted),
      dealBreakersText(sharedDealBreakers(row)),
      Number.isFinite(price?.amount) &&
        `${price.label}: ${formatMoney(price.amount)} a year`,
    ]
      .filter(Boolean)
      .join(', ');
    return `${row.place}. ${row.college.name}: ${row.score ?? '—'}${remarks && ` (${remarks})`}`;
  };
  const placed = listed.filter(({ place }) => place !== null);
  const rest = listed.slice(placed.length).map(({ college }) => college.name);

  return [
    [titleOf(order, weights), ...placed.map(lineOf)].join('\n'),
    mixedPricesText(
      placed.flatMap(({ college }) => priceOf(college.collegeId) ?? [])
    ),
    rest.length > 0 && `${unplacedText(order, weights)}: ${rest.join('; ')}`,
    `Weights: ${weightsText(counted) || 'none set'}`,
  ]
    .filter(Boolean)
    .join('\n\n');
}

/** The same as a spreadsheet, with the stars and weights that make each score. */
export function rankingAsCsv({ listed, counted, weights, order }, priceOf) {
  const columns = weights.filter(
    (entry) => counted.includes(entry) || entry.category === order
  );
  const hasDealBreakers = listed.some((row) => sharedDealBreakers(row).length);
  const fields = [
    order ? `Place (${orderText(order, weights)})` : 'Place',
    'College',
    'Fit Score',
    'Lowest possible',
    'Highest possible',
    'Interest',
    'Price per year',
    'Kind of price',
    ...columns.map(({ label, weight }) => `${label} (weight ${weight})`),
    ...(hasDealBreakers ? ['Deal-breakers'] : []),
  ];
  const data = listed.map((row) => {
    const { college } = row;
    const price = priceOf(college.collegeId);
    const range = isScored(row) ? scoreRange(row, counted) : {};
    return [
      row.place,
      college.name,
      row.score,
      range.low,
      range.high,
      INTEREST_BY_ID[college.status]?.label,
      price?.amount,
      price?.label,
      ...columns.map(({ category }) => {
        const stars = averageStars(college, category);
        return stars && Number(stars.toFixed(4));
      }),
      ...(hasDealBreakers ? [sharedDealBreakers(row).length] : []),
    ];
  });
  return (
    BYTE_ORDER_MARK +
    Papa.unparse({ fields, data }, { escapeFormulae: STARTS_A_FORMULA })
  );
}
