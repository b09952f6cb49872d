import { openTab } from '@/components/frame/openTab';
import Button from '@/components/ui/controls/Button';
import EmptyState from '@/components/ui/feedback/EmptyState';
import { latestVisit } from '@/core/ranking/tally';
import { useCanEdit } from '@/hooks/account/useUser';

/** Why a college has no score, from `useFitScore`, and the way to get one. */
export default function NoScoreYet({ fit: { needsWeights, row }, onLeave }) {
  const canEdit = useCanEdit();

  const openWeights = () => onLeave('/rank/weights', openTab);

  if (needsWeights) {
    return (
      <EmptyState
        icon="tune"
        title="Set weights"
        message="A Fit Score needs at least one category with a weight above 0."
      >
        {canEdit && <Button onPress={openWeights}>Choose what matters</Button>}
      </EmptyState>
    );
  }

  const visit = row && latestVisit(row.college);
  return (
    <EmptyState
      icon="star-outline"
      title="No Fit Score yet"
      message={
        visit
          ? 'It has been visited, but has no stars in a category that carries weight.'
          : 'A Fit Score comes from the stars given after a visit, weighted by what matters most.'
      }
    >
      {canEdit && visit && (
        <Button onPress={() => onLeave(`/reflect/${visit.id}`)}>
          Rate your visit
        </Button>
      )}
    </EmptyState>
  );
}
