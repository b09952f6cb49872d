import { ScrollView, StyleSheet, View } from 'react-native';
import DarkRoom from '@/components/shared/camera/DarkRoom';
import Photo from '@/components/ui/content/Photo';
import Text from '@/components/ui/content/Text';
import IconButton from '@/components/ui/controls/IconButton';
import { READABLE_WIDTH, SPACE } from '@/constants/Layout';
import { usePhotoUri } from '@/hooks/records/usePhotoUri';
import { useSwipe } from './useSwipe';

/** The thumbnail stands in until the full picture is on the device. */
function WholePhoto({ photo }) {
  const size = usePhotoUri(photo, 'full') ? 'full' : 'thumbnail';
  return (
    <Photo
      record={photo}
      label={photo.text ?? 'Photo'}
      size={size}
      fit="contain"
      style={styles.photo}
    />
  );
}

/** One of `photos`, full screen. `onShow` gets another's id, or null to close. */
export default function PhotoViewer({ photos, photoId, onShow }) {
  const index = photos.findIndex(({ id }) => id === photoId);
  const close = () => onShow(null);
  const step = (by) => photos[index + by] && onShow(photos[index + by].id);
  const swipe = useSwipe(step);
  const photo = photos[index];
  if (!photo) return null;

  return (
    <DarkRoom label="Photo" onClose={close}>
      <View style={styles.photo} {...swipe}>
        <WholePhoto photo={photo} />
      </View>
      {photo.text ? (
        <ScrollView tabIndex={0} style={styles.captionBox}>
          <Text style={styles.caption}>{photo.text}</Text>
        </ScrollView>
      ) : null}
      <View style={styles.controls}>
        <IconButton
          icon="close"
          label="Close photo"
          tone="onSurface"
          size={28}
          onPress={close}
        />
        <Text tone="muted" style={styles.count}>
          {index + 1} of {photos.length}
        </Text>
        <IconButton
          icon="chevron-left"
          repeats
          label="Previous photo"
          tone="onSurface"
          size={32}
          disabled={index === 0}
          onPress={() => step(-1)}
        />
        <IconButton
          icon="chevron-right"
          repeats
          label="Next photo"
          tone="onSurface"
          size={32}
          disabled={index === photos.length - 1}
          onPress={() => step(1)}
        />
      </View>
    </DarkRoom>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1, backgroundColor: 'black' },
  captionBox: { ...READABLE_WIDTH, flexGrow: 0, maxHeight: '25%' },
  caption: { paddingTop: SPACE.wide, paddingHorizontal: SPACE.gutter },
  controls: {
    ...READABLE_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.gap,
    padding: SPACE.gap,
  },
  count: { flex: 1 },
});
