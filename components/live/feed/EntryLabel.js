import { StyleSheet, View } from 'react-native';
import Icon from '@/components/ui/content/Icon';
import Text from '@/components/ui/content/Text';
import { SPACE } from '@/constants/Layout';

/** A few words after a small icon. */
export default function EntryLabel({ icon, tone, label, variant }) {
  return (
    <View style={styles.mark}>
      <Icon name={icon} size={16} tone={tone} />
      <Text variant={variant} tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.tight,
  },
  label: { flexShrink: 1 },
});
