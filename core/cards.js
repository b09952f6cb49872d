import { chooseEmail, takeEmails } from './cards/emails.js';
import { chooseName } from './cards/names.js';
import { choosePhone, takePhones } from './cards/phones.js';
import { splitPhrases, splitRunOn, tidyLines } from './cards/phrases.js';
import { chooseTitle } from './cards/titles.js';

export const EMPTY_CARD = { name: null, title: null, email: null, phone: null };

/** Lines are taken as printed, unless parting a name from a title finds a surer name. */
function findPerson(lines, emails, collegeName) {
  const [printed, parted] = [undefined, splitRunOn].map((splitFurther) => {
    const phrases = splitPhrases(lines, collegeName, splitFurther);
    return { phrases, person: chooseName(phrases, emails) };
  });
  const weightOf = ({ person }) => person?.weight ?? 0;
  return weightOf(parted) > weightOf(printed) ? parted : printed;
}

/** The name, title, email and phone among a business card's lines, or null for each. */
export function parseCard(lines, { collegeName = '' } = {}) {
  const { emails, rest: withoutEmails } = takeEmails(tidyLines(lines));
  const { phones, rest } = takePhones(withoutEmails);
  const { phrases, person } = findPerson(rest, emails, collegeName);
  const card = {
    title: chooseTitle(phrases, person),
    email: chooseEmail(emails, person?.name),
    phone: choosePhone(phones),
  };
  // Any two capitalized words can pass for a name, so it never counts alone.
  const isCard = card.title || card.email || phones.length > 0;
  return isCard ? { name: person?.name ?? null, ...card } : EMPTY_CARD;
}

const countFields = (card) => Object.values(card).filter(Boolean).length;

// Sideways comes before upside down, since a card fills an upright frame that way.
const ANGLES = [0, 270, 90, 180];
const CONVINCING_FIELDS = 3;

/**
 * Turns a photo until it reads as a card. `readLines(degrees)` resolves to its
 * text at that angle. Resolves to `{card, degrees}`, or null if it is all junk.
 */
export async function readAtBestAngle(readLines, options) {
  let best = { found: 0, reading: null };
  for (const degrees of ANGLES) {
    const card = parseCard(await readLines(degrees), options);
    const found = countFields(card);
    if (found > best.found) best = { found, reading: { card, degrees } };
    if (found >= CONVINCING_FIELDS) break;
  }
  return best.reading;
}
