import Papa from 'papaparse';
import { INTEREST_BY_ID } from '../interest.js';
import { scoreRange } from './fitScore.js';
import { isScored } from './rank.js';
import { averageStars } from './tally.js';
import { categoryLabel, coverageText, weightsText } from './wording.js';

// Papa's own pattern misses a formula that runs over several lines.
const STARTS_A_FORMULA = /^\s*[=+\-@]|^[\t\r]/;
// Without it, Excel reads "Mayagüez" in the computer's legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';

/** The ranking as a message. It leaves out prices, which hint at family income. */
export function rankingAsText({ rows, counted }) {
  const scored = rows.filter(isScored).map((row) => {
    const remarks = [
      row.tied && 'tied',
      row.ratedCount < counted.length && coverageText(row, counted),
    ]
      .filter(Boolean)
      .join(', ');
    return `${row.place}. ${row.college.name}: ${row.score}${remarks && ` (${remarks})`}`;
  });
  const unrated = rows
    .filter((row) => !isScored(row))
    .map(({ college }) => college.name);

  return [
    ['College ranking by Fit Score (out of 100)', ...scored].join('\n'),
    unrated.length > 0 && `Not rated yet: ${unrated.join('; ')}`,
    `Weights: ${weightsText(counted)}`,
  ]
    .filter(Boolean)
    .join('\n\n');
}

/** The ranking as a spreadsheet, with the stars and weights that make each score. */
export function rankingAsCsv({ rows, counted }, priceOf) {
  const fields = [
    'Place',
    'College',
    'Fit Score',
    'Lowest possible',
    'Highest possible',
    'Interest',
    'Price per year',
    'Kind of price',
    ...counted.map(
      ({ category, weight }) => `${categoryLabel(category)} (weight ${weight})`
    ),
  ];
  const data = rows.map((row) => {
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
      ...counted.map(({ category }) => {
        const stars = averageStars(college, category);
        return stars && Number(stars.toFixed(4));
      }),
    ];
  });
  return (
    BYTE_ORDER_MARK +
    Papa.unparse({ fields, data }, { escapeFormulae: STARTS_A_FORMULA })
  );
}
