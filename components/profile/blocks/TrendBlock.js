import { StyleSheet, View } from 'react-native';
import TrendLine from '@/components/shared/charts/TrendLine';
import Text from '@/components/ui/content/Text';
import { SPACE } from '@/constants/Layout';
import { formatMoney } from '@/core/format';
import { useHasLargeText } from '@/hooks/screen/useTextScale';
import BlockCard from './BlockCard';

export default function TrendBlock({ years, lines, ...frame }) {
  const isStacked = useHasLargeText();
  return (
    <BlockCard {...frame}>
      {lines.map(({ label, values, change }) => (
        <View key={label} style={styles.line}>
          <Text variant="bodyMedium">
            <Text variant="labelMedium">{label}</Text> {change}
          </Text>
          <TrendLine values={values} />
          <View style={!isStacked && styles.columns}>
            {values.map((value, index) => (
              <View
                key={years[index]}
                accessible
                style={isStacked ? styles.row : styles.column}
              >
                <Text variant="labelMedium">{formatMoney(value)}</Text>
                <Text variant="bodySmall" tone="muted">
                  {years[index]}
                </Text>
              </View>
            ))}
          </View>
        </View>
      ))}
    </BlockCard>
  );
}

const styles = StyleSheet.create({
  line: { gap: SPACE.tight, paddingBottom: SPACE.tight },
  columns: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center' },
  row: {
    flexDirection: 'row-reverse',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
