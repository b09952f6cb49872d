import CampusClockNote from '@/components/shared/visit/CampusClockNote';
import DateField from '@/components/ui/forms/DateField';
import SubmitButton from '@/components/ui/forms/SubmitButton';
import Sheet from '@/components/ui/overlays/Sheet';
import { visitTimesForm, visitTimesOf } from '@/core/schemas/visitForms';
import { dayOf } from '@/core/timeZones';
import { MINUTE_MS } from '@/core/visits/times';
import { useCampusZone } from '@/hooks/colleges/useCampusZone';
import { useForm } from '@/hooks/forms/useForm';
import { useNow } from '@/hooks/screen/useNow';
import { editVisit } from '@/stores/actions/visits';
import { currentTime } from '@/stores/records';
import { askingToDiscard } from '@/stores/ui/messages';

/** Corrects when a completed visit began and ended. */
export default function VisitTimesSheet({ visit, onClose }) {
  const zone = useCampusZone(visit.collegeId);
  const now = useNow(MINUTE_MS);
  const today = dayOf(now, zone);
  const form = useForm(
    visitTimesForm(visit, currentTime, zone),
    visitTimesOf(visit, zone),
    async (times) => (await editVisit(visit, times)) && onClose()
  );
  const { startDay, endDay } = form.values;

  // Most visits end on the day they began, so the two dates move together.
  function changeStartDay(day) {
    form.setValue('startDay', day);
    if (endDay === startDay) form.setValue('endDay', day);
  }

  return (
    <Sheet
      visible
      title="Date and times"
      onClose={askingToDiscard('change', form.isChanged, onClose)}
      footer={<SubmitButton form={form}>Save times</SubmitButton>}
    >
      <CampusClockNote zone={zone} day={startDay} now={now} />
      <DateField
        label="Arrived on"
        max={today}
        {...form.field('startDay')}
        onChangeText={changeStartDay}
      />
      <DateField label="Arrived at" mode="time" {...form.field('startTime')} />
      <DateField label="Left on" max={today} {...form.field('endDay')} />
      <DateField label="Left at" mode="time" {...form.field('endTime')} />
    </Sheet>
  );
}
