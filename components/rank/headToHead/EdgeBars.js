import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import StarFigure from '@/components/shared/score/StarFigure';
import Text from '@/components/ui/content/Text';
import { RADIUS, SPACE } from '@/constants/Layout';
import { isRatedAtBoth } from '@/core/ranking/headToHead';
import { pointsText, spokenPoints, spokenStars } from '@/core/ranking/wording';
import { useHasLargeText } from '@/hooks/screen/useTextScale';
import Meter from '../Meter';

function spokenEdge({ label, tenths, stars }, names) {
  const lead =
    tenths === 0
      ? 'even'
      : `${names[tenths > 0 ? 0 : 1]} ahead by ${spokenPoints(Math.abs(tenths))}`;
  return `${label}: ${lead}, ${stars.map(spokenStars).join(' against ')}`;
}

function Side({ stars, tenths, isEarned, style }) {
  const { colors } = useTheme();
  const [fill, tone] = isEarned
    ? ['primaryContainer', 'onPrimaryContainer']
    : ['surfaceVariant', 'muted'];
  return (
    <View style={[styles.side, style]}>
      {stars === null ? (
        <Text variant="bodySmall" tone="muted">
          Unrated
        </Text>
      ) : (
        <StarFigure stars={stars} />
      )}
      {tenths > 0 && (
        <Text
          variant="labelSmall"
          tone={tone}
          style={[styles.gain, { backgroundColor: colors[fill] }]}
        >
          +{pointsText(tenths)}
        </Text>
      )}
    </View>
  );
}

function Edge({ edge, names, largest }) {
  const { weight, tenths, stars } = edge;
  const isStacked = useHasLargeText();
  const isEarned = isRatedAtBoth(edge);
  const bar = { color: isEarned ? 'primary' : 'outline', style: styles.half };
  const label = (
    <Text variant="bodyMedium" style={styles.label}>
      {edge.label}{' '}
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
        <Side stars={stars[0]} tenths={tenths} isEarned={isEarned} />
        {!isStacked && label}
        <Side
          stars={stars[1]}
          tenths={-tenths}
          isEarned={isEarned}
          style={styles.right}
        />
      </View>
      <View style={styles.bars}>
        <Meter share={Math.max(0, tenths) / largest} fromEnd {...bar} />
        <Meter share={Math.max(0, -tenths) / largest} {...bar} />
      </View>
    </View>
  );
}

/** Each category's stars on both sides, with a bar toward the college that it favors. */
export default function EdgeBars({ edges, names }) {
  const largest = Math.max(1, ...edges.map(({ tenths }) => Math.abs(tenths)));
  const lopsided = edges.filter((edge) => !isRatedAtBoth(edge));
  const draw = (edge) => (
    <Edge key={edge.category} edge={edge} names={names} largest={largest} />
  );
  return (
    <View style={styles.edges}>
      {edges.filter(isRatedAtBoth).map(draw)}
      {lopsided.length > 0 && (
        <View style={styles.lopsided}>
          <Text variant="labelMedium" heading={3}>
            Rated at only one
          </Text>
          <Text variant="bodySmall" tone="muted">
            A missing rating is left out of a score, which is the same as giving
            it that college’s average.
          </Text>
        </View>
      )}
      {lopsided.map(draw)}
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
    alignItems: 'center',
    columnGap: 6,
  },
  right: { flexDirection: 'row-reverse' },
  gain: {
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: RADIUS.dense,
    overflow: 'hidden',
  },
  label: { textAlign: 'center' },
  lopsided: { marginTop: SPACE.tight },
  bars: { flexDirection: 'row', gap: 2 },
  half: { flex: 1 },
});
