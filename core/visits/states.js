import { ascending } from '../order.js';
import { daysBetween } from '../timeZones.js';

export const VISIT_STATES = ['planned', 'live', 'completed', 'cancelled'];

export const hasBegun = ({ state }) =>
  state === 'live' || state === 'completed';

/** The student’s own visit, or a proposal that they accepted. */
export const isAdopted = ({ proposalState }) =>
  ['none', 'accepted'].includes(proposalState);

export const isPlanned = (visit) =>
  visit.state === 'planned' && isAdopted(visit);

export const byStart = (a, b) =>
  ascending(a.startedAt, b.startedAt) || ascending(a.id, b.id);

/** Two offline devices can each start a visit, and then the later one runs. */
export function findLiveVisit(visits) {
  return visits
    .filter(({ state }) => state === 'live')
    .sort(byStart)
    .at(-1);
}

const byPlannedDate = (a, b) =>
  ascending(a.plannedDate ?? '~', b.plannedDate ?? '~') ||
  ascending(a.plannedTime ?? '~', b.plannedTime ?? '~') ||
  ascending(a.id, b.id);

/** Plans, soonest first, and visits that have begun, latest first. Proposals are in none. */
export const arrangeVisits = (visits) => ({
  planned: visits.filter(isPlanned).sort(byPlannedDate),
  begun: visits.filter(hasBegun).sort(byStart).reverse(),
  cancelled: visits
    .filter((visit) => visit.state === 'cancelled' && isAdopted(visit))
    .sort(byPlannedDate),
});

export function findPlannedVisit(visits, collegeId) {
  return visits
    .filter((visit) => visit.collegeId === collegeId && isPlanned(visit))
    .sort(byPlannedDate)[0];
}

const daysFrom = (day, { plannedDate }) =>
  Math.abs(daysBetween(day, plannedDate));

/** The plan that a visit on `day` fulfils: the college's nearest, if it is within `leeway` days. */
export const findPlanAround = (visits, collegeId, day, leeway) =>
  visits
    .filter((visit) => visit.collegeId === collegeId && isPlanned(visit))
    .filter((plan) => plan.plannedDate && daysFrom(day, plan) <= leeway)
    .sort(
      (a, b) => daysFrom(day, a) - daysFrom(day, b) || byPlannedDate(a, b)
    )[0];

/** A whole visit record, from the fields given when it is created. */
export function newVisit(fields, { studentId, at }) {
  const startedAt = hasBegun(fields) ? (fields.startedAt ?? at) : null;
  return {
    id: fields.id,
    studentId,
    collegeId: fields.collegeId,
    state: fields.state,
    plannedDate: fields.plannedDate ?? null,
    plannedTime: fields.plannedTime ?? null,
    notes: fields.notes ?? null,
    startedAt,
    endedAt:
      fields.state === 'completed' ? (fields.endedAt ?? startedAt) : null,
    proposedBy: null,
    proposalState: 'none',
    createdAt: at,
  };
}
