import { hasCoordinates } from '../../geo.js';
import { STATE_NAMES, US_STATES } from '../../usStates.js';
import { readZip } from '../../zips/zips.js';
import { phrase } from '../words.js';
import { CITY_NICKNAMES, REGIONS, STRETCHES } from './regions.js';

const SHORTEST_CITY = 3;
const ZIP = /^\d{5}$/;
// With this many colleges, a city's name means the city more than any one of them.
const COLLEGES_IN_BIG_CITY = 10;

// Folding a name is slow, and each keystroke meets the same cities again.
const foldedCities = new Map();
function foldCity(city) {
  if (!foldedCities.has(city)) foldedCities.set(city, phrase(city ?? ''));
  return foldedCities.get(city);
}

const students = (colleges) =>
  colleges.reduce((sum, { size }) => sum + (size ?? 0), 0);

/** The colleges of the largest city whose name and state `fit`. */
function largestCity(fit, colleges) {
  const cities = new Map();
  for (const college of colleges) {
    const { city, state } = college;
    if (!fit(foldCity(city), state)) continue;
    const key = `${foldCity(city)},${state}`;
    if (cities.has(key)) cities.get(key).push(college);
    else cities.set(key, [college]);
  }
  return [...cities.values()].sort((a, b) => students(b) - students(a))[0];
}

const cityPlace = (inCity) => ({
  name: `${inCity[0].city}, ${inCity[0].state}`,
  center: inCity.find(hasCoordinates) ?? inCity[0],
  inCity: new Set(inCity),
  isBig: inCity.length >= COLLEGES_IN_BIG_CITY,
});

export const statePlace = (id) => ({
  name: STATE_NAMES[id],
  states: [id],
  isBig: true,
});

function zipPlace(typed) {
  const center = readZip(typed);
  return center.error ? null : { name: center.zip, center, isBig: true };
}

/**
 * Returns a function from a phrase to the place that it names, or null. A place has
 * a `name`, and `states` or a `center`. `isUnfinished` says that the phrase only
 * starts its name. `holding(words)` gives the colleges whose keys have the words.
 */
export function createPlaceFinder(holding) {
  const states = US_STATES.flatMap(({ id, label }) =>
    [phrase(label), `${phrase(label)} state`, id.toLowerCase()].map((name) => ({
      id,
      name,
    }))
  );
  const statesStarting = (text) =>
    states.filter(({ name }) => name.startsWith(text)).map(({ id }) => id);
  const areas = new Map([
    ...states.map(({ id, name }) => [name, statePlace(id)]),
    ['cali', statePlace('CA')],
    ['mass', statePlace('MA')],
    ...REGIONS.flatMap(({ names, states: ids }) =>
      names.map((name) => [
        phrase(name),
        { name: names[0], states: ids, isBig: true, isRegion: true },
      ])
    ),
  ]);

  function city(typed, candidates = holding(typed.split(' '))) {
    const inCity = largestCity(
      (name, id) =>
        typed === name ||
        (typed.startsWith(`${name} `) &&
          statesStarting(typed.slice(name.length + 1)).includes(id)),
      candidates
    );
    return inCity && cityPlace(inCity);
  }

  /** "ohio or michigan". */
  function severalStates(typed) {
    const named = typed.split(' or ').map((name) => areas.get(name));
    return (
      named.every(Boolean) && {
        name: named.map(({ name }) => name).join(' or '),
        states: named.flatMap((area) => area.states),
        isBig: true,
        isRegion: named.some(({ isRegion }) => isRegion),
      }
    );
  }

  function begun(typed, candidates) {
    const [state] = statesStarting(typed);
    if (state) return statePlace(state);
    const inCity = largestCity((name) => name.startsWith(typed), candidates);
    return inCity && cityPlace(inCity);
  }

  return (typed, { mayBeTown = true } = {}) => {
    if (ZIP.test(typed)) return zipPlace(typed);
    const nicknamed =
      CITY_NICKNAMES.has(typed) && city(CITY_NICKNAMES.get(typed));
    if (nicknamed) return { ...nicknamed, isBig: true, isNickname: true };
    const [middle, miles] = STRETCHES.get(typed) ?? [];
    const around = middle && city(middle);
    if (around)
      return { ...around, inCity: null, miles, isBig: true, isRegion: true };
    const area = severalStates(typed);
    if (area) return area;
    if (!mayBeTown || typed.length < SHORTEST_CITY) return null;

    const candidates = holding(typed.split(' '));
    const whole = city(typed, candidates);
    if (whole) return whole;
    const place = begun(typed, candidates);
    return place ? { ...place, isBig: false, isUnfinished: true } : null;
  };
}
