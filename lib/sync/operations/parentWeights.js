import {
  parentWeightChange,
  parentWeightId,
  savedThrough,
  weightsOfParent,
} from '@/core/ranking/parentWeights';
import { changedFields } from '@/core/records';

const throughLink = (link, method, body) => ({
  studentId: link.studentId,
  request: { method, path: `/links/${link.id}/weights`, body },
});

/**
 * Sends what differs from the device's. It also saves each weight that was still
 * the student's, so that a later change of theirs can't pass for the parent's.
 */
export function setParentWeights({ link, weights }, { at, records }) {
  const sent = weightsOfParent(records, link.id).flatMap((shown) => {
    const { category, enabled, weight } =
      weights.find((it) => it.category === shown.category) ?? shown;
    const saved = records.parentWeight[parentWeightId(link.id, category)];
    const fields = changedFields(saved ?? {}, { enabled, weight });
    return fields ? { category, ...fields } : [];
  });
  return {
    ...throughLink(link, 'PUT', { weights: sent, updatedAt: at }),
    label: 'Your weights',
    changes: sent.map((weight) => parentWeightChange(link, weight)),
  };
}

export const removeParentWeights = ({ link }, { at, records }) => ({
  ...throughLink(link, 'DELETE', { updatedAt: at }),
  label: 'Removed weights',
  changes: savedThrough(records, link.id).map(({ category }) => ({
    type: 'parentWeight',
    id: parentWeightId(link.id, category),
    record: null,
  })),
});
