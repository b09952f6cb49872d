import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import Text from '@/components/ui/content/Text';
import Button from '@/components/ui/controls/Button';
import { SPACE } from '@/constants/Layout';
import { scoreRange, unratedCategories } from '@/core/ranking/fitScore';
import { ratingGaps } from '@/core/ranking/gaps';
import { latestVisit } from '@/core/ranking/tally';
import { labelIn } from '@/core/ranking/wording';
import { useCanEdit } from '@/hooks/account/useUser';

function stepFor(row, counted, onRate) {
  const { college } = row;
  const visit = latestVisit(college);
  const missing = unratedCategories(college, counted);
  if (!visit || missing.length === 0) return null;
  if (row.score === null) {
    return {
      status: 'Visited',
      action: 'Rate your visit',
      onPress: () => router.push(`/reflect/${visit.id}`),
    };
  }
  const { low, high } = scoreRange(row, counted);
  return {
    status: `Could land ${low}–${high}`,
    action: `Rate ${missing.length === 1 ? labelIn(counted, missing[0]) : `${missing.length} more`}`,
    onPress: () => onRate(ratingGaps([college], missing)),
  };
}

/** For a college that was visited and lacks stars, the button that gives them. */
export default function RateStep({ row, counted, onRate, style }) {
  const step = useCanEdit() && stepFor(row, counted, onRate);
  if (!step) return null;
  return (
    <View style={[styles.step, style]}>
      <Text variant="bodySmall" style={styles.status}>
        {step.status}
      </Text>
      <Button
        mode="text"
        compact
        aria-label={`${step.action}: ${row.college.name}`}
        onPress={step.onPress}
        style={styles.button}
      >
        {step.action}
      </Button>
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
    marginTop: -10,
  },
  status: { flexShrink: 1 },
  button: { paddingHorizontal: 0 },
});
