import Button from '@/components/ui/controls/Button';
import EmptyState from '@/components/ui/feedback/EmptyState';
import { removalOf } from '@/core/search/chosenFilters';
import { filtersWithoutData } from '@/core/search/filters';
import { countOf } from '@/core/words';
import { useCatalogue } from '@/stores/catalogue';

function advice({ q, terms, hidden, hiddenByFilters }) {
  if (hidden) return `Your filters hide ${hidden.name}.`;
  if (q.trim() === '') return 'Try fewer filters, or a wider range.';
  if (hiddenByFilters > 0)
    return `Your filters hide ${countOf(hiddenByFilters, 'match', 'matches')} for this search.`;
  return terms.length > 0
    ? 'Remove one of the choices above to see more.'
    : 'Check the spelling, or try a city or state.';
}

function NoData({ filter, search }) {
  return (
    <EmptyState
      icon="help-outline"
      title="This filter has no data"
      message={`The federal files in use leave “${filter.label}” blank for every college, so we can’t tell which match.`}
    >
      <Button
        mode="outlined"
        onPress={() => search.changeFilters(removalOf(filter))}
      >
        Remove this filter
      </Button>
    </EmptyState>
  );
}

const NoHome = ({ onAskHome }) => (
  <EmptyState
    icon="place"
    title="Where is home?"
    message="Add your ZIP code to see the colleges near you."
  >
    <Button onPress={onAskHome}>Add ZIP code</Button>
  </EmptyState>
);

export default function NoMatches({ search, onClearText, onAskHome }) {
  const colleges = useCatalogue((state) => state.colleges);
  if (search.needsHome) return <NoHome onAskHome={onAskHome} />;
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
