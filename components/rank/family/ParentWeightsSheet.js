import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Text from '@/components/ui/content/Text';
import Button from '@/components/ui/controls/Button';
import IconButton from '@/components/ui/controls/IconButton';
import Sheet from '@/components/ui/overlays/Sheet';
import { SPACE } from '@/constants/Layout';
import { weightsOfParent } from '@/core/ranking/parentWeights';
import { isInTheRunning } from '@/core/ranking/rank';
import { weightShares } from '@/core/ranking/weights';
import { useRanking } from '@/hooks/records/useRanking';
import { saveParentWeights } from '@/stores/actions/parentWeights';
import { useRecords } from '@/stores/records';
import LiveRanking from '../weights/LiveRanking';
import { useWeightEditorOn } from '../weights/useWeightEditor';
import WeightRow from '../weights/WeightRow';
import { useParentWeights } from './useParentWeights';

function Editor({ link, onDone }) {
  const { colors } = useTheme();
  const { colleges, categoryById } = useRanking();
  const { weights, canUndo, preview, change, undo } = useWeightEditorOn(
    useParentWeights(link.id),
    () => weightsOfParent(useRecords.getState().records, link.id),
    (changed) => saveParentWeights(link, changed)
  );
  const shares = weightShares(weights);
  const rule = { borderColor: colors.outlineVariant };

  return (
    <>
      <View style={[styles.ranking, { backgroundColor: colors.background }]}>
        <LiveRanking
          colleges={colleges.filter(isInTheRunning)}
          weights={weights}
        />
      </View>
      <View style={[styles.panel, rule]}>
        <ScrollView contentContainerStyle={styles.rows}>
          <Text variant="bodySmall" tone="muted">
            From 0 to 10. {link.studentName} sees your weights, and keeps their
            own.
          </Text>
          {weights.map(({ category, enabled, weight }) => (
            <WeightRow
              key={category}
              category={categoryById[category]}
              enabled={enabled}
              weight={weight}
              share={shares[category] ?? 0}
              onPreview={preview}
              onChange={change}
            />
          ))}
        </ScrollView>
      </View>
      <View style={[styles.foot, rule]}>
        <IconButton
          icon="undo"
          repeats
          label="Undo"
          disabled={!canUndo}
          onPress={undo}
        />
        <Button mode="text" onPress={onDone}>
          Done
        </Button>
      </View>
    </>
  );
}

/** A parent's own sliders, under their order of the student's colleges. */
export default function ParentWeightsSheet({ link, visible, onClose }) {
  return (
    <Sheet
      visible={visible}
      title="Your weights"
      onClose={onClose}
      scrolls={false}
    >
      <Editor link={link} onDone={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  ranking: { flex: 1 },
  panel: { flex: 2, borderTopWidth: 1 },
  rows: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.gap },
  foot: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.gap,
    borderTopWidth: 1,
  },
});
