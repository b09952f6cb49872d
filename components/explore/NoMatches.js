import Button from '@/components/ui/controls/Button';
import EmptyState from '@/components/ui/feedback/EmptyState';
import { filtersWithoutData } from '@/core/search/filters';
import { countOf } from '@/core/words';
import { useCatalogue } from '@/stores/catalogue';

function advice({ q, hiddenByFilters }) {
  if (q.trim() === '') return 'Try fewer filters, or a wider range.';
  return hiddenByFilters > 0
    ? `Your filters hide ${countOf(hiddenByFilters, 'match', 'matches')} for this search.`
    : 'Check the spelling, or try a city or state.';
}

function NoData({ filter, search }) {
  const keys = [filter.id, filter.minKey, filter.maxKey].filter(Boolean);
  const removal = Object.fromEntries(keys.map((key) => [key, undefined]));
  return (
    <EmptyState
      icon="help-outline"
      title="This filter has no data"
      message={`The federal files in use leave “${filter.label}” blank for every college, so we can’t tell which match.`}
    >
      <Button mode="outlined" onPress={() => search.changeFilters(removal)}>
        Remove this filter
      </Button>
    </EmptyState>
  );
}

export default function NoMatches({ search, onClearText }) {
  const colleges = useCatalogue((state) => state.colleges);
  const [blank] = filtersWithoutData(colleges, search.filters, search.view);
  if (blank) return <NoData filter={blank} search={search} />;

  function clear() {
    search.clearFilters();
    // Clearing always leads back to some colleges.
    if (search.hiddenByFilters === 0) onClearText();
  }

  return (
    <EmptyState
      icon="search-off"
      title="No colleges match"
      message={advice(search)}
    >
      <Button mode="outlined" onPress={clear}>
        Clear filters
      </Button>
    </EmptyState>
  );
}
