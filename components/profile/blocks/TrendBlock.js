import { StyleSheet, View } from 'react-native';
import TrendLine from '@/components/shared/charts/TrendLine';
import Text from '@/components/ui/content/Text';
import { SPACE } from '@/constants/Layout';
import { useHasLargeText } from '@/hooks/screen/useTextScale';
import BlockCard from './BlockCard';
import FigureButton from './FigureButton';

export default function TrendBlock({ lines, ...frame }) {
  const isStacked = useHasLargeText();
  return (
    <BlockCard {...frame}>
      {lines.map(({ label, points, change }) => (
        <View key={label} style={styles.line}>
          <Text variant="bodyMedium">
            <Text variant="labelMedium">{label}</Text> {change}
          </Text>
          <TrendLine values={points.map(({ value }) => value)} />
          <View style={!isStacked && styles.columns}>
            {points.map((point) => (
              <FigureButton
                key={point.id}
                figure={point}
                style={isStacked ? styles.row : styles.column}
              >
                <Text variant="labelMedium">{point.text}</Text>
                <Text variant="bodySmall" tone="muted">
                  {point.year}
                </Text>
              </FigureButton>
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
