import Button from '@/components/ui/controls/Button';
import { dayOf } from '@/core/timeZones';
import { MINUTE_MS } from '@/core/visits/times';
import { useNow } from '@/hooks/screen/useNow';
import { addToCalendar } from '@/stores/actions/calendar';

/** Exports every stop that is still to come. With none it shows nothing. */
export default function CalendarButton({ stops }) {
  const now = useNow(MINUTE_MS);
  const ahead = stops
    .filter(
      ({ plan, college, zone }) =>
        college && plan.plannedDate >= dayOf(now, zone)
    )
    .map(({ plan }) => plan);
  if (ahead.length === 0) return null;
  return (
    <Button
      mode="text"
      compact
      icon="calendar-month"
      onPress={() => addToCalendar(ahead)}
    >
      {ahead.length > 1 ? 'Add all to calendar' : 'Add to calendar'}
    </Button>
  );
}
