import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import StarFigure from '@/components/shared/score/StarFigure';
import Icon from '@/components/ui/content/Icon';
import Text from '@/components/ui/content/Text';
import Tappable from '@/components/ui/controls/Tappable';
import { RADIUS, SPACE } from '@/constants/Layout';
import { starsElsewhere } from '@/core/ranking/reflection';
import { useRanking } from '@/hooks/records/useRanking';

const FOLDED_COUNT = 3;

const bestMiddleAndWorst = (others) =>
  [0, others.length >> 1, others.length - 1].map((index) => others[index]);

/** What the student gave other colleges in a category, to rate this one against. */
export default function StarsElsewhere({ collegeId, category }) {
  const { colors } = useTheme();
  const others = starsElsewhere(useRanking().colleges, collegeId, category);
  const [isOpen, setIsOpen] = useState(false);
  if (others.length === 0) return null;

  const folds = others.length > FOLDED_COUNT;
  const isFolded = folds && !isOpen;
  const shown = isFolded ? bestMiddleAndWorst(others) : others;
  const Box = folds ? Tappable : View;
  const folding = {
    'aria-expanded': isOpen,
    onPress: () => setIsOpen(!isOpen),
  };

  return (
    <Box
      {...(folds && folding)}
      style={[styles.box, { backgroundColor: colors.surfaceVariant }]}
    >
      <View style={styles.line}>
        <Text variant="labelSmall" tone="muted" style={styles.words}>
          You gave other colleges
        </Text>
        {folds && (
          <>
            <Text variant="labelSmall" tone="primary">
              {isOpen ? 'Fewer' : `All ${others.length}`}
            </Text>
            <Icon
              name={isOpen ? 'expand-less' : 'expand-more'}
              size={16}
              tone="primary"
            />
          </>
        )}
      </View>
      {shown.map((other) => (
        <View key={other.collegeId} style={styles.line}>
          <Text variant="bodySmall" style={styles.name}>
            {other.name}
          </Text>
          <StarFigure stars={other.stars} />
        </View>
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({
  box: {
    gap: 2,
    paddingHorizontal: SPACE.wide,
    paddingVertical: SPACE.gap,
    borderRadius: RADIUS.dense,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.tight },
  words: { flex: 1 },
  name: { flex: 1, paddingRight: SPACE.gap },
});
