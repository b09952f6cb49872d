import { ScrollView, StyleSheet } from 'react-native';
import { READABLE_WIDTH, SPACE } from '@/constants/Layout';

/** Scrolling content with the gutter, a readable width and room between sections. */
export default function Page({ style, ...props }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    ...READABLE_WIDTH,
    flexGrow: 1,
    gap: SPACE.section,
    padding: SPACE.gutter,
  },
});
