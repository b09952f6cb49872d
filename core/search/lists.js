// The colleges that a place or a description asks for, beside its `matches` by name.
import { collegesIn, unique } from './names.js';
import { unpackSearchKey } from './searchKey.js';
import { textWithout } from './terms/description.js';
import { inDescribedOrder, passing, placeTerm } from './terms/fitting.js';
import { phrase, queryWords } from './words.js';

const those = ({ scored }, isWanted) =>
  collegesIn({ scored: scored.filter(isWanted) });

/** The colleges of `pool` that fit a description, with a chip for each of its terms. */
function fitting(pool, { terms, place }, words) {
  const all = place ? [...terms, placeTerm(place)] : terms;
  const { test: isThere } = place ? all.at(-1) : {};
  return {
    // The place goes first, since it rules out the most.
    ...passing(isThere ? pool.filter(isThere) : pool, terms),
    terms: all.map(({ label, spots }) => ({
      label,
      without: textWithout(words, spots),
    })),
    notice: terms.find(({ notice }) => notice)?.notice,
    needsHome: Boolean(place && !place.states && !place.center),
  };
}

/** Each of its functions gives a matcher's result, or null where the words are better read as a name. */
export function createLists(colleges, names, findPlace) {
  function listing(description, words) {
    const found = fitting(colleges, description, words);
    // "Art school" asks for a school of art, and "art" for the major anywhere.
    const subject = description.terms.find(({ spots }) =>
      words[spots.at(-1) + 1]?.startsWith('school')
    )?.subject;
    const items = inDescribedOrder(found.items, description.place, subject);
    return { ...found, items };
  }

  /** "michigan", "nyc" or "boston": colleges that go by that name, then the place's others. */
  function placeAlone(words, matches) {
    const typed = phrase(words.join(' '));
    const [first] = matches.scored;
    const place = findPlace(typed, {
      mayBeTown: Boolean(first) && phrase(first.college.city ?? '') === typed,
    });
    if (!place?.isBig) return null;
    // "South Florida" is a university first.
    if (place.isRegion && !place.states && first?.namedBy) return null;
    const isCode =
      place.states && typed.length <= 4 && typed !== phrase(place.name);
    if (isCode && (first?.begun || first?.namedBy === 'nickname')) return null;

    const spots = [...words.keys()];
    const found = listing({ terms: [], place: { ...place, spots } }, words);
    const ownName = new RegExp(`^(university ${typed}|${typed} university)\\b`);
    const leading = [
      ...those(matches, ({ namedBy }) => namedBy === 'nickname'),
      !place.isNickname &&
        !place.isRegion &&
        found.items.find(({ search }) =>
          ownName.test(unpackSearchKey(search).name)
        ),
    ].filter(Boolean);
    // The text may be on its way to "Washington and Lee".
    const trailing = those(matches, ({ begun }) => begun);
    return {
      ...found,
      items: unique([...leading, ...found.items, ...trailing]),
    };
  }

  /** "purdue engineering": a name, and what is asked of it. Null if no such college fits. */
  function namedAndDescribed(nameWords, description, words) {
    const matches = names.matching(queryWords(nameWords.join(' ')));
    const found = fitting(collegesIn(matches), description, words);
    const [first] = matches.scored;
    const named = first?.namedBy ? first.college : null;
    const isSure = (college) => !found.unsure.has(college);
    const fits = named
      ? found.items[0] === named && isSure(named)
      : found.items.some(isSure);
    return { named, found: fits ? { ...found, named } : null };
  }

  function whollyDescribed(description, words, matches) {
    const { terms, place, isExplicit } = description;
    const [first] = matches.scored;
    const isList = isExplicit && !place?.isUnfinished;
    const isOneTerm = terms.length === 1 && !place;
    const isName = isOneTerm
      ? first?.namedBy === 'nickname'
      : first?.namedBy || (place?.isUnfinished && first?.begun);
    if (first?.namedBy === 'exactName' || (isName && !isList)) return null;

    if (place?.words && !place.isBig && terms.length > 0) {
      // "Stanford" is a town too.
      const { named, found } = namedAndDescribed(place.words, { terms }, words);
      if (named && found) return found;
      if (named && place.isUnfinished) return null;
    }
    if (isList) return listing(description, words);

    const found = listing(description, words);
    if (found.items.length === 0 && first) return null;
    // The text may be on its way to "Ivy Tech".
    const begun = those(matches, (match) => match.begun);
    const leading = isOneTerm
      ? []
      : found.items.filter((one) => begun.includes(one));
    return { ...found, items: unique([...leading, ...found.items, ...begun]) };
  }

  return { listing, placeAlone, namedAndDescribed, whollyDescribed };
}
