import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Photo from '@/components/ui/content/Photo';
import Tappable from '@/components/ui/controls/Tappable';
import { RADIUS, SPACE } from '@/constants/Layout';
import { isPhoto } from '@/core/visits/digest';
import NoteLine from './NoteLine';
import PhotoViewer from './PhotoViewer';
import { useCategoryEntries } from './useCategoryEntries';

/** A visit's notes and photos in one category; with `category` null, those in none. */
export default function VisitNotes({ visitId, category }) {
  const entries = useCategoryEntries(visitId, category);
  const [viewedId, setViewedId] = useState(null);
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
            <Tappable
              key={photo.id}
              accessibilityHint="Opens the photo"
              onPress={() => setViewedId(photo.id)}
            >
              <Photo
                record={photo}
                label={photo.text ?? 'Photo from the visit'}
                style={styles.photo}
              />
            </Tappable>
          ))}
        </View>
      )}
      {viewedId && (
        <PhotoViewer photos={photos} photoId={viewedId} onShow={setViewedId} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { gap: 6 },
  photos: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.gap },
  photo: { width: 72, height: 72, borderRadius: RADIUS.dense },
});
