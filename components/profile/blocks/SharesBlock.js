import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Bar from '@/components/shared/charts/Bar';
import Button from '@/components/ui/controls/Button';
import { SPACE } from '@/constants/Layout';
import BlockCard from './BlockCard';
import LabeledValue from './LabeledValue';

export default function SharesBlock({
  rows,
  shownAtFirst = rows.length,
  showAllLabel,
  ...frame
}) {
  const [showsAll, setShowsAll] = useState(false);
  return (
    <BlockCard {...frame} style={styles.card}>
      {rows.slice(0, showsAll ? rows.length : shownAtFirst).map((row) => (
        <View key={row.label} accessible>
          <LabeledValue {...row} />
          <Bar share={row.value} />
        </View>
      ))}
      {rows.length > shownAtFirst && (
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

const styles = StyleSheet.create({ card: { gap: SPACE.gap } });
