import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import ScorePill from '@/components/shared/score/ScorePill';
import Text from '@/components/ui/content/Text';
import Tappable from '@/components/ui/controls/Tappable';
import { SPACE } from '@/constants/Layout';
import { priceFacts, verdictText } from '@/core/prices/fitAgainstPrice';
import { useHasLargeText } from '@/hooks/screen/useTextScale';
import Marker from './Marker';

/** One point of the chart, in words. */
export default function PricedCollege({ choice, counted, budget, onPress }) {
  const { colors } = useTheme();
  const isStacked = useHasLargeText();
  const { row } = choice;
  const [price, ...facts] = priceFacts(choice, budget);
  const Container = onPress ? Tappable : View;
  const name = (
    <Text variant="titleSmall" style={!isStacked && styles.grows}>
      {row.college.name}
    </Text>
  );
  return (
    <Container
      testID="priced-college"
      accessible
      accessibilityHint={onPress && 'Types or changes your price'}
      onPress={onPress}
      style={[styles.college, { borderColor: colors.outlineVariant }]}
    >
      {isStacked && name}
      <View style={styles.head}>
        <Marker choice={choice} />
        {!isStacked && name}
        <ScorePill row={row} counted={counted} />
      </View>
      <Text variant="labelMedium">{price}</Text>
      {facts.length > 0 && (
        <Text variant="bodySmall" tone="muted">
          {facts.join(' · ')}
        </Text>
      )}
      <Text variant="bodyMedium">{verdictText(choice, counted)}</Text>
    </Container>
  );
}

const styles = StyleSheet.create({
  college: { gap: 2, paddingVertical: SPACE.wide, borderBottomWidth: 1 },
  head: { flexDirection: 'row', alignItems: 'center', gap: SPACE.gap },
  grows: { flex: 1 },
});
