import { StyleSheet, View } from 'react-native';
import ScorePill from '@/components/shared/score/ScorePill';
import Icon from '@/components/ui/content/Icon';
import Text from '@/components/ui/content/Text';
import Card from '@/components/ui/layout/Card';
import { SPACE } from '@/constants/Layout';
import { placeText, spokenScore } from '@/core/ranking/wording';
import { useHasLargeText } from '@/hooks/screen/useTextScale';

/** One side of a head to head. Pressing it offers another college. */
export default function Contender({ row, isAhead, isChoosing, onPress }) {
  const { name } = row.college;
  const isStacked = useHasLargeText();
  return (
    <Card
      aria-label={`${name}, ${spokenScore(row)}, ${placeText(row)}. Change`}
      aria-expanded={isChoosing}
      onPress={onPress}
      style={[styles.card, !isStacked && styles.half]}
    >
      <View style={styles.head}>
        <ScorePill score={row.score} isTop={isAhead} />
        <Icon
          name={isChoosing ? 'expand-less' : 'expand-more'}
          tone="primary"
        />
      </View>
      <Text variant="labelMedium" style={styles.name}>
        {name}
      </Text>
      <Text variant="bodySmall" tone="muted">
        {placeText(row)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.tight, padding: 10 },
  half: { flex: 1 },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  name: { flexGrow: 1 },
});
