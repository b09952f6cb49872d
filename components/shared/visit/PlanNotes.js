import OtherVersions from '@/components/shared/drafts/OtherVersions';
import Text from '@/components/ui/content/Text';
import Card from '@/components/ui/layout/Card';

/** What was written when the visit was planned, if anything. */
export default function PlanNotes({ visit }) {
  if (!visit.notes) return null;
  return (
    <Card>
      <Text variant="labelMedium" tone="muted">
        Notes from the plan
      </Text>
      <Text selectable>{visit.notes}</Text>
      <OtherVersions type="visit" record={visit} />
    </Card>
  );
}
