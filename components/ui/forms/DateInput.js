import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import {
  DatePickerModal,
  en,
  registerTranslation,
  TimePickerModal,
} from 'react-native-paper-dates';
import Icon from '@/components/ui/content/Icon';
import Text from '@/components/ui/content/Text';
import Tappable from '@/components/ui/controls/Tappable';
import { SPACE } from '@/constants/Layout';
import { dayText } from '@/core/visits/times';

registerTranslation('en', en);

// The pickers' Dates are faces of a calendar or a clock, not instants in a zone.
const dateOf = (day) => (day ? parseISO(day) : undefined);
const clockAt = (time) => parseISO(`2000-01-01T${time || '12:00'}`);

function DayPicker({ label, value, min, max, onPick, onDismiss }) {
  return (
    <DatePickerModal
      visible
      locale="en"
      mode="single"
      label={label}
      date={dateOf(value)}
      validRange={{ startDate: dateOf(min), endDate: dateOf(max) }}
      onConfirm={({ date }) =>
        onPick(date ? format(date, 'yyyy-MM-dd') : value)
      }
      onDismiss={onDismiss}
    />
  );
}

function ClockPicker({ label, value, onPick, onDismiss }) {
  const clock = clockAt(value);
  return (
    <TimePickerModal
      visible
      locale="en"
      label={label}
      hours={clock.getHours()}
      minutes={clock.getMinutes()}
      onConfirm={({ hours, minutes }) =>
        onPick(format(new Date(2000, 0, 1, hours, minutes), 'HH:mm'))
      }
      onDismiss={onDismiss}
    />
  );
}

const MODES = {
  date: { Picker: DayPicker, icon: 'event', describe: dayText },
  time: {
    Picker: ClockPicker,
    icon: 'schedule',
    describe: (time) => format(clockAt(time), 'p'),
  },
};

/** The inside of a DateField: a button that opens a calendar or a clock. */
export default function DateInput({ mode, onChangeText, ...field }) {
  const [isOpen, setIsOpen] = useState(false);
  const { Picker, icon, describe } = MODES[mode];
  const shown = field.value ? describe(field.value) : `Choose a ${mode}`;

  function open() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function pick(value) {
    setIsOpen(false);
    onChangeText(value);
  }

  return (
    <>
      <Tappable
        aria-label={`${field.label}, ${shown}`}
        onPress={open}
        style={styles.input}
      >
        <Text tone={field.value ? 'onSurface' : 'muted'} style={styles.value}>
          {shown}
        </Text>
        <Icon name={icon} size={22} />
      </Tappable>
      {isOpen && (
        <Picker {...field} onPick={pick} onDismiss={() => setIsOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.gap,
    padding: SPACE.wide,
  },
  value: { flex: 1 },
});
