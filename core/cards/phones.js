import { GAP } from './phrases.js';

// Recognition confuses 0 with O, and 1 with l or I.
const DIGIT = '[\\dOolI]';
const BREAK = '[ .,/·•–-]{0,3}';
const AMERICAN = `(?:\\+?1${BREAK})?\\(? ?(?:[2-9]${DIGIT}{2}) ?\\)?${BREAK}${DIGIT}{3}${BREAK}${DIGIT}{2} ?${DIGIT}{2}`;
const ABROAD = '\\+[2-9](?:[ .()-]{0,2}\\d){7,13}';
const EXTENSION =
  '[,;]? ?[(-]? ?(?:(?:[Ee]xt|EXT)(?:ension|ENSION|n)?[.,:]{0,2}|[xX]\\.?|#) ?#?(\\d{1,6})(?![.-]?\\d)\\)?';
const WRAPPED_EXTENSION = new RegExp(`^(?=[Ee])${EXTENSION}$`);
// Never the end of a longer run of digits, such as a ZIP+4 code.
const NUMBER = new RegExp(
  `(?<!\\d|\\d{5}-)(${ABROAD}|${AMERICAN})(?!\\d)(?:${EXTENSION})?`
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

const SEPARATOR = /[|•·∙;,]| [/–-] |(?<=\))/;
const LABEL_WORDS = 3;

function kindOf(words) {
  const label = words.join(' ');
  return LABELS.find(([, pattern]) => pattern.test(label))?.[0];
}

const wordsIn = (text = '') => text.split(' ').filter(Boolean);

const kindAtStart = (text) =>
  kindOf(wordsIn(text.split(SEPARATOR)[0]).slice(0, LABEL_WORDS));

function kindAtEnd(text) {
  const part = text.split(SEPARATOR).findLast((words) => words.trim());
  return kindOf(wordsIn(part).slice(-LABEL_WORDS));
}

function digitsOf(number) {
  const digits = number
    .replace(/o/gi, '0')
    .replace(/[lI]/g, '1')
    .replace(/\D/g, '');
  return /^\+[2-9]/.test(number) ? `+${digits}` : digits.slice(-10);
}

/**
 * The kind of each number, from the `texts` around them. A line labels its
 * numbers before ("Fax 555…") or after ("555… fax"), and its two ends show which.
 */
function kindsOf(texts) {
  const labelsLead = Boolean(kindAtEnd(texts[0]));
  const labelsTrail = !labelsLead && Boolean(kindAtStart(texts.at(-1)));

  const sides = texts.map((text, index) => {
    const trails =
      index === texts.length - 1 ||
      labelsTrail ||
      (!labelsLead && SEPARATOR.test(text));
    if (index === 0 || !trails) return { ofNext: kindAtEnd(text) };
    const rest = text.split(SEPARATOR).slice(1).join('|');
    return { ofPrevious: kindAtStart(text), ofNext: kindAtEnd(rest) };
  });
  return sides
    .slice(1)
    .map(({ ofPrevious }, index) =>
      ofPrevious === 'fax' ? 'fax' : (sides[index].ofNext ?? ofPrevious)
    );
}

/** The numbers in the lines as `{digits, extension, kind}`, and the lines without them. */
export function takePhones(lines) {
  const phones = [];
  const rest = lines.map((line, index) => {
    // Text, number, extension, text, and so on.
    const parts = line.split(NUMBER);
    const texts = parts.filter((part, at) => at % 3 === 0);
    const wrapped = lines[index + 1]?.match(WRAPPED_EXTENSION)?.[1];
    const above = lines[index - 1] ?? '';
    const heading = /^[a-z]+:?$/i.test(above) ? kindOf([above]) : undefined;

    kindsOf(texts).forEach((labeled, at) => {
      const digits = digitsOf(parts[3 * at + 1]);
      const isLast = at === texts.length - 2;
      const extension = parts[3 * at + 2] ?? (isLast ? wrapped : undefined);
      const kind = labeled ?? heading ?? 'office';
      const isTollFree = kind !== 'fax' && TOLL_FREE.test(digits);
      phones.push({ digits, extension, kind: isTollFree ? 'tollFree' : kind });
    });
    return texts.join(GAP);
  });
  return { phones, rest };
}

export function choosePhone(phones) {
  const [best] = PREFERENCE.flatMap((preferred) =>
    phones.filter(({ kind }) => kind === preferred)
  );
  if (!best) return null;
  return best.extension ? `${best.digits} ext. ${best.extension}` : best.digits;
}
