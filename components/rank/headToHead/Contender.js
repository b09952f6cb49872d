import { StyleSheet, View } from 'react-native';
import ScorePill from '@/components/shared/score/ScorePill';
import Icon from '@/components/ui/content/Icon';
import Text from '@/components/ui/content/Text';
import Card from '@/components/ui/layout/Card';
import { SPACE } from '@/constants/Layout';
import { placeText, spokenFit } from '@/core/ranking/wording';
import { useHasLargeText } from '@/hooks/screen/useTextScale';
import { usePriceText } from '../usePriceText';

/** One side of a head to head. Pressing it offers another college. */
export default function Contender({
  row,
  counted,
  isAhead,
  isChoosing,
  onPress,
}) {
  const { name } = row.college;
  const price = usePriceText(row.college.collegeId);
  const isStacked = useHasLargeText();
  return (
    <Card
      aria-label={`${name}, ${spokenFit(row, counted)}, ${placeText(row)}. Change`}
      accessibilityHint={price}
      aria-expanded={isChoosing}
      onPress={onPress}
      style={[styles.card, !isStacked && styles.half]}
    >
      <View style={styles.head}>
        <ScorePill row={row} counted={counted} isTop={isAhead} />
        <Icon
          name={isChoosing ? 'expand-less' : 'expand-more'}
          tone="primary"
        />
      </View>
      <Text variant="labelMedium" style={styles.name}>
        {name}
      </Text>
      <Text variant="bodySmall" tone="muted">
        {[placeText(row), price].filter(Boolean).join(' · ')}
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
