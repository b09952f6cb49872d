// A Scorecard file mixes years and states none of them, so each release is listed here.
import { stampInName } from './files/names.js';
import { prices, scorecard } from './sources.js';
import { schoolYear } from './years.js';

/** The year in which each group's school year, fall or entering class began. */
const yearsOfAnnualFile = (year) => ({
  prices: year,
  netPrice: year - 1,
  admissions: year,
  students: year,
  // Surveyed in odd years.
  age: year % 2 ? year : year - 1,
  aid: year - 1,
  degrees: year - 1,
  graduation: year - 6,
  retention: year - 1,
});

const OUTCOMES_OF_2021 = {
  earnings: '2020–21, in 2022 dollars',
  debt: '2020–21',
  firstGeneration: '2015–17',
};

const FALL_2026 = {
  prices: 2025,
  netPrice: 2024,
  admissions: 2024,
  students: 2024,
  age: 2023,
  aid: 2024,
  graduation: 2019,
  retention: 2023,
  earnings: '2022–23, in 2024 dollars',
  debt: 'fiscal 2024 and 2025',
  firstGeneration: '2015–17',
};

/** By the stamp in the file's name, MMDDYYYY. A group left out shows that date. */
const STAMPED = {
  '06102026': {
    ...yearsOfAnnualFile(2024),
    ...OUTCOMES_OF_2021,
    // Its shares of degrees don't match the 2023–24 completions.
    degrees: null,
  },
  10152026: FALL_2026,
  11022026: FALL_2026,
};

const TRUEWISE = 'through Truewise (CC BY 4.0)';

/** What a file with no stamp carries over from older years, by the year of its prices. */
const CARRIED_OVER = {
  2023: {
    ...OUTCOMES_OF_2021,
    firstGenerationCredit: TRUEWISE,
  },
};

const SAME_PRICES_SHARE = 0.9;
const scorecardTuition = scorecard.number('TUITIONFEE_IN');
// AY3 is the file's own year, and AY0 three years before.
const IPEDS_TUITIONS = [3, 2, 1, 0].map((step) =>
  prices.number(`CHG1AY${step}`)
);

/** The year of the IPEDS prices that a Scorecard file repeats, or null. */
function yearOfSamePrices(joined, pricesYear) {
  const yearsBack = IPEDS_TUITIONS.findIndex((ipedsTuition) => {
    const pairs = joined
      .map((rows) => [scorecardTuition(rows), ipedsTuition(rows)])
      .filter((pair) => !pair.includes(null));
    const same = pairs.filter(([a, b]) => a === b).length;
    return same > pairs.length * SAME_PRICES_SHARE;
  });
  return pricesYear && yearsBack >= 0 ? pricesYear - yearsBack : null;
}

const longDate = (date) =>
  new Date(date).toLocaleDateString('en-US', {
    dateStyle: 'long',
    timeZone: 'UTC',
  });

/**
 * `{label, isKnown, years}` of the Scorecard file. Its name decides, and only a
 * file whose name tells nothing is placed by its prices.
 */
export function identifyRelease(tables, joined) {
  const { name = '', year: namedYear } = tables.scorecard;
  const stamped = stampInName(name);
  if (stamped) {
    const years = STAMPED[stamped.stamp];
    const label = `${longDate(stamped.date)} release`;
    return { label, isKnown: Boolean(years), years: years ?? {} };
  }
  const year = namedYear ?? yearOfSamePrices(joined, tables.prices?.year);
  if (!year) return { label: null, isKnown: false, years: {} };
  return {
    label: `${schoolYear(year)} release`,
    isKnown: true,
    years: { ...yearsOfAnnualFile(year), ...CARRIED_OVER[year] },
  };
}

const FIELD_YEARS = {
  '06102026': {
    earnings: '2017–19 graduates in 2022–23, in 2024 dollars',
  },
};

// Truewise's extract of the June 2026 release, which the app was developed on.
const TRUEWISE_EXTRACT = /(^|\/)scorecard-field-of-study\./;

/** `{label, years, credit}` of the field-of-study file, which states no year either. */
export function identifyFieldRelease({ name = '' } = {}) {
  const isExtract = TRUEWISE_EXTRACT.test(name);
  const stamped = stampInName(isExtract ? '_06102026' : name);
  return {
    label: stamped && `${longDate(stamped.date)} release`,
    years: FIELD_YEARS[stamped?.stamp] ?? {},
    credit: isExtract ? TRUEWISE : null,
  };
}
