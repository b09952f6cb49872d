import { StyleSheet } from 'react-native';
import Text from '@/components/ui/content/Text';
import Button from '@/components/ui/controls/Button';
import Card from '@/components/ui/layout/Card';
import { SPACE } from '@/constants/Layout';

/** What the chips found, and the way back to every college. */
export default function FilterResult({ text, onClear }) {
  return (
    <Card style={styles.line}>
      <Text
        role="status"
        aria-live="polite"
        variant="bodyMedium"
        style={styles.text}
      >
        {text}
      </Text>
      <Button mode="text" compact aria-label="Clear filters" onPress={onClear}>
        Clear
      </Button>
    </Card>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    margin: SPACE.gap,
    paddingVertical: 0,
    paddingRight: SPACE.tight,
  },
  text: { flexShrink: 1 },
});
