import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import Icon from '@/components/ui/content/Icon';
import Text from '@/components/ui/content/Text';
import { RADIUS, SPACE, TARGET } from '@/constants/Layout';
import { useHasLargeText } from '@/hooks/screen/useTextScale';
import Tappable from './Tappable';

function lookOf(mode, accent, colors) {
  return {
    filled: { tone: 'onFill', backgroundColor: colors[accent] },
    tonal: {
      tone: 'onPrimaryContainer',
      backgroundColor: colors.primaryContainer,
    },
    outlined: { tone: accent, borderWidth: 1, borderColor: colors.outline },
    text: { tone: accent },
  }[mode];
}

/** `mode` is filled, tonal, outlined or text. Unlike Paper's, its label wraps. */
export default function Button({
  mode = 'filled',
  icon,
  destructive,
  compact,
  busy,
  onPress,
  style,
  children,
  ...props
}) {
  const { colors } = useTheme();
  const hasRoomForIcon = !useHasLargeText();
  const { tone, ...look } = lookOf(
    mode,
    destructive ? 'error' : 'primary',
    colors
  );
  return (
    <Tappable
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[
        styles.button,
        (compact || mode === 'text') && styles.compact,
        look,
        style,
      ]}
      {...props}
    >
      {busy && <ActivityIndicator color={colors[tone]} aria-hidden />}
      {!busy && icon && hasRoomForIcon && <Icon name={icon} tone={tone} />}
      <Text
        variant={compact ? 'labelMedium' : 'labelLarge'}
        tone={tone}
        style={styles.label}
      >
        {children}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.gap,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.gap,
    borderRadius: RADIUS.card,
  },
  compact: { minHeight: TARGET, paddingHorizontal: SPACE.wide, gap: 6 },
  label: { flexShrink: 1, textAlign: 'center' },
});
