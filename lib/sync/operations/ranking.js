// Give these only what changed, so that edits from two devices merge.
import { defaultWeight } from '@/core/categories';
import {
  CATEGORY_PART_TYPES,
  changedFields,
  ratingChanges,
  visitPartId,
} from '@/core/records';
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
  changes: ratingChanges(visitId, ratings, context.records.unseen),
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
  const changes = weights.map(({ category, enabled, weight }) => {
    const wanted = { enabled, weight };
    const blank = defaultWeight(category);
    const shown = records.weight[category] ?? blank;
    const fields = { category, ...(changedFields(shown, wanted) ?? wanted) };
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

/** Adds one of the student's own categories, or renames it. */
export function nameCategory({ id, label }, { at, records }) {
  const creates = !records.category[id];
  const change = creates
    ? { record: { id, label, createdAt: at } }
    : { fields: { label } };
  return {
    subject: id,
    label: creates ? 'Category' : 'Renamed category',
    text: label,
    creates,
    request: {
      method: 'PUT',
      path: `/categories/${id}`,
      body: { label, updatedAt: at },
    },
    changes: [{ type: 'category', id, ...change }],
  };
}

/** Its weight and stars go with it. The server unfiles its notes. */
export function deleteCategory({ id }, { records }) {
  const parts = CATEGORY_PART_TYPES.flatMap((type) =>
    Object.keys(records[type])
      .filter((key) => records[type][key].category === id)
      .map((key) => ({ type, id: key, record: null }))
  );
  return {
    subject: id,
    label: 'Deleted category',
    request: { method: 'DELETE', path: `/categories/${id}` },
    changes: [{ type: 'category', id, record: null }, ...parts],
  };
}
