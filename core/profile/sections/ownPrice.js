// How the profile tells a price that the student typed. Each is null without one.
import { formatMoney } from '../../format.js';
import { priceArithmetic } from '../../prices/typedPrice.js';
import { familyPrice } from '../familyPrice.js';
import { capitalize } from '../phrases.js';

export function typedPriceInWords({ college, aboutMe }) {
  const { typed, amount, caption } = familyPrice(college, aboutMe);
  if (!typed) return null;
  return {
    lead: `${capitalize(caption)} comes to ${formatMoney(amount)} a year, after grants.`,
    detail: 'Lists, filters and the ranking show it in place of any average.',
  };
}

/** In the shape of `readFigure`. */
export function typedPriceFigure({ college, aboutMe }) {
  const { typed, amount, label } = familyPrice(college, aboutMe);
  if (!typed) return null;
  return {
    id: 'typedPrice',
    label,
    format: 'money',
    value: amount,
    text: formatMoney(amount),
    qualifier: 'a year, as typed in',
    isFew: false,
    median: null,
    meaning:
      'The year’s cost less grants, as typed in on the Net Price tab. Loans are paid back, so they take nothing off.',
    covers: 'Your family',
    arithmetic: priceArithmetic(typed),
    source: null,
    year: null,
  };
}
