import { foldWords } from './normalize.js';

const MAX_QUERY_WORDS = 14;
export const MAX_QUERY_LENGTH = 200;

const FILLERS = new Set(['of', 'the', 'at', 'and', 'in', 'for']);
const QUERY_FILLERS = new Set([...FILLERS, 'colleges', 'universities', 'near']);

const SPELLED_OUT = new Map([
  ['st', 'saint'],
  ['mt', 'mount'],
  ['ft', 'fort'],
  ['u', 'university'],
  ['univ', 'university'],
  ['uni', 'university'],
]);

/** Words that people leave out of a name, or swap for one another. */
export const GENERIC_WORDS = new Set([
  'university',
  'college',
  'school',
  'institute',
  'campus',
  'main',
]);

/** "A & M", "A and M" and "A M" all become "am". "S&T" must not become "st". */
const pairInitials = (words) =>
  words
    .join(' ')
    .replace(/(^| )(?!s t\b)([a-z]) ([a-z])(?= |$)/g, '$1$2$3')
    .split(' ');

const spellOut = (word) => SPELLED_OUT.get(word) ?? word;

/** The words of a name or place that count in a search. */
export function nameWords(name) {
  const words = foldWords(name).filter((word) => !FILLERS.has(word));
  return words.length === 0 ? [] : pairInitials(words).map(spellOut);
}

export const phrase = (text) => nameWords(text).join(' ');

/** Every word of a query, folded. */
export const typedWords = (query) =>
  foldWords(query.slice(0, MAX_QUERY_LENGTH)).slice(0, MAX_QUERY_WORDS);

/** As nameWords, but the last word may be unfinished ("Ohio St"). */
export function queryWords(query) {
  const typed = foldWords(
    query
      .slice(0, MAX_QUERY_LENGTH)
      .replace(/\bmain campus\b/gi, ' ')
      .replace(/\buof([a-z])\b/gi, 'u of $1')
  );
  const words = typed.filter((word) => !QUERY_FILLERS.has(word));
  if (typed.at(-1) === 'in') words.push('in'); // Indiana, or Institute
  if (words.length === 0) return typed.slice(-1);
  return pairInitials(words)
    .map((word, at, all) =>
      at === all.length - 1 && (at === 0 || word.length <= 2)
        ? word
        : spellOut(word)
    )
    .slice(0, MAX_QUERY_WORDS);
}
