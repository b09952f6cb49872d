import { router } from 'expo-router';
import Button from '@/components/ui/controls/Button';
import EmptyState from '@/components/ui/feedback/EmptyState';
import { useCanEdit } from '@/hooks/account/useUser';

export default function NothingToRank({ needsWeights, onSetWeights }) {
  const canEdit = useCanEdit();
  if (needsWeights) {
    return (
      <EmptyState
        icon="tune"
        title="Set weights"
        message="Every category is off or at 0, so there is nothing to score by."
      >
        {onSetWeights && (
          <Button onPress={onSetWeights}>Choose what matters</Button>
        )}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="leaderboard"
      title="Nothing to rank yet"
      message={
        canEdit
          ? 'Visit a college and give it stars. Your weights turn them into a Fit Score out of 100, and the best fit rises to the top.'
          : 'Colleges appear here once they are saved or visited.'
      }
    >
      {canEdit && (
        <Button icon="search" onPress={() => router.navigate('/explore')}>
          Explore colleges
        </Button>
      )}
    </EmptyState>
  );
}
