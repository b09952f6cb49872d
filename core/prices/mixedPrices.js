// An offer, a calculator's result and an estimate are not equally sure, so
// whatever sets one against another says so.
import { countOf, listInWords } from '../words.js';

const BASES = [
  { id: 'offer', one: 'an offer', noun: 'offer' },
  { id: 'calculator', one: 'a calculator result', noun: 'calculator result' },
  { id: 'estimate', one: 'an estimate', noun: 'estimate' },
];

/** 'offer', 'calculator' or 'estimate', for a `familyPrice`. */
export const basisOf = ({ typed }) => typed?.source ?? 'estimate';

/** Such as "This sets an offer against an estimate", or null where all are of one basis. */
export function mixOf(prices) {
  const given = prices.filter(({ amount }) => amount !== null).map(basisOf);
  const found = BASES.map((basis) => ({
    ...basis,
    count: given.filter((id) => id === basis.id).length,
  })).filter(({ count }) => count > 0);
  if (found.length < 2) return null;
  const [surest, ...rest] = found.map(({ count, one, noun }) =>
    count === 1 ? one : countOf(count, noun)
  );
  return `This sets ${surest} against ${listInWords(rest)}`;
}

/** What to say once over these `familyPrice`s, or null. */
export function mixedPricesText(prices) {
  const mix = mixOf(prices);
  return mix && `${mix}, which may be far from a real offer.`;
}
