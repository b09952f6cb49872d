import { StyleSheet, View } from 'react-native';
import Text from '@/components/ui/Text';
import { SPACE } from '@/constants/Layout';
import { PIN_KINDS } from '@/core/map/ownColleges';
import Pin from './Pin';

export default function MapLegend() {
  return (
    <View role="list" aria-label="Legend" style={styles.legend}>
      {PIN_KINDS.map(({ id, label }) => (
        <View key={id} role="listitem" style={styles.item}>
          <Pin kind={id} scale={0.7} />
          <Text variant="bodySmall">{label}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACE.gutter,
    padding: SPACE.gap,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACE.tight },
});
