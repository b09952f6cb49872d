import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWeightEditor } from '@/components/rank/weights/useWeightEditor';
import Text from '@/components/ui/content/Text';
import Button from '@/components/ui/controls/Button';
import { SPACE } from '@/constants/Layout';
import { countedWeights } from '@/core/ranking/fitScore';
import { smallestSwap } from '@/core/ranking/headToHead';
import { byRank } from '@/core/ranking/rank';
import {
  categoryLabel,
  changeText,
  noSwapText,
  swapOutcomeText,
} from '@/core/ranking/wording';
import { useCanEdit } from '@/hooks/account/useUser';

function describe({ tried, swap, leader, rival, weights }) {
  if (tried) {
    return [
      `${categoryLabel(tried.category)} went from ${tried.from} to ${tried.to}`,
      `${leader.college.name} moved up. The new weight stays unless you undo it.`,
    ];
  }
  if (swap) {
    return [`${changeText(swap)} and these two swap`, swapOutcomeText(swap)];
  }
  return [
    'No single change would swap them',
    noSwapText(leader, rival, countedWeights(weights)),
  ];
}

/** The smallest change to one weight that swaps two rows, to try and to undo. */
export default function SwapCard({ left, right }) {
  const canEdit = useCanEdit();
  const editor = useWeightEditor();
  const [lastTried, setLastTried] = useState(null);
  const [leader, rival] = [left, right].sort(byRank);
  const { weights } = editor;
  const swap = smallestSwap(leader, [rival], weights);
  const tried = editor.canUndo ? lastTried : null;
  const [title, detail] = describe({ tried, swap, leader, rival, weights });

  function trySwap() {
    setLastTried(swap);
    editor.change(swap.category, { weight: swap.to });
  }

  return (
    <View style={styles.card}>
      <View aria-live="polite" style={styles.words}>
        <Text variant="labelMedium">{title}</Text>
        <Text variant="bodySmall" tone="muted">
          {detail}
        </Text>
      </View>
      {canEdit && (swap || tried) && (
        <Button
          mode={tried ? 'outlined' : 'filled'}
          style={styles.button}
          compact
          onPress={tried ? editor.undo : trySwap}
        >
          {tried ? 'Undo' : 'Try it'}
        </Button>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.wide,
  },
  button: { minWidth: 76 },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 190, gap: 2 },
});
