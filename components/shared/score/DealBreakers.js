import { StyleSheet, View } from 'react-native';
import NoteLine from '@/components/shared/visit/NoteLine';
import Text from '@/components/ui/content/Text';
import Card from '@/components/ui/layout/Card';
import { SPACE } from '@/constants/Layout';
import { useFitScore } from '@/hooks/records/useRanking';

/** The words behind the mark by a college's score, under a `title` where it needs one. */
export default function DealBreakers({ collegeId, title }) {
  const notes = useFitScore(collegeId).row?.college.dealBreakers ?? [];
  if (notes.length === 0) return null;
  return (
    <Card style={styles.card}>
      {title && <Text variant="labelMedium">{title}</Text>}
      <View role="list" aria-label="Deal-breakers" style={styles.notes}>
        {notes.map((note) => (
          <View key={note.id} role="listitem">
            <NoteLine entry={note} />
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.tight, padding: SPACE.wide },
  notes: { gap: SPACE.gap },
});
