import { doubleMetaphone } from 'double-metaphone';
import { distance } from 'fastest-levenshtein';

const SHORTEST = 4;
const SHORTEST_WITH_TWO_TYPOS = 7;
const MOST_LETTERS_OFF = 4;

// How else a word's first sound is written. Sounding every word would take too long.
const OTHER_STARTS = {
  a: ['e', 'o'],
  c: ['k', 'se', 'si', 'sy', 'sh'],
  e: ['a', 'i'],
  f: ['ph'],
  g: ['j'],
  i: ['e'],
  j: ['g'],
  k: ['ca', 'co', 'cu', 'cl', 'cr', 'q'],
  n: ['kn'],
  o: ['au'],
  q: ['k', 'cu'],
  r: ['wr'],
  s: ['ce', 'ch', 'ci'],
  u: ['eu'],
  z: ['x'],
};

/** The index's words that sound like `typed`, or `withTwoTypos` those as near to a long one, nearest first. */
export function wordsSoundingLike(typed, index, { withTwoTypos }) {
  if (typed.length < SHORTEST) return [];
  const sounds = doubleMetaphone(typed);
  const reach = Math.min(MOST_LETTERS_OFF, Math.ceil(typed.length / 2));
  const isAlike = ({ word, edits }) =>
    (withTwoTypos && edits <= 2 && typed.length >= SHORTEST_WITH_TWO_TYPOS) ||
    doubleMetaphone(word).some((sound) => sounds.includes(sound));
  const near = [];
  for (const start of [typed[0], ...(OTHER_STARTS[typed[0]] ?? [])]) {
    for (const word of index.wordsStarting(start)) {
      if (Math.abs(word.length - typed.length) >= reach) continue;
      const edits = distance(typed, word);
      if (edits <= reach) near.push({ word, edits });
    }
  }
  return near
    .filter(isAlike)
    .sort((a, b) => a.edits - b.edits)
    .map(({ word }) => word);
}
