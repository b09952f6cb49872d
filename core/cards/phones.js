import { GAP } from './phrases.js';

// Recognition confuses 0 with O, and 1 with l or I.
const DIGIT = '[\\dOolI]';
const BREAK = '[ .,/·•–-]{0,3}';
const AMERICAN = `(?:\\+?[1l]${BREAK})?\\(? ?(?:[2-9]${DIGIT}{2}) ?\\)?${BREAK}${DIGIT}{3}${BREAK}${DIGIT}{2} ?${DIGIT}{2}`;
const ABROAD = '\\+[2-9](?:[ .()-]{0,2}\\d){7,13}';
const EXTENSION = '(?:,? ?\\(?(?:[Ee]xt\\.?|EXT\\.?|[xX]) ?\\d{1,6}\\)?)?';
// Never the end of a longer run of digits, such as a ZIP+4 code.
const NUMBER = new RegExp(
  `(?<!\\d|\\d{5}-)(${ABROAD}|${AMERICAN})(?!\\d)${EXTENSION}`
);
const TOLL_FREE = /^8(?:00|33|44|55|66|77|88)/;

const PREFERENCE = ['direct', 'office', 'main', 'cell', 'tollFree'];

// The first that matches wins, so "office fax" is a fax and "phone/fax" is not.
const LABELS = [
  ['office', /\b(?:phone|tel|[pt]) ?[/&] ?f(?:ax)?\b/i],
  ['fax', /\b(?:f|fx|fax|facsimile|tty|tdd)\b/i],
  ['tollFree', /\b(?:toll.?free|tf)\b/i],
  ['direct', /\b(?:d|dir|direct|desk)\b/i],
  ['cell', /\b(?:c|m|cell|cellular|mob|mobile|text|txt|sms|whatsapp)\b/i],
  ['main', /\b(?:main|general|switchboard)\b/i],
  ['office', /\b(?:o|p|t|w|ph|tel|telephone|phone|office|work|voice|call)\b/i],
];

const SEPARATOR = /[|•·∙;]/;
const kindOf = (label) => LABELS.find(([, words]) => words.test(label))?.[0];

const wordsIn = (text = '') => text.split(' ').filter(Boolean);
const lastWords = (text) =>
  wordsIn(text.split(SEPARATOR).findLast((part) => part.trim()))
    .slice(-3)
    .join(' ');
const firstWords = (text) =>
  wordsIn(text.split(SEPARATOR)[0]).slice(0, 3).join(' ');

function digitsOf(number) {
  const digits = number
    .replace(/o/gi, '0')
    .replace(/[lI]/g, '1')
    .replace(/\D/g, '');
  return /^\+[2-9]/.test(number) ? `+${digits}` : digits.slice(-10);
}

/**
 * A line labels its numbers before ("Fax 555…") or after ("555… fax"). Between
 * two numbers, a label goes the way that the start of the line shows.
 */
function labelNumbers(texts, numbers, lineAbove) {
  const labelsLead = Boolean(kindOf(lastWords(texts[0])));
  let isTaken = false;
  return numbers.map((number, index) => {
    const [before, after] = [texts[index], texts[index + 1]];
    const isLast = index === numbers.length - 1;
    const leading = isTaken ? undefined : kindOf(lastWords(before));
    const mayTrail =
      /^ ?\(/.test(after) ||
      (!leading && (isLast || !(labelsLead || /: ?$|^ ?[,/]/.test(after))));
    const trailing = mayTrail ? kindOf(firstWords(after)) : undefined;
    isTaken = Boolean(trailing) && !SEPARATOR.test(after);

    const above =
      index === 0 && /^[a-z]+:?$/i.test(lineAbove) && kindOf(lineAbove);
    const kind = trailing ?? leading ?? (above || 'office');
    const digits = digitsOf(number);
    const isTollFree = kind !== 'fax' && TOLL_FREE.test(digits);
    return { digits, kind: isTollFree ? 'tollFree' : kind };
  });
}

/** The numbers in the lines as `{digits, kind}`, and the lines without them. */
export function takePhones(lines) {
  const phones = [];
  const rest = lines.map((line, index) => {
    const parts = line.split(NUMBER);
    const texts = parts.filter((part, at) => at % 2 === 0);
    const numbers = parts.filter((part, at) => at % 2 === 1);
    phones.push(...labelNumbers(texts, numbers, lines[index - 1] ?? ''));
    return texts.join(GAP);
  });
  return { phones, rest };
}

export const choosePhone = (phones) =>
  PREFERENCE.flatMap((preferred) =>
    phones.filter(({ kind }) => kind === preferred)
  )[0]?.digits ?? null;
