import { formatMoney } from '../../format.js';
import { INCOMES } from '../aboutMe.js';
import {
  familyPrice,
  netPriceApplies,
  netPriceResidency,
} from '../familyPrice.js';
import { stateOf } from '../identity.js';
import { sentences } from '../phrases.js';
import { ask, bars, isReported, links, meters, note, tiles } from './blocks.js';
import { academyTerms } from './costs.js';

const DEGREE_YEARS = {
  four_year: [4, 'Four years'],
  two_year: [2, 'Two years'],
};

/** The figure for the family's income where there is one, and else the average. */
export const netPriceId = (college, aboutMe) =>
  familyPrice(college, aboutMe).kind === 'bracket'
    ? `netPriceByIncome.${aboutMe.incomeBracket}`
    : 'netPrice';

/** `familyPrice` as a figure that can be explained. */
export function familyPriceFigure({ college, read, aboutMe }) {
  const { kind, label } = familyPrice(college, aboutMe);
  if (kind === 'sticker') return read('stickerOut');
  return { ...read(netPriceId(college, aboutMe)), label, qualifier: null };
}

function outOfStateInWords(college, amount) {
  return {
    lead: `Its net prices are for ${stateOf(college)} residents, so they aren’t yours.`,
    detail:
      amount === null
        ? 'Ask the college what students from other states pay.'
        : `From out of state, start from the sticker price of ${formatMoney(amount)} a year, and ask what aid you could get.`,
  };
}

function priceInWords(college, aboutMe) {
  const { kind, amount } = familyPrice(college, aboutMe);
  if (kind === 'sticker') return outOfStateInWords(college, amount);
  if (amount === null) return {};
  const families =
    {
      'in-district': 'In-district families',
      'in-state': `${stateOf(college)} families`,
    }[netPriceResidency(college)] ?? 'Families';
  const who =
    kind === 'bracket'
      ? `${families} with your income`
      : `${families} with federal aid`;
  const isTopIncome = aboutMe.incomeBracket === INCOMES.at(-1).id;
  const period = college.costs.program ? 'for up to a year' : 'a year';
  return {
    lead:
      amount < 0
        ? `${who} got ${formatMoney(-amount)} more in grants than a year cost, on average.`
        : `${who} paid about ${formatMoney(amount)} ${period}, after grants.`,
    detail: sentences(
      'That includes tuition, books and living costs.',
      aboutMe.incomeBracket &&
        kind === 'average' &&
        'It reports no price for your income, so this is the average.',
      kind === 'bracket' &&
        'It is an average of those who got federal grants or loans.',
      isTopIncome && 'With a high income, you may pay the full sticker price.'
    ),
  };
}

function residentsOnly(college) {
  const discount = college.districtDiscount;
  return sentences(
    `For ${stateOf(college)} residents only.`,
    discount > 0 &&
      `These assume in-district tuition. Outside the district, tuition is ${formatMoney(discount)} more.`
  );
}

function wholeDegree({ college, read }, price) {
  const [years, span] = DEGREE_YEARS[college.level] ?? [];
  if (!years || college.costs.program || !(price.value > 0)) return null;
  const total = price.value * years;
  const arithmetic = `${price.text} × ${years}`;
  const which =
    price.id === 'stickerOut'
      ? 'the out-of-state sticker price'
      : ['that', read('netPrice').qualifier, 'price'].filter(Boolean).join(' ');
  return tiles(null, [
    {
      ...price,
      label: `${span} at ${which}`,
      value: total,
      text: formatMoney(total),
      qualifier: `${arithmetic}, if prices and aid stay the same`,
      arithmetic,
      median: null,
    },
  ]);
}

function stickerAgainstNet(read, price) {
  const sticker = read('costs.attendance');
  if (!isReported(sticker) || !isReported(price)) return null;
  const saved = sticker.value - price.value;
  return bars(
    'Sticker price against net price',
    [{ ...sticker, median: null, isMuted: true }, price],
    {
      caption:
        saved > 0
          ? `${formatMoney(saved)} less than the sticker price${price.year ? `, in ${price.year}` : ''}.`
          : null,
    }
  );
}

export function netPrice(context) {
  const { college, read, aboutMe } = context;
  const applies = netPriceApplies(college, aboutMe);
  const brackets = INCOMES.map(({ id, label }) => ({
    ...read(`netPriceByIncome.${id}`),
    shortLabel: label,
    isOwn: applies && id === aboutMe.incomeBracket,
  }));
  const average = read('netPrice');
  const calculator = links({
    label: 'Net price calculator',
    detail: 'The college’s own estimate for your family',
    icon: 'calculate',
    url: college.costs.calculatorUrl,
  });
  if (![average, ...brackets].some(isReported)) {
    const terms = academyTerms(college);
    return {
      nothing: 'net price',
      blocks: terms ? [] : [calculator],
      ...terms,
    };
  }

  const price = familyPriceFigure(context);
  const isPublic = college.type === 'public';
  const wanted = [
    !aboutMe.incomeBracket && 'family income',
    isPublic && !aboutMe.homeState && 'home state',
  ].filter(Boolean);
  return {
    ...priceInWords(college, aboutMe),
    nothing: 'average net price',
    blocks: [
      !applies && wholeDegree(context, price),
      bars('By family income', brackets, {
        caption: isPublic ? residentsOnly(college) : null,
      }),
      [average, ...brackets].some(({ value }) => value < 0) &&
        note(
          'A price below zero means that grants were more than the full cost, leaving money for other expenses.'
        ),
      applies &&
        wanted.length > 0 &&
        ask(`Add your ${wanted.join(' and ')} to see your own price`),
      applies && stickerAgainstNet(read, price),
      applies && wholeDegree(context, price),
      price.id !== average.id && meters(null, [average]),
      calculator,
    ],
  };
}
