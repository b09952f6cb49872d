import { StyleSheet, View } from 'react-native';
import Ring from '@/components/shared/charts/Ring';
import Text from '@/components/ui/content/Text';
import { SPACE } from '@/constants/Layout';
import { useHasLargeText } from '@/hooks/screen/useTextScale';
import BlockCard from './BlockCard';
import FigureButton from './FigureButton';
import MedianKey from './MedianKey';

export default function RingsBlock({ title, figures }) {
  const flexBasis = useHasLargeText() ? '100%' : '45%';
  return (
    <BlockCard title={title}>
      <View style={styles.grid}>
        {figures.map((figure) => (
          <FigureButton
            key={figure.id}
            figure={figure}
            style={[styles.cell, { flexBasis }]}
          >
            <View style={styles.ring}>
              <Ring share={figure.value} comparison={figure.median?.value} />
              <Text variant="headlineSmall">{figure.text}</Text>
            </View>
            <Text variant="labelMedium">
              {[figure.label, figure.qualifier].filter(Boolean).join(', ')}
            </Text>
            {figure.median && (
              <MedianKey isArc>
                {figure.median.key}: {figure.median.text}
              </MedianKey>
            )}
          </FigureButton>
        ))}
      </View>
    </BlockCard>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.gap,
    rowGap: SPACE.gutter,
  },
  cell: { flexGrow: 1, gap: 2 },
  ring: { flexDirection: 'row', alignItems: 'center', gap: SPACE.gap },
});
