import { StyleSheet, View } from 'react-native';
import Text from '@/components/ui/content/Text';
import { SPACE } from '@/constants/Layout';
import { useHasLargeText } from '@/hooks/screen/useTextScale';

/** The sentence that opens a tab, or a later part of one, with its `caption`. */
export default function Opening({ text, caption, isQuiet, isLater }) {
  const variant = useHasLargeText() ? 'titleSmall' : 'titleLarge';
  return (
    <View style={[styles.opening, isLater && styles.later]}>
      <Text variant={isQuiet ? 'bodyLarge' : variant}>{text}</Text>
      {caption ? <Text tone="muted">{caption}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  opening: { gap: SPACE.tight, paddingBottom: SPACE.tight },
  later: { paddingTop: SPACE.wide },
});
