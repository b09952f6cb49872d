import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import Chip from '@/components/ui/controls/Chip';
import { SPACE } from '@/constants/Layout';
import { FILTER_BY_ID } from '@/core/search/filters';
import FilterSheet from './FilterSheet';

const SUGGESTED = ['state', 'netPrice', 'size', 'field', 'acceptanceRate'].map(
  (id) => FILTER_BY_ID[id]
);

/** The way into the filter sheet, a chip to remove each choice, and the filters used most. */
export default function FilterBar({ search }) {
  const { chosen, changeFilters } = search;
  const [sheet, setSheet] = useState(null);
  const unused = SUGGESTED.filter(
    ({ id }) => !chosen.some(({ filterId }) => filterId === id)
  );

  return (
    <>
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
          onPress={() => setSheet({})}
        />
        {chosen.map(({ key, label, removal }) => (
          <Chip
            key={key}
            selected
            label={label}
            aria-label={`Remove ${label}`}
            trailingIcon="close"
            onPress={() => changeFilters(removal)}
          />
        ))}
        {unused.map((only) => (
          <Chip
            key={only.id}
            label={only.label}
            trailingIcon="expand-more"
            onPress={() => setSheet({ only })}
          />
        ))}
      </ScrollView>
      <FilterSheet
        visible={sheet !== null}
        only={sheet?.only}
        search={search}
        onClose={() => setSheet(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: SPACE.gap, paddingHorizontal: SPACE.gutter },
});
