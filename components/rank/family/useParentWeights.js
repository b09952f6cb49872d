import { weightsOfParent } from '@/core/ranking/parentWeights';
import { useRecords } from '@/stores/records';

/** A weight for every category, for the parent of this link. */
export function useParentWeights(linkId) {
  const parentWeight = useRecords(({ records }) => records.parentWeight);
  const weight = useRecords(({ records }) => records.weight);
  const category = useRecords(({ records }) => records.category);
  return weightsOfParent({ parentWeight, weight, category }, linkId);
}
