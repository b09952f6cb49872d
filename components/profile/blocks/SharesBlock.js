import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Bar from '@/components/shared/charts/Bar';
import Button from '@/components/ui/controls/Button';
import { SPACE } from '@/constants/Layout';
import BlockCard from './BlockCard';
import FigureButton from './FigureButton';
import LabeledValue from './LabeledValue';

export default function SharesBlock({
  figures,
  shownAtFirst = figures.length,
  showAllLabel,
  ...frame
}) {
  const [showsAll, setShowsAll] = useState(false);
  return (
    <BlockCard {...frame} style={styles.card}>
      {figures
        .slice(0, showsAll ? figures.length : shownAtFirst)
        .map((figure) => (
          <FigureButton key={figure.id} figure={figure} style={styles.row}>
            <LabeledValue {...figure} qualifier={null} />
            <Bar share={figure.value} />
          </FigureButton>
        ))}
      {figures.length > shownAtFirst && (
        <Button
          mode="text"
          compact
          aria-expanded={showsAll}
          onPress={() => setShowsAll(!showsAll)}
        >
          {showsAll ? 'Show fewer' : showAllLabel}
        </Button>
      )}
    </BlockCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.tight },
  row: { justifyContent: 'center' },
});
