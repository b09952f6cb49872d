import { ScrollView, StyleSheet } from 'react-native';
import Chip from '@/components/ui/controls/Chip';
import { SPACE } from '@/constants/Layout';
import { PLACES } from '@/core/visits/campusPlaces';

/** The first of the two taps that make a note. A second tap on a place clears it. */
export default function PlaceChips({ value, onChange }) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Place"
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {PLACES.map(({ name, icon }) => (
        <Chip
          key={name}
          role="radio"
          label={name}
          icon={icon}
          selected={name === value}
          onPress={() => onChange(name === value ? null : name)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginHorizontal: -SPACE.wide },
  chips: { gap: SPACE.gap, paddingHorizontal: SPACE.wide },
});
