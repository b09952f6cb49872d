import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Text from '@/components/ui/content/Text';
import Tappable from '@/components/ui/controls/Tappable';
import { RADIUS, SPACE } from '@/constants/Layout';
import { useHasLargeText } from '@/hooks/screen/useTextScale';

/** Two or three `{id, label}` in one track, which switch what a chart shows. */
export default function Segments({ label, options, value, onChange }) {
  const { colors } = useTheme();
  const isStacked = useHasLargeText();
  const chosen = {
    backgroundColor: colors.primaryContainer,
    borderColor: colors.primary,
  };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        styles.track,
        !isStacked && styles.row,
        { backgroundColor: colors.surfaceVariant },
      ]}
    >
      {options.map((option) => (
        <Tappable
          key={option.id}
          role="radio"
          aria-checked={option.id === value}
          onPress={() => onChange(option.id)}
          style={[
            styles.segment,
            !isStacked && styles.even,
            option.id === value && chosen,
          ]}
        >
          <Text
            variant={option.id === value ? 'labelMedium' : 'bodyMedium'}
            tone={option.id === value ? 'onPrimaryContainer' : 'onSurface'}
            style={styles.label}
          >
            {option.label}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADIUS.dense },
  row: { flexDirection: 'row' },
  even: { flex: 1 },
  segment: {
    justifyContent: 'center',
    paddingHorizontal: SPACE.tight,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADIUS.dense,
  },
  label: { textAlign: 'center' },
});
