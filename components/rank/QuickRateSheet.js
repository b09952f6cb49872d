import { StyleSheet, View } from 'react-native';
import StarPicker from '@/components/reflect/StarPicker';
import VisitNotes from '@/components/reflect/VisitNotes';
import Button from '@/components/ui/Button';
import Sheet from '@/components/ui/Sheet';
import Text from '@/components/ui/Text';
import { SPACE } from '@/constants/Layout';
import { categoryLabel } from '@/core/ranking/wording';
import { visitPartId } from '@/core/records';
import { useRecord } from '@/hooks/useRecordsOf';
import { rateVisit } from '@/lib/sync/operations/ranking';
import { write } from '@/stores/records';

function Gap({ gap: { visitId, category }, title }) {
  const rating = useRecord('rating', visitPartId(visitId, category));
  return (
    <View style={styles.gap}>
      <StarPicker
        title={title}
        category={category}
        stars={rating?.stars}
        onChange={(stars) =>
          write(rateVisit, { visitId, ratings: { [category]: stars } })
        }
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
