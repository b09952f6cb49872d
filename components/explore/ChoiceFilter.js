import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Button from '@/components/ui/controls/Button';
import ChipGroup from '@/components/ui/controls/ChipGroup';

const LONG_LIST = 8;

/** A long list shows only what is chosen, until it is opened. */
export default function ChoiceFilter({ filter, chosen, startsOpen, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const folds = filter.options.length > LONG_LIST && !startsOpen;
  const options =
    folds && !isOpen
      ? filter.options.filter(({ id }) => chosen.includes(id))
      : filter.options;

  return (
    <>
      {folds && (
        <Button
          mode="outlined"
          compact
          icon={isOpen ? 'expand-less' : 'expand-more'}
          aria-expanded={isOpen}
          onPress={() => setIsOpen(!isOpen)}
          style={styles.fold}
        >
          {`Choose by ${filter.label.toLowerCase()}`}
        </Button>
      )}
      {options.length > 0 && (
        <ChipGroup
          multiple
          label={filter.label}
          options={options}
          value={chosen}
          onChange={onChange}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ fold: { alignSelf: 'flex-start' } });
