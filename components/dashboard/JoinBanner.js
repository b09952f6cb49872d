import { openVisit } from '@/components/shared/visit/openVisit';
import Text from '@/components/ui/content/Text';
import Button from '@/components/ui/controls/Button';
import Card from '@/components/ui/layout/Card';
import { useCollegeName } from '@/hooks/colleges/useCollegeName';

/** With no `studentName`, the visit is one joined earlier that cannot be reached now. */
export default function JoinBanner({ visit, studentName }) {
  const college = useCollegeName(visit.collegeId);
  return (
    <Card>
      <Text variant="titleMedium" heading={2}>
        {studentName
          ? `${studentName} is visiting ${college}`
          : `You joined a visit to ${college}`}
      </Text>
      <Button icon="sensors" onPress={() => openVisit(visit.id)}>
        {studentName ? 'Join live visit' : 'Keep writing'}
      </Button>
    </Card>
  );
}
