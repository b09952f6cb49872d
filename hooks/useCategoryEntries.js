import { byCreation } from '@/core/order';
import { useRecordsOf } from './useRecordsOf';

/** A visit's entries in one category, or with null in none, oldest first. */
export function useCategoryEntries(visitId, category) {
  return useRecordsOf('entry')
    .filter((entry) => entry.visitId === visitId && entry.category === category)
    .sort(byCreation);
}
