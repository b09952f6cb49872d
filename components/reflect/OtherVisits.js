import { StyleSheet, View } from 'react-native';
import StarFigure from '@/components/shared/score/StarFigure';
import Text from '@/components/ui/content/Text';
import { SPACE } from '@/constants/Layout';
import { starsAcrossVisits } from '@/core/ranking/reflection';
import { dayText } from '@/core/visits/times';
import { useCampusZone } from '@/hooks/colleges/useCampusZone';
import { useRecords } from '@/stores/records';

function Line({ stars, children, ...props }) {
  return (
    <View accessible style={styles.line}>
      <Text variant="bodyMedium" style={styles.words} {...props}>
        {children}
      </Text>
      <StarFigure stars={stars} />
    </View>
  );
}

/** On a revisit: the other visits' stars, and what will count beside these `stars`. */
export default function OtherVisits({ visit, category, stars }) {
  const zone = useCampusZone(visit.collegeId);
  const records = useRecords((state) => state.records);
  const across = starsAcrossVisits(records, visit, category, stars);
  const { others, count, average } = across;
  if (others.length === 0) return null;
  return (
    <View>
      {others.map((other) => (
        <Line key={other.visit.id} stars={other.stars} tone="muted">
          Your visit of {dayText(other.visit.startedAt, zone)}
        </Line>
      ))}
      <View aria-live="polite">
        {count > 1 && (
          <Line stars={average} variant="labelMedium">
            Counts as the average of {count} visits
          </Line>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.gap },
  words: { flex: 1 },
});
