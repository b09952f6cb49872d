import { isFourYear } from '../catalogue/college.js';
import { FILTER_BY_ID } from './filters.js';
import { hasMainField } from './searchKey.js';

// Ids of fields of study.
const [COMPUTING, ENGINEERING, ARTS, HEALTH, BUSINESS] = [
  '11',
  '14',
  '50',
  '51',
  '52',
];
const ARCHITECTURE = '04';
const TRADES = ['46', '47', '48', '49'];
const ENGLISH_SOCIAL_SCIENCE_HISTORY = ['23', '45', '54'];

const MAIN_FIELD_SHARE = 0.05;
const LARGEST_LIBERAL_ARTS = 3500;

const isTwoYear = ({ level }) => level === 'two_year';
const isPublic = ({ type }) => type === 'public';

/** The fields that can be searched for in which a college gives many of its degrees. */
export function mainFieldsOf(college) {
  if (!isFourYear(college) && !isTwoYear(college)) return [];
  return (college.academics?.fieldShares ?? [])
    .filter(({ share }) => share >= MAIN_FIELD_SHARE)
    .map(({ id }) => id)
    .filter((id) =>
      [COMPUTING, ENGINEERING, ARTS, HEALTH, BUSINESS].includes(id)
    );
}

const strongIn = (field) => (college) => hasMainField(college.search, field);
const sized = (band) => (college) =>
  isFourYear(college) && FILTER_BY_ID.size.read(college) === band;
const byNameOnly = () => false;

// A branch campus has no level.
const isCommunityCollege = (college) =>
  (isTwoYear(college) && isPublic(college)) ||
  college.name.includes('Community College');

const teachesTrades = (college) =>
  !isFourYear(college) && TRADES.some((id) => college.fields.includes(id));

const isLiberalArts = (college) =>
  isFourYear(college) &&
  college.size <= LARGEST_LIBERAL_ARTS &&
  ENGLISH_SOCIAL_SCIENCE_HISTORY.every((id) => college.fields.includes(id));

/**
 * `typed` is a pattern for what people call a kind of college. A college is of
 * that kind if it passes `test`, or if its name has a word that matches `named`.
 */
const kind = (typed, test, named) => ({
  typed,
  test,
  named: named && new RegExp(`\\b(${named})\\b`, 'i'),
});

const KINDS = [
  kind('community|junior|cc', isCommunityCollege),
  kind('(two|2) year', isTwoYear),
  kind('(four|4) year', isFourYear),
  kind(
    'trade|vocational|technical|tech(?= school)',
    teachesTrades,
    'trades?|vocational|technical|welding'
  ),
  kind('liberal arts', isLiberalArts),
  kind('public|state(?= schools)', isPublic),
  kind('private', ({ type }) => type === 'private_nonprofit'),
  kind('small', sized('small')),
  kind('large|big', sized('large')),
  kind('hbcus?|historically black', ({ hbcu }) => hbcu),
  kind('hsis?|hispanic serving', ({ hsi }) => hsi),
  kind('(all )?(womens|girls)', ({ womens }) => womens),
  kind('test optional', ({ testPolicy }) => testPolicy === 'optional'),
  // The catalogue knows families of programs, so nursing is all of health.
  kind('nursing|health', strongIn(HEALTH), 'nursing'),
  kind('engineering', strongIn(ENGINEERING), 'engineering'),
  kind('computer science', strongIn(COMPUTING)),
  kind('business', strongIn(BUSINESS)),
  kind('art|design', strongIn(ARTS), 'art|the arts|(fine|visual) arts'),
  kind(
    'architecture',
    ({ fields }) => fields.includes(ARCHITECTURE),
    'architectur\\w+'
  ),
  // No field tells these apart: cooking is in one family with beauty.
  kind('music', byNameOnly, 'music'),
  kind('culinary|cooking', byNameOnly, 'culinary'),
  kind(
    'beauty|cosmetology',
    byNameOnly,
    'beauty|cosmetology|salon|hair|esthetics|aveda|paul mitchell'
  ),
  kind('barber', byNameOnly, 'barbers?|barbering'),
  kind('bible', byNameOnly, 'bible|biblical'),
];

const NOUN = '( (college|university|schools?|programs?))?';
const patternFor = (typed) => new RegExp(` (${typed})${NOUN}(?= )`);
const PATTERNS = KINDS.map(({ typed }) => patternFor(typed));
const ANY_KIND = patternFor(KINDS.map(({ typed }) => typed).join('|'));
const PADDING = / (best|good|top|around)(?= )/g;

/** The kinds of college that a query asks for, and its other words. */
export function splitKinds(words) {
  let rest = ` ${words.join(' ')} `;
  if (!ANY_KIND.test(rest)) return { kinds: [], rest: words };
  const kinds = KINDS.filter((_, at) => {
    const before = rest;
    rest = rest.replace(PATTERNS[at], '');
    return rest !== before;
  });
  return { kinds, rest: rest.replace(PADDING, '').split(' ').filter(Boolean) };
}
