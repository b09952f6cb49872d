import { StyleSheet } from 'react-native';
import { READABLE_WIDTH, SPACE } from '@/constants/Layout';
import { useToastRoom } from '@/stores/ui/messages';
import Scroller from './Scroller';

/** Scrolling content with the gutter, a readable width and room between sections. */
export default function Page({ style, ...props }) {
  const room = useToastRoom();
  return (
    <Scroller
      contentContainerStyle={[styles.content, room, style]}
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
