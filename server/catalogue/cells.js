// Each parser throws what is wrong with a cell. Only one that `readsGaps` gets a missing one.

const PLAIN_NUMBER = /^-?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;

export function parseNumber(cell) {
  if (PLAIN_NUMBER.test(cell)) return Number(cell);
  throw new Error('is not a plain number such as 1234.5');
}

/** Dollars, counts and codes. Three decimals would be thousands, misread. */
export function parseWholeNumber(cell) {
  if (/\.\d{3}$/.test(cell)) throw new Error('is not a whole number');
  return Math.round(parseNumber(cell));
}

export function parseRate(cell) {
  const rate = parseNumber(cell);
  if (rate < 0 || rate > 1) throw new Error('is not a fraction from 0 to 1');
  return Math.round(rate * 1e4) / 1e4;
}

export const SUPPRESSED = ['PS', 'PrivacySuppressed'];

/** Whether Scorecard withheld a figure because too few people are in it. */
export const parseSuppression = Object.assign(
  (cell) => SUPPRESSED.includes(cell),
  { readsGaps: true }
);

/** Text as written, since two spaces can be a separator. */
export function parseRawText(cell) {
  if (cell.includes('\uFFFD'))
    throw new Error('is not UTF-8 text. Save the file as CSV UTF-8');
  // A copy, because V8 keeps the whole chunk that a substring was cut from.
  return Buffer.from(cell.normalize()).toString();
}

export const parseText = (cell) => parseRawText(cell).replace(/\s+/g, ' ');

/** Branches with no name of their own are published as "Leston College -". */
export const parseName = (cell) =>
  parseText(cell).replace(/(?<=[^\s-])[\s-]+$/, '');

export function parseState(cell) {
  if (/^[a-z]{2}$/i.test(cell)) return cell.toUpperCase();
  throw new Error('is not a two-letter code');
}

/** Colleges type these by hand: no scheme, spaces, or two in one cell. */
export function parseWebAddress(cell) {
  const [first] = cell.split(/\s+(?:and|or)\s+/i);
  const url = URL.parse(
    /^https?:\/\//i.test(first) ? first : `https://${first}`
  );
  return url?.hostname.includes('.') && !url.username ? url.href : null;
}

/** A spreadsheet drops a ZIP code's leading zeros. */
export function parseZip(cell) {
  const [digits] = cell.split('-');
  if (!/^\d{3,9}$/.test(digits)) return null;
  return digits.padStart(digits.length > 5 ? 9 : 5, '0').slice(0, 5);
}

/** Digits past the tenth are an extension. */
export function parsePhone(cell) {
  return /^1?([2-9]\d{9})\d*$/.exec(cell)?.[1] ?? null;
}
