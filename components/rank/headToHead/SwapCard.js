import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWeightEditor } from '@/components/rank/weights/useWeightEditor';
import Text from '@/components/ui/content/Text';
import Button from '@/components/ui/controls/Button';
import { SPACE } from '@/constants/Layout';
import { byRank } from '@/core/ranking/rank';
import { describeSwap } from '@/core/ranking/swapWording';
import { listInWords } from '@/core/words';
import { useCanEdit } from '@/hooks/account/useUser';
import { useRanking } from '@/hooks/records/useRanking';

function describeTried({ label, from, to }, rows) {
  const first = rows
    .filter(({ place }) => place === 1)
    .map(({ college }) => college.name);
  return {
    title: `${label} went from ${from} to ${to}`,
    detail: `${listInWords(first)} ${first.length > 1 ? 'share' : 'holds'} first place. The new weight stays unless you undo it.`,
  };
}

/** The smallest change to one weight that swaps two rows, to try and to undo. */
export default function SwapCard({ left, right }) {
  const canEdit = useCanEdit();
  const editor = useWeightEditor();
  const [lastTried, setLastTried] = useState(null);
  const [leader, rival] = [left, right].sort(byRank);
  const { rows, weights } = useRanking();
  const tried = editor.canUndo ? lastTried : null;
  const {
    title,
    detail,
    change: swap,
  } = tried
    ? describeTried(tried, rows)
    : describeSwap(leader, rival, rows, weights);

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
