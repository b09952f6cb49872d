import { useTheme } from 'react-native-paper';
import { RADIUS, SPACE } from '@/constants/Layout';
import { useEchoedValue } from './useEchoedValue';

// What react-native-web makes of the font family 'System'.
const SYSTEM_FONT =
  '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif';

/** The browser's own picker, which also takes typing. */
export default function DateInput({
  label,
  mode,
  value,
  min,
  max,
  onChangeText,
}) {
  const { colors, fonts, dark } = useTheme();
  const [shown, type] = useEchoedValue(value, onChangeText);
  return (
    <input
      type={mode}
      aria-label={label}
      value={shown}
      min={min}
      max={max}
      onChange={(event) => type(event.target.value)}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        minHeight: 48,
        padding: SPACE.wide,
        border: 0,
        borderRadius: RADIUS.dense,
        background: 'none',
        color: colors.onSurface,
        colorScheme: dark ? 'dark' : 'light',
        font: `${fonts.bodyLarge.fontSize}px ${SYSTEM_FONT}`,
      }}
    />
  );
}
