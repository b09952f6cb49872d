// A parent's proposals and recommendations, as that parent sees them.
import { isNewRecommendation, isOpenProposal } from './family.js';
import { byCreation } from './order.js';

const OUTCOME_OF_ACCEPTED = { cancelled: 'cancelled', completed: 'visited' };

function outcomeOf(visit) {
  if (isOpenProposal(visit)) return 'open';
  if (visit.proposalState === 'pending') return 'withdrawn';
  if (visit.proposalState === 'declined') return 'declined';
  return OUTCOME_OF_ACCEPTED[visit.state] ?? 'accepted';
}

/** Once accepted, a visit's own date and notes are the student's to change. */
const asProposed = (visit) =>
  visit.proposal ?? (visit.proposalState === 'accepted' ? {} : visit);

const common = ({ id, collegeId, createdAt, syncState }) => ({
  id,
  collegeId,
  createdAt,
  syncState,
});

export const proposalAsSent = (visit) => ({
  ...common(visit),
  kind: 'proposal',
  plannedDate: asProposed(visit).plannedDate,
  plannedTime: asProposed(visit).plannedTime ?? null,
  note: asProposed(visit).notes,
  outcome: outcomeOf(visit),
});

export const recommendationAsSent = (record) => ({
  ...common(record),
  kind: 'recommendation',
  note: record.note,
  outcome: isNewRecommendation(record) ? 'open' : record.state,
});

/** What one parent has sent and not withdrawn, newest first. */
export const suggestionsBy = (parentId, { visits, recommendations }) =>
  [
    ...visits
      .filter(({ proposedBy }) => proposedBy === parentId)
      .map(proposalAsSent),
    ...recommendations
      .filter((record) => record.parentId === parentId)
      .map(recommendationAsSent),
  ]
    .filter(({ outcome }) => outcome !== 'withdrawn')
    .sort((a, b) => byCreation(b, a));

/** With the student, or on its way there, and not yet answered. */
export const awaitsAnswer = ({ outcome, syncState }) =>
  outcome === 'open' && syncState !== 'failed';

/** Whether `next` says only what `earlier`, which is still unanswered, does. */
export const repeats = (next, earlier) =>
  awaitsAnswer(earlier) &&
  ['collegeId', 'plannedDate', 'plannedTime', 'note'].every(
    (field) => next[field] === earlier[field]
  );
