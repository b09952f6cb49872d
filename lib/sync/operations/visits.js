import { VISIT_PART_TYPES } from '@/core/records';
import { afterUndoing } from '@/core/visits/moves';
import { newVisit } from '@/core/visits/states';
import { deletion, recordEdit } from './texts';

const LABEL_BY_STATE = {
  planned: 'Planned visit',
  live: 'Start of visit',
  completed: 'Past visit',
};

/** Takes `{id, collegeId, state, plannedDate?, plannedTime?, notes?, startedAt?, endedAt?}`. */
export function createVisit(fields, { user, at }) {
  const visit = newVisit(fields, { studentId: user.id, at });
  const { id, collegeId, state, notes } = visit;
  const { plannedDate, plannedTime, startedAt, endedAt } = visit;
  return {
    label: LABEL_BY_STATE[state],
    text: notes,
    collegeId,
    subject: id,
    creates: true,
    request: {
      method: 'POST',
      path: '/visits',
      body: {
        id,
        collegeId,
        state,
        plannedDate,
        plannedTime,
        notes,
        startedAt,
        endedAt,
        updatedAt: at,
      },
    },
    changes: [{ type: 'visit', id, record: visit }],
  };
}

export function visitPatch(label, id, fields, context, extra) {
  const { body, change } = recordEdit('visit', id, fields, context);
  return {
    label,
    text: fields.notes,
    collegeId: context.records.visit[id]?.collegeId,
    subject: id,
    request: {
      method: 'PATCH',
      path: `/visits/${id}`,
      body: { ...body, ...extra },
    },
    changes: [change],
  };
}

/** Give only the fields that changed, so that edits from two devices merge. */
export const editVisit = ({ id, ...fields }, context) =>
  visitPatch('Change to visit', id, fields, context);

export const startPlannedVisit = ({ id, startedAt }, context) =>
  visitPatch(
    'Start of visit',
    id,
    { state: 'live', startedAt: startedAt ?? context.at },
    context,
    { wasPlanned: true }
  );

/** Makes a plan the visit that took place between these times. */
export const logPlannedVisit = ({ id, startedAt, endedAt }, context) =>
  visitPatch(
    'Past visit',
    id,
    { state: 'completed', startedAt, endedAt },
    context,
    { wasPlanned: true }
  );

export function undoStart({ id }, context) {
  const visit = context.records.visit[id];
  const extra = { undoneStartedAt: visit.startedAt };
  return {
    ...visitPatch('Undone start', id, { state: 'planned' }, context, extra),
    changes: [{ type: 'visit', id, fields: afterUndoing(visit) }],
  };
}

export function endVisit({ id, endedAt }, context) {
  const { startedAt } = context.records.visit[id];
  const end = endedAt ?? context.at;
  const fields = {
    state: 'completed',
    endedAt: end > startedAt ? end : startedAt,
  };
  return visitPatch('End of visit', id, fields, context);
}

export const cancelVisit = ({ id }, context) =>
  visitPatch('Cancelled visit', id, { state: 'cancelled' }, context);

/** Brings a canceled plan back, with whichever of its fields changed. */
export const rescheduleVisit = ({ id, ...fields }, context) =>
  visitPatch('Rescheduled visit', id, { ...fields, state: 'planned' }, context);

export function deleteVisit({ id }, context) {
  const { records } = context;
  const parts = VISIT_PART_TYPES.flatMap((type) =>
    Object.keys(records[type])
      .filter((partId) => records[type][partId].visitId === id)
      .map((partId) => ({ type, id: partId }))
  );
  return {
    label: 'Deleted visit',
    collegeId: records.visit[id]?.collegeId,
    subject: id,
    ...deletion(`/visits/${id}`, [{ type: 'visit', id }, ...parts], context),
  };
}
