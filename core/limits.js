import { isInventedId } from './catalogue/college.js';
import { hasParts } from './visits/moves.js';
import { hasBegun, isPlanned } from './visits/states.js';
import { countOf } from './words.js';

/** What a free account may do. `total` names the count in the API's usage. */
export const LIMITS = {
  profileView: {
    free: 10,
    isDaily: true,
    noun: 'college profile',
    title: 'College profiles',
    total: 'profileViews',
  },
  comparison: {
    free: 5,
    isDaily: true,
    noun: 'comparison',
    title: 'Comparisons',
    total: 'comparisons',
  },
  visitLog: {
    free: 1,
    noun: 'logged visit',
    title: 'Logged visits',
    total: 'visitsLogged',
  },
  visitPlan: {
    free: 1,
    noun: 'planned visit',
    title: 'Planned visits',
    total: 'visitsPlanned',
  },
  cardScan: {
    free: 2,
    noun: 'card scan',
    title: 'Card scans',
    total: 'cardsScanned',
  },
};

export const LIMIT_IDS = Object.keys(LIMITS);
export const DAILY_LIMIT_IDS = LIMIT_IDS.filter((id) => LIMITS[id].isDaily);

export const hasPremium = ({ premium, premiumUntil }, nowMs) =>
  Boolean(premium) && (!premiumUntil || Date.parse(premiumUntil) > nowMs);

/**
 * A ledger holds the id of each college, comparison, visit or contact that has
 * been counted against a limit, so that nothing is counted twice.
 */
export const EMPTY_LEDGER = {
  day: '',
  counted: Object.fromEntries(LIMIT_IDS.map((limit) => [limit, []])),
};

const withCounted = (ledger, limit, ids) => ({
  ...ledger,
  counted: { ...ledger.counted, [limit]: ids },
});

// Time zones put one moment up to two calendar days apart.
const ZONES_SPAN_MS = 2 * 24 * 60 * 60 * 1000;

/** The ledger as it stands on `day`. No time zone moves its day back, but a corrected clock does. */
export function ledgerOn(ledger, day) {
  const aheadMs = Date.parse(ledger.day) - Date.parse(day);
  if (aheadMs >= 0 && aheadMs <= ZONES_SPAN_MS) return ledger;
  const cleared = (soFar, limit) => withCounted(soFar, limit, []);
  return DAILY_LIMIT_IDS.reduce(cleared, { ...ledger, day });
}

export const usesLeft = (ledger, limit) =>
  Math.max(0, LIMITS[limit].free - ledger.counted[limit].length);

/**
 * Decides every limit, for phone and server: 'count' the use, let it 'pass'
 * uncounted, or 'refuse' it. Lifetime totals go on counting under Premium.
 */
export function judgeUse(ledger, { limit, id }, isPremium) {
  if (ledger.counted[limit].includes(id)) return 'pass';
  if (isPremium) return LIMITS[limit].isDaily ? 'pass' : 'count';
  return usesLeft(ledger, limit) > 0 ? 'count' : 'refuse';
}

export function withUse(ledger, { limit, id }) {
  const ids = ledger.counted[limit];
  return ids.includes(id) ? ledger : withCounted(ledger, limit, [...ids, id]);
}

/** Such a visit was made while the server had only the sample, and is free once it has more. */
export const isAtInventedCollege = ({ collegeId }) => isInventedId(collegeId);

/** The ledger with these visits given back. */
export function withoutVisits(ledger, ids) {
  return ['visitLog', 'visitPlan'].reduce((soFar, limit) => {
    const others = soFar.counted[limit].filter((id) => !ids.includes(id));
    const isSame = others.length === soFar.counted[limit].length;
    return isSame ? soFar : withCounted(soFar, limit, others);
  }, ledger);
}

/** What a visit, as it now stands, takes from the limits, or null. */
export function chargeOfVisit(visit, { hasRealColleges } = {}) {
  if (hasRealColleges && isAtInventedCollege(visit)) return null;
  if (hasBegun(visit)) return { limit: 'visitLog', id: visit.id };
  return isPlanned(visit) ? { limit: 'visitPlan', id: visit.id } : null;
}

/** A contact typed by hand is free. */
export const chargeOfContact = ({ id, hasCard }) =>
  hasCard ? { limit: 'cardScan', id } : null;

function withoutLog(ledger, visit) {
  const { visitLog } = ledger.counted;
  if (!visitLog.includes(visit.id)) return ledger;
  const others = visitLog.filter((id) => id !== visit.id);
  return withCounted(ledger, 'visitLog', others);
}

/** A deleted visit stays counted, unless it was started by mistake and is empty. */
export const afterDeleting = (ledger, visit, records) =>
  visit.notes || hasParts(records, visit) ? ledger : withoutLog(ledger, visit);

/** A start that was undone held nothing, and is given back. Its plan stays counted. */
export const afterUndoneStart = (ledger, visit) =>
  visit.undone && !hasBegun(visit) ? withoutLog(ledger, visit) : ledger;

/** Keeps a device's ledger in step as its records go from `before` to `after`. */
export function followRecords(ledger, before, after, catalogue = {}) {
  const visits = Object.values(after.visit);
  const free = catalogue.hasRealColleges
    ? visits.filter(isAtInventedCollege).map(({ id }) => id)
    : [];
  const refunded = Object.values(before.visit)
    .filter(({ id }) => !after.visit[id])
    .reduce((soFar, visit) => afterDeleting(soFar, visit, before), ledger);
  return [
    ...visits.map((visit) => chargeOfVisit(visit, catalogue)),
    ...Object.values(after.contact).map(chargeOfContact),
  ]
    .filter(Boolean)
    .reduce(
      withUse,
      withoutVisits(visits.reduce(afterUndoneStart, refunded), free)
    );
}

/** A ledger as the API shows it, with a total for each limit. */
export const describeUsage = (ledger) => ({
  ...Object.fromEntries(
    LIMIT_IDS.map((id) => [LIMITS[id].total, ledger.counted[id].length])
  ),
  ...ledger,
});

export function describeLimit(limit) {
  const { free, noun, isDaily } = LIMITS[limit];
  return `The free plan includes ${countOf(free, noun)}${isDaily ? ' a day' : ''}.`;
}

export function describeLeft(limit, left) {
  const { noun, isDaily } = LIMITS[limit];
  const count = left > 0 ? countOf(left, `free ${noun}`) : `No free ${noun}s`;
  return `${count} left${isDaily ? ' today' : ''}`;
}
