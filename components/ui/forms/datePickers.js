import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import {
  DatePickerModal,
  en,
  registerTranslation,
  TimePickerModal,
} from 'react-native-paper-dates';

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
      onConfirm={({ date }) => onPick(date ? format(date, 'yyyy-MM-dd') : null)}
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

export const PICKERS = { date: DayPicker, time: ClockPicker };
