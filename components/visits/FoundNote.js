import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { ENTRY_LOOKS, lookOf } from '@/components/shared/visit/entryLooks';
import Text from '@/components/ui/content/Text';
import Card from '@/components/ui/layout/Card';
import { SPACE } from '@/constants/Layout';
import { excerptOf } from '@/core/visits/noteSearch';
import { dayText } from '@/core/visits/times';
import { useCampusZone } from '@/hooks/colleges/useCampusZone';
import { useCollegeName } from '@/hooks/colleges/useCollegeName';

// More than four lines can hold, so that a long note costs no more than a short one.
const MOST_WORDS = 80;

/** A result of searching one's notes. It opens its visit. */
export default function FoundNote({ found, query }) {
  const { id, visit, text } = found;
  const name = useCollegeName(visit.collegeId);
  const zone = useCampusZone(visit.collegeId);
  const { label, tone } = lookOf(found);
  const day = visit.startedAt ?? visit.plannedDate;
  const open = () =>
    router.push({ pathname: `/visit/${visit.id}`, params: { entry: id } });

  return (
    <Card onPress={open} style={styles.card}>
      <Text variant="titleSmall">{name}</Text>
      <Text numberOfLines={4}>
        {excerptOf(text, query)
          .slice(0, MOST_WORDS)
          .map((piece, index) =>
            piece.isMatch ? (
              <Text key={index} tone="primary" style={styles.match}>
                {piece.text}{' '}
              </Text>
            ) : (
              `${piece.text} `
            )
          )}
      </Text>
      <Text variant="bodySmall" tone="muted">
        <Text variant="labelMedium" tone={tone}>
          {label}
        </Text>
        {found.private && ` · ${ENTRY_LOOKS.private.label}`}
        {day ? ` · ${dayText(day, zone)}` : ''}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.tight },
  match: { fontWeight: '700' },
});
