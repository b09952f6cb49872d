import { StyleSheet, View } from 'react-native';
import Photo from '@/components/ui/Photo';
import { RADIUS, SPACE } from '@/constants/Layout';
import { isPhoto } from '@/core/visits/digest';
import { useCategoryEntries } from '@/hooks/useCategoryEntries';
import NoteLine from './NoteLine';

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
          <NoteLine key={entry.id} entry={entry} />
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
  photos: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.gap },
  photo: { width: 72, height: 72, borderRadius: RADIUS.dense },
});
