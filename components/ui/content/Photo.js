import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { usePhotoUri } from '@/hooks/records/usePhotoUri';
import Icon from './Icon';

/** The photo of an entry or a contact. `size` is 'thumbnail' or 'full'; `style` gives its shape. */
export default function Photo({
  record,
  label,
  size = 'thumbnail',
  fit = 'cover',
  style,
}) {
  const { colors } = useTheme();
  const uri = usePhotoUri(record, size);
  return (
    <View
      accessible
      role="img"
      aria-label={uri === null ? `${label}, not downloaded yet` : label}
      style={[styles.frame, { backgroundColor: colors.surfaceVariant }, style]}
    >
      {uri ? (
        // Never cached on disk: a parent's device must keep no copy.
        <Image
          source={{ uri }}
          accessibilityLabel=""
          contentFit={fit}
          cachePolicy="memory"
          recyclingKey={record.id}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={uri === null ? 'cloud-off' : 'image'} size={28} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
