import {
  CONNECTORS,
  hasWordIn,
  INSTITUTIONS,
  isTitleWord,
  ROLES,
  wordsOf,
} from './vocabulary.js';

// No card holds more, and these bounds keep every pattern quick on any input.
const MAX_LINES = 60;
const MAX_LINE_LENGTH = 200;

/** Stands where something was taken out of a line. */
export const GAP = ' | ';

const SEPARATOR = /[|•·∙●▪■◆«»*;]| [-–—/+]+ |—|: /;
const FIELD_LABEL = /^(?:name|title|position):/i;
// What follows a class year, or a street address, is another phrase.
const AFTER_CLASS_YEAR = /(?<=['’‘]\d\d) (?=\p{Lu}\p{L}{3})/u;
const BEFORE_STREET =
  / (?=\d{1,5} [\p{L}. ]+ (?:road|rd|street|st|avenue|ave|drive|lane|way|blvd)\b)/iu;
const WEB_ADDRESS = /(?:https?:|www\.|@)\S+|\S+\.(?:edu|com|org)\b\S*/gi;
const PRONOUN = '(?:she|hers?|he|him|his|they|them|theirs?|ze|zir|ella|el|él)';
// Only a pair counts, since "He" is a surname. Hence also the lower case.
const PRONOUNS = [
  new RegExp(`\\(?(?:my )?(?:preferred )?pronouns?\\b[^|•·)]*\\)?`, 'gi'),
  new RegExp(`[([]${PRONOUN}(?:\\W+${PRONOUN})*[)\\]]`, 'gi'),
  new RegExp(`\\b${PRONOUN}(?: ?/ ?${PRONOUN})+(?![a-z])`, 'gi'),
  new RegExp(`\\b${PRONOUN}(?: ?[,|•·] ?${PRONOUN})+(?![a-z])`, 'g'),
];
const STRAY_MARKS = /^[^\p{L}\d&]+|[^\p{L}\d&.,)/"”-]+$/gu;

export const tidyLines = (lines) =>
  lines
    .slice(0, MAX_LINES)
    .map((line) =>
      line
        .slice(0, MAX_LINE_LENGTH)
        .normalize('NFC')
        .replace(/[\u2010-\u2012\u2212]/g, '-')
        .replace(/\s+/g, ' ')
        .trim()
    )
    .filter(Boolean);

/** "Nora Pellham, Admission Counselor" is two phrases; "Dean, Admission" is one. */
function splitAtRole(text) {
  const parts = text.split(', ');
  const role = parts.findIndex(
    (part, index) => index > 0 && hasWordIn(ROLES, part)
  );
  const head = parts.slice(0, role).join(', ');
  const isTitle = hasWordIn(ROLES, head.replace(/^dean (?!of|for)/i, ''));
  return role < 0 || isTitle ? [text] : [head, parts.slice(role).join(', ')];
}

const isOfTitle = (word) => wordsOf(word).some(isTitleWord);
const couldBeName = (words) =>
  words.length >= 2 && !hasWordIn(CONNECTORS, words.join(' '));

/** Parts "Nora Pellham Admission Counselor", in either order. Only a guess. */
export function splitRunOn(text) {
  if (!hasWordIn(ROLES, text)) return [text];
  const words = text.replace(/\((.*)\)$/, '$1').split(' ');
  // "Dean" can be a given name.
  const start = words.findIndex(
    (word, index) => isOfTitle(word) && (index > 0 || !/^dean$/i.test(word))
  );
  const end = words.findLastIndex(isOfTitle) + 1;
  const cut = couldBeName(words.slice(0, Math.max(start, 0)))
    ? start
    : couldBeName(words.slice(end)) && end;
  if (!cut) return [text];
  return [words.slice(0, cut), words.slice(cut)].map((part) => part.join(' '));
}

/**
 * Cuts lines into the phrases that a field could be, as `{text, line,
 * isExclaimed, isCollege, isOrganization}`. Pronouns and web addresses are dropped, and
 * `splitFurther` can cut each phrase again.
 */
export function splitPhrases(
  lines,
  collegeName,
  splitFurther = (text) => text
) {
  const collegeWords = new Set([...wordsOf(collegeName), ...CONNECTORS]);
  return lines.flatMap((whole, line) =>
    [...PRONOUNS, WEB_ADDRESS, FIELD_LABEL, AFTER_CLASS_YEAR, BEFORE_STREET]
      .reduce((text, pattern) => text.replace(pattern, GAP), whole)
      .split(SEPARATOR)
      .flatMap(splitAtRole)
      .flatMap((text) => splitFurther(text.trim()))
      .map((raw) => ({ raw, text: raw.replace(STRAY_MARKS, '') }))
      .filter(({ text }) => /\p{L}{2}/u.test(text))
      .map(({ raw, text }) => ({
        text,
        line,
        isExclaimed: /[!?]$|^["“].*["”]$/.test(raw),
        isCollege: wordsOf(text).every((word) => collegeWords.has(word)),
        isOrganization: hasWordIn(INSTITUTIONS, text),
      }))
  );
}
