import { groupList } from '@/core/list';
import { useFamilyPrice } from '@/hooks/colleges/useFamilyPrice';
import { useRanking } from '@/hooks/records/useRanking';
import { useCatalogue } from '@/stores/catalogue';
import { useRecords } from '@/stores/records';

// It stays listed, so that it can be removed.
const unknownCollege = (id) => ({ id, name: 'Unknown college' });

/** The student's list as `[{interest, colleges}]`, each group in the order `sort`. */
export function useSavedColleges(sort) {
  const entries = useRecords((state) => state.records.listEntry);
  const byId = useCatalogue((state) => state.byId);
  const { rowByCollege } = useRanking();
  const view = useFamilyPrice();
  return groupList({
    colleges: Object.keys(entries).map((id) => byId[id] ?? unknownCollege(id)),
    entries,
    rankedIds: [...rowByCollege.keys()],
    sort,
    view,
  });
}
