import { useTheme } from 'react-native-paper';
import Glyph from './Glyph';

/** A Material icon. It is decoration: words beside it or on its button say what it means. */
export default function Icon({ name, size = 20, tone = 'muted', style }) {
  const { colors } = useTheme();
  const color = colors[tone === 'muted' ? 'onSurfaceVariant' : tone];
  return (
    <Glyph name={name} size={size} color={color} style={style} aria-hidden />
  );
}
