import { DIVISIONS, FAITHS } from '../catalogue/affiliations.js';
import { FIELDS_OF_STUDY } from '../catalogue/fieldsOfStudy.js';
import { majorById, majorOfCip } from '../majors/majors.js';
import { givesMajor } from '../majors/offered.js';
import { restsOnFew } from '../profile/fewPeople.js';
import { homeOf } from '../profile/home.js';
import { SIZE_BANDS, sizeBand } from '../sizeBands.js';
import { hasTeam } from '../sports.js';
import { US_STATES } from '../usStates.js';
import { isWithin } from './distance.js';

const options = (labels) =>
  Object.entries(labels).map(([id, label]) => ({ id, label }));

/** A graduate school's 0 undergraduates don't make it a small college. */
export const sizeOf = ({ size }) => size || null;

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

/** `testOf(filters, view)` gives a college's answer: true, false, or null for unknown. */
const question = (id, label, testOf, keys = [id]) => ({
  kind: 'question',
  id,
  label,
  testOf,
  keys,
});

function givesChosenMajor(filters) {
  const major = (filters.isCipStart ? majorOfCip : majorById)(filters.major);
  return major && ((college) => givesMajor(college, major));
}

const hasChosenTeam =
  ({ sport, team = null }) =>
  (college) =>
    hasTeam(college, { sport, team });

// The filter waits while there is no home to measure from.
function isNearHome({ miles }, { aboutMe }) {
  const home = homeOf(aboutMe);
  return home && ((college) => isWithin(miles, home, college));
}

const DOLLARS = { unit: 'dollars' };
const RATE = { unit: 'rate', lowest: 0, highest: 1 };

/**
 * Every filter. The sheet, the chips and the API's query are all built from
 * this list. In a `filters` object a choice is an array of option ids, a flag
 * is a boolean, and a range is two numbers, such as `satMin` and `satMax`. A
 * question is one value: a major's id, a sport's with its `team`, or `miles`.
 */
export const FILTERS = [
  question('major', 'Major', givesChosenMajor),
  question('sport', 'Sport', hasChosenTeam, ['sport', 'team']),
  question('miles', 'Distance', isNearHome),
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
  choice('size', 'Size', SIZE_BANDS, sizeBand),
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
    { unit: 'score', lowest: 400, highest: 1600, figureId: 'satMid' },
    (college) => college.satMid
  ),
  range(
    'act',
    'ACT',
    { unit: 'score', lowest: 1, highest: 36, figureId: 'actMid' },
    (college) => college.actMid
  ),
  range('gradRate', 'Graduation rate', RATE, (college) => college.gradRate),
  choice('division', 'Division', DIVISIONS),
  choice('faith', 'Religious affiliation', FAITHS),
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

const isReportedBy = (colleges, filter) =>
  colleges.some((college) => (filter.read(college) ?? null) !== null);

/** A function from a college to true, false or null, or nothing if the filter isn't set. */
function answerFor(filter, filters, view, colleges) {
  if (filter.kind === 'question')
    return filters[filter.id] !== undefined && filter.testOf(filters, view);
  const passes = testFor(filter, filters);
  if (!passes) return null;
  // Where others say that they are HBCUs, one that doesn't say so is not one.
  const unsaid =
    filter.kind === 'flag' && isReportedBy(colleges, filter) ? false : null;
  return (college) => {
    const value = filter.read(college, view) ?? unsaid;
    return value === null ? null : passes(value);
  };
}

/** The filters in force whose figure no open college has, as when a release drops it. */
export function filtersWithoutData(colleges, filters, view) {
  const open = colleges.filter(({ closed }) => !closed);
  return FILTERS.filter((filter) => {
    const answer = answerFor(filter, filters, view, open);
    return answer && open.every((college) => answer(college) === null);
  });
}

/**
 * The `items` that pass, and how many more would but for a figure that they don't
 * report, or that rests on few people; those that are `unsure` count among these.
 * `includeUnreported` lists them too.
 */
export function applyFilters({ items: colleges, unsure }, filters, view) {
  let items = colleges;
  const silent = new Set(unsure);
  for (const filter of FILTERS) {
    const answer = answerFor(filter, filters, view, colleges);
    if (!answer) continue;
    items = items.filter((college) => {
      const passes = answer(college);
      if (passes === false) return false;
      if (passes === null || restsOnFew(college, filter.figureId ?? filter.id))
        silent.add(college);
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
