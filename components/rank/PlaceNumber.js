import { StyleSheet, View } from 'react-native';
import Text from '@/components/ui/content/Text';
import { useTextScale } from '@/hooks/screen/useTextScale';

export const PLACE_WIDTH = 28;

/** A place in the ranking, with "tie" under it where it is `tied`. */
export default function PlaceNumber({ place, tied }) {
  const minWidth = PLACE_WIDTH * useTextScale();
  const tone = place === 1 ? 'primary' : 'muted';
  return (
    <View style={{ minWidth }}>
      <Text variant="titleSmall" tone={tone} style={styles.place}>
        {place}
      </Text>
      {tied && (
        <Text variant="labelSmall" tone={tone}>
          tie
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ place: { fontVariant: ['tabular-nums'] } });
