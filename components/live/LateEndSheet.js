import { useState } from 'react';
import { View } from 'react-native';
import CampusClockNote from '@/components/shared/visit/CampusClockNote';
import Text from '@/components/ui/content/Text';
import Button from '@/components/ui/controls/Button';
import DateField from '@/components/ui/forms/DateField';
import SubmitButton from '@/components/ui/forms/SubmitButton';
import Sheet from '@/components/ui/overlays/Sheet';
import { lateEndForm } from '@/core/schemas/visitForms';
import { dayOf, timeOfDay } from '@/core/timeZones';
import { likelyEnd } from '@/core/visits/lateEnd';
import { campusTimeText } from '@/core/visits/times';
import { useCampusZone } from '@/hooks/colleges/useCampusZone';
import { useCollegeName } from '@/hooks/colleges/useCollegeName';
import { useFormOn } from '@/hooks/forms/useForm';
import { useVisitEntries } from '@/hooks/records/useVisitParts';
import { currentTime } from '@/stores/records';

/** Asks when a visit that was left running really ended. `onEnd` gets the instant. */
export default function LateEndSheet({ visit, now, onEnd, onClose }) {
  const name = useCollegeName(visit.collegeId);
  const zone = useCampusZone(visit.collegeId);
  const suggested = likelyEnd(visit, useVisitEntries(visit.id), now);
  // Until it is changed, the guess follows notes that arrive from other devices.
  const [changed, setChanged] = useState({});
  const form = useFormOn(
    lateEndForm(visit.startedAt, currentTime, zone),
    {
      day: dayOf(suggested, zone),
      time: timeOfDay(suggested, zone),
      ...changed,
    },
    (field, value) => setChanged((before) => ({ ...before, [field]: value })),
    onEnd
  );

  return (
    <Sheet
      visible
      title="When did this visit end?"
      onClose={onClose}
      footer={<SubmitButton form={form}>End and reflect</SubmitButton>}
    >
      <Text>
        Your visit to {name} has been running since{' '}
        {campusTimeText(visit.startedAt, zone, "EEEE, MMM d 'at' p")}. This is
        our best guess at when you left.
      </Text>
      <DateField
        label="Date"
        min={dayOf(visit.startedAt, zone)}
        max={dayOf(now, zone)}
        {...form.field('day')}
      />
      <DateField label="Time" mode="time" {...form.field('time')} />
      <CampusClockNote zone={zone} day={form.values.day} now={now} />
      <View>
        <Button
          mode="text"
          onPress={() => onEnd(new Date(currentTime()).toISOString())}
        >
          It just ended
        </Button>
        <Button mode="text" onPress={onClose}>
          I’m still on campus
        </Button>
      </View>
    </Sheet>
  );
}
