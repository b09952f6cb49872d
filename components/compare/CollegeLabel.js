import { StyleSheet, View } from 'react-native';
import Text from '@/components/ui/content/Text';
import { SPACE } from '@/constants/Layout';
import SeriesKey from './SeriesKey';

/** A college's marker and name on one line. The other props are the name's. */
export default function CollegeLabel({ series, hasLine, ...text }) {
  return (
    <View style={styles.label}>
      <SeriesKey series={series} hasLine={hasLine} />
      <Text {...text} style={styles.name} />
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.gap,
  },
  name: { flexShrink: 1 },
});
