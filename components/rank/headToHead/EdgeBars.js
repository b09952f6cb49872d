import { StyleSheet, View } from 'react-native';
import Text from '@/components/ui/Text';
import { SPACE } from '@/constants/Layout';
import { categoryLabel, spokenStars } from '@/core/ranking/wording';
import { countOf } from '@/core/words';
import { useHasLargeText } from '@/hooks/useTextScale';
import Meter from '../Meter';
import StarFigure from '../StarFigure';

function spokenEdge({ category, points, stars }, names) {
  const lead =
    points === 0
      ? 'even'
      : `${names[points > 0 ? 0 : 1]} ahead by ${countOf(Math.abs(points), 'point')}`;
  return `${categoryLabel(category)}: ${lead}, ${stars.map(spokenStars).join(' against ')}`;
}

function Gain({ points, style }) {
  return (
    <Text variant="labelMedium" tone="primary" style={style}>
      {points > 0 && `+${points}`}
    </Text>
  );
}

function Edge({ edge, names, largest }) {
  const { category, weight, points, stars } = edge;
  const isStacked = useHasLargeText();
  const label = (
    <Text
      variant="bodyMedium"
      style={[styles.label, !isStacked && styles.between]}
    >
      {categoryLabel(category)}{' '}
      <Text variant="bodySmall" tone="muted">
        ×{weight}
      </Text>
    </Text>
  );
  return (
    <View
      accessible
      role="img"
      aria-label={spokenEdge(edge, names)}
      style={styles.edge}
    >
      {isStacked && label}
      <View style={styles.line}>
        <View style={styles.side}>
          <StarFigure stars={stars[0]} />
          <Gain points={points} />
        </View>
        {!isStacked && label}
        <View style={[styles.side, styles.right]}>
          <StarFigure stars={stars[1]} />
          <Gain points={-points} />
        </View>
      </View>
      <View style={styles.bars}>
        <Meter
          share={Math.max(0, points) / largest}
          fromEnd
          style={styles.half}
        />
        <Meter share={Math.max(0, -points) / largest} style={styles.half} />
      </View>
    </View>
  );
}

/** Each category's stars on both sides, with a bar toward the college that it favors. */
export default function EdgeBars({ edges, names }) {
  const largest = Math.max(1, ...edges.map(({ points }) => Math.abs(points)));
  const hasUnrated = edges.some(({ stars }) => stars.includes(null));
  return (
    <View style={styles.edges}>
      {edges.map((edge) => (
        <Edge key={edge.category} edge={edge} names={names} largest={largest} />
      ))}
      <Text variant="bodySmall" tone="muted">
        × is the weight, and + the points gained on the other college.
        {hasUnrated && ' An unrated category counts as that college’s average.'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  edges: { gap: 10 },
  edge: { gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center' },
  side: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.gap,
  },
  right: { flexDirection: 'row-reverse' },
  label: { textAlign: 'center' },
  between: { flex: 2 },
  bars: { flexDirection: 'row', gap: 2 },
  half: { flex: 1 },
});
