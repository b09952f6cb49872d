import Text from '@/components/ui/content/Text';
import Card from '@/components/ui/layout/Card';
import { SPACE } from '@/constants/Layout';
import { byCreation } from '@/core/order';
import { useRecordsOf } from '@/hooks/records/useRecordsOf';

/** Who recommended a college and why, unless the student dismissed it. */
export default function CollegeRecommendations({ collegeId }) {
  return useRecordsOf('recommendation')
    .filter((each) => each.collegeId === collegeId)
    .filter(({ state }) => state !== 'dismissed')
    .sort(byCreation)
    .map(({ id, parentName, note }) => (
      <Card key={id} style={{ gap: SPACE.tight }}>
        <Text variant="labelMedium" tone="parent">
          Recommended by {parentName}
        </Text>
        {note ? <Text selectable>{note}</Text> : null}
      </Card>
    ));
}
