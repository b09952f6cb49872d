// Give these only what changed, so that edits from two devices merge.
import { withDefaultWeights } from '@/core/categories';
import { changedFields, ratingChanges, visitPartId } from '@/core/records';
import { recordEdit } from './texts';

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

/** `base` holds, by question, the answer that each edit started from. */
export function answerQuestions({ visitId, answers, base = {} }, context) {
  const changes = Object.entries(answers).map(([questionId, answer]) => {
    const id = visitPartId(visitId, questionId);
    const from = { answer: base[questionId] };
    const { change } = recordEdit(
      'reflection',
      id,
      { answer, base: from },
      context
    );
    return { ...change, blank: { visitId, questionId } };
  });
  const bases = changes.map((it) => [it.blank.questionId, it.base.answer]);
  const { editId } = context;
  const body = { answers, base: Object.fromEntries(bases), editId };
  return {
    ...visitPut(visitId, 'reflections', body, context),
    label: 'Reflection',
    text: Object.values(answers).filter(Boolean).join('\n\n'),
    changes,
  };
}

/** Sends only the half of each weight that differs from what the device shows. */
export function setWeights({ weights }, { at, records }) {
  const shown = withDefaultWeights(records.weight);
  const changes = weights.map(({ category, ...wanted }) => {
    const blank = shown.find((weight) => weight.category === category);
    const fields = { category, ...(changedFields(blank, wanted) ?? wanted) };
    return { type: 'weight', id: category, fields, blank };
  });
  return {
    label: 'Weights',
    request: {
      method: 'PUT',
      path: '/weights',
      body: { weights: changes.map(({ fields }) => fields), updatedAt: at },
    },
    changes,
  };
}
