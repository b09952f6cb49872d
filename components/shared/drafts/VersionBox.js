import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Text from '@/components/ui/content/Text';
import Button from '@/components/ui/controls/Button';
import { RADIUS, SPACE } from '@/constants/Layout';

/** Another version of the value above it. `actions` are `[label, onPress]` pairs, or false. */
export default function VersionBox({ testID, caption, actions, children }) {
  const { colors } = useTheme();
  const look = {
    backgroundColor: colors.surfaceVariant,
    borderLeftColor: colors.primary,
  };
  return (
    <View testID={testID} style={[styles.box, look]}>
      <View role="status" aria-live="polite" style={styles.words}>
        <Text variant="bodyMedium" tone="muted">
          {caption}
        </Text>
        <Text selectable>{children}</Text>
      </View>
      <View style={styles.actions}>
        {actions.filter(Boolean).map(([label, onPress]) => (
          <Button key={label} mode="text" compact onPress={onPress}>
            {label}
          </Button>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { borderLeftWidth: 4, borderRadius: RADIUS.dense },
  words: { gap: 2, paddingTop: SPACE.gap, paddingHorizontal: SPACE.wide },
  actions: { minHeight: SPACE.gap, flexDirection: 'row', flexWrap: 'wrap' },
});
