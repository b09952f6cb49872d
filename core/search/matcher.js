import { looserReadings } from './readings.js';
import { createScorer, describeCollege } from './score.js';
import { createWordIndex } from './wordIndex.js';
import { queryWords } from './words.js';

// Rows come best known first, so matches past these keep that order unscored.
const SCORED_MATCHES = 120;
// A match this good is taken as meant, and no typo is looked for.
const CONVINCING_SCORE = 3;
const SHORTEST_INDEXED_PREFIX = 2;

const bestFirst = (a, b) => b.score - a.score || a.row - b.row;

/** Returns a function from typed text to the matching colleges, best first. */
export function createMatcher(colleges) {
  const keys = colleges.map((college) => college.search);
  const allRows = keys.map((_, row) => row);
  const index = createWordIndex(keys);
  const described = new Array(keys.length);

  function rowsMatching(words) {
    const [rarest] = words
      .filter((word) => word.length >= SHORTEST_INDEXED_PREFIX)
      .sort((a, b) => rarity(b) - rarity(a));
    let rows =
      rarest && !isCommon(rarest) ? index.rowsWithPrefix(rarest) : allRows;
    for (const word of words) {
      const start = ` ${word}`;
      rows = rows.filter((row) => keys[row].includes(start));
    }
    return rows;
  }

  const isCommon = (word) => word.length < 3 || index.frequency(word) > 1000;
  const rarity = (word) =>
    Math.min(word.length, 5) * 100 - index.frequency(word);

  function read(words, cost = 0) {
    const rows = rowsMatching(words);
    const scoreOf = createScorer(words);
    const scored = rows.slice(0, SCORED_MATCHES).map((row) => {
      described[row] ??= describeCollege(keys[row]);
      return { row, score: scoreOf(described[row]) - cost };
    });
    return { scored: scored.sort(bestFirst), rest: rows.slice(SCORED_MATCHES) };
  }

  function rankedRows(words) {
    const { scored, rest } = read(words);
    const best = scored[0]?.score ?? -Infinity;
    if (best >= CONVINCING_SCORE || rest.length > 0) {
      return scored.map(({ row }) => row).concat(rest);
    }
    const guesses = looserReadings(words, index)
      .map((reading) => read(reading.words, reading.cost))
      .filter((guess) => guess.scored[0]?.score > best);
    const ranked = scored
      .concat(
        guesses
          .flatMap((guess) => guess.scored)
          .filter(({ score }) => score > best)
      )
      .sort(bestFirst)
      .map(({ row }) => row);
    const unranked =
      scored.length > 0 ? [] : guesses.flatMap((guess) => guess.rest);
    return [...new Set(ranked.concat(unranked))];
  }

  return (text) => {
    const words = queryWords(text);
    return words.length === 0
      ? []
      : rankedRows(words).map((row) => colleges[row]);
  };
}
