import { StyleSheet, View } from 'react-native';
import StarPicker from '@/components/shared/score/StarPicker';
import VisitNotes from '@/components/shared/visit/VisitNotes';
import Text from '@/components/ui/content/Text';
import Button from '@/components/ui/controls/Button';
import Sheet from '@/components/ui/overlays/Sheet';
import { SPACE } from '@/constants/Layout';
import { savedStars } from '@/core/ranking/reflection';
import { visitPartId } from '@/core/records';
import { useCollegeDetails } from '@/hooks/colleges/useCollege';
import { useCategories } from '@/hooks/records/useCategories';
import { saveRatings } from '@/stores/actions/ranking';
import { useRecords } from '@/stores/records';
import CategoryFacts from './score/CategoryFacts';

function Gap({ gap: { collegeId, visitId, category }, title, anchors }) {
  const { college } = useCollegeDetails(collegeId);
  const stars = useRecords(({ records }) =>
    savedStars(records, visitId, category)
  );
  return (
    <View style={styles.gap}>
      <StarPicker
        title={title}
        anchors={anchors}
        stars={stars}
        onChange={(to) => saveRatings(visitId, { [category]: to || null })}
      />
      {college && <CategoryFacts college={college} category={category} />}
      <VisitNotes visitId={visitId} category={category} />
    </View>
  );
}

/**
 * Stars for `gaps` from `ratingGaps`, each saved as it is tapped: several
 * categories of one college, or one category of several. Null hides it.
 */
export default function QuickRateSheet({ gaps, onClose }) {
  const { byId } = useCategories();
  // Another device can delete a category while the sheet is open.
  const shown = gaps?.filter(({ category }) => byId[category]) ?? [];
  const [first] = shown;
  const isOneCollege = shown.every(({ visitId }) => visitId === first.visitId);
  return (
    <Sheet
      visible={Boolean(first)}
      title={
        first &&
        `Rate ${isOneCollege ? first.name : byId[first.category].label}`
      }
      onClose={onClose}
      footer={<Button onPress={onClose}>Done</Button>}
    >
      <Text variant="bodyMedium" tone="muted">
        Stars are saved with your latest visit. You can skip any.
      </Text>
      {shown.map((gap) => (
        <Gap
          key={visitPartId(gap.visitId, gap.category)}
          gap={gap}
          title={isOneCollege ? byId[gap.category].label : gap.name}
          anchors={byId[gap.category].anchors}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ gap: { gap: SPACE.gap } });
