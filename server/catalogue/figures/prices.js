import { INCOME_BRACKETS } from '../../../core/catalogue/college.js';
import { parseWebAddress } from '../cells.js';
import {
  housing,
  prices,
  programLiving as programLivingFile,
  scorecard,
} from '../sources.js';
import { schoolYear } from '../years.js';
import {
  derived,
  either,
  firstOf,
  group,
  ifReported,
  isScorecardNewer,
  nothing,
} from './readers.js';

const ipedsInDistrict = prices.number('CHG1AY3');
const ipedsInState = prices.number('CHG2AY3');
const ipedsFoodAtHome = prices.number('CHG10AY3');
const scorecardTuition = scorecard.number('TUITIONFEE_IN');
const areIpedsPricesOutdated = isScorecardNewer('prices', prices);

/**
 * A college's prices all come from one file, so that no sum mixes years. That is
 * the newer, unless the college has an in-district price: Scorecard gives only that
 * one, and calls it in-state.
 */
function usesIpeds(rows) {
  if (ipedsInState(rows) === null) return false;
  return (
    !areIpedsPricesOutdated(rows) ||
    scorecardTuition(rows) === null ||
    ipedsInDistrict(rows) !== ipedsInState(rows)
  );
}

const price = (ipedsColumn, scorecardColumn) =>
  either(
    usesIpeds,
    prices.number(ipedsColumn),
    scorecard.number(scorecardColumn)
  );

export const tuitionIn = price('CHG2AY3', 'TUITIONFEE_IN');
export const tuitionOut = price('CHG3AY3', 'TUITIONFEE_OUT');

// An academy that charges nothing says so among its housing figures, and gives no price.
const chargeForLivingIn = firstOf(
  housing.number('RMBRDAMT'),
  derived(
    [housing.number('ROOMAMT'), housing.number('BOARDAMT')],
    (room, board) => room + board
  )
);
export const roomBoard = firstOf(price('CHG5AY3', 'ROOMBOARD_ON'), (rows) =>
  chargeForLivingIn(rows) === 0 ? 0 : null
);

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

const ipedsYear = ({ years }) => schoolYear(years.prices);
const year = either(usesIpeds, ipedsYear, ({ release }) =>
  schoolYear(release.years.prices ?? null)
);

const latestPoint = group({ year, inState: tuitionIn, outOfState: tuitionOut });

/** Ends at the tuition that the college is shown with. */
function trend(rows) {
  const isNewer = !usesIpeds(rows) && areIpedsPricesOutdated(rows);
  return [...TREND, ...(isNewer ? [latestPoint] : [])]
    .map((read) => read(rows))
    .filter(({ inState }) => inState !== null);
}

// Scorecard has no price for food at home, which the official total includes.
const earlierWithFamily = either(
  (rows) =>
    !usesIpeds(rows) &&
    ipedsInState(rows) !== null &&
    ipedsFoodAtHome(rows) !== null,
  group({
    tuitionIn: ipedsInState,
    tuitionOut: prices.number('CHG3AY3'),
    costs: group({
      year: ipedsYear,
      tuitionInDistrict: ipedsInDistrict,
      books: prices.number('CHG4AY3'),
      roomBoardWithFamily: ipedsFoodAtHome,
      otherWithFamily: prices.number('CHG9AY3'),
    }),
  }),
  nothing
);

const programRoomBoard = programLivingFile.number('CHG5PY3');
const programRoomBoardOffCampus = programLivingFile.number('CHG7PY3');
const programLiving = either(
  (rows) =>
    (programRoomBoard(rows) ?? programRoomBoardOffCampus(rows)) !== null,
  group({
    months: programLivingFile.number('MTHCMP1'),
    roomBoard: programRoomBoard,
    roomBoardOffCampus: programRoomBoardOffCampus,
  }),
  nothing
);

export const programPrice = scorecard.number('CIPTFBS1');

export const costs = group({
  year,
  source: (rows) => (usesIpeds(rows) ? 'prices' : 'scorecardPrices'),
  tuitionInDistrict,
  books,
  otherOnCampus,
  roomBoardOffCampus,
  otherOffCampus,
  otherWithFamily: price('CHG9AY3', 'OTHEREXPENSE_FAM'),
  roomBoardWithFamily: either(usesIpeds, ipedsFoodAtHome, nothing),
  earlierWithFamily,
  trend,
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
      price: programPrice,
    })
  ),
  programLiving,
});
