import { StyleSheet, View } from 'react-native';
import Dots from '@/components/shared/charts/Dots';
import Text from '@/components/ui/content/Text';
import { SPACE } from '@/constants/Layout';
import BlockCard from './BlockCard';

export default function DotsBlock({ groups, ...frame }) {
  return (
    <BlockCard {...frame}>
      <Dots groups={groups} style={styles.dots} />
      <View style={styles.keys}>
        {groups.map(({ mark, count, label }) => (
          <View key={mark} style={styles.key}>
            <Dots groups={[{ mark, count: 1 }]} rows={1} style={styles.dot} />
            <Text variant="bodyMedium" style={styles.words}>
              <Text variant="titleSmall">{count}</Text> {label}
            </Text>
          </View>
        ))}
      </View>
    </BlockCard>
  );
}

const styles = StyleSheet.create({
  dots: { width: '100%', maxWidth: 440 },
  keys: { gap: SPACE.tight },
  key: { flexDirection: 'row', alignItems: 'center', gap: SPACE.gap },
  dot: { width: 16 },
  words: { flex: 1 },
});
