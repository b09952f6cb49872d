import { useState } from 'react';
import { View } from 'react-native';
import { openTab } from '@/components/frame/openTab';
import PlanVisitSheet from '@/components/shared/visit/plans/PlanVisitSheet';
import Text from '@/components/ui/content/Text';
import Button from '@/components/ui/controls/Button';
import { latestVisit } from '@/core/ranking/tally';
import { findLiveVisit, findPlannedVisit } from '@/core/visits/states';
import { useCanEdit } from '@/hooks/account/useUser';
import { useCollege } from '@/hooks/colleges/useCollege';
import { useRecordsOf } from '@/hooks/records/useRecordsOf';
import { requestAllowance } from '@/stores/premium/allowance';

const FROM_STARS =
  'A Fit Score comes from the stars given after a visit, weighted by what matters most.';

/** `[why there is no score, the button's words, where it leads]` */
function wayToScore({ needsWeights, row }, visits, collegeId) {
  if (needsWeights) {
    const why =
      'A Fit Score needs at least one category with a weight above 0.';
    return [why, 'Choose what matters', '/rank/weights', openTab];
  }
  const completed = row && latestVisit(row.college);
  if (completed) {
    const why =
      'It has been visited, but has no stars in a category that carries weight.';
    return [why, 'Rate your visit', `/reflect/${completed.id}`];
  }
  const live = findLiveVisit(visits);
  if (live?.collegeId === collegeId)
    return [FROM_STARS, 'Open the visit', `/visit/${live.id}`];
  const planned = findPlannedVisit(visits, collegeId);
  return planned
    ? [FROM_STARS, 'See the plan', `/visit/${planned.id}`]
    : [FROM_STARS, 'Plan a visit'];
}

/** Why a college has no score, from `useFitScore`, and the way to get one. */
export default function NoScoreYet({ collegeId, fit, onLeave }) {
  const canEdit = useCanEdit();
  const isClosed = useCollege(collegeId)?.closed;
  const [isPlanning, setIsPlanning] = useState(false);
  const [why, action, ...target] = wayToScore(
    fit,
    useRecordsOf('visit'),
    collegeId
  );
  const leads = target.length > 0;
  const plan = () => requestAllowance('visitPlan') && setIsPlanning(true);

  return (
    <>
      <View>
        <Text variant="titleSmall" heading={3}>
          {fit.needsWeights ? 'Set weights' : 'No Fit Score yet'}
        </Text>
        <Text variant="bodyMedium" tone="muted">
          {why}
        </Text>
      </View>
      {canEdit && (leads || !isClosed) && (
        <Button onPress={leads ? () => onLeave(...target) : plan}>
          {action}
        </Button>
      )}
      <PlanVisitSheet
        visible={isPlanning}
        collegeId={collegeId}
        onClose={() => setIsPlanning(false)}
      />
    </>
  );
}
