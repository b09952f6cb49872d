import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import Text from '@/components/ui/content/Text';
import Button from '@/components/ui/controls/Button';
import { SPACE } from '@/constants/Layout';
import { scoreRange, unratedCategories } from '@/core/ranking/fitScore';
import { ratingGaps } from '@/core/ranking/gaps';
import { labelIn } from '@/core/ranking/wording';
import { useCanEdit } from '@/hooks/account/useUser';
import { useDraftedVisitId } from '@/hooks/records/useUnfinishedRating';

const reflectOn = (visitId) => () => router.push(`/reflect/${visitId}`);

function stepFor(row, counted, draftedId, onRate) {
  if (draftedId) {
    const onPress = reflectOn(draftedId);
    return { status: 'Draft not saved', action: 'Finish rating', onPress };
  }
  const { college } = row;
  const gaps = ratingGaps([college], unratedCategories(college, counted));
  if (gaps.length === 0) return null;
  const [{ visitId, category }] = gaps;
  if (row.score === null) {
    const onPress = reflectOn(visitId);
    return { status: 'Visited', action: 'Rate your visit', onPress };
  }
  const { low, high } = scoreRange(row, counted);
  return {
    status: `Could land ${low}–${high}`,
    action: `Rate ${gaps.length === 1 ? labelIn(counted, category) : `${gaps.length} more`}`,
    onPress: () => onRate(gaps),
  };
}

/** For a college that was visited and lacks stars, the button that gives them. */
export default function RateStep({ row, counted, onRate, style }) {
  const draftedId = useDraftedVisitId(row.college.completedVisits);
  const step = useCanEdit() && stepFor(row, counted, draftedId, onRate);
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
