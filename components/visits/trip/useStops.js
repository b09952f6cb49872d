import { isPlanned } from '@/core/visits/states';
import { stopsOf } from '@/core/visits/trip';
import { useRecordsOf } from '@/hooks/records/useRecordsOf';
import { useCatalogue } from '@/stores/catalogue';

/** The student's plans in the order that they happen. */
export function useStops() {
  const collegeById = useCatalogue((state) => state.byId);
  return stopsOf(useRecordsOf('visit').filter(isPlanned), collegeById);
}
