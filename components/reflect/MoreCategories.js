import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import QuickRateSheet from '@/components/rank/QuickRateSheet';
import CategorySheet from '@/components/rank/weights/CategorySheet';
import Text from '@/components/ui/content/Text';
import Chip from '@/components/ui/controls/Chip';
import { SPACE } from '@/constants/Layout';
import { ratingGaps } from '@/core/ranking/gaps';
import { isInTheRunning } from '@/core/ranking/rank';
import { contentsText } from '@/core/visits/digest';
import { countOf } from '@/core/words';
import { useRanking } from '@/hooks/records/useRanking';
import { useVisitEntries } from '@/hooks/records/useVisitParts';
import { saveWeights } from '@/stores/actions/ranking';
import { showToast } from '@/stores/ui/messages';

/** A switch for each of these `weights`, and a way to add a category, without leaving Reflect. */
export default function MoreCategories({ visit, weights }) {
  const { colleges } = useRanking();
  const entries = useVisitEntries(visit.id);
  const [isAdding, setIsAdding] = useState(false);
  const [gaps, setGaps] = useState(null);
  const filedUnder = (category) =>
    contentsText(entries.filter((entry) => entry.category === category));

  function offerToRate(category) {
    const elsewhere = ratingGaps(colleges.filter(isInTheRunning), [
      category,
    ]).filter(({ collegeId }) => collegeId !== visit.collegeId);
    if (elsewhere.length === 0) return;
    showToast(`Added. ${countOf(elsewhere.length, 'other college')} to rate.`, {
      label: 'Rate now',
      onPress: () => setGaps(elsewhere),
    });
  }

  return (
    <View>
      <Text variant="titleSmall" heading={3}>
        Rate more
      </Text>
      <Text variant="bodyMedium" tone="muted">
        A category that you switch on counts for every college.
      </Text>
      <View role="group" aria-label="More categories" style={styles.chips}>
        {weights.map((entry) => (
          <Chip
            key={entry.category}
            role="checkbox"
            label={[entry.label, filedUnder(entry.category)]
              .filter(Boolean)
              .join(' · ')}
            selected={entry.enabled}
            onPress={() => saveWeights([{ ...entry, enabled: !entry.enabled }])}
          />
        ))}
        <Chip
          icon="add"
          label="Add your own"
          onPress={() => setIsAdding(true)}
        />
      </View>
      {isAdding && (
        <CategorySheet
          onAdded={offerToRate}
          onClose={() => setIsAdding(false)}
        />
      )}
      <QuickRateSheet gaps={gaps} onClose={() => setGaps(null)} />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.gap },
});
