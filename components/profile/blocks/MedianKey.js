import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Text from '@/components/ui/content/Text';

/** The key to a bar's tick, or to a ring's thin arc. */
export default function MedianKey({ isArc, children }) {
  const { colors } = useTheme();
  return (
    <View style={styles.key}>
      <View
        style={
          isArc
            ? [styles.arc, { backgroundColor: colors.onSurfaceVariant }]
            : [styles.tick, { backgroundColor: colors.onSurface }]
        }
      />
      <Text variant="bodySmall" tone="muted" style={styles.words}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  key: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  tick: { width: 2, height: 12 },
  arc: { width: 12, height: 3 },
  words: { flex: 1 },
});
