import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Text from '@/components/ui/content/Text';
import Button from '@/components/ui/controls/Button';
import IconButton from '@/components/ui/controls/IconButton';
import { SPACE } from '@/constants/Layout';
import { isInTheRunning } from '@/core/ranking/rank';
import {
  areDefaultWeights,
  resetWeights,
  weightShares,
  weightsFromPriorities,
} from '@/core/ranking/weights';
import { useCategories } from '@/hooks/records/useCategories';
import { useRanking } from '@/hooks/records/useRanking';
import { useHasLargeText } from '@/hooks/screen/useTextScale';
import QuickRateSheet from '../QuickRateSheet';
import LiveRanking from './LiveRanking';
import { panelLook, takeFocus } from './panel';
import PrioritiesSheet from './PrioritiesSheet';
import { useWeightEditor } from './useWeightEditor';
import WeightRow from './WeightRow';

/** The sliders, under a ranking that re-sorts as they move. */
export default function WeightsView({ isPicking, onPickingChange, onDone }) {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const colleges = useRanking().colleges.filter(isInTheRunning);
  const { weights, canUndo, preview, change, apply, undo } = useWeightEditor();
  const { byId } = useCategories();
  const [gaps, setGaps] = useState(null);
  const shares = weightShares(weights);

  function pick(priorities) {
    onPickingChange(false);
    apply((before) => weightsFromPriorities(before, priorities));
  }

  return (
    <View style={styles.view}>
      <LiveRanking colleges={colleges} weights={weights} />
      <View
        style={[panelLook(colors), { height: hasLargeText ? '72%' : '60%' }]}
      >
        <View style={[styles.head, { borderColor: colors.outlineVariant }]}>
          <View style={styles.title}>
            <Text variant="titleSmall" heading={2}>
              Weights
            </Text>
            {!hasLargeText && (
              <Text variant="bodySmall" tone="muted">
                0 to 10, and % of the score
              </Text>
            )}
          </View>
          <IconButton
            icon="undo"
            repeats
            label="Undo"
            disabled={!canUndo}
            onPress={undo}
          />
          <Button
            ref={isPicking ? undefined : takeFocus}
            mode="text"
            onPress={onDone}
          >
            Done
          </Button>
        </View>
        <ScrollView contentContainerStyle={styles.rows}>
          {weights.map(({ category, enabled, weight }) => (
            <WeightRow
              key={category}
              category={byId[category]}
              enabled={enabled}
              weight={weight}
              share={shares[category] ?? 0}
              colleges={colleges}
              onPreview={preview}
              onChange={change}
              onRate={setGaps}
            />
          ))}
          <View style={styles.shortcuts}>
            <Button
              mode="tonal"
              compact
              onPress={() => onPickingChange(true)}
              style={styles.shortcut}
            >
              Pick top 3
            </Button>
            <Button
              mode="outlined"
              compact
              disabled={areDefaultWeights(weights)}
              onPress={() => apply(resetWeights)}
              style={styles.shortcut}
            >
              Reset to defaults
            </Button>
          </View>
        </ScrollView>
      </View>
      <PrioritiesSheet
        visible={isPicking}
        onPick={pick}
        onClose={() => onPickingChange(false)}
      />
      <QuickRateSheet gaps={gaps} onClose={() => setGaps(null)} />
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1 },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.gutter,
    paddingRight: SPACE.tight,
    paddingVertical: 2,
    borderBottomWidth: 1,
  },
  title: { flex: 1 },
  rows: { paddingHorizontal: SPACE.gutter },
  shortcuts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.gap,
    paddingVertical: SPACE.gutter,
  },
  shortcut: { flexGrow: 1 },
});
