import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Text from '@/components/ui/content/Text';
import Button from '@/components/ui/controls/Button';
import { RADIUS, SPACE } from '@/constants/Layout';

/**
 * What a draft held in the field `name` before something newer was saved there.
 * `versions` is a draft's `setAside`, and `describe` puts a choice into words.
 */
export default function SetAside({
  versions,
  name,
  canKeepBoth,
  describe = (text) => text.trim(),
}) {
  const { colors } = useTheme();
  const look = {
    backgroundColor: colors.surfaceVariant,
    borderLeftColor: colors.primary,
  };
  return versions
    .filter((version) => version.name === name)
    .map((version, index) => (
      <View key={index} testID="set-aside" style={[styles.box, look]}>
        <View role="status" aria-live="polite" style={styles.words}>
          <Text variant="bodyMedium" tone="muted">
            The saved version is above. Your draft had:
          </Text>
          <Text selectable>{describe(version.value)}</Text>
        </View>
        <View style={styles.actions}>
          {canKeepBoth && (
            <Button mode="text" compact onPress={version.keepBoth}>
              Keep both
            </Button>
          )}
          <Button mode="text" compact onPress={version.choose}>
            Use draft
          </Button>
          <Button mode="text" compact onPress={version.discard}>
            Drop draft
          </Button>
        </View>
      </View>
    ));
}

const styles = StyleSheet.create({
  box: { borderLeftWidth: 4, borderRadius: RADIUS.dense },
  words: { gap: 2, paddingTop: SPACE.gap, paddingHorizontal: SPACE.wide },
  actions: { flexDirection: 'row', flexWrap: 'wrap' },
});
