import { isNewRecommendation, isOpenProposal } from '@/core/family';
import { useLinks } from '@/hooks/family/useLinks';
import { useRecordsOf } from '@/hooks/records/useRecordsOf';

/** How many things from a parent await the student's answer, by tab. */
export function useWaitingByTab() {
  const { pending } = useLinks();
  const recommended =
    useRecordsOf('recommendation').filter(isNewRecommendation);
  const proposed = useRecordsOf('visit').filter(isOpenProposal);
  return {
    family: pending.length + recommended.length,
    visits: proposed.length,
  };
}
