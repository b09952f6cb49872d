import { StyleSheet, View } from 'react-native';
import Photo from '@/components/ui/content/Photo';
import Tag from '@/components/ui/content/Tag';
import Text from '@/components/ui/content/Text';
import Tappable from '@/components/ui/controls/Tappable';
import Card from '@/components/ui/layout/Card';
import { SPACE } from '@/constants/Layout';
import { contentsText, headlines, isPhoto } from '@/core/visits/digest';
import { whenText } from '@/core/visits/times';
import { useCampusZone } from '@/hooks/colleges/useCampusZone';
import { useCollegeName } from '@/hooks/colleges/useCollegeName';
import {
  useVisitEntries,
  useVisitRatings,
} from '@/hooks/records/useVisitParts';
import FinishRating from './FinishRating';
import NoteLine from './NoteLine';
import { openVisit } from './openVisit';

function Standing({ visit, ratings }) {
  if (visit.state === 'live') {
    return <Tag icon="sensors" label="Live now" tone="primary" />;
  }
  if (ratings.length === 0) {
    return <Tag icon="star-outline" label="Not rated yet" />;
  }
  const total = ratings.reduce((sum, { stars }) => sum + stars, 0);
  const label = `${(total / ratings.length).toFixed(1)} average`;
  return <Tag icon="star" label={label} tone="primary" />;
}

/** A visit that has begun, as what tells it from the others. It opens the recap. */
export default function VisitCard({ visit, showsCollege = true }) {
  const name = useCollegeName(visit.collegeId);
  const when = whenText(visit, useCampusZone(visit.collegeId));
  const entries = useVisitEntries(visit.id);
  const ratings = useVisitRatings(visit.id);
  const cover = entries.find(isPhoto);

  return (
    <Card style={styles.card}>
      <Tappable onPress={() => openVisit(visit.id)}>
        {cover && (
          <Photo record={cover} label="Cover photo" style={styles.cover} />
        )}
        <View style={styles.body}>
          <View>
            <Text variant="titleSmall">{showsCollege ? name : when}</Text>
            {showsCollege && (
              <Text variant="bodyMedium" tone="muted">
                {when}
              </Text>
            )}
          </View>
          {headlines(entries, ratings).map((note) => (
            <NoteLine key={note.id} entry={note} numberOfLines={2} />
          ))}
          <View style={styles.foot}>
            <Standing visit={visit} ratings={ratings} />
            <Text variant="bodySmall" tone="muted" style={styles.contents}>
              {contentsText(entries)}
            </Text>
          </View>
        </View>
      </Tappable>
      <FinishRating visit={visit} style={styles.finish} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  cover: { width: '100%', aspectRatio: 5 / 2 },
  body: { gap: SPACE.gap, padding: SPACE.gutter },
  finish: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.gutter },
  foot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.gap,
  },
  contents: { flexShrink: 1 },
});
