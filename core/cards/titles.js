import { capitalizeTitle } from './capitals.js';
import {
  CONNECTORS,
  DEGREES,
  FIELDS_OF_WORK,
  hasWordIn,
  INSTITUTIONS,
  isTitleWord,
  QUALIFIERS,
  ROLES,
  ROLES_IN_NAMES,
  SLOGANS,
  wordsOf,
} from './vocabulary.js';

const OFFICE =
  /^(?:the )?(?:office|department|dept|division|school|center)\b.* (?:of|for) |\b(?:office|department)$/i;
// These are roles in a title and verbs in a motto: "Learn. Serve. Lead."
const WEAK_ROLES = new Set([...ROLES_IN_NAMES, 'lead', 'guide', 'fellow']);

const CITY_LINE = /, [A-Z]{2} \d{5}/;

/** Drops a degree that ran into a title, and a city from the column beside it. */
function withoutNeighbors(text) {
  const words = text.split(' ');
  // With no period it may belong there, as in "MBA Advisor".
  const start = words.findIndex(
    (word) => !word.includes('.') || !DEGREES.has(wordsOf(word)[0])
  );
  const end = CITY_LINE.test(text)
    ? words.findLastIndex((word) => wordsOf(word).some(isTitleWord)) + 1
    : words.length;
  return words.slice(start, end).join(' ');
}

/** Cuts off the office or college that follows a title on its line. */
function withoutOffice(text) {
  const parts = text.split(/(?=, | at )/);
  const office = parts.findIndex(
    (part, index) =>
      index > 0 && hasWordIn(INSTITUTIONS, part) && !hasWordIn(ROLES, part)
  );
  return office < 0 ? text : parts.slice(0, office).join('');
}

export function isTitle(phrase) {
  if (!phrase || phrase.isCollege) return false;
  const text = withoutOffice(phrase.text);
  if (OFFICE.test(text) || /^\d|\byour\b/i.test(text)) return false;
  const words = wordsOf(text);
  const roles = words.filter((word) => ROLES.has(word));
  if (roles.some((role) => !WEAK_ROLES.has(role))) return true;
  // "Dean of Admission" and "Tour Guide" are titles, and "Dean Hollister" is not.
  const others = words.filter((word) => !ROLES.has(word));
  return (
    roles.length > 0 &&
    (others.length === 0 ||
      others.some((word) => isTitleWord(word) || word === 'tour') ||
      /^dean (?:of|for) /i.test(text))
  );
}

/** Whether `next`, on the line below, is the rest of a title that wrapped. */
function wrapsInto(title, next) {
  if (next.isCollege || OFFICE.test(next.text) || /\d/.test(next.text)) {
    return false;
  }
  const lastWord = wordsOf(title).at(-1);
  if (/[&/-]$/.test(title) || CONNECTORS.has(lastWord)) return true;
  if (next.isOrganization) return false;
  if (title.endsWith(',') || QUALIFIERS.has(lastWord)) return true;
  if (/^(?:&|(?:and|of|for) )/i.test(next.text)) {
    return !/\b(?:more|your?)\b/i.test(next.text);
  }
  const nextWords = wordsOf(next.text);
  // "Senior Assistant" / "Director"
  if (/^ass(?:t|istant|oc|ociate)$/.test(lastWord) && isTitle(next))
    return true;
  if (!/ (?:of|for) /i.test(title) || isTitle(next)) return false;
  // "Dean of Enrollment" / "Management", but not / "Admissions", which is an office.
  if (FIELDS_OF_WORK.has(lastWord)) {
    const [word, ...more] = nextWords;
    return (
      more.length === 0 && FIELDS_OF_WORK.has(word) && !/^admission/.test(word)
    );
  }
  // "Director of Transfer and Veteran" / "Admissions"
  return FIELDS_OF_WORK.has(nextWords[0]);
}

/** "Senior Regional" above "Admissions Counselor". */
function opensTitle(phrase) {
  const words = wordsOf(phrase.text);
  return words.every(isTitleWord) && words.some((word) => QUALIFIERS.has(word));
}

/** A line under the name with no known role can still be the title. */
const describesWork = ({ text, isCollege, isOrganization }) =>
  !isCollege &&
  !isOrganization &&
  !/\d/.test(text) &&
  !hasWordIn(SLOGANS, text) &&
  hasWordIn(FIELDS_OF_WORK, text) &&
  /(?:[eo]r|ist|ant)$/i.test(text);

/** The first title after the name, else the first before it, with its wraps joined. */
export function chooseTitle(phrases, person) {
  const before = phrases.slice(0, person?.first ?? 0);
  const after = phrases.slice(person ? person.last + 1 : 0);
  const side = after.some(isTitle) ? after : before;
  let at = side.findIndex(isTitle);
  if (at < 0) {
    const isDescribed = person && after[0] && describesWork(after[0]);
    return isDescribed ? capitalizeTitle(after[0].text) : null;
  }

  let title = withoutNeighbors(side[at].text);
  if (side === after && person && at === 1 && opensTitle(side[0])) {
    title = `${side[0].text} ${title}`;
  }
  for (; side[at + 1]?.line === side[at].line + 1; at += 1) {
    if (!wrapsInto(title, side[at + 1])) break;
    title += (/\w[-/]$/.test(title) ? '' : ' ') + side[at + 1].text;
  }
  return capitalizeTitle(withoutOffice(title).replace(/[ ,&/-]+$/, ''));
}
