import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Text from '@/components/ui/content/Text';
import { RADIUS } from '@/constants/Layout';
import { useTextScale } from '@/hooks/screen/useTextScale';

export const useMarkerSize = () => 8 + 14 * useTextScale();

/** A college's letter: square for a typed price, and filled unless another college beats it. */
export default function Marker({ choice: { letter, isBeaten, price }, style }) {
  const { colors } = useTheme();
  const size = useMarkerSize();
  const look = {
    minWidth: size,
    height: size,
    borderRadius: price.typed ? 3 : RADIUS.pill,
    borderColor: isBeaten ? colors.outline : colors.primary,
    backgroundColor: isBeaten ? colors.surface : colors.primary,
  };
  return (
    <View aria-hidden style={[styles.marker, look, style]}>
      <Text variant="labelSmall" tone={isBeaten ? 'onSurface' : 'onFill'}>
        {letter}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { alignItems: 'center', justifyContent: 'center', borderWidth: 1.5 },
});
