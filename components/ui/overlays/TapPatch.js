import { StyleSheet, View } from 'react-native';
import { TARGET } from '@/constants/Layout';
import { useLastTap } from '@/stores/ui/lastTap';

/**
 * A fingertip's worth of cover over the last tap. It takes the second half of a
 * double tap, whatever has moved there since: a field, the map, another card.
 */
export default function TapPatch() {
  const { spot } = useLastTap();
  if (!spot) return null;
  const place = { left: spot.x - TARGET / 2, top: spot.y - TARGET / 2 };
  return <View collapsable={false} style={[styles.patch, place]} />;
}

const styles = StyleSheet.create({
  patch: {
    position: 'absolute',
    width: TARGET,
    height: TARGET,
    cursor: 'pointer',
  },
});
