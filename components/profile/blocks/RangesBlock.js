import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import RangeBar from '@/components/shared/charts/RangeBar';
import Icon from '@/components/ui/content/Icon';
import Text from '@/components/ui/content/Text';
import BlockCard from './BlockCard';
import FigureButton from './FigureButton';
import LabeledValue from './LabeledValue';

export default function RangesBlock({ title, caption, figures, extras }) {
  const { colors } = useTheme();
  return (
    <BlockCard title={title} caption={caption}>
      {figures.map((figure) => (
        <FigureButton key={figure.id} figure={figure} style={styles.row}>
          <LabeledValue {...figure} />
          {figure.value && (
            <RangeBar
              scale={figure.scale}
              {...figure.value}
              marker={figure.own?.score}
            />
          )}
          {figure.own && (
            <View style={styles.own}>
              <Icon name="trip-origin" size={14} tone="onSurface" />
              <Text variant="labelMedium" style={styles.words}>
                {figure.own.text}
              </Text>
            </View>
          )}
        </FigureButton>
      ))}
      {extras.length > 0 && (
        <View style={[styles.extras, { borderColor: colors.outlineVariant }]}>
          {extras.map((figure) => (
            <FigureButton key={figure.id} figure={figure} style={styles.row}>
              <LabeledValue {...figure} />
            </FigureButton>
          ))}
        </View>
      )}
    </BlockCard>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', gap: 2 },
  own: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  words: { flex: 1 },
  extras: { borderTopWidth: 1, paddingTop: 4, marginBottom: -8 },
});
