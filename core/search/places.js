import { US_STATES } from '../usStates.js';
import { phrase } from './words.js';

const SHORTEST_CITY = 3;

const OTHER_NAMES = new Map([
  ['nyc', 'new york ny'],
  ['new york city', 'new york ny'],
  ['la', 'los angeles'],
  ['sf', 'san francisco'],
  ['bay area', 'san francisco'],
  ['philly', 'philadelphia'],
  ['twin cities', 'minneapolis'],
  ['vegas', 'las vegas'],
]);

// Folding a name is slow, and each keystroke meets the same cities again.
const foldedCities = new Map();
function foldCity(city) {
  if (!foldedCities.has(city)) foldedCities.set(city, phrase(city));
  return foldedCities.get(city);
}

const students = (colleges) =>
  colleges.reduce((sum, { size }) => sum + (size ?? 0), 0);

/** The colleges of each city whose name and state `fit`, largest city first. */
function citiesWhere(fit, colleges) {
  const cities = new Map();
  for (const college of colleges) {
    const key = `${college.city},${college.state}`;
    if (cities.has(key)) cities.get(key).push(college);
    else cities.set(key, [college]);
  }
  return [...cities.values()]
    .filter(([{ city, state }]) => fit(foldCity(city), state))
    .sort((a, b) => students(b) - students(a));
}

/**
 * Returns a function from words to the place that they name: `{state}`, `{cities}`
 * or null. `isUnfinished` says that they only start its name. `matching(words)`
 * gives the colleges whose search keys have the words.
 */
export function createPlaceFinder(matching) {
  const states = US_STATES.flatMap(({ id, label }) =>
    [phrase(label), `${phrase(label)} state`, id.toLowerCase()].map((name) => ({
      id,
      name,
    }))
  );
  const statesStarting = (text) =>
    states.filter(({ name }) => name.startsWith(text)).map(({ id }) => id);

  return (words) => {
    const said = words.join(' ');
    const typed = OTHER_NAMES.get(said) ?? said.replace(/ area$/, '');
    const state = states.find(({ name }) => name === typed);
    if (state) return { state: state.id };
    if (typed.length < SHORTEST_CITY) return null;

    const candidates = matching(typed.split(' '));
    const cities = citiesWhere(
      (city, id) =>
        typed === city ||
        (typed.startsWith(`${city} `) &&
          statesStarting(typed.slice(city.length + 1)).includes(id)),
      candidates
    );
    if (cities.length > 0) return { cities };

    const [begunState] = statesStarting(typed);
    if (begunState) return { state: begunState, isUnfinished: true };
    const begun = citiesWhere((city) => city.startsWith(typed), candidates);
    return begun.length > 0 ? { cities: begun, isUnfinished: true } : null;
  };
}
