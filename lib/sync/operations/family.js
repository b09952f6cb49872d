import {
  asProposal,
  listEntryOnSaving,
  newRecommendation,
} from '@/core/family';
import { newVisit } from '@/core/visits/states';
import { visitPatch } from './visits';

/** Takes `{id, studentId, collegeId, plannedDate, plannedTime, notes}`. */
export function proposeVisit(fields, { user, at }) {
  const { id, studentId, collegeId, notes } = fields;
  const body = { ...fields, state: 'planned', updatedAt: at };
  const record = asProposal(newVisit(body, { studentId, at }), user);
  return {
    label: 'Proposed visit',
    text: notes,
    studentId,
    collegeId,
    subject: id,
    creates: true,
    request: { method: 'POST', path: '/visits', body },
    changes: [{ type: 'visit', id, record }],
  };
}

export const answerProposal = ({ id, proposalState }, context) =>
  visitPatch('Answer to a proposal', id, { proposalState }, context);

export const withdrawProposal = ({ id, studentId }, context) => ({
  ...visitPatch('Withdrawn proposal', id, { state: 'cancelled' }, context),
  studentId,
});

export const withdrawRecommendation = ({ id, studentId, collegeId }) => ({
  label: 'Withdrawn recommendation',
  studentId,
  collegeId,
  subject: id,
  request: { method: 'DELETE', path: `/recommendations/${id}` },
  changes: [{ type: 'recommendation', id, record: null }],
});

/** Takes `{id, studentId, collegeId, note}`. */
export function recommendCollege(body, { user, at }) {
  const { id, studentId, collegeId, note } = body;
  const record = newRecommendation(body, { parent: user, at });
  return {
    label: 'Recommendation',
    text: note,
    studentId,
    collegeId,
    subject: id,
    creates: true,
    request: { method: 'POST', path: '/recommendations', body },
    changes: [{ type: 'recommendation', id, record }],
  };
}

export function answerRecommendation({ id, state }, { at, records }) {
  const recommendation = records.recommendation[id];
  const { collegeId } = recommendation;
  const changes = [{ type: 'recommendation', id, fields: { state } }];
  if (state === 'saved') {
    const saved = listEntryOnSaving(
      recommendation,
      records.listEntry[collegeId]
    );
    const record = { ...saved, updatedAt: at };
    changes.push({ type: 'listEntry', id: collegeId, record });
  }
  return {
    label: 'Answer to a recommendation',
    collegeId,
    subject: id,
    request: {
      method: 'PATCH',
      path: `/recommendations/${id}`,
      body: { state, collegeId, updatedAt: at },
    },
    changes,
  };
}
