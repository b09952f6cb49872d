/*
 * How a visit changes state. It goes back to being a plan in two ways: a canceled
 * plan is rescheduled, or a start with nothing in it is undone. An undoing names
 * its start, and the plan keeps that start's times as `undone`. So a request that
 * is sent twice, or a device's old copy, cannot be taken for a new start.
 */
import { VISIT_PART_TYPES } from '../records.js';
import { hasBegun } from './states.js';

export const hasParts = (records, visit) =>
  VISIT_PART_TYPES.some((type) =>
    Object.values(records[type]).some(({ visitId }) => visitId === visit.id)
  );

/** Whether the visit was a plan, and has nothing in it that a plan cannot hold. */
export const canUndoStart = (records, visit) =>
  hasBegun(visit) && Boolean(visit.plannedDate) && !hasParts(records, visit);

export const afterUndoing = ({ startedAt, endedAt }) => ({
  state: 'planned',
  startedAt: null,
  endedAt: null,
  undone: { startedAt, endedAt },
});

export const afterResuming = ({ undone }) => ({
  ...undone,
  state: undone.endedAt ? 'completed' : 'live',
  undone: null,
});

/**
 * Judges a request to start or end a visit: 'move', 'done' where it has been
 * there already, or 'refuse'. `wasPlanned` says that the device still saw a
 * plan: a visit that took place outranks its cancellation.
 */
export function judgeAdvance(visit, { state, startedAt, wasPlanned }) {
  if (visit.state === state) return 'done';
  if (visit.state === 'live') return 'move';
  if (visit.state === 'completed') return wasPlanned ? 'done' : 'refuse';
  if (state === 'live' && startedAt && startedAt === visit.undone?.startedAt) {
    return 'done';
  }
  const isStart = visit.state === 'planned' && state === 'live';
  return isStart || wasPlanned ? 'move' : 'refuse';
}
