import { ascending } from '../order.js';
import { STATE_NAMES } from '../usStates.js';
import { NICKNAMES } from './nicknames.js';
import { foldText } from './normalize.js';
import { FORMER_NAMES, SCHOOLS_WITHIN } from './otherNames.js';
import { packSearchKey } from './searchKey.js';
import { siteWords } from './webAddress.js';
import { nameWords, phrase, queryWords } from './words.js';

const BROWSE_LEVELS = ['four_year', 'two_year', 'graduate', 'certificate'];
const LONGEST_ALIAS = 6;

const initials = (words) => words.map((word) => word[0]).join('');
const withoutMainCampus = (name) => name.replace(/\W+main campus$/i, '');
// A query's last word is read differently: "Wash U" is not yet "wash university".
const asTyped = (text) => [phrase(text), queryWords(text).join(' ')];

/** "Dixie State University" and "Dixie State". */
const withShortForm = (text) => [
  phrase(text),
  phrase(text.replace(/ (University|College)$/, '')),
];

const byName = (lists, formsOf) =>
  Object.entries(lists).map(([name, list]) => [
    foldText(name),
    [...new Set(list.split(', ').flatMap(formsOf))],
  ]);

const NICKNAMES_BY_NAME = new Map(byName(NICKNAMES, asTyped));
const SCHOOLS_BY_NAME = new Map(byName(SCHOOLS_WITHIN, phrase));
const FORMER_BY_NAME = new Map(byName(FORMER_NAMES, phrase));
const FORMER_SHORT_BY_NAME = new Map(byName(FORMER_NAMES, withShortForm));

const listedFor = ({ name }, ...maps) =>
  maps.flatMap((map) => map.get(foldText(name)) ?? []);

/** Where a count lies between 100 and 100,000, from 0 to 1. */
const magnitude = (count) =>
  Math.min(1, Math.max(0, (Math.log10(count || 1) - 2) / 3));

/** How likely a family is to have heard of a college, from 0 to 1. */
function fameOf({ applicants, size, gradRate, acceptanceRate, level }) {
  const reach = magnitude(applicants);
  const standing = ((gradRate ?? 0) + 1 - (acceptanceRate ?? 1)) / 2;
  return (
    0.4 * reach +
    0.25 * magnitude(size) +
    0.25 * standing * Math.sqrt(reach) +
    (level === 'four_year' ? 0.1 : 0)
  );
}

/** "UNC Asheville" and "UNC": a system's initials, with and without the campus. */
function campusForms(name, city) {
  const [system, ...rest] = name.split(/\s*-\s*| at /);
  const words = nameWords(name);
  const cityAt = words.length - nameWords(city).length;
  const endsInCity = words.slice(cityAt).join(' ') === phrase(city);
  const [head, campus] =
    rest.length > 0
      ? [nameWords(system), phrase(rest.join(' '))]
      : [words.slice(0, cityAt), phrase(city)];
  if (head.length < 2 || (rest.length === 0 && !endsInCity)) return [];
  return [`${initials(head)} ${campus}`, initials(head), head.join(' ')];
}

/** "Cal State Chico", "Chico State", "Florida A&M", "Illinois Tech". */
const SHORT_FORMS = [
  [/^california state university (.+)/, 'cal state $1'],
  [/^california state university (.+)/, '$1 state'],
  [/^pennsylvania state university (?:penn state )?(.+)/, 'penn state $1'],
  [/^(.+) agricultural mechanical university$/, '$1 am'],
  [/^(.+) (?:institute technology|technological university)$/, '$1 tech'],
  [/^(.+) community college$/, '$1 cc'],
  [/^state university new york (.+)/, 'suny $1'],
  [/^suny college (.+)/, 'suny $1'],
];

const shortForms = (name) =>
  SHORT_FORMS.filter(([pattern]) => pattern.test(name)).map(([pattern, form]) =>
    name.replace(pattern, form)
  );

function aliasesOf(college, name) {
  const words = nameWords(name);
  const aliases = [
    ...(college.aliases ?? [])
      .map(nameWords)
      .filter((alias) => alias.length <= LONGEST_ALIAS)
      .map((alias) => alias.join(' ')),
    ...listedFor(college, SCHOOLS_BY_NAME, FORMER_SHORT_BY_NAME),
    words.length > 1 && initials(words),
    ...campusForms(name, college.city ?? ''),
    // Left out of the name, yet matched while they are being typed.
    name !== college.name && 'main campus',
    words.includes('saint') && 'st',
    words.includes('mount') && 'mt',
    words.includes('fort') && 'ft',
    ...shortForms(words.join(' ')),
  ];
  return [...new Set(aliases)].filter(
    (alias) => alias && alias !== words.join(' ')
  );
}

function searchKeyOf(college, fame) {
  const name = withoutMainCampus(college.name);
  return packSearchKey({
    fame,
    name: phrase(name),
    nicknames: listedFor(college, NICKNAMES_BY_NAME, FORMER_BY_NAME),
    aliases: aliasesOf(college, name),
    place: [
      phrase(college.city ?? ''),
      phrase(STATE_NAMES[college.state] ?? ''),
      foldText(college.state ?? ''),
      college.hbcu ? 'hbcu' : '',
    ]
      .join(' ')
      .trim(),
    site: siteWords(college.website ?? '').join(' '),
  });
}

function browseGroup({ level }) {
  const group = BROWSE_LEVELS.indexOf(level);
  return group < 0 ? BROWSE_LEVELS.length : group;
}

/**
 * Puts whole colleges in browsing order, well-known four-year ones first, and
 * gives each the `search` field that createFinder needs. Runs once, at import.
 */
export function prepareSearch(colleges) {
  return colleges
    .map((college) => ({ college, fame: fameOf(college) }))
    .sort(
      (a, b) =>
        browseGroup(a.college) - browseGroup(b.college) ||
        b.fame - a.fame ||
        ascending(a.college.id, b.college.id)
    )
    .map(({ college, fame }) => ({
      ...college,
      search: searchKeyOf(college, fame),
    }));
}
