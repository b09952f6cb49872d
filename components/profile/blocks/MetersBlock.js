import { StyleSheet } from 'react-native';
import Bar from '@/components/shared/charts/Bar';
import { SPACE } from '@/constants/Layout';
import { standingInWords } from '@/core/profile/figures';
import { barOf, fullScale } from './barScale';
import BlockCard from './BlockCard';
import FigureButton from './FigureButton';
import LabeledValue from './LabeledValue';
import MedianKey from './MedianKey';

export default function MetersBlock({ title, caption, figures, sharesScale }) {
  // A lone amount has nothing to be longer or shorter than.
  const hasBar = ({ value, median, format }) =>
    value !== null &&
    (median !== null ||
      format === 'percent' ||
      (sharesScale && figures.length > 1));

  return (
    <BlockCard title={title} caption={caption} style={styles.card}>
      {figures.map((figure) => (
        <FigureButton key={figure.id} figure={figure} style={styles.meter}>
          <LabeledValue {...figure} variant="headlineSmall" />
          {hasBar(figure) && (
            <Bar
              {...barOf(figure, fullScale(sharesScale ? figures : [figure], 2))}
            />
          )}
          {figure.median && (
            <MedianKey>{standingInWords(figure.median)}</MedianKey>
          )}
        </FigureButton>
      ))}
    </BlockCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.gutter },
  meter: { justifyContent: 'center', gap: 2 },
});
