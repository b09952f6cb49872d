/*
 * How far apart two colleges are. Each gap is measured in steps that a counselor
 * would notice, and the distance is the sum of their squares. No outcome enters it,
 * since outcomes are what peers are then compared on.
 */
import { isFourYear } from '../../../core/catalogue/college.js';
import { restsOnFew } from '../../../core/profile/fewPeople.js';

const STEPS = {
  size: Math.log(1.7),
  price: Math.log(1.2),
  // In log-odds: 10% to 17%, or 50% to 65%.
  admitting: 0.6,
  sat: 55,
  // Graduate students tell a research university from a college.
  graduateShare: 0.18,
  // The Hellinger distance between the shares of degrees by field.
  majors: 0.13,
  // At an art school or an engineering institute, the field matters most.
  specialty: 0.07,
  // Part-time students tell a college for working adults from one to live at.
  partTime: 0.12,
};

// Above this, a rate says more about how applications are counted than who gets in.
const ADMITS_NEARLY_ALL = 0.85;
// In steps. A college that doesn't report what this one does is seldom its peer.
const UNREPORTED_GAP = 3;
const UNREPORTED_SCORE_GAP = 2;
const CIP_FAMILIES = 100;
const SPECIALTY_SHARE = 0.5;
const TERRITORIES = ['PR', 'GU', 'VI', 'AS', 'MP', 'FM', 'MH', 'PW'];
// Past this a gap counts less than its square, so that one trait can't decide alone.
const WIDE_GAP = 2.5;
// Added to tuition, so that $5,000 and $8,000 are not as far apart as $50,000 and $80,000.
const LIVING_COSTS = 12_000;

/** What it costs to differ in each of these. */
const COSTS = { mission: 10, online: 6, faith: 1, pricing: 4, state: 1 };

/** Within these, a peer is said to be close. */
const CLOSE = { size: 1.5, price: 1.2, admitting: 0.5, sat: 80, majors: 0.36 };

const logOdds = (rate) => Math.log(rate / (1 - rate));
const reported = (college, field) =>
  restsOnFew(college, field) ? null : college[field];

/** NaN stands for unknown. */
export function traitsOf(college) {
  const { size, academics, demographics } = college;
  const rate = college.openAdmission ? 1 : reported(college, 'acceptanceRate');
  const tuition = college.programPrice ?? college.tuitionOut ?? NaN;
  const graduates = demographics.graduateStudents ?? 0;
  const families = academics.fieldShares.map(({ id }) => Number(id));
  const rootShares = new Float32Array(CIP_FAMILIES);
  for (const { id, share } of academics.fieldShares)
    rootShares[Number(id)] = Math.sqrt(share);
  return {
    size: Math.log(size),
    tuition: Math.log(tuition),
    price: Math.log(tuition + LIVING_COSTS),
    admitting: logOdds(Math.min(rate || NaN, ADMITS_NEARLY_ALL)),
    sat: reported(college, 'satMid') ?? NaN,
    graduateShare: graduates / (graduates + size),
    partTime: demographics.partTime ?? NaN,
    majorsStep:
      academics.fieldShares[0]?.share >= SPECIALTY_SHARE
        ? STEPS.specialty
        : STEPS.majors,
    families,
    rootShares,
    mission: [
      college.hbcu,
      college.womens,
      college.serviceAcademy,
      TERRITORIES.includes(college.state),
    ]
      .map(Boolean)
      .join(),
    online: Boolean(academics.onlineOnly),
    faith: college.faith,
    pricing: Boolean(college.programPrice),
    state: college.state,
    // Students rarely move for less than a bachelor's degree.
    isLocal: !isFourYear(college),
  };
}

/** From 0 to 1. A college that reports no degrees has none in common. */
function majorsApart(a, b) {
  let overlap = 0;
  for (const family of a.families)
    overlap += a.rootShares[family] * b.rootShares[family];
  return Math.sqrt(Math.max(0, 1 - overlap));
}

const costOf = (steps) =>
  steps <= WIDE_GAP ? steps ** 2 : WIDE_GAP * (2 * steps - WIDE_GAP);

function gapCost(own, other, step, unreported = UNREPORTED_GAP) {
  if (Number.isNaN(own)) return Number.isNaN(other) ? 0 : 1;
  return costOf(
    Number.isNaN(other) ? unreported : Math.abs(own - other) / step
  );
}

/** From `a` to `b`. Gives up with Infinity past `limit`, which spares most their majors. */
export function distance(a, b, limit) {
  const size = gapCost(a.size, b.size, STEPS.size);
  if (size >= limit) return Infinity;
  const admitting = gapCost(a.admitting, b.admitting, STEPS.admitting);
  const partial =
    size +
    gapCost(a.price, b.price, STEPS.price) +
    // Without both scores, the rate speaks for them.
    admitting * (Number.isNaN(a.sat - b.sat) ? 1.5 : 1) +
    gapCost(a.sat, b.sat, STEPS.sat, UNREPORTED_SCORE_GAP) +
    gapCost(a.graduateShare, b.graduateShare, STEPS.graduateShare) +
    gapCost(a.partTime, b.partTime, STEPS.partTime) +
    (a.mission === b.mission ? 0 : COSTS.mission) +
    (a.online === b.online ? 0 : COSTS.online) +
    (a.faith === b.faith ? 0 : COSTS.faith) +
    (a.pricing === b.pricing ? 0 : COSTS.pricing) +
    (a.state === b.state ? 0 : COSTS.state * (a.isLocal ? 2 : 0.5));
  if (partial >= limit) return Infinity;
  return partial + costOf(majorsApart(a, b) / a.majorsStep);
}

/** Which of size, selectivity, price and majors are known to be close. */
export function likeness(a, b) {
  const gap = (trait) => Math.abs(a[trait] - b[trait]);
  return [
    gap('size') <= Math.log(CLOSE.size) && 'size',
    gap('admitting') <= CLOSE.admitting &&
      !(gap('sat') > CLOSE.sat) &&
      'selectivity',
    a.pricing === b.pricing &&
      gap('tuition') <= Math.log(CLOSE.price) &&
      'price',
    majorsApart(a, b) <= CLOSE.majors && 'majors',
  ].filter(Boolean);
}
