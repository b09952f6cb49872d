import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { percentOf } from './scale';

// Keeps a small share visible, and a tick inside the track.
const SLIVER = 0.008;

/**
 * A bar filled to `share`, 0 to 1, with an upright `tick` to compare it with. It is
 * plain views, so that a profile's first paint needn't load the SVG library.
 */
export default function Bar({ share, tick = null, isMuted }) {
  const { colors } = useTheme();
  const fill = {
    width: percentOf(Math.max(share, SLIVER)),
    backgroundColor: isMuted ? colors.outline : colors.primary,
  };
  const upright = {
    left: percentOf(Math.min(1 - SLIVER, Math.max(SLIVER, tick))),
    backgroundColor: colors.onSurface,
    borderColor: colors.surface,
  };
  return (
    <View
      aria-hidden
      style={[styles.track, { backgroundColor: colors.surfaceVariant }]}
    >
      {share > 0 && <View style={[styles.fill, fill]} />}
      {tick !== null && <View style={[styles.tick, upright]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 10, marginVertical: 4, borderRadius: 3 },
  fill: { height: 10, borderRadius: 3 },
  tick: {
    position: 'absolute',
    top: -4,
    width: 6,
    height: 18,
    marginLeft: -3,
    borderLeftWidth: 2,
    borderRightWidth: 2,
  },
});
