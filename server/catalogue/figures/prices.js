import { INCOME_BRACKETS } from '../../../core/catalogue/college.js';
import { parseWebAddress } from '../cells.js';
import { prices, scorecard } from '../sources.js';
import { schoolYear } from '../years.js';
import { derived, firstOf, group, ifReported } from './readers.js';

const ipedsInState = prices.number('CHG2AY3');
const hasIpedsPrices = (rows) => ipedsInState(rows) !== null;

/** A college's prices all come from one file, so that no sum mixes years. */
function price(ipedsColumn, scorecardColumn) {
  const fromIpeds = prices.number(ipedsColumn);
  const fromScorecard = scorecard.number(scorecardColumn);
  return (rows) => (hasIpedsPrices(rows) ? fromIpeds : fromScorecard)(rows);
}

// Scorecard's "in-state" tuition is really the in-district price.
export const tuitionIn = price('CHG2AY3', 'TUITIONFEE_IN');
export const tuitionOut = price('CHG3AY3', 'TUITIONFEE_OUT');
export const roomBoard = price('CHG5AY3', 'ROOMBOARD_ON');

const tuitionInDistrict = price('CHG1AY3', 'TUITIONFEE_IN');
const lessInDistrict = derived(
  [tuitionIn, tuitionInDistrict],
  (inState, inDistrict) => Math.max(0, inState - inDistrict)
);
export const districtDiscount = (rows) => lessInDistrict(rows) ?? 0;

const books = price('CHG4AY3', 'BOOKSUPPLY');
const otherOnCampus = price('CHG6AY3', 'OTHEREXPENSE_ON');
const roomBoardOffCampus = price('CHG7AY3', 'ROOMBOARD_OFF');
const otherOffCampus = price('CHG8AY3', 'OTHEREXPENSE_OFF');

const outOfStateYear = (...living) =>
  derived([tuitionOut, books, ...living], (...parts) =>
    parts.reduce((sum, part) => sum + part)
  );
export const stickerOut = firstOf(
  outOfStateYear(roomBoard, otherOnCampus),
  outOfStateYear(roomBoardOffCampus, otherOffCampus)
);

const afterAid = (stem) =>
  firstOf(scorecard.number(`${stem}_PUB`), scorecard.number(`${stem}_PRIV`));

export const netPrice = afterAid('NPT4');
export const netPriceByIncome = group(
  Object.fromEntries(
    INCOME_BRACKETS.map((bracket, index) => [
      bracket,
      afterAid(`NPT4${index + 1}`),
    ])
  )
);

// AY3 is the file's own year, and AY0 three years before.
const TREND = [
  '3 years before',
  '2 years before',
  '1 year before',
  'Latest',
].map((undated, step) =>
  group({
    year: ({ years }) =>
      years.prices ? schoolYear(years.prices - 3 + step) : undated,
    inState: prices.number(`CHG2AY${step}`),
    outOfState: prices.number(`CHG3AY${step}`),
  })
);

export const costs = group({
  year: (rows) =>
    schoolYear(hasIpedsPrices(rows) ? rows.years.prices : rows.years.scorecard),
  source: (rows) => (hasIpedsPrices(rows) ? 'prices' : 'scorecard'),
  tuitionInDistrict,
  books,
  otherOnCampus,
  roomBoardOffCampus,
  otherOffCampus,
  otherWithFamily: price('CHG9AY3', 'OTHEREXPENSE_FAM'),
  trend: (rows) =>
    TREND.map((read) => read(rows)).filter(({ inState }) => inState !== null),
  attendance: firstOf(
    scorecard.number('COSTT4_A'),
    scorecard.number('COSTT4_P')
  ),
  calculatorUrl: scorecard.column('NPCURL', parseWebAddress),
  program: ifReported(
    group({
      name: scorecard.text('CIPTITLE1'),
      months: scorecard.number('MTHCMP1'),
      tuition: scorecard.number('TUITIONFEE_PROG'),
      price: scorecard.number('CIPTFBS1'),
    })
  ),
});
