import { ScrollView, StyleSheet } from 'react-native';
import { SPACE } from '@/constants/Layout';

/** One line of the composer's chips, which scrolls sideways to the screen's edges. */
export default function ChipStrip(props) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.chips}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginHorizontal: -SPACE.wide },
  chips: {
    alignItems: 'center',
    gap: SPACE.gap,
    paddingHorizontal: SPACE.wide,
  },
});
