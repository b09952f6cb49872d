import {
  CONNECTORS,
  hasWordIn,
  INSTITUTIONS,
  ROLES,
  wordsOf,
} from './vocabulary.js';

// No card holds more, and these bounds keep every pattern quick on any input.
const MAX_LINES = 60;
const MAX_LINE_LENGTH = 200;

/** Stands where something was taken out of a line. */
export const GAP = ' | ';

const SEPARATOR = /[|•·∙●▪■◆«»*;]| [-–—/+]+ |—/;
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

/**
 * Cuts lines into the phrases that a field could be, as `{text, line,
 * isCollege, isOrganization}`. Pronouns and web addresses are dropped.
 */
export function splitPhrases(lines, collegeName) {
  const collegeWords = new Set([...wordsOf(collegeName), ...CONNECTORS]);
  return lines.flatMap((whole, line) =>
    [...PRONOUNS, WEB_ADDRESS]
      .reduce((text, pattern) => text.replace(pattern, GAP), whole)
      .split(SEPARATOR)
      .flatMap(splitAtRole)
      .map((text) => text.replace(STRAY_MARKS, ''))
      .filter((text) => /\p{L}{2}/u.test(text))
      .map((text) => ({
        text,
        line,
        isCollege: wordsOf(text).every((word) => collegeWords.has(word)),
        isOrganization: hasWordIn(INSTITUTIONS, text),
      }))
  );
}
