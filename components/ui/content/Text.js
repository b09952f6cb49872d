import { Text as PlainText, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

// In a browser a created style is a class, which is far cheaper than an inline one.
const inks = {};
const inkOf = (color) =>
  (inks[color] ??= StyleSheet.create({ ink: { color } }).ink);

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
      style={[fonts[variant], inkOf(color), style]}
      {...props}
    />
  );
}
