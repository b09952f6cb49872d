import { StyleSheet } from 'react-native';
import { IconButton as PaperIconButton } from 'react-native-paper';
import Icon from '@/components/ui/content/Icon';
import { TARGET } from '@/constants/Layout';
import { oncePerTap } from '@/stores/ui/lastTap';

/** Paper's, at 44 points. With `repeats` every quick tap counts. */
export default function IconButton({
  icon,
  label,
  hint,
  tone = 'primary',
  size = 24,
  repeats,
  onPress,
  style,
  ...props
}) {
  return (
    <PaperIconButton
      icon={() => <Icon name={icon} size={size} tone={tone} />}
      accessibilityLabel={label}
      accessibilityHint={hint}
      hitSlop={0}
      onPress={oncePerTap(onPress, repeats)}
      style={[styles.button, props.disabled && styles.disabled, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    width: TARGET,
    height: TARGET,
    margin: 0,
    borderRadius: TARGET / 2,
  },
  disabled: { opacity: 0.45 },
});
