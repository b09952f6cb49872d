import { useRef, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Icon from '@/components/ui/content/Icon';
import Text from '@/components/ui/content/Text';
import { useAlert } from '@/components/ui/feedback/useAlert';
import { RADIUS, SPACE } from '@/constants/Layout';
import { useTextScale } from '@/hooks/screen/useTextScale';
import { useEchoedValue } from './useEchoedValue';
import { useStayInView } from './useStayInView';

const THREE_LINES = 72;

/**
 * A labeled input with its error beneath. `hideLabel` leaves the label to screen
 * readers. Paper's floats a one-line label, which large text cuts short.
 */
export default function TextField({
  label,
  hideLabel,
  hint,
  error,
  attempt,
  icon,
  trailing,
  value,
  onChangeText,
  onFocus,
  onBlur,
  style,
  inputStyle,
  ...props
}) {
  const { colors, fonts } = useTheme();
  const [shown, type] = useEchoedValue(value, onChangeText);
  const [isFocused, setIsFocused] = useState(false);
  const resting = isFocused ? colors.primary : colors.surfaceVariant;
  const tall = { minHeight: 2 * SPACE.wide + THREE_LINES * useTextScale() };
  const note = error ?? hint;
  const view = useRef(null);
  const followGrowth = useStayInView(view, isFocused && props.multiline);
  useAlert(view, error, attempt);

  return (
    <View
      ref={view}
      collapsable={false}
      onLayout={props.multiline ? followGrowth : undefined}
      style={[styles.field, style]}
    >
      {!hideLabel && (
        <Text variant="labelMedium" aria-hidden>
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          {
            backgroundColor: colors.surfaceVariant,
            borderColor: error ? colors.error : resting,
          },
        ]}
      >
        {icon && <Icon name={icon} size={22} style={styles.icon} />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={shown}
          onChangeText={type}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          placeholderTextColor={colors.onSurfaceVariant}
          style={[
            styles.input,
            { color: colors.onSurface, fontSize: fonts.bodyLarge.fontSize },
            props.multiline && [styles.multiline, tall],
            inputStyle,
          ]}
          {...props}
        />
        {trailing}
      </View>
      {note ? (
        <Text
          variant="bodySmall"
          tone={error ? 'error' : 'muted'}
          role={error ? 'alert' : undefined}
        >
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.tight },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.dense,
  },
  icon: { marginLeft: SPACE.wide },
  // The box's border shows focus in place of the browser's outline.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    padding: SPACE.wide,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { textAlignVertical: 'top' },
});
