import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { choosePhotos } from '@/components/live/composer/usePhotoCapture';
import Icon from '@/components/ui/content/Icon';
import Text from '@/components/ui/content/Text';
import Button from '@/components/ui/controls/Button';
import Tappable from '@/components/ui/controls/Tappable';
import { RADIUS, SPACE } from '@/constants/Layout';
import { countOf } from '@/core/words';

/** Pictures from the library, gathered over any number of trips to it. `setUris` is a state's setter. */
export default function ChosenPhotos({ uris, setUris }) {
  const { colors } = useTheme();

  async function add() {
    const chosen = await choosePhotos();
    setUris((before) => [...new Set([...before, ...chosen])]);
  }

  return (
    <View style={styles.column}>
      {uris.length > 0 && (
        <>
          <Text variant="labelMedium" role="status">
            {countOf(uris.length, 'photo')} chosen
          </Text>
          <View style={styles.grid}>
            {uris.map((uri, index) => (
              <Tappable
                key={uri}
                aria-label={`Remove photo ${index + 1}`}
                onPress={() => setUris(uris.filter((other) => other !== uri))}
                style={[
                  styles.tile,
                  { backgroundColor: colors.surfaceVariant },
                ]}
              >
                <Image
                  source={{ uri }}
                  accessibilityLabel=""
                  cachePolicy="none"
                  style={StyleSheet.absoluteFill}
                />
                <View
                  style={[styles.mark, { backgroundColor: colors.surface }]}
                >
                  <Icon name="close" size={16} tone="onSurface" />
                </View>
              </Tappable>
            ))}
          </View>
        </>
      )}
      <Button mode="outlined" icon="photo-library" onPress={add}>
        {uris.length > 0 ? 'Add more photos' : 'Add photos'}
      </Button>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACE.gap },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.gap },
  tile: {
    width: 76,
    height: 76,
    alignItems: 'flex-end',
    padding: SPACE.tight,
    borderRadius: RADIUS.dense,
    overflow: 'hidden',
  },
  mark: { padding: 2, borderRadius: RADIUS.pill },
});
