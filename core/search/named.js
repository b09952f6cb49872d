// Short lists of things with several names, such as majors and sports.
import { foldText, foldWords } from './normalize.js';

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

  return { named, find };
}
