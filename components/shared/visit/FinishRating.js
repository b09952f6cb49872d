import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import Text from '@/components/ui/content/Text';
import Button from '@/components/ui/controls/Button';
import { SPACE } from '@/constants/Layout';
import { useCollegeName } from '@/hooks/colleges/useCollegeName';
import { useUnfinishedRating } from '@/hooks/records/useUnfinishedRating';

/** The student's way back to a Reflect that was left half done. Otherwise nothing. */
export default function FinishRating({ visit, style }) {
  const reason = useUnfinishedRating(visit);
  const name = useCollegeName(visit.collegeId);
  if (!reason) return null;
  return (
    <View style={[styles.line, style]}>
      <Text variant="bodyMedium" tone="muted" style={styles.reason}>
        {reason}
      </Text>
      <Button
        mode="tonal"
        compact
        icon="star-half"
        aria-label={`Finish rating: ${name}`}
        onPress={() => router.push(`/reflect/${visit.id}`)}
      >
        Finish rating
      </Button>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.gap,
  },
  reason: { flexShrink: 1 },
});
