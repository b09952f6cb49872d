import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Icon from '@/components/ui/content/Icon';
import Text from '@/components/ui/content/Text';
import { RADIUS, SPACE } from '@/constants/Layout';
import Tappable from './Tappable';

/** A pill. Paper's cuts a long label and tells a browser of no ticked state. With `role` checkbox or radio, `selected` shows as a tick and is announced. */
export default function Chip({
  label,
  icon,
  trailingIcon,
  selected = false,
  role = 'button',
  style,
  ...props
}) {
  const { colors } = useTheme();
  const isToggle = role !== 'button';
  const tone = selected ? 'onPrimaryContainer' : 'onSurface';
  const leadingIcon = selected && isToggle ? 'check' : icon;
  const look = selected
    ? { backgroundColor: colors.primaryContainer, borderColor: colors.primary }
    : { borderColor: colors.outline };

  return (
    <Tappable
      role={role}
      aria-checked={isToggle ? selected : undefined}
      style={[styles.target, style]}
      {...props}
    >
      <View style={[styles.pill, look]}>
        {leadingIcon && <Icon name={leadingIcon} size={16} tone={tone} />}
        <Text variant="labelMedium" tone={tone} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} tone={tone} />}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: {
    justifyContent: 'center',
    maxWidth: '100%',
    paddingVertical: SPACE.tight,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACE.wide,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: RADIUS.sheet,
  },
  label: { flexShrink: 1 },
});
