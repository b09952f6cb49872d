import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import Icon from '@/components/ui/content/Icon';
import Text from '@/components/ui/content/Text';
import Tappable from '@/components/ui/controls/Tappable';
import { RADIUS, SPACE } from '@/constants/Layout';
import { useHasLargeText } from '@/hooks/screen/useTextScale';

/**
 * One of the buttons that share the composer's last row. `fill` names its
 * color. With large text only its label fits, or with `keepsIcon` only its icon.
 */
export default function DockButton({ icon, label, fill, keepsIcon, ...props }) {
  const { colors } = useTheme();
  const isLarge = useHasLargeText();
  const tone = fill ? 'onFill' : 'onSurface';
  const look = { backgroundColor: colors[fill ?? 'surfaceVariant'] };

  return (
    <Tappable aria-label={label} style={[styles.button, look]} {...props}>
      {icon && (!isLarge || keepsIcon) && (
        <Icon name={icon} size={isLarge ? 28 : 18} tone={tone} />
      )}
      {!(isLarge && keepsIcon) && (
        <Text variant="labelMedium" tone={tone} style={styles.label}>
          {label}
        </Text>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    maxWidth: '100%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.tight,
    padding: SPACE.tight,
    borderRadius: RADIUS.card,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
