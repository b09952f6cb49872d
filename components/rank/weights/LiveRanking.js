import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Text from '@/components/ui/content/Text';
import { READABLE_WIDTH, SPACE } from '@/constants/Layout';
import { isScored, rankColleges } from '@/core/ranking/rank';
import { useHasLargeText, useTextScale } from '@/hooks/screen/useTextScale';
import SlidingRow from './SlidingRow';

// Only rows this near the view are drawn, so a drag costs the same for any list.
const SPARE_ROWS = 6;

const placesOf = (rows) =>
  new Map(rows.map(({ college, place }) => [college.collegeId, place]));

/** A one-line-a-college ranking, with how far each has moved since it appeared. */
export default function LiveRanking({ colleges, weights }) {
  const rowHeight = 8 + 38 * useTextScale();
  const hasLargeText = useHasLargeText();
  const ranking = rankColleges(colleges, weights);
  const rows = ranking.rows.filter(isScored);
  const [startingPlaces] = useState(() => placesOf(rows));
  const [topIndex, setTopIndex] = useState(0);
  const [height, setHeight] = useState(0);

  if (rows.length === 0) {
    return (
      <View style={styles.empty}>
        <Text variant="titleSmall">
          {ranking.needsWeights ? 'Set weights' : 'No scores yet'}
        </Text>
        {!hasLargeText && (
          <Text variant="bodyMedium" tone="muted" style={styles.centered}>
            {ranking.needsWeights
              ? 'Give at least one category a weight above 0.'
              : 'Once you rate a visit, your ranking re-sorts here as you slide.'}
          </Text>
        )}
      </View>
    );
  }

  const inView = Math.ceil(height / rowHeight);
  const first = Math.max(
    0,
    Math.min(topIndex, rows.length - inView) - SPARE_ROWS
  );
  return (
    <ScrollView
      tabIndex={0}
      scrollEventThrottle={16}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) =>
        setTopIndex(Math.floor(nativeEvent.contentOffset.y / rowHeight))
      }
      style={styles.list}
    >
      <View
        role="list"
        aria-label="Ranking"
        style={[READABLE_WIDTH, { height: rows.length * rowHeight }]}
      >
        {rows.slice(first, topIndex + inView + SPARE_ROWS).map((row, index) => (
          <SlidingRow
            key={row.college.collegeId}
            top={(first + index) * rowHeight}
            height={rowHeight}
            row={row}
            counted={ranking.counted}
            nameLines={hasLargeText ? 2 : 1}
            climb={
              (startingPlaces.get(row.college.collegeId) ?? row.place) -
              row.place
            }
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  empty: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.tight,
    overflow: 'hidden',
    paddingHorizontal: SPACE.section,
  },
  centered: { textAlign: 'center' },
});
