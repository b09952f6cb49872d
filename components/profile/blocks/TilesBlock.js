import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Text from '@/components/ui/content/Text';
import { RADIUS, SPACE } from '@/constants/Layout';
import { useHasLargeText, useTextScale } from '@/hooks/screen/useTextScale';
import FigureButton from './FigureButton';

const TILE_WIDTH = 130;

export default function TilesBlock({ figures }) {
  const { colors } = useTheme();
  const variant = useHasLargeText() ? 'titleLarge' : 'headlineSmall';
  const look = {
    backgroundColor: colors.surfaceVariant,
    flexBasis: TILE_WIDTH * useTextScale(),
  };
  return (
    <View style={styles.tiles}>
      {figures.map((figure) => (
        <FigureButton
          key={figure.id}
          figure={figure}
          style={[styles.tile, look]}
        >
          <Text variant="labelMedium">{figure.label}</Text>
          {figure.value === null ? (
            <Text tone="muted">{figure.text}</Text>
          ) : (
            <Text variant={variant}>{figure.text}</Text>
          )}
          {figure.qualifier ? (
            <Text variant="bodySmall" tone="muted">
              {figure.qualifier}
            </Text>
          ) : null}
          {figure.median && (
            <Text variant="bodySmall" tone="muted">
              {figure.median.key}: {figure.median.text}
            </Text>
          )}
        </FigureButton>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.wide },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    gap: 2,
    padding: SPACE.gutter,
    borderRadius: RADIUS.card,
  },
});
