import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Text from '@/components/ui/content/Text';
import { RADIUS, TARGET } from '@/constants/Layout';
import { buildThemes } from '@/constants/Theme';
import { isOwnPin } from './markLayout';
import Pin from './Pin';

// A count has to fit its circle. The mark's label and card say it at any size.
const COUNT_FONT = buildThemes(1).light.fonts.labelSmall;

function Cluster({ count }) {
  const { colors } = useTheme();
  const size = 22 + 5 * String(count).length;
  const look = {
    width: size,
    height: size,
    backgroundColor: colors.primaryContainer,
    borderColor: colors.primary,
  };
  return (
    <View style={[styles.centered, styles.cluster, look]}>
      <Text
        tone="onPrimaryContainer"
        allowFontScaling={false}
        style={COUNT_FONT}
      >
        {count}
      </Text>
    </View>
  );
}

/** How a mark of core/map looks, on every platform. */
export default function Mark({ mark, isSelected }) {
  const { colors } = useTheme();
  const halo = { borderWidth: 2, borderColor: colors.onSurface };
  return (
    // Fabric would flatten this view, and the map would measure only its child.
    <View collapsable={false} style={[styles.centered, styles.target]}>
      {isSelected && <View style={[styles.halo, halo]} />}
      {isOwnPin(mark) && <Pin kind={mark.kind} interest={mark.interest} />}
      {mark.kind === 'cluster' && <Cluster count={mark.colleges.length} />}
      {mark.kind === 'college' && (
        <View
          style={[
            styles.dot,
            { backgroundColor: colors.primary, borderColor: colors.background },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  target: { width: TARGET, height: TARGET },
  halo: { position: 'absolute', inset: 0, borderRadius: RADIUS.pill },
  cluster: { borderWidth: 1, borderRadius: RADIUS.pill },
  dot: { width: 16, height: 16, borderWidth: 2, borderRadius: RADIUS.pill },
});
