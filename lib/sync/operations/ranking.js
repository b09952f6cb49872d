// Give these only what changed, so that edits from two devices merge.
import { answerChanges, ratingChanges } from '@/core/records';

const visitPut = (visitId, part, body, { at, records }) => ({
  parent: visitId,
  collegeId: records.visit[visitId]?.collegeId,
  request: {
    method: 'PUT',
    path: `/visits/${visitId}/${part}`,
    body: { ...body, updatedAt: at },
  },
});

export const rateVisit = ({ visitId, ratings }, context) => ({
  ...visitPut(visitId, 'ratings', { ratings }, context),
  label: 'Ratings',
  changes: ratingChanges(visitId, ratings),
});

export const answerQuestions = ({ visitId, answers }, context) => ({
  ...visitPut(visitId, 'reflections', { answers }, context),
  label: 'Reflection',
  text: Object.values(answers).filter(Boolean).join('\n\n'),
  changes: answerChanges(visitId, answers),
});

export const setWeights = ({ weights }, { at }) => ({
  label: 'Weights',
  request: {
    method: 'PUT',
    path: '/weights',
    body: { weights, updatedAt: at },
  },
  changes: weights.map((record) => ({
    type: 'weight',
    id: record.category,
    record,
  })),
});
