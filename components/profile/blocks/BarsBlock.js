import { StyleSheet } from 'react-native';
import Bar from '@/components/shared/charts/Bar';
import { SPACE } from '@/constants/Layout';
import { capitalize } from '@/core/profile/phrases';
import { barOf, fullScale } from './barScale';
import BlockCard from './BlockCard';
import FigureButton from './FigureButton';
import LabeledValue from './LabeledValue';
import MedianKey from './MedianKey';

export default function BarsBlock({ title, caption, figures }) {
  const scale = fullScale(figures);
  const hasOwn = figures.some(({ isOwn, value }) => isOwn && value !== null);
  const median = figures.find((figure) => figure.median)?.median;
  return (
    <BlockCard title={title} caption={caption} style={styles.card}>
      {figures.map((figure) => (
        <FigureButton key={figure.id} figure={figure} style={styles.row}>
          <LabeledValue
            {...figure}
            label={figure.shortLabel ?? figure.label}
            // Under a short label, the caption has said it once for all.
            qualifier={figure.shortLabel ? null : figure.qualifier}
          />
          {figure.value !== null && (
            <Bar
              {...barOf(figure, scale)}
              isMuted={figure.isMuted || (hasOwn && !figure.isOwn)}
            />
          )}
        </FigureButton>
      ))}
      {median && <MedianKey>{capitalize(median.name)}</MedianKey>}
    </BlockCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.gap },
  row: { justifyContent: 'center' },
});
