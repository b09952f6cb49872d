import { StyleSheet, View } from 'react-native';
import StackedBar from '@/components/shared/charts/StackedBar';
import Swatch from '@/components/shared/charts/Swatch';
import Text from '@/components/ui/content/Text';
import { SPACE } from '@/constants/Layout';
import BlockCard from './BlockCard';
import FigureButton from './FigureButton';

export default function SplitBlock({ title, figures }) {
  return (
    <BlockCard title={title}>
      <StackedBar values={figures.map(({ value }) => value ?? 0)} />
      <View style={styles.ends}>
        {figures.map((figure, index) => (
          <FigureButton key={figure.id} figure={figure} style={styles.end}>
            <Text
              variant={figure.value === null ? 'bodyLarge' : 'headlineSmall'}
            >
              {figure.text}
            </Text>
            <View style={styles.key}>
              <Swatch index={index} />
              <Text variant="bodyMedium" style={styles.label}>
                {figure.label}
              </Text>
            </View>
          </FigureButton>
        ))}
      </View>
    </BlockCard>
  );
}

const styles = StyleSheet.create({
  ends: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACE.gap,
  },
  end: { maxWidth: '100%' },
  key: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexShrink: 1 },
});
