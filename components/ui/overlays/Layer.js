import { StyleSheet, View } from 'react-native';
import { useOverlays } from '@/stores/ui/overlays';

/**
 * An overlay's content or, with no `overlayId`, the app beneath them all. A
 * phone's screen reader reaches only the top one: Android has no `aria-modal`.
 */
export default function Layer({ overlayId, children }) {
  const isCovered = useOverlays(({ ids }) => ids.at(-1) !== overlayId);
  return (
    <View aria-hidden={isCovered} collapsable={false} style={styles.layer}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1 } });
