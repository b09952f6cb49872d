import { fileCollege } from '@/lib/sync/operations/list';
import { write } from '@/stores/records';
import { useRecord } from './useRecordsOf';

/** A college's status on the list, or null, and the way to change it. */
export function useInterest(collegeId) {
  const current = useRecord('listEntry', collegeId)?.status ?? null;
  return [current, (status) => write(fileCollege, { collegeId, status })];
}
