import { StyleSheet, View } from 'react-native';
import Icon from '@/components/ui/Icon';
import Photo from '@/components/ui/Photo';
import Text from '@/components/ui/Text';
import { lookOf } from '@/components/visits/entryLooks';
import { RADIUS, SPACE } from '@/constants/Layout';
import { isPhoto } from '@/core/visits/digest';
import { useCategoryEntries } from '@/hooks/useCategoryEntries';

function Note({ entry }) {
  const { icon, tone, label } = lookOf(entry);
  return (
    <View style={styles.note}>
      <Icon name={icon} size={16} tone={tone} style={styles.icon} />
      <Text variant="bodyMedium" style={styles.text}>
        <Text variant="labelMedium" tone={tone}>
          {label}
        </Text>{' '}
        {entry.text}
        {entry.authorRole === 'parent' && (
          <Text variant="bodyMedium" tone="parent">
            {' '}
            — {entry.authorName}
          </Text>
        )}
      </Text>
    </View>
  );
}

/** A visit's notes and photos in one category; with `category` null, those in none. */
export default function VisitNotes({ visitId, category }) {
  const entries = useCategoryEntries(visitId, category);
  if (entries.length === 0) return null;
  const photos = entries.filter(isPhoto);

  return (
    <View style={styles.notes}>
      {entries
        .filter((entry) => !isPhoto(entry))
        .map((entry) => (
          <Note key={entry.id} entry={entry} />
        ))}
      {photos.length > 0 && (
        <View style={styles.photos}>
          {photos.map((photo) => (
            <Photo
              key={photo.id}
              record={photo}
              label={photo.text ?? 'Photo from the visit'}
              style={styles.photo}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { gap: 6 },
  note: { flexDirection: 'row', gap: SPACE.gap },
  icon: { marginTop: 2 },
  text: { flex: 1 },
  photos: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.gap },
  photo: { width: 72, height: 72, borderRadius: RADIUS.dense },
});
