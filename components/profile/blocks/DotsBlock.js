import { StyleSheet, View } from 'react-native';
import Dots from '@/components/shared/charts/Dots';
import Text from '@/components/ui/content/Text';
import { SPACE } from '@/constants/Layout';
import BlockCard from './BlockCard';
import FigureButton from './FigureButton';

export default function DotsBlock({ groups, ...frame }) {
  return (
    <BlockCard {...frame}>
      <Dots groups={groups} style={styles.dots} />
      <View style={styles.keys}>
        {groups.map(({ mark, count, label, figure }) => (
          <FigureButton key={mark} figure={figure} style={styles.key}>
            <Dots groups={[{ mark, count: 1 }]} rows={1} style={styles.dot} />
            <Text variant="bodyMedium" style={styles.words}>
              <Text variant="titleSmall">{count}</Text> {label}
            </Text>
          </FigureButton>
        ))}
      </View>
    </BlockCard>
  );
}

const styles = StyleSheet.create({
  dots: { width: '100%', maxWidth: 440 },
  keys: { marginVertical: -SPACE.gap },
  key: { flexDirection: 'row', alignItems: 'center', gap: SPACE.gap },
  dot: { width: 16 },
  words: { flex: 1 },
});
