import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import StackedBar from '@/components/shared/charts/StackedBar';
import Swatch from '@/components/shared/charts/Swatch';
import Text from '@/components/ui/content/Text';
import { SPACE } from '@/constants/Layout';
import BlockCard from './BlockCard';
import FigureButton from './FigureButton';
import LabeledValue from './LabeledValue';
import Segments from './Segments';

const optionsOf = (prices, key) => [
  ...new Map(prices.map((price) => [price[key].id, price[key]])).values(),
];

export default function StickerBlock({ title, prices, residency }) {
  const [chosen, setChosen] = useState({});
  const wanted = { residency, living: prices[0].living.id, ...chosen };
  const price =
    prices.find(
      (each) =>
        each.residency.id === wanted.residency &&
        each.living.id === wanted.living
    ) ?? prices[0];

  const choice = (key, label) => {
    const options = optionsOf(prices, key);
    return (
      options.length > 1 && (
        <Segments
          label={label}
          options={options}
          value={price[key].id}
          onChange={(id) => setChosen({ ...chosen, [key]: id })}
        />
      )
    );
  };

  return (
    <BlockCard title={title}>
      {choice('residency', 'Residency')}
      {choice('living', 'Where you would live')}
      <FigureButton figure={price.total} aria-live="polite">
        <Text variant="displaySmall">{price.total.text}</Text>
        <Text variant="bodyMedium" tone="muted">
          {price.total.qualifier}
        </Text>
      </FigureButton>
      <StackedBar values={price.parts.map(({ value }) => value)} />
      <View style={styles.parts}>
        {price.parts.map((part, index) => (
          <FigureButton key={part.id} figure={part} style={styles.part}>
            <Swatch index={index} />
            <View style={styles.words}>
              <LabeledValue {...part} />
            </View>
          </FigureButton>
        ))}
      </View>
    </BlockCard>
  );
}

const styles = StyleSheet.create({
  parts: { marginVertical: -SPACE.gap },
  part: {
    paddingVertical: SPACE.tight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.gap,
  },
  words: { flex: 1 },
});
