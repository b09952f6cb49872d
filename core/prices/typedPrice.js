// A `price` record: what a college's calculator or aid offer told this family.
import { formatMoney } from '../format.js';

export const PRICE_SOURCES = [
  { id: 'offer', label: 'Aid offer', noun: 'offer' },
  { id: 'calculator', label: 'Calculator', noun: 'calculator result' },
];

/** Such as "your offer", or "your student’s offer" where `aboutMe` is read by a parent. */
export const whosePrice = ({ source }, aboutMe) =>
  `${aboutMe?.isForParent ? 'your student’s' : 'your'} ${PRICE_SOURCES.find(({ id }) => id === source).noun}`;

/** A year's price. Loans are paid back, so they take nothing off. */
export const afterOwnGrants = ({ cost, grants }) => cost - grants;

export const priceArithmetic = ({ cost, grants }) =>
  `${formatMoney(cost)} cost − ${formatMoney(grants)} grants`;

const DEGREES = {
  four_year: { years: 4, span: 'Four years', degree: 'a bachelor’s' },
  two_year: { years: 2, span: 'Two years', degree: 'an associate’s' },
};

/** `{years, span, degree}`, or null where programs have no usual length. */
export const usualDegree = ({ level }) => DEGREES[level] ?? null;

/** The sums of a typed price, in the order read: `{id, label, amount, working}`. The degree's also has the bare `multiplied`. */
export function priceSums(price, college) {
  const amount = afterOwnGrants(price);
  const { loans } = price;
  const { years, span } = usualDegree(college) ?? {};
  const overDegree = (yearly) => `${formatMoney(yearly)} × ${years}`;
  return [
    {
      id: 'year',
      label: 'A year, after grants',
      amount,
      working: priceArithmetic(price),
    },
    loans > 0 && {
      id: 'unborrowed',
      label: 'A year, from income or savings',
      amount: amount - loans,
      working: `${formatMoney(amount)} − ${formatMoney(loans)} loans, which you pay back`,
    },
    years && {
      id: 'degree',
      label: span,
      amount: amount * years,
      multiplied: overDegree(amount),
      working: `${overDegree(amount)}, if prices and aid stay the same`,
    },
    years &&
      loans > 0 && {
        id: 'borrowed',
        label: 'Borrowed by then',
        amount: loans * years,
        working: `${overDegree(loans)}, before interest`,
      },
  ].filter(Boolean);
}

/** One line, for an export or the sync list. */
export const describePrice = (price) =>
  `${formatMoney(afterOwnGrants(price))} a year by ${whosePrice(price)}: ${priceArithmetic(price)}${price.loans > 0 ? `, with ${formatMoney(price.loans)} of it in loans` : ''}`;
