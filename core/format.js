export const NOT_REPORTED = 'Not reported';

const isMissing = (value) => value === null || value === undefined;
const orNotReported = (format) => (value) =>
  isMissing(value) ? NOT_REPORTED : format(value);

// toLocaleString builds a formatter on every call, which long lists can feel.
const withCommas = (value) =>
  String(Math.round(Math.abs(value))).replace(/\B(?=(\d{3})+$)/g, ',');
const signOf = (value) => (Math.round(value) < 0 ? '−' : '');

export const formatNumber = orNotReported(
  (value) => signOf(value) + withCommas(value)
);

/** Whole dollars: $17,228 or −$1,200. */
export const formatMoney = orNotReported(
  (amount) => `${signOf(amount)}$${withCommas(amount)}`
);

// 0.285 × 100 is just under 28.5 in floating point.
export const wholePercent = (share) =>
  Math.round(Number((share * 100).toFixed(2)));

/** A share from 0 to 1. Only none reads 0%, and only all reads 100%. */
export const formatPercent = orNotReported((share) => {
  const percent = wholePercent(share);
  if (percent === 0 && share > 0) return '<1%';
  if (percent === 100 && share < 1) return '>99%';
  return `${percent}%`;
});
