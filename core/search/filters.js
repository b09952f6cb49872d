import { FIELDS_OF_STUDY } from '../catalogue/fieldsOfStudy.js';
import { restsOnFew } from '../profile/fewPeople.js';
import { US_STATES } from '../usStates.js';

const options = (labels) =>
  Object.entries(labels).map(([id, label]) => ({ id, label }));

/** A graduate school's 0 undergraduates don't make it a small college. */
export const sizeOf = ({ size }) => size || null;

function sizeBand(college) {
  const size = sizeOf(college);
  if (size === null) return null;
  if (size < 2000) return 'small';
  return size <= 15000 ? 'medium' : 'large';
}

/** Which of a college's two tuitions the filter and the sort look at. */
export const TUITION_RATES = options({
  in_state: 'In-state',
  out_of_state: 'Out-of-state',
});

export const tuitionOf = (college, { tuitionRate }) =>
  tuitionRate === 'out_of_state' ? college.tuitionOut : college.tuitionIn;

export const acceptanceOf = (college) =>
  college.acceptanceRate ?? (college.openAdmission ? 1 : null);

export const priceOf = (college, { priceFor }) =>
  priceFor ? priceFor(college) : college.netPrice;

const choice = (id, label, choices, read = (college) => college[id]) => ({
  kind: 'choice',
  id,
  label,
  options: choices,
  read,
});
const flag = (id, label) => ({
  kind: 'flag',
  id,
  label,
  read: (college) => college[id],
});
const range = (id, label, scale, read) => ({
  kind: 'range',
  id,
  label,
  ...scale,
  read,
  minKey: `${id}Min`,
  maxKey: `${id}Max`,
});

const DOLLARS = { unit: 'dollars' };
const RATE = { unit: 'rate', lowest: 0, highest: 1 };

/**
 * Every filter. The sheet, the chips and the API's query are all built from
 * this list. In a `filters` object a choice is an array of option ids, a flag
 * is a boolean, and a range is two numbers, such as `satMin` and `satMax`.
 */
export const FILTERS = [
  choice('state', 'State', US_STATES),
  choice(
    'level',
    'Level',
    options({
      four_year: 'Four-year',
      two_year: 'Two-year',
      certificate: 'Certificate',
      graduate: 'Graduate only',
    })
  ),
  choice(
    'type',
    'Type',
    options({
      public: 'Public',
      private_nonprofit: 'Private nonprofit',
      private_forprofit: 'For-profit',
    })
  ),
  choice(
    'size',
    'Size',
    options({
      small: 'Small (under 2,000)',
      medium: 'Medium (2,000–15,000)',
      large: 'Large (over 15,000)',
    }),
    sizeBand
  ),
  choice(
    'setting',
    'Setting',
    options({ city: 'City', suburb: 'Suburb', town: 'Town', rural: 'Rural' })
  ),
  choice('field', 'Field of study', FIELDS_OF_STUDY, ({ fields }) =>
    fields?.length ? fields : null
  ),
  range('netPrice', 'Net price', DOLLARS, priceOf),
  range('tuition', 'Tuition', DOLLARS, tuitionOf),
  range('acceptanceRate', 'Acceptance rate', RATE, acceptanceOf),
  choice(
    'testPolicy',
    'Test policy',
    options({
      required: 'Tests required',
      optional: 'Test-optional',
      blind: 'Test-blind',
    })
  ),
  range(
    'sat',
    'SAT',
    { unit: 'score', lowest: 400, highest: 1600 },
    (college) => college.satMid
  ),
  range(
    'act',
    'ACT',
    { unit: 'score', lowest: 1, highest: 36 },
    (college) => college.actMid
  ),
  range('gradRate', 'Graduation rate', RATE, (college) => college.gradRate),
  flag('hbcu', 'Historically Black (HBCU)'),
  flag('hsi', 'Hispanic-serving (HSI)'),
  flag('womens', 'Women’s college'),
];

export const FILTER_BY_ID = Object.fromEntries(
  FILTERS.map((filter) => [filter.id, filter])
);

/** The test that a filter's setting puts to a value, or null if it isn't set. */
function testFor(filter, filters) {
  if (filter.kind === 'range') {
    const min = filters[filter.minKey] ?? -Infinity;
    const max = filters[filter.maxKey] ?? Infinity;
    if (min === -Infinity && max === Infinity) return null;
    return (value) => value >= min && value <= max;
  }
  const wanted = filters[filter.id] ?? null;
  if (filter.kind === 'flag')
    return wanted === null ? null : (value) => value === wanted;
  if (!wanted?.length) return null;
  return (value) =>
    Array.isArray(value)
      ? value.some((one) => wanted.includes(one))
      : wanted.includes(value);
}

const isReportedBy = (colleges, filter, view) =>
  colleges.some((college) => (filter.read(college, view) ?? null) !== null);

/** The filters in force whose figure no open college has, as when a release drops it. */
export function filtersWithoutData(colleges, filters, view) {
  const open = colleges.filter(({ closed }) => !closed);
  return FILTERS.filter(
    (filter) => testFor(filter, filters) && !isReportedBy(open, filter, view)
  );
}

/**
 * The colleges that pass, and how many more would but for a figure that they
 * don't report, or that rests on few people. `includeUnreported` lists those too.
 */
export function applyFilters(colleges, filters, view) {
  let items = colleges;
  const silent = new Set();
  for (const filter of FILTERS) {
    const passes = testFor(filter, filters);
    if (!passes) continue;
    // Where others say that they are HBCUs, one that doesn't say so is not one.
    const unsaid =
      filter.kind === 'flag' && isReportedBy(colleges, filter) ? false : null;
    items = items.filter((college) => {
      const value = filter.read(college, view) ?? unsaid;
      if (value !== null && !passes(value)) return false;
      if (value === null || restsOnFew(college, filter.id)) silent.add(college);
      return true;
    });
  }
  if (silent.size === 0) return { items, unreported: 0 };
  const reporting = items.filter((college) => !silent.has(college));
  return {
    items: filters.includeUnreported ? items : reporting,
    unreported: items.length - reporting.length,
  };
}
