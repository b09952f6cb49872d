import { StyleSheet, View } from 'react-native';
import StarPicker from '@/components/shared/score/StarPicker';
import VisitNotes from '@/components/shared/visit/VisitNotes';
import Text from '@/components/ui/content/Text';
import Button from '@/components/ui/controls/Button';
import Sheet from '@/components/ui/overlays/Sheet';
import { SPACE } from '@/constants/Layout';
import { categoryLabel } from '@/core/ranking/wording';
import { visitPartId } from '@/core/records';
import { useRecord } from '@/hooks/records/useRecordsOf';
import { saveRatings } from '@/stores/actions/ranking';

function Gap({ gap: { visitId, category }, title }) {
  const rating = useRecord('rating', visitPartId(visitId, category));
  return (
    <View style={styles.gap}>
      <StarPicker
        title={title}
        category={category}
        stars={rating?.stars}
        onChange={(stars) => saveRatings(visitId, { [category]: stars })}
      />
      <VisitNotes visitId={visitId} category={category} />
    </View>
  );
}

/**
 * Stars for `gaps` from `ratingGaps`, each saved as it is tapped: several
 * categories of one college, or one category of several. Null hides it.
 */
export default function QuickRateSheet({ gaps, onClose }) {
  const [first] = gaps ?? [];
  const isOneCollege = gaps?.every(({ visitId }) => visitId === first.visitId);
  return (
    <Sheet
      visible={Boolean(first)}
      title={
        first &&
        `Rate ${isOneCollege ? first.name : categoryLabel(first.category)}`
      }
      onClose={onClose}
      footer={<Button onPress={onClose}>Done</Button>}
    >
      <Text variant="bodyMedium" tone="muted">
        Stars are saved with your latest visit. Skip what you didn’t see.
      </Text>
      {gaps?.map((gap) => (
        <Gap
          key={visitPartId(gap.visitId, gap.category)}
          gap={gap}
          title={isOneCollege ? categoryLabel(gap.category) : gap.name}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ gap: { gap: SPACE.gap } });
