// A query read as a description, such as "d3 soccer near boston".
import { homeOf } from '../../profile/home.js';
import { phrase } from '../words.js';
import { createTermFinder } from './findTerms.js';
import { createPlaceFinder, statePlace } from './places.js';

const wordSet = (text) => new Set(text.split(' '));

const BEFORE_PLACE = wordSet('in near around within');
const PLURALS = wordSet('colleges universities schools programs area');
const CONNECTORS = wordSet('in near around within with for and');
const PADDING = new Set([
  ...BEFORE_PLACE,
  ...PLURALS,
  ...CONNECTORS,
  ...wordSet('college university school program major majors degree degrees'),
  ...wordSet('team teams ncaa conference best good great top that which have'),
  ...wordSet('has offer offers offering study to a an the of at or list'),
]);
const isPadding = (word) => PADDING.has(word);

const NEAR_HOME =
  / (?:(?:near|around|close to|by|within (\d{1,4}) (?:miles?|mi) (?:of|from)) (?:me|home)|nearby)(?= )/;
const RADIUS = /^within (\d{1,4}) (?:miles?|mi)(?: of| from)? /;
const NEAR_HOME_MILES = 50;

const spotsFrom = (start, count) =>
  Array.from({ length: count }, (_, at) => start + at);

function nearHome(words, aboutMe) {
  const text = ` ${words.join(' ')} `;
  const found = text.match(NEAR_HOME);
  if (!found) return null;
  const wordsIn = (part) => part.split(' ').length - 1;
  const spots = spotsFrom(
    wordsIn(text.slice(0, found.index)),
    wordsIn(found[0])
  );
  const center = homeOf(aboutMe);
  if (!center && aboutMe.homeState)
    return { ...statePlace(aboutMe.homeState), spots };
  const miles = Number(found[1] ?? NEAR_HOME_MILES);
  return { name: 'home', center, miles, spots };
}

/** The words less those at `spots` and the connector before them, or '' if only padding is left. */
export function textWithout(words, spots) {
  const left = words.filter(
    (word, at) =>
      !spots.includes(at) && !(spots.includes(at + 1) && CONNECTORS.has(word))
  );
  return left.every(isPadding) ? '' : left.join(' ');
}

/**
 * Returns a function from folded words to `{terms, place, rest, isExplicit}`. `rest`
 * is the words that were neither, and `isExplicit` says that the wording asks for a list.
 */
export function createDescriptionReader(colleges, holding) {
  const findTerms = createTermFinder(colleges);
  const findPlace = createPlaceFinder(holding);

  /** "in state college" and "within 100 miles of erie", up to the end or to what follows. */
  function introducedPlace(words) {
    const start = words.findIndex((word) => BEFORE_PLACE.has(word));
    if (start < 0) return null;
    const [radius, miles] = words.slice(start).join(' ').match(RADIUS) ?? [];
    const first = start + (radius?.trim().split(' ').length ?? 1);
    const next = words.findIndex(
      (word, at) => at > first && CONNECTORS.has(word)
    );
    const end = next < 0 ? words.length : next;
    const place = findPlace(
      phrase(
        words
          .slice(first, end)
          .join(' ')
          .replace(/ area$/, '')
      )
    );
    if (!place) return null;
    const spots = spotsFrom(start, end - start);
    return { ...place, miles: Number(miles) || place.miles, spots };
  }

  function read(words, aboutMe) {
    const atHome = nearHome(words, aboutMe);
    let place = atHome ?? introducedPlace(words);
    const taken = new Set(place?.spots);
    const isFree = (at) => at < words.length && !taken.has(at);
    const terms = findTerms(words, isFree, isPadding);
    for (const { spots } of terms) for (const at of spots) taken.add(at);

    const spots = [...words.keys()].filter(
      (at) => isFree(at) && !isPadding(words[at])
    );
    const rest = spots.map((at) => words[at]);
    const isExplicit = Boolean(place) || words.some((one) => PLURALS.has(one));
    if (!place && rest.length > 0 && (isExplicit || terms.length > 0)) {
      const found = findPlace(phrase(rest.join(' ')));
      if (found) place = { ...found, spots, words: rest };
    }
    return { terms, place, rest: place?.words ? [] : rest, isExplicit };
  }

  return { read, findPlace };
}
