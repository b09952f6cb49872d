import { distance } from 'fastest-levenshtein';
import { wordsSoundingLike } from './sounds.js';
import { GENERIC_WORDS } from './words.js';

const SHORTEST_TYPO = 4;
const SHORTEST_UNFINISHED_TYPO = 6;
const CORRECTIONS_PER_WORD = 12;
const MAX_READINGS = 24;
const MOST_TYPOS = 3;
// "How" starts Howard, but not in a question.
const ASKING = new Set(
  'how what whats where is are does do much many hard get into about cost visit tour'.split(
    ' '
  )
);

const replacing = (words, at, count, ...replacement) => [
  ...words.slice(0, at),
  ...replacement,
  ...words.slice(at + count),
];

/** "notredame" as "notre dame". */
function splits(word, index) {
  const found = [];
  for (let at = 2; at < word.length - 1; at += 1) {
    const pair = [word.slice(0, at), word.slice(at)];
    if (pair.every(index.hasWord)) found.push(pair);
  }
  return found;
}

/** What the word at `at` might have been meant as, each a list of words. */
function corrections(words, at, index) {
  const word = words[at];
  if (GENERIC_WORDS.has(word)) return [];
  if (word.length < SHORTEST_TYPO - (words.length > 1 ? 1 : 0)) return [];
  let near = index.wordsNear(word, { unfinished: false });
  const isUnknown = !index.hasPrefix(word);
  if (
    isUnknown &&
    at === words.length - 1 &&
    word.length >= SHORTEST_UNFINISHED_TYPO &&
    near.length === 0
  ) {
    near = index.wordsNear(word, { unfinished: true });
  }
  if (isUnknown) {
    const withTwoTypos = near.length === 0;
    near = [
      ...new Set([
        ...near,
        ...wordsSoundingLike(word, index, { withTwoTypos }),
      ]),
    ];
  }
  return [
    ...near.slice(0, CORRECTIONS_PER_WORD).map((other) => [other]),
    ...splits(word, index),
  ];
}

// A query is read in several ways, each of which asks about the same words.
const latest = new WeakMap();

function correctionsOnce(words, at, index) {
  const query = `${words[at]} ${at === words.length - 1} ${words.length > 1}`;
  if (latest.get(index)?.query !== query)
    latest.set(index, { query, fixes: corrections(words, at, index) });
  return latest.get(index).fixes;
}

/** The words with the likely typos among the `doubtful` ones mended, in each way that they could be. */
export function respellings(words, index, doubtful = words) {
  const places = [...words.keys()].filter((at) => doubtful.includes(words[at]));
  const unknown = places.filter((at) => !index.hasPrefix(words[at]));
  if (unknown.length > MOST_TYPOS) return [];
  const mending = (readings, at) => {
    const fixes = correctionsOnce(words, at, index);
    return readings.flatMap((reading) =>
      fixes.map((fix) => replacing(reading, at, 1, ...fix))
    );
  };
  if (unknown.length === 0) return places.flatMap((at) => mending([words], at));
  // From the end, since a split moves the words after it.
  return unknown.reduceRight(
    (readings, at) => mending(readings, at).slice(0, MAX_READINGS),
    [words]
  );
}

/** "de paul" as "depaul". */
function joinings(words, index) {
  return words.slice(1).flatMap((word, at) => {
    const joined = words[at] + word;
    return index.hasPrefix(joined) ? [replacing(words, at, 2, joined)] : [];
  });
}

/** "dartmouth university" as "dartmouth". */
const withoutGenericWord = (words) =>
  words.flatMap((word, at) =>
    GENERIC_WORDS.has(word) ? [replacing(words, at, 1)] : []
  );

const saysSomething = (words, shortest) =>
  words.some((word) => word.length >= shortest && !GENERIC_WORDS.has(word));

/** Other ways to read a query that found little, each with a cost in score. */
export function looserReadings(words, index) {
  const costing = (cost) => (reading) => ({ words: reading, cost });
  const respelled = respellings(words, index).slice(0, MAX_READINGS);
  const plainer = (reading) =>
    withoutGenericWord(reading).filter((rest) => saysSomething(rest, 4));
  return [
    ...joinings(words, index).map(costing(0.1)),
    ...respelled.map((reading) => ({
      words: reading,
      cost: 0.55 + 0.25 * distance(reading.join(' '), words.join(' ')),
    })),
    ...plainer(words).map(costing(0.9)),
    ...respelled.slice(0, 2).flatMap(plainer).map(costing(1.7)),
  ];
}

/** The query less its unknown words, and then less any one word, or its last ones. */
export function shorterReadings(words, index) {
  const known = words.filter(
    (word) => index.hasPrefix(word) && !ASKING.has(word)
  );
  const readings = [
    known,
    ...known.map((_, at) => replacing(known, at, 1)),
    ...known.slice(2).map((_, at) => known.slice(0, at + 1)),
  ];
  return readings
    .filter((rest) => rest.length < words.length && saysSomething(rest, 2))
    .map((rest) => ({
      words: rest,
      // People put the name first, and what they want of it after.
      cost: words.length - rest.length + (rest[0] === known[0] ? 0 : 0.3),
    }));
}
