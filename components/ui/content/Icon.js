import MaterialIcons from '@react-native-vector-icons/material-icons';
import { useTheme } from 'react-native-paper';

/** A Material icon. It is decoration: words beside it or on its button say what it means. */
export default function Icon({ name, size = 20, tone = 'muted', style }) {
  const { colors } = useTheme();
  const color = colors[tone === 'muted' ? 'onSurfaceVariant' : tone];
  return (
    <MaterialIcons
      name={name}
      size={size}
      color={color}
      style={style}
      aria-hidden
    />
  );
}
