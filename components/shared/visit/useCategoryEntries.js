import { useVisitEntries } from '@/hooks/records/useVisitParts';

/** A visit's entries in one category, or with null in none. */
export const useCategoryEntries = (visitId, category) =>
  useVisitEntries(visitId).filter((entry) => entry.category === category);
