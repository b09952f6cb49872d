import { StyleSheet, View } from 'react-native';
import Button from '@/components/ui/controls/Button';
import { SPACE } from '@/constants/Layout';
import { countOf } from '@/core/words';

/** Floats over the top of the feed that follows it. */
export default function NewEntriesButton({ count, onPress }) {
  return (
    <View aria-live="polite" style={styles.anchor}>
      {count > 0 && (
        <Button
          compact
          icon="arrow-upward"
          onPress={onPress}
          style={styles.button}
        >
          {countOf(count, 'new entry', 'new entries')}
        </Button>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { alignItems: 'center', zIndex: 1 },
  button: { position: 'absolute', top: SPACE.gap },
});
