import { useMemo } from 'react';
import { useRecords } from '@/stores/records';

export const useRecord = (type, id) =>
  useRecords((state) => state.records[type][id]);

/** Every record of a type. The array changes only when one of them does. */
export function useRecordsOf(type) {
  const byId = useRecords((state) => state.records[type]);
  return useMemo(() => Object.values(byId), [byId]);
}
