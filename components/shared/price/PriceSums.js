import { StyleSheet, View } from 'react-native';
import Text from '@/components/ui/content/Text';
import { SPACE } from '@/constants/Layout';
import { formatMoney } from '@/core/format';
import { priceSums } from '@/core/prices/typedPrice';

/** What a typed price comes to, each sum with its arithmetic. */
export default function PriceSums({ price, college }) {
  return (
    <View role="list" style={styles.sums}>
      {priceSums(price, college).map(({ id, label, amount, working }) => (
        <View key={id} role="listitem" accessible>
          <View style={styles.line}>
            <Text variant="bodyMedium" style={styles.label}>
              {label}
            </Text>
            <Text variant="titleSmall">{formatMoney(amount)}</Text>
          </View>
          <Text variant="bodySmall" tone="muted">
            {working}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sums: { gap: SPACE.gap },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACE.gap,
  },
  label: { flexShrink: 1 },
});
