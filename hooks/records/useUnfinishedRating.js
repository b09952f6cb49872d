import { DRAFTS } from '@/constants/StoredKeys';
import { withDefaultWeights } from '@/core/categories';
import { isHalfRated } from '@/core/ranking/gaps';
import { hasUnsavedDraft } from '@/core/ranking/reflection';
import { useCanEdit } from '@/hooks/account/useUser';
import { useRecords } from '@/stores/records';

const hasDraft = ({ records, kept }, { id }) =>
  hasUnsavedDraft(records, id, kept[DRAFTS.reflection(id)]);

/** The id of the first of these visits with a Reflect draft that isn't saved. */
export const useDraftedVisitId = (visits) =>
  useRecords((state) => visits.find((visit) => hasDraft(state, visit))?.id);

function reasonToFinish(state, visit) {
  if (hasDraft(state, visit)) return 'Draft not saved';
  const { records } = state;
  const asked = withDefaultWeights(records.weight, records.category)
    .filter(({ enabled }) => enabled)
    .map(({ category }) => category);
  return isHalfRated(records, visit, asked) ? 'Partly rated' : null;
}

/** Why the student has yet to finish rating a visit, in words, or null. */
export function useUnfinishedRating(visit) {
  const isAsked = useCanEdit() && visit.state === 'completed';
  return useRecords((state) => (isAsked ? reasonToFinish(state, visit) : null));
}
