import { looserReadings } from './readings.js';
import { createScorer, describeCollege } from './score.js';
import { wholeNameMark } from './searchKey.js';
import { openWordIndex } from './wordIndex.js';
import { queryWords } from './words.js';

// Rows come best known first, so matches past these keep that order unscored.
const SCORED_MATCHES = 120;
// A match this good is taken as meant, and no typo is looked for.
const CONVINCING_SCORE = 3;

const bestFirst = (a, b) => b.score - a.score || a.row - b.row;

/** Returns a function from typed text to the matching colleges, best first. */
export function createMatcher(colleges, wordIndex) {
  const keys = colleges.map((college) => college.search);
  const allRows = keys.map((_, row) => row);
  const index = openWordIndex(wordIndex);
  const described = new Array(keys.length);

  function rowsMatching(words) {
    let rows = allRows;
    for (const word of words) {
      const likely = index.rowsStartingLike(word);
      if (likely?.length < rows.length) rows = likely;
    }
    for (const word of words) {
      const start = ` ${word}`;
      rows = rows.filter((row) => keys[row].includes(start));
    }
    return rows;
  }

  function read(words, cost = 0) {
    const rows = rowsMatching(words);
    const leading = rows.slice(0, SCORED_MATCHES);
    const rest = rows.slice(SCORED_MATCHES);
    if (words.length > 1) {
      // "Texas College" is small, and hundreds of others match both its words.
      const mark = wholeNameMark(words.join(' '));
      const at = rest.findIndex((row) => keys[row].includes(mark));
      if (at >= 0) leading.push(...rest.splice(at, 1));
    }
    const scoreOf = createScorer(words, { guessed: cost > 0 });
    const scored = leading.map((row) => {
      described[row] ??= describeCollege(keys[row]);
      const { score, named } = scoreOf(described[row]);
      return { row, named, score: score - cost };
    });
    return { scored: scored.sort(bestFirst), rest };
  }

  function rankedRows(words) {
    const { scored, rest } = read(words);
    const [first] = scored;
    if (first?.named || first?.score >= CONVINCING_SCORE || rest.length > 0) {
      return scored.map(({ row }) => row).concat(rest);
    }
    // A guess is listed only where it beats everything that matches as typed.
    const guesses = looserReadings(words, index, { foundNothing: !first }).map(
      (reading) => read(reading.words, reading.cost)
    );
    const better = guesses
      .flatMap((guess) => guess.scored)
      .filter(({ score }) => !first || score > first.score);
    const ranked = better
      .sort(bestFirst)
      .concat(scored)
      .map(({ row }) => row);
    const unranked = first ? [] : guesses.flatMap((guess) => guess.rest);
    return [...new Set(ranked.concat(unranked))];
  }

  return (text) => {
    const words = queryWords(text);
    return words.length === 0
      ? []
      : rankedRows(words).map((row) => colleges[row]);
  };
}
