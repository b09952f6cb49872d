import { StyleSheet, View } from 'react-native';
import Text from '@/components/ui/content/Text';
import { SPACE } from '@/constants/Layout';
import { PIN_KINDS } from '@/core/map/ownColleges';
import { useChosenLink } from '@/hooks/family/useLinks';
import Pin from './Pin';

export default function MapLegend() {
  const link = useChosenLink();
  return (
    <View role="group" aria-label="Legend" style={styles.legend}>
      {link && <Text variant="labelMedium">{link.studentName}:</Text>}
      {PIN_KINDS.map(({ id, label }) => (
        <View key={id} style={styles.item}>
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
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACE.gutter,
    padding: SPACE.gap,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACE.tight },
});
