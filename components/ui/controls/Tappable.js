import { Pressable, StyleSheet } from 'react-native';
import { TARGET } from '@/constants/Layout';
import { oncePerTap } from '@/stores/ui/lastTap';

const TOGGLES = ['checkbox', 'radio', 'switch', 'tab'];

/** The base of all that can be pressed: 44 points, a role, feedback, and one action to a double tap. */
export default function Tappable({
  role = 'button',
  disabled,
  repeats,
  onPress,
  style,
  ...props
}) {
  // react-native-web answers the space bar on buttons only.
  function pressOnSpace(event) {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    onPress?.();
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={oncePerTap(onPress, repeats)}
      onKeyDown={TOGGLES.includes(role) ? pressOnSpace : undefined}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
