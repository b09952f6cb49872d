import { StyleSheet, View } from 'react-native';
import Icon from '@/components/ui/Icon';
import Photo from '@/components/ui/Photo';
import Text from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/constants/Layout';
import { useCategoryEntries } from '@/hooks/useCategoryEntries';

const TAG_LOOKS = {
  pro: { icon: 'add-circle', tone: 'pro', word: 'Pro' },
  con: { icon: 'remove-circle', tone: 'con', word: 'Con' },
};

function Note({ entry }) {
  const { icon = 'notes', tone = 'muted', word } = TAG_LOOKS[entry.tag] ?? {};
  return (
    <View style={styles.note}>
      <Icon name={icon} size={16} tone={tone} style={styles.icon} />
      <Text variant="bodyMedium" style={styles.text}>
        {word && (
          <Text variant="labelMedium" tone={tone}>
            {word}{' '}
          </Text>
        )}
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
  const photos = entries.filter(({ kind }) => kind === 'photo');

  return (
    <View style={styles.notes}>
      {entries
        .filter(({ kind }) => kind !== 'photo')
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
