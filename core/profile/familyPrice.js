import { afterOwnGrants, whosePrice } from '../prices/typedPrice.js';
import { capitalize, commaList } from './phrases.js';

/** 'inState' or 'outOfState', or null until the family says where it lives. */
export function residencyAt(college, { homeState }) {
  if (!homeState) return null;
  return homeState === college.state ? 'inState' : 'outOfState';
}

/** Whether everyone pays the same tuition, wherever they live. */
export const hasOneTuition = ({ tuitionIn, tuitionOut, districtDiscount }) =>
  (tuitionIn ?? null) !== null && tuitionIn === tuitionOut && !districtDiscount;

/** What to call the tuition paid from inside or outside the state. Null where there is just one. */
export function rateName(college, isAway) {
  if (hasOneTuition(college)) return null;
  if (college.districtDiscount > 0 && college.tuitionIn === college.tuitionOut)
    return 'out-of-district';
  return isAway ? 'out-of-state' : 'in-state';
}

/** Whose tuition a college's net prices assume, or null where it is everyone's. */
export function netPriceResidency(college) {
  if (college.type !== 'public' || hasOneTuition(college)) return null;
  return college.districtDiscount > 0 ? 'in-district' : 'in-state';
}

const isAwayAtPublic = (college, aboutMe) =>
  college.type === 'public' &&
  !college.serviceAcademy &&
  residencyAt(college, aboutMe) === 'outOfState';

/** A public college's net prices are its own state's, and no use to those it charges more. */
export const netPriceApplies = (college, aboutMe) =>
  !isAwayAtPublic(college, aboutMe) ||
  hasOneTuition(college) ||
  (college.tuitionOut ?? null) === null;

/** Whether the net price stands in for a family that couldn't get the state's grants. */
export const netPriceIsGuide = (college, aboutMe) =>
  isAwayAtPublic(college, aboutMe) && netPriceApplies(college, aboutMe);

const capitalized = (...words) => capitalize(words.filter(Boolean).join(' '));

function afterGrants(college, aboutMe) {
  const isGuide = netPriceIsGuide(college, aboutMe);
  const whose = netPriceResidency(college);
  const guide = isGuide && 'as a guide';
  const own = college.netPriceByIncome?.[aboutMe.incomeBracket] ?? null;
  if (own === null) {
    return {
      kind: 'average',
      figureId: 'netPrice',
      amount: college.netPrice ?? null,
      label: commaList(capitalized('average', whose, 'net price'), guide),
      caption: commaList(
        whose,
        whose ? 'after aid' : 'average after aid',
        guide
      ),
    };
  }
  // A home state doesn't tell whether a family lives in the district.
  const isTheirs =
    whose === 'in-state' && residencyAt(college, aboutMe) === 'inState';
  const named = isTheirs ? null : whose;
  return {
    kind: 'bracket',
    figureId: `netPriceByIncome.${aboutMe.incomeBracket}`,
    amount: own,
    label: commaList(capitalized(named, 'net price at your income'), guide),
    caption: commaList(named, 'at your income', guide),
  };
}

/** The sticker price, and then tuition alone, at the rate that the family would pay. */
function beforeGrants(college, aboutMe) {
  const { tuitionIn = null, tuitionOut = null, stickerOut = null } = college;
  const isAway = residencyAt(college, aboutMe) === 'outOfState';
  const tuition = isAway ? tuitionOut : tuitionIn;
  const rate = rateName(college, isAway);
  const side = rate === 'out-of-state' ? 'Out' : 'In';
  return [
    {
      kind: 'sticker',
      figureId: `sticker${side}`,
      amount:
        tuition === null || stickerOut === null
          ? null
          : stickerOut - tuitionOut + tuition,
      label: capitalized(rate, 'sticker price'),
      caption: commaList(rate ?? 'sticker price', 'before aid'),
    },
    {
      kind: 'tuition',
      figureId: `tuition${side}`,
      amount: tuition,
      label: capitalized(rate, 'tuition and fees'),
      caption: [rate, 'tuition only, before aid'].filter(Boolean).join(' '),
    },
  ];
}

/** The nearest thing that a college reports to a year's cost for this family. */
export function estimatedPrice(college, aboutMe) {
  const net = netPriceApplies(college, aboutMe)
    ? afterGrants(college, aboutMe)
    : null;
  if (net && net.amount !== null) return net;
  const published = beforeGrants(college, aboutMe);
  return published.find(({ amount }) => amount !== null) ?? net ?? published[0];
}

/** The `price` record that the student typed for a college, if any. */
export const typedPriceAt = ({ id }, { prices }) => prices?.[id];

/**
 * A year's cost for this family, as typed or else estimated: `{kind, amount, label,
 * caption}`, with the `typed` record or the estimate's `figureId`. Every screen shows
 * this one, and a summary is enough. Each `kind` but 'tuition' includes living costs.
 * `amount` may be null, zero or negative. Never show it without `label`, or `caption` after it.
 */
export function familyPrice(college, aboutMe) {
  const typed = typedPriceAt(college, aboutMe);
  if (!typed) return estimatedPrice(college, aboutMe);
  const caption = whosePrice(typed, aboutMe);
  return {
    kind: 'typed',
    typed,
    amount: afterOwnGrants(typed),
    label: commaList(capitalize(caption), 'after grants'),
    caption,
  };
}

/** The family's price for sorts and filters. Tuition alone would pass for a bargain. */
export function wholeYearPrice(college, aboutMe) {
  const { kind, amount } = familyPrice(college, aboutMe);
  return kind === 'tuition' ? null : amount;
}
