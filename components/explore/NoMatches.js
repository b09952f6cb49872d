import Button from '@/components/ui/controls/Button';
import EmptyState from '@/components/ui/feedback/EmptyState';
import { countOf } from '@/core/words';

function advice({ q, hiddenByFilters }) {
  if (q.trim() === '') return 'Try fewer filters, or a wider range.';
  return hiddenByFilters > 0
    ? `Your filters hide ${countOf(hiddenByFilters, 'match', 'matches')} for this search.`
    : 'Check the spelling, or try a city or state.';
}

export default function NoMatches({ search, onClearText }) {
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
