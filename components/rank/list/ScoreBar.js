import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '@/constants/Layout';

/** A score on a scale of 100: solid up to `low`, and pale over the range that is still open. */
export default function ScoreBar({ score, low, high }) {
  const { colors } = useTheme();
  const fill = { backgroundColor: colors.primary };
  return (
    <View
      aria-hidden
      style={[styles.track, { backgroundColor: colors.surfaceVariant }]}
    >
      <View style={[styles.span, styles.open, fill, { width: `${high}%` }]} />
      <View style={[styles.span, fill, { width: `${low}%` }]} />
      {low < high && (
        <View style={[styles.mark, fill, { right: `${100 - score}%` }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, marginVertical: 4, borderRadius: RADIUS.pill },
  span: { position: 'absolute', height: '100%', borderRadius: RADIUS.pill },
  open: { opacity: 0.3 },
  mark: {
    position: 'absolute',
    top: -3,
    width: 3,
    height: 12,
    borderRadius: RADIUS.pill,
  },
});
