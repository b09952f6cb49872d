import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Text from '@/components/ui/Text';

/** The key to a bar's tick. */
export default function MedianKey({ children }) {
  const { colors } = useTheme();
  return (
    <View style={styles.key}>
      <View style={[styles.tick, { backgroundColor: colors.onSurface }]} />
      <Text variant="bodySmall" tone="muted" style={styles.words}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  key: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  tick: { width: 2, height: 12 },
  words: { flex: 1 },
});
