import Notice from '@/components/ui/feedback/Notice';
import { isInvented } from '@/core/catalogue/college';

/** A college can close between the plan and the day. */
export default function ClosedNotice({ college }) {
  if (!college?.closed) return null;
  return (
    <Notice icon="event-busy" tone="con">
      {isInvented(college)
        ? `${college.name} is invented: it came from the sample.`
        : `${college.name} has closed or left the federal data. Check before you go.`}
    </Notice>
  );
}
