import { formatMoney } from './format.js';

export const MOST_DOLLARS = 500000;

const UNITS =
  /usd|us\$|\$|dollars?|(\/|per|a|each)\s*(year|yr|y)\b\.?|yearly|annually/g;
const THOUSANDS = /(k|thousand|grand)$/;
const GROUPED = /^\d{1,3}([,.'’]\d{3})+(\.\d{0,2})?$/;
const DECIMAL = /^(\d+\.?\d*|\.\d+)$/;

function valueOf(typed) {
  const digits = typed.replace(THOUSANDS, '');
  if (digits !== typed) {
    const thousands = digits.replace(/,(?=\d{1,2}$)/, '.');
    return DECIMAL.test(thousands) ? Number(thousands) * 1000 : NaN;
  }
  // No price has three decimals, so "32.500" is thousands too.
  if (GROUPED.test(digits)) return Number(digits.replace(/\D(?=\d{3})/g, ''));
  return DECIMAL.test(digits) ? Number(digits) : NaN;
}

/**
 * Dollars as people type them, such as "$32,500" or "32.5k": `{amount}` in whole
 * dollars, null for a blank, or `{error}` in words.
 */
export function readAmount(text) {
  const typed = text.normalize('NFKC').toLowerCase().trim();
  if (typed === '') return { amount: null };
  const amount = Math.round(
    valueOf(typed.replace(UNITS, '').replace(/\s/g, ''))
  );
  if (Number.isNaN(amount))
    return { error: 'Type an amount in dollars, such as 32,500 or 32.5k.' };
  if (amount > MOST_DOLLARS)
    return { error: `An amount can be up to ${formatMoney(MOST_DOLLARS)}.` };
  return { amount };
}
