import { ofKindsAt } from './kindAtPlace.js';
import { splitKinds } from './kinds.js';
import { createPlaceFinder } from './places.js';
import { looserReadings } from './readings.js';
import { createScorer, describeCollege } from './score.js';
import { wholeNameMark } from './searchKey.js';
import { openWordIndex } from './wordIndex.js';
import { queryWords } from './words.js';

// Rows come best known first, so matches past these keep that order unscored.
const SCORED_MATCHES = 120;
// A match this good is taken as meant, and no typo is looked for.
const CONVINCING_SCORE = 3;

const NEAR = /\bnear\b/i;

const bestFirst = (a, b) => b.score - a.score || a.row - b.row;
const rowsOf = (scored) => scored.map(({ row }) => row);
const unique = (items) => [...new Set(items)];

/** Returns a function from typed text to the matching colleges, best first. */
export function createMatcher(colleges, wordIndex) {
  const allRows = [...colleges.keys()];
  // Filled as rows are looked at, since reading a summary's key may mean parsing it.
  const keys = new Array(colleges.length);
  const index = openWordIndex(wordIndex);
  let findPlace;
  const described = new Array(keys.length);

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
      const { score, named, begun } = scoreOf(described[row]);
      return { row, named, begun, score: score - cost };
    });
    return { scored: scored.sort(bestFirst), rest };
  }

  const atRows = (rows) => rows.map((row) => colleges[row]);

  /** For "community college seattle" or "colleges near austin". */
  function ofKindAtPlace(words, saysNear) {
    const { kinds, rest } = splitKinds(words);
    if (kinds.length === 0 && !saysNear) return null;
    findPlace ??= createPlaceFinder((typed) => atRows(rowsMatching(typed)));
    const place = findPlace(rest);
    const found = place ? ofKindsAt(place, kinds, colleges) : [];
    return found.length > 0 ? { ...place, found, saysNear } : null;
  }

  /** Matches by name, around the colleges of a kind at a place if some were asked for. */
  function listed({ scored, rest }, atPlace) {
    const byName = atRows(rowsOf(scored).concat(rest));
    if (!atPlace) return byName;
    // "Ohio Business" starts a name, and half a place may be half a name.
    const names = scored.filter(
      ({ named, begun }) =>
        atPlace.isUnfinished || ((named || begun) && !atPlace.saysNear)
    );
    return unique([...atRows(rowsOf(names)), ...atPlace.found, ...byName]);
  }

  function ranked(words, saysNear) {
    const asTyped = read(words);
    const [first] = asTyped.scored;
    const atPlace = ofKindAtPlace(words, saysNear);
    if (
      atPlace ||
      first?.named ||
      first?.score >= CONVINCING_SCORE ||
      asTyped.rest.length > 0
    )
      return listed(asTyped, atPlace);

    const readings = looserReadings(words, index, { foundNothing: !first });
    // A guess is listed only where it beats everything that matches as typed.
    const guesses = readings.map((reading) =>
      read(reading.words, reading.cost)
    );
    const better = guesses
      .flatMap((guess) => guess.scored)
      .filter(({ score }) => !first || score > first.score);
    const scored = better.sort(bestFirst).concat(asTyped.scored);
    if (first) return unique(atRows(rowsOf(scored)));

    const respelled = readings
      .map((reading) => ofKindAtPlace(reading.words, saysNear))
      .find((found) => found && !found.isUnfinished);
    const rest = guesses.flatMap((guess) => guess.rest);
    return unique(listed({ scored, rest }, respelled));
  }

  return (text) => {
    const words = queryWords(text);
    return words.length === 0 ? [] : ranked(words, NEAR.test(text));
  };
}
