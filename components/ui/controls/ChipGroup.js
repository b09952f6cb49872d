import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/Layout';
import Chip from './Chip';

/**
 * Chips for `options` of `{id, label, icon?}`. `value` is one id, or with
 * `multiple` an array of them. `label` names the group to screen readers.
 */
export default function ChipGroup({
  label,
  options,
  value,
  multiple,
  onChange,
  style,
}) {
  const isChosen = (id) => (multiple ? value.includes(id) : value === id);
  const toggled = (id) =>
    isChosen(id) ? value.filter((other) => other !== id) : [...value, id];

  return (
    <View
      role={multiple ? 'group' : 'radiogroup'}
      aria-label={label}
      style={[styles.group, style]}
    >
      {options.map(({ id, label: name, icon }) => (
        <Chip
          key={id}
          role={multiple ? 'checkbox' : 'radio'}
          label={name}
          icon={icon}
          selected={isChosen(id)}
          onPress={() => onChange(multiple ? toggled(id) : id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.gap },
});
