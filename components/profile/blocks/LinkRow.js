import { openProfile } from '@/components/shared/college/openProfile';
import OutsideLink from '@/components/shared/college/OutsideLink';
import Row from '@/components/ui/controls/Row';
import { useCollege } from '@/hooks/colleges/useCollege';

/** Leads to a `url` outside the app, or to another college. */
export default function LinkRow({ label, collegeId, ...props }) {
  const college = useCollege(collegeId);
  if (collegeId)
    return (
      <Row
        title={label}
        detail={college?.name}
        onPress={() => openProfile(collegeId)}
        {...props}
      />
    );
  return <OutsideLink label={label} {...props} />;
}
