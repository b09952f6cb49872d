import { unpackSearchKey } from './searchKey.js';
import { GENERIC_WORDS } from './words.js';

const POINTS = {
  fame: 2,
  nickname: 3,
  exactName: 1.5,
  systemName: 1.3,
  site: 1.25,
  reorderedName: 0.8,
  shortName: 0.7,
  alias: 0.7,
  beforePlace: 1.4,
  nameStart: 0.3,
  wordMatch: 1,
  nameCovered: 0.5,
};

const distinctive = (words) => words.filter((word) => !GENERIC_WORDS.has(word));
const inAnyOrder = (words) => [...words].sort().join(' ');

/** The forms in which a query and a college's name are compared. */
function formsOf(words) {
  return {
    words,
    phrase: words.join(' '),
    reordered: inAnyOrder(words),
    short: inAnyOrder(distinctive(words)),
  };
}

export function describeCollege(key) {
  const { fame, name, nicknames, aliases, place, site } = unpackSearchKey(key);
  return {
    ...formsOf(name.split(' ')),
    fame,
    nicknames,
    aliases,
    site,
    inName: ` ${name} `,
    inPlace: ` ${place} `,
    inOtherNames: ` ${nicknames.join(' ')} ${aliases.join(' ')} ${site} `,
  };
}

/** How the whole query names a college, as a key of POINTS, or null. */
function namingOf(college, query, cuts) {
  if (college.nicknames.includes(query.phrase)) return 'nickname';
  if (college.phrase === query.phrase) return 'exactName';
  if (namedWithPlace(college, cuts)) return 'beforePlace';
  const isAlias = college.aliases.includes(query.phrase);
  if (
    isAlias &&
    college.phrase.startsWith(`${query.phrase} `) &&
    query.words.length > 1
  )
    return 'systemName';
  if (college.reordered === query.reordered) return 'reorderedName';
  if (college.short === query.short) return 'shortName';
  // A word of its name is no more its own for being its address too.
  if (
    college.site === query.phrase &&
    !college.inName.includes(` ${query.phrase} `)
  )
    return 'site';
  return isAlias || college.site === query.phrase ? 'alias' : null;
}

/** For "trinity hartford ct": the college's own name, then where it is. */
function namedWithPlace(college, cuts) {
  for (const { head, last } of cuts) {
    if (!college.inPlace.includes(last)) return false;
    if (head.short !== '' && head.short === college.short) return true;
  }
  return false;
}

function cutsOf(words) {
  return words
    .slice(1)
    .map((word, at) => ({
      head: formsOf(words.slice(0, at + 1)),
      last: ` ${word} `,
    }))
    .reverse();
}

/** How well a typed word fits, from 0 to 1: best as a whole word of the name. */
function wordFit(college, { start, whole }) {
  if (college.inName.includes(whole)) return 1;
  if (college.inPlace.includes(whole)) return 0.8;
  if (college.inOtherNames.includes(whole)) return 0.7;
  return college.inName.includes(start) ? 0.7 : 0.2;
}

/**
 * Scores colleges that are known to match every word. `namedBy` says which of
 * the college's names the query is, `begun` that its name starts that way,
 * and `guessed` that we respelled the query.
 */
export function createScorer(words, { guessed }) {
  const nicknamePoints = guessed ? POINTS.exactName : POINTS.nickname;
  const query = formsOf(words);
  const cuts = cutsOf(words);
  const terms = [...new Set(words)].map((word) => ({
    start: ` ${word}`,
    whole: ` ${word} `,
  }));
  return (college) => {
    let fit = 0;
    let inName = 0;
    for (const term of terms) {
      fit += wordFit(college, term);
      if (college.inName.includes(term.start)) inName += 1;
    }
    const namedBy = namingOf(college, query, cuts);
    const naming =
      namedBy === 'nickname' ? nicknamePoints : (POINTS[namedBy] ?? 0);
    const begun = college.phrase.startsWith(query.phrase);
    const score =
      POINTS.fame * college.fame +
      naming +
      (begun ? POINTS.nameStart : 0) +
      (POINTS.wordMatch * fit) / terms.length +
      POINTS.nameCovered * Math.min(1, inName / college.words.length);
    return { score, namedBy, begun };
  };
}
