import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '@/constants/Layout';

/** A thin bar filled to `share`, 0 to 1. It only repeats a figure that is written beside it. */
export default function Meter({
  share,
  fromEnd = false,
  color = 'primary',
  style,
}) {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[
        styles.track,
        fromEnd && styles.fromEnd,
        { backgroundColor: colors.surfaceVariant },
        style,
      ]}
    >
      <View
        style={[
          styles.fill,
          { width: `${share * 100}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, flexDirection: 'row', borderRadius: RADIUS.pill },
  fromEnd: { justifyContent: 'flex-end' },
  fill: { borderRadius: RADIUS.pill },
});
