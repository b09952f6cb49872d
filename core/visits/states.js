import { ascending } from '../order.js';

export const VISIT_STATES = ['planned', 'live', 'completed', 'cancelled'];

const NEXT_STATES = {
  planned: ['live', 'cancelled'],
  live: ['completed'],
  completed: [],
  cancelled: [],
};

/**
 * Judges a request to move a visit to `state`: 'move', 'done' where it has been
 * there already, or 'refuse'. `wasPlanned` says that the device still saw a
 * plan when it started: a visit that took place outranks its cancellation.
 */
export function judgeMove(visit, state, { wasPlanned = false } = {}) {
  if (visit.state === state) return 'done';
  if (visit.state === 'completed' && state === 'live' && wasPlanned) {
    return 'done';
  }
  if (visit.state === 'cancelled' && state === 'live' && wasPlanned) {
    return 'move';
  }
  return NEXT_STATES[visit.state].includes(state) ? 'move' : 'refuse';
}

const PROGRESS = ['planned', 'cancelled', 'live', 'completed'];

export const furthestState = (a, b) =>
  PROGRESS.indexOf(a) > PROGRESS.indexOf(b) ? a : b;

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

/** A whole visit record, from the fields given when it is created. */
export function newVisit(fields, { studentId, at }) {
  const startedAt = hasBegun(fields) ? (fields.startedAt ?? at) : null;
  return {
    id: fields.id,
    studentId,
    collegeId: fields.collegeId,
    state: fields.state,
    plannedDate: fields.plannedDate ?? null,
    notes: fields.notes ?? null,
    startedAt,
    endedAt:
      fields.state === 'completed' ? (fields.endedAt ?? startedAt) : null,
    proposedBy: null,
    proposalState: 'none',
    createdAt: at,
  };
}
