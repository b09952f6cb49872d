import { z } from 'zod';
import { CIP_START, isMajorId } from '../majors/majors.js';
import { FILTERS, TUITION_RATES } from '../search/filters.js';
import { SORTS } from '../search/sorts.js';
import { MAX_QUERY_LENGTH } from '../search/words.js';
import { SPORTS, TEAMS } from '../sports.js';
import { readZip } from '../zips/zips.js';
import { oneOf, text, wholeNumber } from './fields.js';

const DEFAULT_PAGE_SIZE = 25;
const MAX_PAGE_SIZE = 200;
// Half the way round the earth.
const MAX_MILES = 12_500;

const ids = (options) => options.map(({ id }) => id);

/** A parameter of a query string, where an empty value means none. */
const parameter = (parse, schema) =>
  z
    .preprocess((value) => {
      const typed = String(value ?? '').trim();
      return typed === '' ? undefined : parse(typed);
    }, schema.optional())
    .optional();

/** Takes `state=CA,OR` and `state=CA&state=OR` alike, in any case. */
function someOf(name, options) {
  const known = ids(options);
  const parse = (typed) =>
    typed
      .split(/[\s,]+/)
      .filter(Boolean)
      .map(
        (one) =>
          known.find((id) => id.toLowerCase() === one.toLowerCase()) ?? one
      );
  return parameter(parse, z.array(oneOf(name, known)));
}

const BOOLEANS = new Map([
  ['true', true],
  ['1', true],
  ['false', false],
  ['0', false],
]);
const yesOrNo = (name) =>
  parameter(
    (typed) => BOOLEANS.get(typed.toLowerCase()) ?? typed,
    z.boolean({ error: `${name} must be true or false.` })
  );

function bound(name, { unit }) {
  const error =
    unit === 'rate'
      ? `${name} must be a fraction from 0 to 1.`
      : `${name} must be a number.`;
  const number = z.number({ error });
  return parameter(
    Number,
    unit === 'rate' ? number.min(0, error).max(1, error) : number
  );
}

const lowerCase = (typed) => typed.toLowerCase();

const major = z
  .string()
  .refine(
    (typed) => CIP_START.test(typed) || isMajorId(typed),
    'major must be the start of a CIP code, such as 51.38, or a name such as nursing or computer-science.'
  );

const zip = z.string().superRefine((typed, context) => {
  const { error } = readZip(typed);
  if (error)
    context.addIssue({
      code: 'custom',
      message: `zip must be a ZIP code that we know. ${error}`,
    });
});

const MILES_ERROR = `miles must be a number above 0, and at most ${MAX_MILES}.`;
const miles = z
  .number(MILES_ERROR)
  .positive(MILES_ERROR)
  .max(MAX_MILES, MILES_ERROR);

const QUESTIONS = {
  major: { major: parameter(lowerCase, major) },
  sport: {
    sport: parameter(lowerCase, oneOf('sport', ids(SPORTS))),
    team: parameter(lowerCase, oneOf('team', TEAMS)),
  },
  miles: { zip: parameter(String, zip), miles: parameter(Number, miles) },
};

function parametersOf(filter) {
  const { kind, id, minKey, maxKey } = filter;
  if (kind === 'question') return Object.entries(QUESTIONS[id]);
  if (kind === 'choice') return [[id, someOf(id, filter.options)]];
  if (kind === 'flag') return [[id, yesOrNo(id)]];
  return [minKey, maxKey].map((key) => [key, bound(key, filter)]);
}

/** The query string of GET /colleges. */
export const collegesQuery = z
  .object({
    q: text('A search', { max: MAX_QUERY_LENGTH }).optional(),
    ...Object.fromEntries(FILTERS.flatMap(parametersOf)),
    tuitionRate: parameter(String, oneOf('tuitionRate', ids(TUITION_RATES))),
    includeUnreported: yesOrNo('includeUnreported'),
    sort: parameter(String, oneOf('sort', ids(SORTS))),
    page: parameter(Number, wholeNumber('page', 1, 100_000)),
    pageSize: parameter(Number, wholeNumber('pageSize', 1, MAX_PAGE_SIZE)),
  })
  .refine(
    ({ miles, zip }) => !miles || zip,
    'miles must come with a zip to measure from.'
  )
  .refine(
    ({ sort, zip }) => sort !== 'nearest' || zip,
    'sort=nearest must come with a zip to measure from.'
  )
  .refine(({ team, sport }) => !team || sport, 'team must come with a sport.');

/** A parsed collegesQuery as the argument of a finder's `find`. Pages start at 1. */
export function toFindRequest({
  q,
  sort,
  zip,
  page = 1,
  pageSize = DEFAULT_PAGE_SIZE,
  ...filters
}) {
  const isCipStart = CIP_START.test(filters.major);
  return {
    q,
    filters: { ...filters, isCipStart },
    sort,
    aboutMe: { zip },
    offset: (page - 1) * pageSize,
    limit: pageSize,
  };
}
