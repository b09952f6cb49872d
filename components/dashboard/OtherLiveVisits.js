import Button from '@/components/ui/controls/Button';
import Notice from '@/components/ui/feedback/Notice';
import { useCollegeName } from '@/hooks/colleges/useCollegeName';
import { useLinks } from '@/hooks/family/useLinks';
import { chooseLink } from '@/stores/actions/family';

function OtherLiveVisit({ link: { id, studentName, liveVisit } }) {
  return (
    <Notice
      icon="sensors"
      action={
        <Button
          mode="text"
          compact
          aria-label={`Switch to ${studentName}`}
          onPress={() => chooseLink(id)}
        >
          Switch
        </Button>
      }
    >
      {studentName} is visiting {useCollegeName(liveVisit.collegeId)}
    </Notice>
  );
}

/** A banner for each student who is on a visit, but for the one `shown`. */
export default function OtherLiveVisits({ shown }) {
  return useLinks()
    .active.filter(({ id, liveVisit }) => liveVisit && id !== shown?.id)
    .map((link) => <OtherLiveVisit key={link.id} link={link} />);
}
