import { formatMoney } from '../../format.js';
import { stickerArithmetic } from '../figures/costs.js';
import { capitalize, commaList, sentences } from '../phrases.js';
import { FOOD_AT_HOME, residenciesAt, stickerPrices } from '../sticker.js';
import { gap } from './blocks.js';

const PART_LABELS = [
  ['tuition', 'Tuition and fees'],
  [FOOD_AT_HOME, 'Food and housing at home'],
  ['room', 'Room and board'],
  ['other', 'Other expenses'],
  ['books', 'Books and supplies'],
];
const partLabel = (path) => PART_LABELS.find(([key]) => path.includes(key))[1];

const lacksFood = ({ living, paths }) =>
  living.id === 'withFamily' && !paths.includes(FOOD_AT_HOME);

function wayInWords(college, price) {
  return capitalize(
    commaList(
      residenciesAt(college).length > 1 && price.residency.label,
      `living ${price.living.label.toLowerCase()}`,
      price.priced.costs.year,
      lacksFood(price) && 'food and housing not counted'
    )
  );
}

function meaningOf(college, price) {
  const parts = lacksFood(price)
    ? 'tuition and fees, other expenses, and books. Food and housing at home are not counted.'
    : 'tuition and fees, food and housing, other expenses, and books.';
  return sentences(
    `A school year before any aid, living ${price.living.label.toLowerCase()}: ${parts}`,
    price.priced !== college &&
      'The newest prices leave out food and housing at home, so these are from the latest year that counts them.'
  );
}

/** Every way to attend as a total with its parts, starting on the family's own tuition. */
export function stickerBlock({ college, readFrom }, residency, single) {
  const prices = stickerPrices(college).map((price) => {
    const part = (path) => ({
      ...readFrom(price.priced, path),
      ...(path === single?.id && { meaning: single.meaning }),
      label: partLabel(path),
      median: null,
    });
    return {
      residency: price.residency,
      living: price.living,
      parts: price.paths.map(part),
      total: {
        ...part('costs.books'),
        id: `sticker.${price.residency.id}.${price.living.id}`,
        label: 'Sticker price',
        value: price.total,
        text: formatMoney(price.total),
        qualifier: wayInWords(college, price),
        meaning: meaningOf(college, price),
        arithmetic: stickerArithmetic(price),
      },
    };
  });
  if (prices.length === 0) return gap('Full sticker price');
  const applies = prices.some((price) => price.residency.id === residency);
  return {
    type: 'sticker',
    title: 'A full year, before aid',
    prices,
    residency: applies ? residency : 'inState',
  };
}
