import {
  admissions,
  athletics,
  directory,
  housing,
  offerings,
  prices,
  scorecard,
} from './sources.js';
import { fallOf, schoolYear } from './years.js';

const SAME_PRICES_SHARE = 0.95;

// Scorecard carries these figures over from older years, and its file doesn't say which.
const CARRIED_OVER = {
  2023: {
    earnings: { year: '2020–21, in 2022 dollars' },
    debt: { year: '2020–21' },
    firstGeneration: {
      year: '2015–17',
      source: 'College Scorecard, through Truewise (CC BY 4.0)',
    },
  },
};

const scorecardTuition = scorecard.number('TUITIONFEE_IN');
const ipedsTuition = prices.number('CHG1AY3');

/** The Scorecard file states no year, but repeats one year's IPEDS prices. */
export function scorecardYear(colleges, pricesYear) {
  const pairs = colleges
    .map((rows) => [scorecardTuition(rows), ipedsTuition(rows)])
    .filter((pair) => !pair.includes(null));
  const same = pairs.filter(([a, b]) => a === b).length;
  return same > pairs.length * SAME_PRICES_SHARE ? pricesYear : null;
}

/** The source and year of each group of figures. */
export function describeSources(years) {
  const from = (source, describe) => ({
    source: source.title,
    year: describe(years[source.id]),
  });
  const release = from(
    scorecard,
    (year) => year && `${schoolYear(year)} release`
  );
  const carriedOver = (group) => ({
    source: scorecard.title,
    year: null,
    ...CARRIED_OVER[years.scorecard]?.[group],
  });

  return {
    directory: from(directory, schoolYear),
    admissions: from(scorecard, fallOf),
    applicants: from(admissions, fallOf),
    prices: from(years.prices ? prices : scorecard, schoolYear),
    netPrice: from(scorecard, (year) => schoolYear(year && year - 1)),
    housing: from(housing, schoolYear),
    aid: release,
    debt: carriedOver('debt'),
    graduation: release,
    earnings: carriedOver('earnings'),
    students: from(scorecard, fallOf),
    firstGeneration: carriedOver('firstGeneration'),
    athletics: from(athletics, schoolYear),
    offerings: from(offerings, schoolYear),
    academics: release,
    scorecard: release,
  };
}
