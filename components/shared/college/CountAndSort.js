import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Text from '@/components/ui/content/Text';
import Button from '@/components/ui/controls/Button';
import ChoiceRows from '@/components/ui/controls/ChoiceRows';
import Sheet from '@/components/ui/overlays/Sheet';
import { SPACE } from '@/constants/Layout';
import { countOf } from '@/core/words';

/** The line above a list of colleges: how many, and in which of `sorts`. */
export default function CountAndSort({ count, sorts, sort, onSort }) {
  const [isChoosing, setIsChoosing] = useState(false);
  const { label } = sorts.find(({ id }) => id === sort) ?? sorts[0];

  function choose(id) {
    setIsChoosing(false);
    onSort(id);
  }

  return (
    <View style={styles.line}>
      <Text variant="bodyMedium" tone="muted" aria-live="polite">
        {countOf(count, 'college')}
      </Text>
      <Button
        mode="text"
        compact
        icon="swap-vert"
        aria-label={`Sort by: ${label}`}
        onPress={() => setIsChoosing(true)}
        style={styles.sort}
      >
        {label}
      </Button>
      <Sheet
        visible={isChoosing}
        title="Sort by"
        onClose={() => setIsChoosing(false)}
      >
        <ChoiceRows
          label="Sort by"
          options={sorts}
          value={sort}
          onChange={choose}
        />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.gutter,
  },
  sort: { maxWidth: '100%', marginRight: -SPACE.wide },
});
