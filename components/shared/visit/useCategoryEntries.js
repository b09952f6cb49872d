import { useCategories } from '@/hooks/records/useCategories';
import { useVisitEntries } from '@/hooks/records/useVisitParts';

/** A visit's entries in one category, or with null in none. */
export function useCategoryEntries(visitId, category) {
  const { byId } = useCategories();
  return useVisitEntries(visitId).filter(
    (entry) => (byId[entry.category]?.id ?? null) === category
  );
}
