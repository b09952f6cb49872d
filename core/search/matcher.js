// Decides whether a query names a college, a place, or describes what is wanted.
import { createLists } from './lists.js';
import { collegesIn, createNameSearch, isConvincing } from './names.js';
import { respellings } from './readings.js';
import { createDescriptionReader } from './terms/description.js';
import { siteWords, withoutAddress } from './webAddress.js';
import { openWordIndex } from './wordIndex.js';
import { MAX_QUERY_LENGTH, queryWords, typedWords } from './words.js';

const RESPELLINGS_TRIED = 6;
// A query that names a college in these ways means no other.
const SURE_NAMINGS = [
  'nickname',
  'exactName',
  'site',
  'shortName',
  'beforePlace',
];
const NEAREST = 'Nothing matches exactly. These are the nearest.';

const describes = ({ terms, place }) => terms.length > 0 || Boolean(place);
const leftOut = (words) => `Searched without “${words.join(' ')}”.`;
const namedIn = ({ scored: [first] }) =>
  SURE_NAMINGS.includes(first?.namedBy) ? first.college : null;
const likeliestIn = ({ scored }) =>
  scored.length === 1 || isConvincing(scored[0]) ? scored[0].college : null;
const byName = (matches, notice) => ({
  items: collegesIn(matches),
  named: namedIn(matches),
  likeliest: likeliestIn(matches),
  notice,
});
/**
 * Returns a function from typed text and About me to `{items}`, best first, and
 * where they apply the college surely `named` or `likeliest` meant, the `terms` read, those that are `unsure`
 * to fit them, a `notice` and `needsHome`.
 */
export function createMatcher(colleges, wordIndex) {
  const index = openWordIndex(wordIndex);
  const names = createNameSearch(colleges, index);
  const descriptions = createDescriptionReader(colleges, names.holding);
  const { listing, placeAlone, namedAndDescribed, whollyDescribed } =
    createLists(colleges, names, descriptions.findPlace);

  function describedWithTypo(words, doubtful, aboutMe) {
    const tried = respellings(words, index, doubtful).slice(
      0,
      RESPELLINGS_TRIED
    );
    for (const respelled of tried) {
      const description = descriptions.read(respelled, aboutMe);
      const { rest, place } = description;
      if (!describes(description) || rest.length > 0 || place?.isUnfinished)
        continue;
      const matches = names.matching(queryWords(respelled.join(' ')));
      return whollyDescribed(description, respelled, matches);
    }
    return null;
  }

  /** For when no name has every word, however it is spelled. */
  function lastResort(description, words, nameWords) {
    const { rest, isExplicit } = description;
    const isPartly = describes(description) && rest.length > 0;
    const asName = isPartly ? queryWords(rest.join(' ')) : nameWords;
    const whole = isPartly && names.matching(asName);
    const some = whole.scored?.length > 0 ? whole : names.matchingSome(asName);
    const [first] = some.scored;
    if (
      isPartly &&
      !(isExplicit ? namedIn(some) : first?.namedBy || first?.begun)
    )
      return { ...listing(description, words), notice: leftOut(rest) };
    const dropped = nameWords.filter((word) => !first?.words.includes(word));
    return byName(some, first && leftOut(dropped));
  }

  function match(text, aboutMe) {
    const words = typedWords(text);
    const nameWords = queryWords(text);
    if (nameWords.length === 0) return { items: [] };
    const matches = names.matching(nameWords);
    const [first] = matches.scored;

    const alone = placeAlone(words, matches);
    if (alone) return alone;

    const description = descriptions.read(words, aboutMe);
    const isDescribed = describes(description);
    const isWhole = isDescribed && description.rest.length === 0;
    const whole = isWhole && whollyDescribed(description, words, matches);
    if (whole) return whole;
    if (first?.begun || isConvincing(first))
      return byName(names.corrected(nameWords, matches));

    const { named, found } =
      isDescribed && !isWhole
        ? namedAndDescribed(description.rest, description, words)
        : {};
    if (found) return found;
    // "NYU football" is no slip for "NY football", though NYU has no team.
    const respelled =
      !first &&
      !isWhole &&
      !named &&
      describedWithTypo(words, description.rest, aboutMe);
    if (respelled) return respelled;

    // "Soccer" is in no name, and is no typo.
    const isNoName = description.terms.some(
      ({ spots }) => !index.hasPrefix(words[spots[0]])
    );
    const corrected = isNoName ? matches : names.corrected(nameWords, matches);
    if (corrected.scored.length > 0)
      return byName(corrected, first ? undefined : NEAREST);
    return lastResort(description, words, nameWords);
  }

  return (typed, aboutMe) => {
    const text = typed.slice(0, MAX_QUERY_LENGTH);
    const site = siteWords(text);
    const atSite = site.length > 0 ? names.atSite(site) : [];
    if (atSite.length > 0) return { items: atSite, named: atSite[0] };
    return match(withoutAddress(text), aboutMe);
  };
}
