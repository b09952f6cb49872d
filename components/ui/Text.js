import { Text as PlainText } from 'react-native';
import { useTheme } from 'react-native-paper';

/**
 * Text in one of the theme's variants. `tone` is 'muted' or the name of a theme
 * color. `heading` gives its level to screen readers.
 */
export default function Text({
  variant = 'bodyLarge',
  tone = 'onSurface',
  heading,
  style,
  ...props
}) {
  const { colors, fonts } = useTheme();
  const color = colors[tone === 'muted' ? 'onSurfaceVariant' : tone];
  return (
    <PlainText
      role={heading ? 'heading' : undefined}
      aria-level={heading}
      style={[fonts[variant], { color }, style]}
      {...props}
    />
  );
}
