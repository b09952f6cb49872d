import { formatNumber } from './format.js';

/** A fraction is kept, as in "13.3 points". */
export const countOf = (count, noun, plural = `${noun}s`) =>
  `${count % 1 ? count : formatNumber(count)} ${count === 1 ? noun : plural}`;

/** "a", "a and b", "a, b and c". */
export function listInWords(items) {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** The first letters of the first and last words of a name. */
export function initialsOf(name) {
  const letters = name
    .normalize('NFC')
    .split(/\s+/)
    .flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  const ends = letters.length > 1 ? [letters[0], letters.at(-1)] : letters;
  return ends.join('').toUpperCase() || '?';
}
