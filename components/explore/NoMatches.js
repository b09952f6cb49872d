import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import { countOf } from '@/core/words';

function advice({ text, hiddenByFilters }) {
  if (text.trim() === '') return 'Try fewer filters, or a wider range.';
  return hiddenByFilters > 0
    ? `Your filters hide ${countOf(hiddenByFilters, 'match', 'matches')} for this search.`
    : 'Check the spelling, or try a city or state.';
}

export default function NoMatches({ search }) {
  function clear() {
    search.clearFilters();
    // Clearing always leads back to some colleges.
    if (search.hiddenByFilters === 0) search.setText('');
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
