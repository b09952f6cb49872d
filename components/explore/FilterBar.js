import { ScrollView, StyleSheet } from 'react-native';
import Chip from '@/components/ui/controls/Chip';
import { SPACE } from '@/constants/Layout';
import { FILTER_BY_ID } from '@/core/search/filters';

const SUGGESTED = [
  'major',
  'miles',
  'sport',
  'state',
  'netPrice',
  'size',
  'acceptanceRate',
].map((id) => FILTER_BY_ID[id]);

/** The way into the filter sheet, and the filters used most. `onOpen` gets one of those, or nothing for all. */
export default function FilterBar({ chosen, onOpen }) {
  const unused = SUGGESTED.filter(
    ({ id }) => !chosen.some(({ filterId }) => filterId === id)
  );

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      <Chip
        icon="tune"
        label={chosen.length > 0 ? `Filters (${chosen.length})` : 'Filters'}
        selected={chosen.length > 0}
        onPress={() => onOpen()}
      />
      {unused.map((filter) => (
        <Chip
          key={filter.id}
          label={filter.label}
          trailingIcon="expand-more"
          onPress={() => onOpen(filter)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: SPACE.gap, paddingHorizontal: SPACE.gutter },
});
