import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Icon from '@/components/ui/content/Icon';
import { RADIUS } from '@/constants/Layout';
import Row from './Row';

/** A Row that is one switch, so that its whole width is the target. */
export default function SwitchRow({ value, onChange, ...props }) {
  const { colors } = useTheme();
  const track = (
    <View
      style={[
        styles.track,
        value && styles.on,
        { backgroundColor: value ? colors.primary : colors.outline },
      ]}
    >
      <View style={[styles.thumb, { backgroundColor: colors.background }]}>
        {value && <Icon name="check" size={16} tone="primary" />}
      </View>
    </View>
  );
  return (
    <Row
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={track}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: RADIUS.pill },
  on: { alignItems: 'flex-end' },
  thumb: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
