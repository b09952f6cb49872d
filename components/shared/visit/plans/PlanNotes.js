import OtherVersions from '@/components/shared/drafts/OtherVersions';
import Text from '@/components/ui/content/Text';
import Card from '@/components/ui/layout/Card';
import TextWithLinks from './TextWithLinks';

/** What was written when the visit was planned, if anything. */
export default function PlanNotes({ visit }) {
  if (!visit.notes) return null;
  return (
    <Card>
      <Text variant="labelMedium" tone="muted">
        Notes from the plan
      </Text>
      <TextWithLinks>{visit.notes}</TextWithLinks>
      <OtherVersions type="visit" record={visit} />
    </Card>
  );
}
