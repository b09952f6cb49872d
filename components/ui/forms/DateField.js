import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Text from '@/components/ui/content/Text';
import { RADIUS, SPACE } from '@/constants/Layout';
import DateInput from './DateInput';

/**
 * Takes a form's `field(name)`, as TextField does. Its value is a day like
 * 2027-03-14, between `min` and `max`, or with mode 'time' a time like 14:30.
 */
export default function DateField({
  label,
  mode = 'date',
  error,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const look = {
    backgroundColor: colors.surfaceVariant,
    borderColor: error ? colors.error : colors.surfaceVariant,
  };
  return (
    <View style={[styles.field, style]}>
      <Text variant="labelMedium" aria-hidden>
        {label}
      </Text>
      <View style={[styles.box, look]}>
        <DateInput label={label} mode={mode} {...props} />
      </View>
      {error ? (
        <Text variant="bodySmall" tone="error" role="alert">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.tight },
  box: { borderWidth: 2, borderRadius: RADIUS.dense },
});
