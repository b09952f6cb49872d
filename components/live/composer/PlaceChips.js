import Chip from '@/components/ui/controls/Chip';
import { PLACES } from '@/core/visits/campusPlaces';
import ChipStrip from './ChipStrip';

/** The first of the two taps that make a note. A second tap on a place clears it. */
export default function PlaceChips({ value, onChange }) {
  return (
    <ChipStrip role="radiogroup" aria-label="Place">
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
    </ChipStrip>
  );
}
