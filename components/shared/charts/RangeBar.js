import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Circle, Line, Rect } from 'react-native-svg';
import Text from '@/components/ui/content/Text';
import { SPACE } from '@/constants/Layout';
import Drawing from './Drawing';
import { percentOf } from './scale';

const HEIGHT = 20;
const MIDDLE = HEIGHT / 2;
// Room for the marker at either end of the scale.
const INSET = 0.03;

/** A band from `low` to `high` on a test's whole scale, with a ring at `marker`. */
export default function RangeBar({
  scale: { lowest, highest },
  low,
  high,
  marker = null,
}) {
  const { colors } = useTheme();
  const at = (score) =>
    INSET + ((score - lowest) / (highest - lowest)) * (1 - 2 * INSET);
  return (
    <View aria-hidden style={styles.row}>
      <Text variant="labelSmall" tone="muted" style={styles.end}>
        {lowest}
      </Text>
      <Drawing height={HEIGHT} style={styles.drawing}>
        <Line
          x1={percentOf(INSET)}
          x2={percentOf(1 - INSET)}
          y1={MIDDLE}
          y2={MIDDLE}
          stroke={colors.outlineVariant}
          strokeWidth={4}
          strokeLinecap="round"
        />
        <Rect
          x={percentOf(at(low))}
          width={percentOf(Math.max(at(high) - at(low), 0.01))}
          y={3}
          height={HEIGHT - 6}
          rx={3}
          fill={colors.primary}
        />
        {marker !== null && (
          <Circle
            cx={percentOf(at(marker))}
            cy={MIDDLE}
            r={5}
            fill={colors.surface}
            stroke={colors.onSurface}
            strokeWidth={3}
          />
        )}
      </Drawing>
      <Text variant="labelSmall" tone="muted" style={[styles.end, styles.last]}>
        {highest}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.tight },
  drawing: { flex: 1 },
  end: { minWidth: 24, fontWeight: '400' },
  last: { minWidth: 32, textAlign: 'right' },
});
