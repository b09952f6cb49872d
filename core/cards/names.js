import { capitalizeName, isInLowerCase } from './capitals.js';
import { isGeneral, resemblance } from './emails.js';
import { GIVEN_NAMES } from './givenNames.js';
import { isTitle } from './titles.js';
import {
  DEGREES,
  FIELDS_OF_WORK,
  hasWordIn,
  PARTICLES,
  PLACES,
  QUALIFIERS,
  REGIONS,
  ROLES,
  ROLES_IN_NAMES,
  SLOGANS,
  wordsOf,
} from './vocabulary.js';

const HONORIFIC =
  /^(?:(?:dr|dra|mrs?|ms|mx|prof|rev|fr|sr|br|sister|capt|cpt|lt|maj|col|sgt)\.? )+/i;
const SURNAME_FIRST = /^([\p{L}'’-]+), ([\p{L}'’-]{3,}(?: \p{L}\.)?)$/u;
// How abstract words end: "Fearless Curiosity".
const ABSTRACT =
  /\w{3}(?:ity|ness|less|tion|sion|ship|ful|ous|ive|ism|dom|ally|ply|dly)\b/i;
const CLASS_YEAR =
  /,? ?\(?(?:class of \d+|(?:\b[A-Z]{1,2})?['’‘`"”]\d\d| \d{2}(?:\d\d)?\b).*/i;
const SUFFIX = /^(?:jr|sr|ii|iii|iv)\.?$/i;
const NAME_WORD = /^["“(]?\p{L}[\p{L}'’.-]*["”)]?,?$/u;
const CAPITALIZED = /^["“(]?(?:\p{Ll}{1,3}['’-]?)?\p{Lu}/u;

// "Ma" is a surname, and "MA" or "M.A." after a whole name is a degree.
const isDegree = (word) =>
  DEGREES.has(wordsOf(word).join('')) && !/^\p{Lu}\p{Ll}+$/u.test(word);

/** The phrase without an honorific, degrees or class years. "Jr." stays. */
function bareName(text) {
  const [head, ...tail] = text
    .replace(HONORIFIC, '')
    .replace(CLASS_YEAR, '')
    .split(/, ?/);
  const words = head.split(' ');
  while (words.length > 2 && isDegree(words.at(-1))) words.pop();
  const name = words.join(' ');
  if (SUFFIX.test(tail[0] ?? '')) return `${name}, ${tail[0]}`;
  // Anything else after a comma makes it an address or a motto.
  const isCredential = (part) =>
    isDegree(part.split(' ')[0]) ||
    /^(?:[A-Z][a-z]?\.?){3,}$|^$/.test(part.trim());
  return tail.every(isCredential) ? name : '';
}

function hasShapeOfName(name) {
  const words = name.split(' ');
  const isWellCased = (word) =>
    isInLowerCase(name) || CAPITALIZED.test(word) || PARTICLES.has(word);
  return (
    words.length >= 2 &&
    words.length <= 6 &&
    words.every((word) => NAME_WORD.test(word) && isWellCased(word)) &&
    words.some((word) => word.length > 2 || /[aeiou]/.test(word))
  );
}

const isWordOfWork = (word) =>
  (ROLES.has(word) && !ROLES_IN_NAMES.has(word)) || FIELDS_OF_WORK.has(word);

const isWordOfScope = (word) => QUALIFIERS.has(word) || REGIONS.has(word);

/** Each phrase, and each pair of lone words that could be a name on two lines. */
function* candidates(phrases) {
  const isLoneWord = (phrase) => phrase && !phrase.text.includes(' ');
  for (const [first, phrase] of phrases.entries()) {
    yield { ...phrase, first, last: first };
    if (SURNAME_FIRST.test(phrase.text)) {
      const text = phrase.text.replace(SURNAME_FIRST, '$2 $1');
      yield { ...phrase, text, first, last: first, isTurned: true };
    }
    const next = phrases[first + 1];
    if (isLoneWord(phrase) && isLoneWord(next) && next.line > phrase.line) {
      yield {
        text: `${phrase.text} ${next.text}`,
        isCollege: phrase.isCollege || next.isCollege,
        isOrganization: phrase.isOrganization || next.isOrganization,
        first,
        last: first + 1,
      };
    }
  }
}

/** Above zero, the candidate may be the name. Evidence adds, and doubt subtracts. */
function weigh(candidate, name, phrases, emails) {
  const { text, first, last, isCollege, isExclaimed, isTurned } = candidate;
  const hasGivenName = GIVEN_NAMES.has(wordsOf(name)[0]);
  const isPlace = hasWordIn(PLACES, name) || hasWordIn(QUALIFIERS, name);
  const isOfficeCard =
    emails.length > 0 && emails.every(isGeneral) && !phrases.some(isTitle);
  const withoutInitials = name.replace(/\b\p{L}\./gu, '');
  const inEmail = Math.max(
    0,
    ...emails.map((email) => resemblance(email, name))
  );
  const signs = [
    [isTitle(phrases[last + 1]), 3],
    [isTitle(phrases[first - 1]), 1],
    [name !== text || withoutInitials !== name, 1],
    [hasGivenName && !isPlace, 2],
    [isOfficeCard, -1],
    [isCollege, -7],
    // "Surname, Given" looks like "City, State", so the address must bear it out.
    [isTurned, -5],
    [isExclaimed, -4],
    [!hasGivenName && ABSTRACT.test(name), -3],
    [!hasGivenName && hasWordIn(REGIONS, name), -3],
    [hasWordIn(SLOGANS, withoutInitials), -4],
    [isPlace, -2],
    [isInLowerCase(name) || last > first, -2],
    [name.endsWith('.') && !SUFFIX.test(name.split(' ').at(-1)), -2],
  ];
  return signs.reduce(
    (sum, [isShown, weight]) => sum + (isShown ? weight : 0),
    1 + 2 * inEmail
  );
}

/** `{name, weight, first, last}`, the last two being its place among the phrases. */
export function chooseName(phrases, emails) {
  let best = null;
  for (const candidate of candidates(phrases)) {
    const name = bareName(candidate.text);
    if (candidate.isOrganization || !hasShapeOfName(name)) continue;
    const words = wordsOf(name);
    if (words.some(isWordOfWork) || words.every(isWordOfScope)) continue;
    const weight = weigh(candidate, name, phrases, emails);
    if (weight > (best?.weight ?? 0)) {
      best = { ...candidate, weight, name: capitalizeName(name) };
    }
  }
  return best;
}
