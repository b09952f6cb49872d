import { StyleSheet, View } from 'react-native';
import Text from '@/components/ui/content/Text';
import { SPACE } from '@/constants/Layout';

/** A titled part of a page. `action` sits at the end of the title's line. */
export default function Section({ title, action, style, children }) {
  return (
    <View style={[styles.section, style]}>
      <View style={styles.head}>
        <Text variant="titleMedium" heading={2} style={styles.title}>
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.gap },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.gap,
  },
  title: { flexShrink: 1 },
});
