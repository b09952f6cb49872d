import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Icon from '@/components/ui/content/Icon';
import Text from '@/components/ui/content/Text';
import { RADIUS, SPACE } from '@/constants/Layout';

/** The grey band above a group of rows in a list. */
export default function GroupHeading({ title, icon, count, style }) {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.band, { backgroundColor: colors.surfaceVariant }, style]}
    >
      {icon && <Icon name={icon} size={18} />}
      <Text variant="titleSmall" heading={2} style={styles.title}>
        {title}
      </Text>
      {count !== undefined && (
        <Text variant="labelMedium" tone="muted">
          {count}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.gap,
    paddingHorizontal: SPACE.wide,
    paddingVertical: SPACE.gap,
    borderRadius: RADIUS.dense,
  },
  title: { flex: 1 },
});
