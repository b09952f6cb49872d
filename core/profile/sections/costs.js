import { formatMoney, formatPercent } from '../../format.js';
import { countOf } from '../../words.js';
import { hasOneTuition, netPriceApplies, residencyAt } from '../familyPrice.js';
import { partOf } from '../figures/index.js';
import { isPaidByService, stateOf } from '../identity.js';
import { sentences } from '../phrases.js';
import { residenciesAt } from '../sticker.js';
import {
  ask,
  told,
  breakdown,
  facts,
  gap,
  isReported,
  meters,
} from './blocks.js';
import { stickerBlock } from './stickerBlock.js';

/** What an academy asks in place of tuition. Null at other colleges. */
export const serviceInWords = (college) =>
  isPaidByService(college)
    ? 'The federal government pays for a service academy, in return for service after graduation.'
    : null;

/** What to say of money at an academy that reports no price. */
export const academyTerms = (college) =>
  isPaidByService(college)
    ? { lead: serviceInWords(college), detail: 'Its website has the terms.' }
    : null;

function byProgram({ college, read }) {
  const { tuition, price, months } = college.costs.program;
  const amount = price ?? tuition;
  const length = months
    ? `, which takes about ${countOf(months, 'month')}`
    : '';
  return {
    lead:
      amount === null
        ? null
        : `Its largest program costs ${formatMoney(amount)} from start to finish.`,
    detail: `That is for the whole program${length}. It is before aid, and leaves out living costs.`,
    blocks: [
      facts(null, [read('costs.program.name')]),
      meters('The whole program', [
        read('costs.program.price'),
        read('costs.program.tuition'),
        read('costs.program.months'),
      ]),
    ],
  };
}

// A home state doesn't tell whether a family lives in the college's district.
const isOwnRate = (college, residency, rateId) =>
  rateId === residency && !(rateId === 'inState' && college.districtDiscount);

function tuitionInWords(college, residency) {
  const { tuitionIn, tuitionOut } = college;
  if (tuitionIn === null) return null;
  const [inState, outOfState] = [tuitionIn, tuitionOut].map(formatMoney);
  if (tuitionIn === tuitionOut) {
    const isShared = college.type === 'public' && hasOneTuition(college);
    return `Tuition and fees are ${inState} a year${isShared ? ' wherever you live' : ''}, before aid.`;
  }
  if (residency === 'inState' || tuitionOut === null)
    return `Tuition and fees are ${inState} a year for ${stateOf(college)} residents${isOwnRate(college, residency, 'inState') ? ' like you' : ''}, before aid.`;
  if (residency === 'outOfState')
    return `Coming from out of state, your tuition and fees are ${outOfState} a year, before aid.`;
  return `Tuition and fees are ${inState} a year for ${stateOf(college)} residents and ${outOfState} for others, before aid.`;
}

function changeInWords(values, years) {
  const [first, last] = [values[0], values.at(-1)];
  if (first === last) return `is the same as in ${years[0]}.`;
  const verb = last > first ? 'rose' : 'fell';
  const share = first > 0 ? Math.abs(last - first) / first : 0;
  const change =
    share >= 0.01 && share < 0.99
      ? formatPercent(share)
      : formatMoney(Math.abs(last - first));
  return `${verb} ${change} since ${years[0]}.`;
}

function trendLines(figure) {
  const trend = figure.value;
  const years = trend.map(({ year }) => year);
  const line = (label, key) => {
    const values = trend.map((year) => year[key]);
    const points = years.map((year, at) =>
      partOf(figure, {
        key: `${key}.${year}`,
        label: `${label}, ${year}`,
        format: 'money',
        value: values[at],
        meaning: `${label} and required fees as published for that school year, before aid. It is not adjusted for inflation.`,
        year,
      })
    );
    return { label, points, change: changeInWords(values, years) };
  };
  const hasTwoRates =
    trend.every(({ outOfState }) => outOfState !== null) &&
    trend.some(({ inState, outOfState }) => inState !== outOfState);
  const hasOneRate = trend.every(
    ({ inState, outOfState }) => inState === outOfState
  );
  const lines = hasTwoRates
    ? [
        line('Out-of-state tuition', 'outOfState'),
        line('In-state tuition', 'inState'),
      ]
    : [line(hasOneRate ? 'Tuition' : 'In-state tuition', 'inState')];
  return { lines };
}

/** The tuition of a college where everyone pays the same, and else null. */
export function singleTuition({ college, read }) {
  if (!hasOneTuition(college)) return null;
  return {
    ...read('tuitionIn'),
    label: 'Tuition and fees',
    meaning:
      'A school year’s tuition and required fees, before aid, wherever you live.',
  };
}

export function costs(context) {
  const { college, read, aboutMe } = context;
  if (college.costs.program)
    return { nothing: 'prices', ...byProgram(context) };
  if (!isReported(read('tuitionIn')))
    return { nothing: 'prices', blocks: [], ...academyTerms(college) };

  const residency = residencyAt(college, aboutMe);
  const rates = residenciesAt(college);
  const single = singleTuition(context);
  const trend = read('costs.trend');
  const dependsOnState = college.tuitionIn !== college.tuitionOut;
  const tuitions = single
    ? [single]
    : rates.map(({ id, label, path }) => ({
        ...read(path),
        label: `${label} tuition`,
        isOwn: isOwnRate(college, residency, id),
      }));

  return {
    lead: tuitionInWords(college, residency),
    detail: sentences(
      serviceInWords(college),
      residency !== 'outOfState' &&
        residenciesAt(college).some(({ id }) => id === 'inDistrict') &&
        `Those who live in its own district pay ${formatMoney(college.costs.tuitionInDistrict)}.`,
      college.costs.year && `These are ${college.costs.year} prices.`,
      college.netPrice !== null &&
        netPriceApplies(college, aboutMe) &&
        'Net Price shows what families pay after grants.'
    ),
    blocks: [
      stickerBlock(context, residency, single),
      dependsOnState &&
        (told('price', { homeState: aboutMe.homeState }) ??
          ask('price', 'Add your home state to see which tuition is yours')),
      meters(single ? null : 'Tuition and fees', tuitions, {
        sharesScale: true,
      }),
      college.costs.trend.length > 1
        ? breakdown('trend', trend, () => trendLines(trend))
        : gap('Earlier years’ tuition'),
    ],
  };
}
