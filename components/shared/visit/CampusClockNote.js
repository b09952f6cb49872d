import Text from '@/components/ui/content/Text';
import { otherZoneText } from '@/core/visits/times';

const A_DAY = /^2\d{3}-\d\d-\d\d$/;

/** In a form, says whose clock its times are on, if on that `day` it isn't the device's. */
export default function CampusClockNote({ zone, day, now }) {
  const instant = (A_DAY.test(day) && Date.parse(`${day}T18:00Z`)) || now;
  const name = otherZoneText(instant, zone);
  if (!name) return null;
  return (
    <Text variant="bodyMedium" tone="muted">
      Times are on the campus’s clock: {name}.
    </Text>
  );
}
