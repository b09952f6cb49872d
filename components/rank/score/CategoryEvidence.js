import { StyleSheet, View } from 'react-native';
import StarFigure from '@/components/shared/score/StarFigure';
import VisitNotes from '@/components/shared/visit/VisitNotes';
import Text from '@/components/ui/content/Text';
import Button from '@/components/ui/controls/Button';
import { SPACE, TARGET } from '@/constants/Layout';
import { visitPartId } from '@/core/records';
import { byStart } from '@/core/visits/states';
import { dayText } from '@/core/visits/times';
import { useCanEdit } from '@/hooks/account/useUser';
import { useCampusZone } from '@/hooks/colleges/useCampusZone';
import { useRecord } from '@/hooks/records/useRecordsOf';

function VisitEvidence({ visit, category, onLeave }) {
  const canEdit = useCanEdit();
  const rating = useRecord('rating', visitPartId(visit.id, category));
  const day = dayText(visit.startedAt, useCampusZone(visit.collegeId));
  return (
    <View>
      <View style={styles.visit}>
        <StarFigure stars={rating?.stars ?? null} />
        <Text variant="bodyMedium" tone="muted" style={styles.day}>
          {day}
        </Text>
        <Button
          mode="text"
          compact
          aria-label={`Open the visit of ${day}`}
          onPress={() => onLeave(`/visit/${visit.id}`)}
        >
          Open
        </Button>
        {canEdit && (
          <Button
            mode="text"
            compact
            aria-label={`Edit the ratings of ${day}`}
            onPress={() => onLeave(`/reflect/${visit.id}`)}
          >
            Edit
          </Button>
        )}
      </View>
      <VisitNotes visitId={visit.id} category={category} />
    </View>
  );
}

/** The visits whose stars make a category's average, each with its notes on it. */
export default function CategoryEvidence({ college, category, onLeave }) {
  return (
    <View style={styles.evidence}>
      {[...college.completedVisits].sort(byStart).map((visit) => (
        <VisitEvidence
          key={visit.id}
          visit={visit}
          category={category}
          onLeave={onLeave}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  evidence: { paddingLeft: SPACE.wide, paddingBottom: SPACE.gap },
  visit: {
    minHeight: TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
  },
  day: { flexGrow: 1, paddingLeft: SPACE.gap },
});
