import { unpackSearchKey } from './searchKey.js';
import { GENERIC_WORDS } from './words.js';

const POINTS = {
  fame: 2,
  nickname: 3,
  exactName: 1.5,
  reorderedName: 0.8,
  shortName: 0.7,
  alias: 0.7,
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
  const { fame, name, nicknames, aliases, place } = unpackSearchKey(key);
  return {
    ...formsOf(name.split(' ')),
    fame,
    nicknames,
    aliases,
    inName: ` ${name} `,
    inPlace: ` ${place} `,
    inOtherNames: ` ${nicknames.join(' ')} ${aliases.join(' ')} `,
  };
}

function wholeQueryPoints(college, query) {
  if (college.nicknames.includes(query.phrase)) return POINTS.nickname;
  if (college.phrase === query.phrase) return POINTS.exactName;
  if (college.reordered === query.reordered) return POINTS.reorderedName;
  if (college.short === query.short) return POINTS.shortName;
  if (college.aliases.includes(query.phrase)) return POINTS.alias;
  return 0;
}

/** How well a typed word fits, from 0 to 1: best as a whole word of the name. */
function wordFit(college, { start, whole }) {
  if (college.inName.includes(whole)) return 1;
  if (college.inPlace.includes(whole)) return 0.8;
  if (college.inOtherNames.includes(whole)) return 0.7;
  return college.inName.includes(start) ? 0.7 : 0.2;
}

/** Scores colleges that are already known to match every word. */
export function createScorer(words) {
  const query = formsOf(words);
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
    return (
      POINTS.fame * college.fame +
      wholeQueryPoints(college, query) +
      (college.phrase.startsWith(query.phrase) ? POINTS.nameStart : 0) +
      (POINTS.wordMatch * fit) / terms.length +
      POINTS.nameCovered * Math.min(1, inName / college.words.length)
    );
  };
}
