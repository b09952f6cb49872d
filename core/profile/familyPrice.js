/** 'inState' or 'outOfState', or null until the family says where it lives. */
export function residencyAt(college, { homeState }) {
  if (!homeState) return null;
  return homeState === college.state ? 'inState' : 'outOfState';
}

/** A public college reports the net price of its own state's residents only. */
export const netPriceApplies = (college, aboutMe) =>
  college.type !== 'public' || residencyAt(college, aboutMe) !== 'outOfState';

/** Whose tuition a college's net prices assume, or null where it is everyone's. */
export function netPriceResidency({ type, districtDiscount }) {
  if (type !== 'public') return null;
  return districtDiscount > 0 ? 'in-district' : 'in-state';
}

const price = (kind, label, caption) => ({ kind, label, caption });
const OUT_OF_STATE = price(
  'sticker',
  'Out-of-state sticker price',
  'out-of-state, before aid'
);
const OWN = {
  anyone: price('bracket', 'Net price at your income', 'at your income'),
  'in-state': price(
    'bracket',
    'In-state net price at your income',
    'in-state, at your income'
  ),
  'in-district': price(
    'bracket',
    'In-district net price at your income',
    'in-district, at your income'
  ),
};
const AVERAGE = {
  anyone: price('average', 'Average net price', 'average after aid'),
  'in-state': price(
    'average',
    'Average in-state net price',
    'in-state, after aid'
  ),
  'in-district': price(
    'average',
    'Average in-district net price',
    'in-district, after aid'
  ),
};

/**
 * The nearest thing that a college reports to a year's cost for this family,
 * living costs included. A summary is enough. `amount` may be null, zero or
 * negative. Never show it without `label`, or `caption` after it.
 */
export function familyPrice(college, aboutMe) {
  if (!netPriceApplies(college, aboutMe))
    return { ...OUT_OF_STATE, amount: college.stickerOut ?? null };

  const residency = netPriceResidency(college) ?? 'anyone';
  const own = college.netPriceByIncome?.[aboutMe.incomeBracket] ?? null;
  if (own === null)
    return { ...AVERAGE[residency], amount: college.netPrice ?? null };

  // A home state doesn't tell whether a family lives in the district.
  const isTheirs = residency === 'in-state' && aboutMe.homeState;
  return { ...OWN[isTheirs ? 'anyone' : residency], amount: own };
}
