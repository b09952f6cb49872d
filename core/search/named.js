// Short lists of things with several names, such as majors and sports.
import { distance } from 'fastest-levenshtein';
import { foldText, foldWords } from './normalize.js';

// Two letters swapped count as two, and would turn a shorter word into another.
const MOST_LETTERS_OFF = 2;
const SHORTEST_MISSPELLED = 6;

/** From `[thing, names]` pairs, in the order in which to offer them. */
export function indexNames(pairs) {
  const entries = pairs.map(([thing, names]) => ({
    thing,
    names: names.filter(Boolean).map((name) => ` ${foldText(name)}`),
  }));
  const byName = new Map(
    entries.flatMap(({ thing, names }) => names.map((name) => [name, thing]))
  );

  /** The thing with exactly this name, or null. */
  const named = (text) => byName.get(` ${foldText(text)}`) ?? null;

  /** Things with a name that has every typed word's start, the closest first. */
  function find(text) {
    const starts = foldWords(text).map((word) => ` ${word}`);
    const whole = starts.join('');
    const found = entries.filter(({ names }) =>
      names.some((name) => starts.every((start) => name.includes(start)))
    );
    const having = (test) => found.filter(({ names }) => names.some(test));
    return [
      ...new Set([
        ...having((name) => name === whole),
        ...having((name) => name.startsWith(whole)),
        ...found,
      ]),
    ].map(({ thing }) => thing);
  }

  /** Things whose name the text may misspell, the closest first. */
  function near(text) {
    const typed = ` ${foldText(text)}`;
    if (typed.trim().length < SHORTEST_MISSPELLED) return [];
    return entries
      .map(({ thing, names }) => ({
        thing,
        off: Math.min(...names.map((name) => distance(typed, name))),
      }))
      .filter(({ off }) => off <= MOST_LETTERS_OFF)
      .sort((a, b) => a.off - b.off)
      .map(({ thing }) => thing);
  }

  return { named, find, near };
}
