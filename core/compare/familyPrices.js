import { formatMoney, NOT_REPORTED } from '../format.js';
import { mixedPricesText } from '../prices/mixedPrices.js';
import { priceSums } from '../prices/typedPrice.js';
import {
  familyPrice,
  netPriceIsGuide,
  wholeYearPrice,
} from '../profile/familyPrice.js';
import { isPaidByService } from '../profile/identity.js';
import { priceFigure } from '../search/rowFigures.js';

const NOT_TYPED = { text: 'No price typed', isMissing: true };

const moneyCell = (value, note) => ({ text: formatMoney(value), value, note });

function yearCell(college, aboutMe) {
  const { text, label } = priceFigure(college, { aboutMe });
  return {
    text: text ?? NOT_REPORTED,
    value: wholeYearPrice(college, aboutMe),
    isMissing: text === null,
    note: text && label,
  };
}

function totalCell({ typed }, college) {
  const total = priceSums(typed, college).find(({ id }) => id === 'degree');
  return total
    ? moneyCell(total.amount, total.multiplied)
    : { text: 'No usual length', isMissing: true };
}

/** Compare's rows for the family's own prices. None where they would only repeat the average net price. */
export function familyPriceRows(colleges, aboutMe) {
  const prices = colleges.map((college) => familyPrice(college, aboutMe));
  const isAverage = (college, at) =>
    prices[at].kind === 'average' &&
    !netPriceIsGuide(college, aboutMe) &&
    !isPaidByService(college);
  if (colleges.every(isAverage)) return [];

  const ifTyped = (id, label, cellOf) =>
    prices.some(({ typed }) => typed) && {
      id,
      label,
      cells: prices.map((price, at) =>
        price.typed ? cellOf(price, colleges[at]) : NOT_TYPED
      ),
    };
  return [
    {
      id: 'familyPrice',
      label: 'A year for your family',
      caveat: mixedPricesText(prices),
      cells: colleges.map((college) => yearCell(college, aboutMe)),
    },
    ifTyped('typedLoans', 'Loans in that year', ({ typed }) =>
      moneyCell(typed.loans)
    ),
    ifTyped('typedTotal', 'The whole degree at your price', totalCell),
  ].filter(Boolean);
}
