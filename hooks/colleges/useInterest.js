import { useRecord } from '@/hooks/records/useRecordsOf';
import { setInterest } from '@/stores/actions/list';

/** A college's status on the list, or null, and the way to change it. */
export function useInterest(collegeId) {
  const current = useRecord('listEntry', collegeId)?.status ?? null;
  return [current, (status) => setInterest(collegeId, status)];
}
