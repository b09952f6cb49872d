import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import Text from '@/components/ui/content/Text';
import Button from '@/components/ui/controls/Button';
import { SPACE } from '@/constants/Layout';
import { scoreRange, unratedCategories } from '@/core/ranking/fitScore';
import { ratingGaps } from '@/core/ranking/gaps';
import { latestVisit } from '@/core/ranking/tally';
import { categoryLabel } from '@/core/ranking/wording';
import { findLiveVisit, findPlannedVisit } from '@/core/visits/states';
import { useCanEdit } from '@/hooks/account/useUser';
import { useRecordsOf } from '@/hooks/records/useRecordsOf';

const opens = (href) => () => router.push(href);

function Step({ name, status, action, onPress }) {
  const canEdit = useCanEdit();
  return (
    <View style={[styles.step, !canEdit && styles.readOnly]}>
      <Text variant="bodySmall" style={styles.status}>
        {status}
      </Text>
      {canEdit && (
        <Button
          mode="text"
          compact
          aria-label={`${action}: ${name}`}
          onPress={onPress}
          style={styles.button}
        >
          {action}
        </Button>
      )}
    </View>
  );
}

function visitStep(college, visits, onPlan) {
  const { collegeId } = college;
  const completed = latestVisit(college);
  if (completed) {
    return {
      status: 'Visited',
      action: 'Rate your visit',
      onPress: opens(`/reflect/${completed.id}`),
    };
  }
  const live = findLiveVisit(
    visits.filter((visit) => visit.collegeId === collegeId)
  );
  if (live) {
    return {
      status: 'Visiting now',
      action: 'Open the visit',
      onPress: opens(`/visit/${live.id}`),
    };
  }
  const planned = findPlannedVisit(visits, collegeId);
  if (planned) {
    return {
      status: 'Visit planned',
      action: 'See the plan',
      onPress: opens(`/visit/${planned.id}`),
    };
  }
  return {
    status: 'Not visited yet',
    action: 'Plan a visit',
    onPress: () => onPlan(collegeId),
  };
}

function TowardFirstScore({ college, onPlan }) {
  const visits = useRecordsOf('visit');
  return <Step name={college.name} {...visitStep(college, visits, onPlan)} />;
}

/** What stands between a college and a complete score, and the button that gets there. */
export default function NextStep({ row, counted, onRate, onPlan }) {
  const { college, score } = row;
  if (score === null)
    return <TowardFirstScore college={college} onPlan={onPlan} />;

  const missing = unratedCategories(college, counted);
  if (missing.length === 0) return null;
  const { low, high } = scoreRange(row, counted);
  return (
    <Step
      name={college.name}
      status={`Could land ${low}–${high}`}
      action={`Rate ${missing.length === 1 ? categoryLabel(missing[0]) : `${missing.length} more`}`}
      onPress={() => onRate(ratingGaps([college], missing))}
    />
  );
}

const styles = StyleSheet.create({
  step: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.gap,
    marginTop: -SPACE.wide,
  },
  readOnly: { paddingTop: 2, paddingBottom: SPACE.wide },
  status: { flexShrink: 1 },
  button: { paddingHorizontal: 0 },
});
