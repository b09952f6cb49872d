import { GENERIC_WORDS } from './words.js';

const SHORTEST_TYPO = 4;
const SHORTEST_UNFINISHED_TYPO = 6;
const CORRECTIONS_PER_WORD = 12;
const MAX_READINGS = 24;
const STRAY_WORD_LENGTH = 3;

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
  if (word === 'saint' && at > 0) return [['state']];
  if (GENERIC_WORDS.has(word)) return [];
  if (word.length < SHORTEST_TYPO - (words.length > 1 ? 1 : 0)) return [];
  let near = index.wordsNear(word, { unfinished: false });
  if (
    at === words.length - 1 &&
    word.length >= SHORTEST_UNFINISHED_TYPO &&
    near.length === 0 &&
    !index.hasPrefix(word)
  ) {
    near = index.wordsNear(word, { unfinished: true });
  }
  return [
    ...near.slice(0, CORRECTIONS_PER_WORD).map((other) => [other]),
    ...splits(word, index),
  ];
}

function respellings(words, index) {
  const places = words.map((_, at) => at);
  const unknown = places.filter((at) => !index.hasPrefix(words[at]));
  const correct = (reading, at) =>
    corrections(words, at, index).map((fix) =>
      replacing(reading, at, 1, ...fix)
    );
  if (unknown.length === 0) return places.flatMap((at) => correct(words, at));
  // From the end, since a split moves the words after it.
  return unknown.reduceRight(
    (readings, at) =>
      readings
        .flatMap((reading) => correct(reading, at))
        .slice(0, MAX_READINGS),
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

/** "dartmouth university" as "dartmouth"; "college fo wooster" without "fo". */
function omissions(words, longestStray) {
  return words
    .flatMap((word, at) =>
      GENERIC_WORDS.has(word) || word.length <= longestStray
        ? [replacing(words, at, 1)]
        : []
    )
    .filter((rest) =>
      rest.some(
        (word) => word.length > STRAY_WORD_LENGTH && !GENERIC_WORDS.has(word)
      )
    );
}

/** Other ways to read a query that found little, each with a cost in score. */
export function looserReadings(words, index, { foundNothing }) {
  const costing = (cost) => (reading) => ({ words: reading, cost });
  return [
    ...joinings(words, index).map(costing(0.1)),
    ...respellings(words, index).slice(0, MAX_READINGS).map(costing(0.8)),
    ...omissions(words, foundNothing ? STRAY_WORD_LENGTH : 0).map(costing(0.9)),
  ];
}
