import { formatMoney } from '../../format.js';
import { usualDegree } from '../../prices/typedPrice.js';
import { INCOMES } from '../aboutMe.js';
import {
  estimatedPrice,
  hasOneTuition,
  netPriceApplies,
  netPriceIsGuide,
  netPriceResidency,
  typedPriceAt,
} from '../familyPrice.js';
import { stateOf } from '../identity.js';
import { sentences } from '../phrases.js';
import {
  ask,
  bars,
  isReported,
  links,
  meters,
  note,
  tiles,
  told,
} from './blocks.js';
import { academyTerms, serviceInWords, singleTuition } from './costs.js';
import { typedPriceInWords } from './ownPrice.js';

const isAfterGrants = ({ kind }) => kind === 'average' || kind === 'bracket';

/** The figure for the family's income where there is one, and else the average. */
export function netPriceId(college, aboutMe) {
  const price = estimatedPrice(college, aboutMe);
  return isAfterGrants(price) ? price.figureId : 'netPrice';
}

/** `estimatedPrice` as a figure that can be explained, with its `kind`. */
export function estimateFigure(context) {
  const { college, read, aboutMe } = context;
  const { kind, figureId, label } = estimatedPrice(college, aboutMe);
  const figure =
    (kind === 'tuition' && singleTuition(context)) || read(figureId);
  return {
    ...figure,
    kind,
    label,
    qualifier: kind === 'sticker' ? figure.qualifier : null,
    meaning: sentences(
      figure.meaning,
      isAfterGrants({ kind }) && guideInWords(college, aboutMe)
    ),
  };
}

const guideInWords = (college, aboutMe) =>
  netPriceIsGuide(college, aboutMe) &&
  `It counts any state grants, which usually go only to ${stateOf(college)} residents, so you may pay more.`;

function outOfStateInWords(college, { kind, amount }) {
  const start =
    kind === 'sticker'
      ? `the sticker price of ${formatMoney(amount)} a year`
      : `tuition of ${formatMoney(amount)} a year, add living costs`;
  return {
    lead: `Its net prices are for ${stateOf(college)} residents, so they aren’t yours.`,
    detail: `From out of state, start from ${start}, and ask what aid you could get.`,
  };
}

function priceInWords(college, aboutMe) {
  const price = estimatedPrice(college, aboutMe);
  const { kind, amount } = price;
  if (!netPriceApplies(college, aboutMe))
    return outOfStateInWords(college, price);
  if (amount === null || !isAfterGrants(price)) return {};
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
      serviceInWords(college),
      netPriceIsGuide(college, aboutMe) &&
        (hasOneTuition(college)
          ? 'Tuition is the same from every state, so take it as a guide.'
          : 'It reports no price for other states, so take it as a guide.'),
      guideInWords(college, aboutMe),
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
  if (!netPriceResidency(college)) return null;
  return sentences(
    `For ${stateOf(college)} residents only.`,
    discount > 0 &&
      `These assume in-district tuition. Outside the district, tuition is ${formatMoney(discount)} more.`
  );
}

function wholeDegree({ college, read, aboutMe }, price) {
  const { years, span, degree } = usualDegree(college) ?? {};
  // A typed price has a total of its own.
  if (typedPriceAt(college, aboutMe)) return null;
  if (!years || college.costs.program || !(price.value > 0)) return null;
  const total = price.value * years;
  const arithmetic = `${price.text} × ${years}`;
  const which = isAfterGrants(price)
    ? ['that', read('netPrice').qualifier, 'price'].filter(Boolean).join(' ')
    : `the ${price.label.toLowerCase()}`;
  return tiles(null, [
    {
      ...price,
      id: 'wholeDegree',
      label: `${span} at ${which}`,
      meaning: `Our estimate for ${degree} degree: ${years} times one year’s ${price.label.toLowerCase()}. Prices usually rise, aid can change, and many students take longer.`,
      value: total,
      text: formatMoney(total),
      qualifier: `${arithmetic}, if prices and aid stay the same`,
      arithmetic,
      median: null,
    },
  ]);
}

/** Why this sticker price is not the one on Costs. */
function twoStickersInWords({ costs }, { year }) {
  if (costs.program)
    return 'Both are for up to a year, with living costs. Costs has the whole program’s price, without them.';
  return year && costs.year && year !== costs.year
    ? `Both are from ${year}, the latest year of net prices, and averaged over where students live. Costs has the listed prices for ${costs.year}.`
    : 'Both are from the net price’s own year, and averaged over where students live. Costs has the listed prices.';
}

function stickerAgainstNet({ college, read }, price) {
  const sticker = read('costs.attendance');
  if (!isReported(sticker) || !isReported(price) || !isAfterGrants(price))
    return null;
  const saved = sticker.value - price.value;
  const label = sticker.year
    ? `${sticker.label} in ${sticker.year}`
    : sticker.label;
  return bars(
    'Sticker price against net price',
    [{ ...sticker, label, median: null, isMuted: true }, price],
    {
      caption: sentences(
        saved > 0 && `The net price is ${formatMoney(saved)} less.`,
        twoStickersInWords(college, sticker)
      ),
    }
  );
}

function fromAverages(context) {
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

  const price = estimateFigure(context);
  const { homeState, incomeBracket } = aboutMe;
  const wanted = [
    !incomeBracket && 'family income',
    netPriceResidency(college) && !homeState && 'home state',
  ].filter(Boolean);
  return {
    ...priceInWords(college, aboutMe),
    nothing: 'average net price',
    blocks: [
      !applies && wholeDegree(context, price),
      bars('By family income', brackets, {
        caption: residentsOnly(college),
      }),
      [average, ...brackets].some(({ value }) => value < 0) &&
        note(
          'A price below zero means that grants were more than the full cost, leaving money for other expenses.'
        ),
      applies && wanted.length > 0
        ? ask('price', `Add your ${wanted.join(' and ')} to see your own price`)
        : told('price', { homeState, incomeBracket }),
      stickerAgainstNet(context, price),
      isAfterGrants(price) && wholeDegree(context, price),
      price.id !== average.id && meters(null, [average]),
      calculator,
    ],
  };
}

export const netPrice = (context) => ({
  ...fromAverages(context),
  ...typedPriceInWords(context),
});
