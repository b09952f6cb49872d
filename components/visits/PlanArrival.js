import { View } from 'react-native';
import OutsideLink from '@/components/shared/college/OutsideLink';
import Text from '@/components/ui/content/Text';
import { arrivalLinks } from '@/core/profile/sections/campus';
import { useCollegeDetails } from '@/hooks/colleges/useCollege';
import ClosedNotice from './ClosedNotice';

/** Where the campus is, and how to reach its admissions office. */
export default function PlanArrival({ collegeId }) {
  const { status, college } = useCollegeDetails(collegeId);
  if (status === 'error') {
    return (
      <Text variant="bodyMedium" tone="muted">
        The address appears once this college’s details are on this device.
      </Text>
    );
  }
  if (!college) return null;
  return (
    <View>
      <ClosedNotice college={college} />
      {arrivalLinks(college).map((link) => (
        <OutsideLink key={link.url} {...link} />
      ))}
    </View>
  );
}
