import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Photo from '@/components/ui/content/Photo';
import IconButton from '@/components/ui/controls/IconButton';
import Tappable from '@/components/ui/controls/Tappable';
import { RADIUS, SPACE } from '@/constants/Layout';
import { isPhoto } from '@/core/visits/digest';
import { useUser } from '@/hooks/account/useUser';
import NoteLine from './NoteLine';
import PhotoViewer from './PhotoViewer';
import { useCategoryEntries } from './useCategoryEntries';

/** Only its author can file an entry. */
function FileButton({ entry, onFile }) {
  const isOwn = useUser()?.id === entry.authorId;
  if (!onFile || !isOwn) return null;
  const action = entry.category
    ? 'Change the category of'
    : 'Give a category to';
  return (
    <IconButton
      icon="drive-file-move-outline"
      size={20}
      label={`${action} ${entry.text ? `“${[...entry.text].slice(0, 60).join('')}”` : 'this photo'}`}
      onPress={() => onFile(entry.id)}
    />
  );
}

/**
 * A visit's notes and photos in one category; with `category` null, those in
 * none. With `onFile(id)`, each of the user's own has a button that calls it.
 */
export default function VisitNotes({ visitId, category, onFile }) {
  const entries = useCategoryEntries(visitId, category);
  const [viewedId, setViewedId] = useState(null);
  if (entries.length === 0) return null;
  const photos = entries.filter(isPhoto);

  return (
    <View style={styles.notes}>
      {entries
        .filter((entry) => !isPhoto(entry))
        .map((entry) => (
          <View key={entry.id} style={styles.entry}>
            <View style={styles.words}>
              <NoteLine entry={entry} />
            </View>
            <FileButton entry={entry} onFile={onFile} />
          </View>
        ))}
      {photos.length > 0 && (
        <View style={styles.photos}>
          {photos.map((photo) => (
            <View key={photo.id} style={styles.entry}>
              <Tappable
                accessibilityHint="Opens the photo"
                onPress={() => setViewedId(photo.id)}
              >
                <Photo
                  record={photo}
                  label={photo.text ?? photo.place ?? 'Photo from the visit'}
                  style={styles.photo}
                />
              </Tappable>
              <FileButton entry={photo} onFile={onFile} />
            </View>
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
  entry: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
  photos: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.gap },
  photo: { width: 72, height: 72, borderRadius: RADIUS.dense },
});
