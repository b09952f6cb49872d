/** 'inState' or 'outOfState', or null until the family says where it lives. */
export function residencyAt(college, { homeState }) {
  if (!homeState) return null;
  return homeState === college.state ? 'inState' : 'outOfState';
}

/** A public college reports the net price of its own state's residents only. */
export const netPriceApplies = (college, aboutMe) =>
  college.type !== 'public' || residencyAt(college, aboutMe) !== 'outOfState';

const price = (kind, label, caption) => ({ kind, label, caption });
const OUT_OF_STATE = price(
  'sticker',
  'Out-of-state sticker price',
  'out-of-state, before aid'
);
const OWN = price('bracket', 'Net price at your income', 'at your income');
const OWN_IF_RESIDENT = price(
  'bracket',
  'In-state net price at your income',
  'in-state, at your income'
);
const AVERAGE = price('average', 'Average net price', 'average after aid');
const AVERAGE_IN_STATE = price(
  'average',
  'Average in-state net price',
  'in-state, after aid'
);

/**
 * The nearest thing that a college reports to a year's cost for this family,
 * living costs included. A summary is enough. `amount` may be null, zero or
 * negative. Never show it without `label`, or `caption` after it.
 */
export function familyPrice(college, aboutMe) {
  if (!netPriceApplies(college, aboutMe))
    return { ...OUT_OF_STATE, amount: college.stickerOut ?? null };

  const isPublic = college.type === 'public';
  const own = college.netPriceByIncome?.[aboutMe.incomeBracket] ?? null;
  if (own !== null) {
    const mayNotApply = isPublic && !aboutMe.homeState;
    return { ...(mayNotApply ? OWN_IF_RESIDENT : OWN), amount: own };
  }
  return {
    ...(isPublic ? AVERAGE_IN_STATE : AVERAGE),
    amount: college.netPrice ?? null,
  };
}
