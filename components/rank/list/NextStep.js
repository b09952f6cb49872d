import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import Button from '@/components/ui/Button';
import Text from '@/components/ui/Text';
import { SPACE } from '@/constants/Layout';
import { scoreRange, unratedCategories } from '@/core/ranking/fitScore';
import { ratingGaps } from '@/core/ranking/gaps';
import { latestVisit } from '@/core/ranking/tally';
import { categoryLabel } from '@/core/ranking/wording';
import { findLiveVisit, findPlannedVisit } from '@/core/visits/states';
import { useRecordsOf } from '@/hooks/useRecordsOf';
import { useCanEdit } from '@/hooks/useUser';

const opens = (href) => () => router.push(href);

function towardFirstScore(college, visits) {
  const { collegeId } = college;
  const completed = latestVisit(college);
  const live = findLiveVisit(
    visits.filter((visit) => visit.collegeId === collegeId)
  );
  const planned = findPlannedVisit(visits, collegeId);
  if (completed) {
    return {
      status: 'Visited',
      action: 'Rate your visit',
      onPress: opens(`/reflect/${completed.id}`),
    };
  }
  if (live) {
    return {
      status: 'Visiting now',
      action: 'Open the visit',
      onPress: opens(`/visit/${live.id}`),
    };
  }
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
    onPress: opens(`/college/${collegeId}`),
  };
}

function towardFullScore(row, counted, onRate) {
  const missing = unratedCategories(row.college, counted);
  if (missing.length === 0) return null;
  const { low, high } = scoreRange(row, counted);
  return {
    status: `Could land ${low}–${high}`,
    action: `Rate ${missing.length === 1 ? categoryLabel(missing[0]) : `${missing.length} more`}`,
    onPress: () => onRate(ratingGaps([row.college], missing)),
  };
}

/** What stands between a college and a complete score, and the button that gets there. */
export default function NextStep({ row, counted, onRate }) {
  const canEdit = useCanEdit();
  const visits = useRecordsOf('visit');
  const step =
    row.score === null
      ? towardFirstScore(row.college, visits)
      : towardFullScore(row, counted, onRate);
  if (!step) return null;

  return (
    <View style={[styles.step, !canEdit && styles.readOnly]}>
      <Text variant="bodySmall" style={styles.status}>
        {step.status}
      </Text>
      {canEdit && (
        <Button
          mode="text"
          compact
          aria-label={`${step.action}: ${row.college.name}`}
          onPress={step.onPress}
          style={styles.button}
        >
          {step.action}
        </Button>
      )}
    </View>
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
