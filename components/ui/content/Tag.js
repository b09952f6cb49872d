import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACE } from '@/constants/Layout';
import Icon from './Icon';
import Text from './Text';

/** A small label that is read, not pressed. */
export default function Tag({ label, icon, tone = 'muted', style }) {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.tag, { backgroundColor: colors.surfaceVariant }, style]}
    >
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text variant="labelSmall" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: SPACE.tight,
    paddingHorizontal: 10,
    paddingVertical: SPACE.tight,
    borderRadius: RADIUS.sheet,
  },
  label: { flexShrink: 1 },
});
