import { spelledOut } from './abbreviations.js';
import { looserReadings, shorterReadings } from './readings.js';
import { createScorer, describeCollege } from './score.js';
import { wholeNameMark } from './searchKey.js';

// Rows come best known first, so matches past these keep that order unscored.
const SCORED_MATCHES = 120;
// A match this good is taken as meant, and no typo is looked for.
const CONVINCING_SCORE = 3;
// Nor is one looked for in words that this many colleges have.
const MANY_MATCHES = 20;

const bestFirst = (a, b) => b.score - a.score || a.row - b.row;

export const isConvincing = (match) =>
  Boolean(match && (match.namedBy || match.score >= CONVINCING_SCORE));

/**
 * Finds colleges by their names and towns. Matches are `{scored, rest}`: the
 * leading ones as `{college, score, namedBy, begun}`, and then plain colleges.
 */
export function createNameSearch(colleges, index) {
  const allRows = [...colleges.keys()];
  // Filled as rows are looked at, since reading a summary's key may mean parsing it.
  const keys = new Array(colleges.length);
  const described = new Array(colleges.length);
  const describedAt = (row) => (described[row] ??= describeCollege(keys[row]));
  const atRows = (rows) => rows.map((row) => colleges[row]);

  function rowsMatching(words) {
    let rows = allRows;
    for (const word of words) {
      const likely = index.rowsStartingLike(word);
      if (likely?.length < rows.length) rows = likely;
    }
    for (const word of words) {
      const start = ` ${word}`;
      rows = rows.filter((row) =>
        (keys[row] ??= colleges[row].search).includes(start)
      );
    }
    return rows;
  }

  function read({ words, cost = 0 }) {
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
      const { score, namedBy, begun } = scoreOf(describedAt(row));
      const college = colleges[row];
      return { row, college, namedBy, begun, words, score: score - cost };
    });
    return { scored: scored.sort(bestFirst), rest: atRows(rest) };
  }

  function readAll(readings) {
    const found = readings.map(read);
    return {
      scored: found.flatMap(({ scored }) => scored).sort(bestFirst),
      rest: found.flatMap(({ rest }) => rest),
    };
  }

  /** The colleges that match every word, or that it names once abbreviations are spelled out. */
  function matching(words) {
    const asTyped = read({ words });
    if (asTyped.scored[0]?.namedBy === 'nickname') return asTyped;
    const inFull = readAll(spelledOut(words).map((full) => ({ words: full })));
    if (asTyped.scored.length === 0) return inFull;
    const named = inFull.scored.filter(({ namedBy }) => namedBy);
    return { ...asTyped, scored: asTyped.scored.concat(named).sort(bestFirst) };
  }

  /** `matches`, or where they don't convince, with those of corrected spellings. */
  function corrected(words, matches) {
    const [first] = matches.scored;
    if (isConvincing(first) || matches.scored.length >= MANY_MATCHES)
      return matches;
    const guesses = readAll(looserReadings(words, index));
    if (!first) return guesses;
    // A guess is listed only where it beats everything that matches as typed.
    const better = guesses.scored.filter(({ score }) => score > first.score);
    return { scored: better.concat(matches.scored), rest: [] };
  }

  /** Those whose site has these words. "admissions.lehigh.edu" is tried as "lehigh.edu" too. */
  function atSite(words) {
    const rows = rowsMatching(words.slice(-1)).filter((row) =>
      ` ${describedAt(row).site}`.endsWith(` ${words.at(-1)}`)
    );
    const typed = ` ${words.join(' ')}`;
    const agreement = (row) => {
      const { site } = describedAt(row);
      return typed.endsWith(` ${site}`) ? site.length : 0;
    };
    // Campuses share an address, and the best known comes first.
    return atRows(rows.sort((a, b) => agreement(b) - agreement(a) || a - b));
  }

  /** For when nothing has every word: the matches of the few words that find the best. */
  function matchingSome(words) {
    const [best] = readAll(shorterReadings(words, index)).scored;
    return best ? read({ words: best.words }) : { scored: [] };
  }

  return {
    matching,
    corrected,
    atSite,
    matchingSome,
    holding: (words) => atRows(rowsMatching(words)),
  };
}

export const unique = (items) => [...new Set(items)];

export const collegesIn = ({ scored, rest = [] }) =>
  unique(scored.map(({ college }) => college).concat(rest));
