import { useState } from 'react';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import IconButton from '@/components/ui/controls/IconButton';
import { dateText } from '@/core/timeZones';
import { clockFaceText, dayText } from '@/core/visits/times';
import { readTypedDay, readTypedTime } from '@/core/visits/typedTimes';
import { useHasLargeText } from '@/hooks/screen/useTextScale';
import { showToast } from '@/stores/ui/messages';
import TextField from './TextField';

const MODES = {
  date: {
    picker: 'calendar',
    icon: 'event',
    placeholder: 'Month/day/year',
    schema: z.iso.date(),
    read: readTypedDay,
    // With its weekday, a large date loses its year at the field's edge.
    describe: (day, isLarge) =>
      isLarge ? dateText(day, 'MMM d, yyyy') : dayText(day),
  },
  time: {
    picker: 'clock',
    icon: 'schedule',
    placeholder: 'Such as 2:30 PM',
    schema: z.iso.time(),
    read: readTypedTime,
    describe: clockFaceText,
  },
};

/**
 * Takes a form's `field(name)`, typed or picked. Its value is a day like
 * 2027-03-14, picked between `min` and `max`, or with mode 'time' a time like
 * 14:30; or else the text that could not be read as one.
 */
export default function DateField({
  mode = 'date',
  value,
  min,
  max,
  onChangeText,
  ...field
}) {
  const { picker, icon, placeholder, schema, read, describe } = MODES[mode];
  const [typing, setTyping] = useState(null);
  const [{ Picker }, setOpen] = useState({});
  const hasLargeText = useHasLargeText();
  const isRead = schema.safeParse(value).success;

  function open() {
    Keyboard.dismiss();
    // The pickers are large, so launch does without them.
    import('./datePickers').then(
      ({ PICKERS }) => setOpen({ Picker: PICKERS[mode] }),
      () =>
        showToast(
          `The ${picker} hasn’t downloaded yet. Type the ${mode} instead.`
        )
    );
  }

  function pick(picked) {
    setOpen({});
    setTyping(null);
    if (picked) onChangeText(picked);
  }

  return (
    <>
      <TextField
        {...field}
        placeholder={placeholder}
        autoCorrect={false}
        value={typing ?? (isRead ? describe(value, hasLargeText) : value)}
        onChangeText={(typed) => {
          setTyping(typed);
          onChangeText(read(typed));
        }}
        onBlur={() => setTyping(null)}
        trailing={
          <IconButton
            icon={icon}
            label={`Open the ${picker}`}
            hint={field.label}
            onPress={open}
          />
        }
      />
      {Picker && (
        <Picker
          label={field.label}
          value={isRead ? value : ''}
          min={min}
          max={max}
          onPick={pick}
          onDismiss={() => setOpen({})}
        />
      )}
    </>
  );
}
