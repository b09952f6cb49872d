import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '@/components/ui/controls/Button';
import SwitchRow from '@/components/ui/controls/SwitchRow';
import Section from '@/components/ui/layout/Section';
import Sheet from '@/components/ui/overlays/Sheet';
import { SPACE } from '@/constants/Layout';
import { FILTERS } from '@/core/search/filters';
import { countOf } from '@/core/words';
import FilterControl from './FilterControl';

const FLAGS = FILTERS.filter(({ kind }) => kind === 'flag');
const OTHERS = FILTERS.filter(({ kind }) => kind !== 'flag');

function AllFilters({ filters, onChange }) {
  return (
    <View style={styles.sections}>
      {OTHERS.map((filter) => (
        <Section key={filter.id} title={filter.label}>
          <FilterControl
            filter={filter}
            filters={filters}
            onChange={onChange}
          />
        </Section>
      ))}
      <Section title="Community">
        {FLAGS.map(({ id, label }) => (
          <SwitchRow
            key={id}
            title={label}
            value={Boolean(filters[id])}
            onChange={(isOn) => onChange({ [id]: isOn || undefined })}
          />
        ))}
      </Section>
    </View>
  );
}

/** Every filter, or `only` one. Changes apply at once, and the button counts what is left. */
export default function FilterSheet({ visible, only, search, onClose }) {
  const { filters, changeFilters, total } = search;
  // Remounting the controls drops whatever was half typed in them.
  const [clearings, setClearings] = useState(0);

  function clearAll() {
    setClearings(clearings + 1);
    search.clearFilters();
  }

  const footer = (
    <View style={styles.footer}>
      {!only && (
        <Button mode="text" onPress={clearAll}>
          Clear all
        </Button>
      )}
      <Button aria-live="polite" onPress={onClose} style={styles.show}>
        {`Show ${countOf(total, 'college')}`}
      </Button>
    </View>
  );

  return (
    <Sheet
      visible={visible}
      title={only?.label ?? 'Filters'}
      footer={footer}
      onClose={onClose}
    >
      {only ? (
        <View style={styles.alone}>
          <FilterControl
            isAlone
            filter={only}
            filters={filters}
            onChange={changeFilters}
          />
        </View>
      ) : (
        <AllFilters
          key={clearings}
          filters={filters}
          onChange={changeFilters}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACE.section },
  alone: { gap: SPACE.gap },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACE.gap,
  },
  show: { flexGrow: 1, flexShrink: 1 },
});
