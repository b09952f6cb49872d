// `parentWeight` records: a linked parent's own weights over the student's stars.
import { defaultWeight, withDefaultWeights } from '../categories.js';
import { ascending } from '../order.js';

export const parentWeightId = (linkId, category) => `${linkId}:${category}`;

/** Sets either half of one weight, or both, as an outbox item holds it. */
export function parentWeightChange(link, weight) {
  const { id: linkId, studentId, parentId, parentName } = link;
  return {
    type: 'parentWeight',
    id: parentWeightId(linkId, weight.category),
    fields: { ...weight, parentName },
    blank: { linkId, studentId, parentId, ...defaultWeight(weight.category) },
  };
}

export const savedThrough = ({ parentWeight }, linkId) =>
  Object.values(parentWeight).filter((saved) => saved.linkId === linkId);

/** A weight for every category. Where the parent has saved none, it is the student's. */
export function weightsOfParent(records, linkId) {
  const own = savedThrough(records, linkId).map((it) => [it.category, it]);
  return withDefaultWeights(
    { ...records.weight, ...Object.fromEntries(own) },
    records.category
  );
}

/** `{linkId, parentName}` of each parent who has saved any, by their latest name. */
export function parentsWithWeights(parentWeight) {
  const oldestFirst = Object.values(parentWeight).sort((a, b) =>
    ascending(a.updatedAt, b.updatedAt)
  );
  const names = new Map(oldestFirst.map((it) => [it.linkId, it.parentName]));
  return [...names]
    .map(([linkId, parentName]) => ({ linkId, parentName }))
    .sort((a, b) => ascending(a.parentName, b.parentName));
}
