import { withPrice } from '@/core/prices/fitAgainstPrice';
import { useAboutMe } from '@/hooks/colleges/useAboutMe';
import { useCatalogue } from '@/stores/catalogue';

/** Gives `withPrice` for a row of the ranking. */
export function usePricing() {
  const byId = useCatalogue((state) => state.byId);
  const [aboutMe] = useAboutMe();
  return (row) => withPrice(row, byId[row.college.collegeId], aboutMe);
}
