import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Text from '@/components/ui/content/Text';
import Chip from '@/components/ui/controls/Chip';
import TextField from '@/components/ui/forms/TextField';
import { SPACE } from '@/constants/Layout';
import { boundAsTyped, describeRange, readBound } from '@/core/search/ranges';

const SIGNS = { dollars: '$', rate: '%' };

const upTo = (...bounds) => bounds.map((max) => ({ max }));
const atLeast = (...bounds) => bounds.map((min) => ({ min }));

const SHORTCUTS = {
  netPrice: upTo(15000, 25000, 35000),
  tuition: upTo(15000, 30000, 50000),
  acceptanceRate: [{ max: 0.25 }, { min: 0.25, max: 0.6 }, { min: 0.6 }],
  sat: [{ max: 1150 }, { min: 1150, max: 1350 }, { min: 1350 }],
  act: [{ max: 23 }, { min: 23, max: 30 }, { min: 30 }],
  gradRate: atLeast(0.5, 0.7, 0.85),
};

/** Shows what was typed until the bound changes some other way. */
function BoundField({ filter, name, bound, problem, onChange }) {
  const [typed, setTyped] = useState(null);
  const [isEditing, setIsEditing] = useState(false);
  if (typed && typed.bound !== bound && !isEditing) setTyped(null);

  function type(text) {
    const read = readBound(filter, text);
    setTyped({ text, ...read });
    onChange(read.bound);
  }

  // "12" is no SAT score, but it is on the way to one.
  const error = isEditing ? undefined : (typed?.problem ?? problem);
  return (
    <TextField
      label={name}
      aria-label={`${filter.label}, ${name.toLowerCase()}`}
      placeholder="Any"
      inputMode="numeric"
      maxLength={9}
      value={typed?.text ?? boundAsTyped(filter, bound)}
      error={error}
      onChangeText={type}
      onFocus={() => setIsEditing(true)}
      onBlur={() => setIsEditing(false)}
      trailing={
        SIGNS[filter.unit] && (
          <Text tone="muted" aria-hidden style={styles.sign}>
            {SIGNS[filter.unit]}
          </Text>
        )
      }
      style={styles.field}
    />
  );
}

export default function RangeFilter({ filter, range, onChange }) {
  // Remounting the fields drops whatever was half typed in them.
  const [shortcutsTaken, setShortcutsTaken] = useState(0);
  const isChosen = ({ min, max }) => min === range.min && max === range.max;

  function take(shortcut) {
    setShortcutsTaken(shortcutsTaken + 1);
    onChange(isChosen(shortcut) ? {} : shortcut);
  }

  return (
    <>
      <View role="group" aria-label={filter.label} style={styles.shortcuts}>
        {SHORTCUTS[filter.id].map((shortcut) => {
          const label = describeRange(filter, shortcut).replace('up', 'Up');
          return (
            <Chip
              key={label}
              role="checkbox"
              label={label}
              selected={isChosen(shortcut)}
              onPress={() => take(shortcut)}
            />
          );
        })}
      </View>
      <View key={shortcutsTaken} style={styles.fields}>
        <BoundField
          filter={filter}
          name="Minimum"
          bound={range.min}
          onChange={(min) => onChange({ ...range, min })}
        />
        <BoundField
          filter={filter}
          name="Maximum"
          bound={range.max}
          problem={
            range.min > range.max ? 'This is below the minimum.' : undefined
          }
          onChange={(max) => onChange({ ...range, max })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.gap },
  fields: { flexDirection: 'row', gap: SPACE.wide },
  field: { flex: 1 },
  sign: { marginRight: SPACE.wide },
});
