import { StyleSheet } from 'react-native';
import Icon from '@/components/ui/content/Icon';
import { RADIUS } from '@/constants/Layout';
import Tappable from './Tappable';

export default function IconButton({
  icon,
  label,
  hint,
  tone = 'primary',
  size = 24,
  style,
  ...props
}) {
  return (
    <Tappable
      aria-label={label}
      accessibilityHint={hint}
      style={[styles.button, style]}
      {...props}
    >
      <Icon name={icon} size={size} tone={tone} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
