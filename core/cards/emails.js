import { GAP } from './phrases.js';
import {
  GENERAL_MAILBOXES,
  hasWordIn,
  PARTICLES,
  SLOGANS,
  wordsOf,
} from './vocabulary.js';

const LABEL = /(^|\s)(?:e-?mail[:.]?\s|e-?mail:|e[:.]?\s|e:)(?=.*@)/gi;
// Recognition adds spaces, and reads "@" as "©" and "." as ",".
const MISREAD_AT = /(?<=\w)[©®](?=[\w-]+\.)/g;
const MAILBOX = "(?:\\b[a-z]+(?:[._] | [._] ?))?[a-z0-9][\\w.+'-]*";
const LOOSE_DOMAIN =
  '[a-z0-9-]+(?: ?[.,] ?[a-z0-9-]+)*?(?: ?[.,] ?(?:edu|com|org|net|gov|mil)| edu)(?:\\.[a-z]{2})?\\b(?![.-]\\w)';
const EXACT_DOMAIN = '(?<=\\w@)[a-z0-9-]+(?:\\.[a-z0-9-]+)*\\.[a-z]{2,}';
const EMAIL = new RegExp(
  `(${MAILBOX}) ?@ ?(${LOOSE_DOMAIN}|${EXACT_DOMAIN})`,
  'gi'
);

const BROKEN_AT_END = /@(?:[a-z0-9-]+\.)*$/;
const REST_OF_DOMAIN = /^(?:[a-z0-9-]+\.)*edu$/;
const SPLIT_IN_TWO = /^[\s|]*([a-z@][\w.@-]*) ([a-z][\w.@-]*\.edu)$/;

/** Rejoins an address that wraps onto the next line, or has a space in a word. */
function mend(line, next = '') {
  const wraps = BROKEN_AT_END.test(line) && !line.includes('.edu');
  if (wraps && REST_OF_DOMAIN.test(next)) return line + next;
  const [, head, tail] = line.match(SPLIT_IN_TWO) ?? [];
  const isSplit =
    head &&
    line.split('@').length === 2 &&
    !head.endsWith('.edu') &&
    !hasWordIn(SLOGANS, head);
  return isSplit ? head + tail : line;
}

/** The addresses in the lines, and the lines without them. */
export function takeEmails(lines) {
  const emails = [];
  function take(match, mailbox, domain) {
    const host = domain.replace(/[ .,]+/g, '.');
    emails.push(`${mailbox.replaceAll(' ', '')}@${host}`.toLowerCase());
    return GAP;
  }
  const rest = lines.map((line, index) => {
    const unlabeled = line.replace(MISREAD_AT, '@').replace(LABEL, GAP);
    return mend(unlabeled, lines[index + 1]).replace(EMAIL, take);
  });
  return { emails, rest };
}

const mailboxOf = (email) => email.split('@')[0];

export const isGeneral = (email) =>
  /admis|enroll|finaid|visit/.test(mailboxOf(email)) ||
  wordsOf(mailboxOf(email).replaceAll('.', ' ')).some((word) =>
    GENERAL_MAILBOXES.has(word)
  );

/** From 0 to 3: how surely an address was made from this name. */
export function resemblance(email, name) {
  const mailbox = mailboxOf(email).replace(/[^a-z]/g, '');
  const words = wordsOf(name).filter((word) => !/^(jr|sr|i+|iv)$/.test(word));
  if (words.length < 2 || isGeneral(email)) return 0;

  const [first, last] = [words[0], words.at(-1)];
  const isInMailbox = (word) =>
    word.length > 2 &&
    !PARTICLES.has(word) &&
    mailbox.includes(word.slice(0, 5));
  if (mailbox === first[0] + last || words.slice(1).some(isInMailbox)) return 3;

  const initials = new RegExp(`^${first[0]}.?${last[0]}$`);
  return isInMailbox(first) || initials.test(mailbox) ? 2 : 0;
}

/** The person's own address, else any that is not an office's, else the first. */
export const chooseEmail = (emails, name) =>
  emails.find((email) => name && resemblance(email, name) > 0) ??
  emails.find((email) => !isGeneral(email)) ??
  emails[0] ??
  null;
