import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Text from '@/components/ui/content/Text';
import Button from '@/components/ui/controls/Button';
import IconButton from '@/components/ui/controls/IconButton';
import Row from '@/components/ui/controls/Row';
import { SPACE } from '@/constants/Layout';
import { ratingGaps } from '@/core/ranking/gaps';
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
import CategorySheet from './CategorySheet';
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
  // Null while closed; `{}` adds a category, and `{category}` edits one.
  const [naming, setNaming] = useState(null);
  const list = useRef(null);
  const shares = weightShares(weights);

  function pick(priorities) {
    onPickingChange(false);
    apply((before) => weightsFromPriorities(before, priorities));
  }

  function offerToRate(category) {
    list.current.scrollToEnd();
    setGaps(ratingGaps(colleges, [category]));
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
          {/* Large text needs its room, and the last row does the same. */}
          {!hasLargeText && (
            <IconButton
              icon="playlist-add"
              label="Add category"
              onPress={() => setNaming({})}
            />
          )}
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
        <ScrollView ref={list} contentContainerStyle={styles.rows}>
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
              onEdit={setNaming}
            />
          ))}
          <Row
            icon="add"
            title="Add your own category"
            detail={
              hasLargeText
                ? null
                : 'A program, a team, anything that matters to you'
            }
            trailing={null}
            onPress={() => setNaming({})}
          />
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
      {naming && (
        <CategorySheet
          {...naming}
          onAdded={offerToRate}
          onClose={() => setNaming(null)}
        />
      )}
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
