import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import StarFigure from '@/components/shared/score/StarFigure';
import Icon from '@/components/ui/content/Icon';
import Text from '@/components/ui/content/Text';
import Tappable from '@/components/ui/controls/Tappable';
import { SPACE } from '@/constants/Layout';
import { MAX_STARS } from '@/core/categories';
import { scoreBreakdown } from '@/core/ranking/breakdown';
import { pointsText, spokenPoints, spokenStars } from '@/core/ranking/wording';
import { useHasLargeText } from '@/hooks/screen/useTextScale';
import Meter from '../Meter';
import CategoryEvidence from './CategoryEvidence';

const COLUMNS = ['Weight', 'Stars', 'Points'];

function PointsLine({ line, largest, isOpen, onPress }) {
  const { label, weight, stars, tenths, most } = line;
  const isStacked = useHasLargeText();
  return (
    <Tappable
      aria-label={`${label}: weight ${weight}, ${spokenStars(stars)}, ${spokenPoints(tenths)} of ${most / 10}`}
      accessibilityHint="Shows the visits and notes behind it"
      aria-expanded={isOpen}
      onPress={onPress}
      style={styles.line}
    >
      <View style={styles.category}>
        <Text variant="labelMedium">{label}</Text>
        <Meter
          share={stars / MAX_STARS}
          style={{ width: `${(100 * most) / largest}%` }}
        />
        {isStacked && (
          <Text variant="bodySmall" tone="muted">
            {`Weight ${weight}\n${spokenStars(stars)}`}
          </Text>
        )}
      </View>
      {!isStacked && (
        <>
          <Text variant="bodyMedium" style={styles.cell}>
            {weight}
          </Text>
          <StarFigure stars={stars} style={styles.cell} />
        </>
      )}
      <View>
        <Text variant="titleSmall" style={styles.cell}>
          {pointsText(tenths)}
        </Text>
        <Text variant="bodySmall" tone="muted" style={styles.cell}>
          of {pointsText(most)}
        </Text>
      </View>
      <Icon
        name={isOpen ? 'expand-less' : 'expand-more'}
        style={styles.arrow}
      />
    </Tappable>
  );
}

/** Each category's weight, stars and points, and their sum. A line opens to its visits. */
export default function PointsTable({ row, counted, onLeave }) {
  const { colors } = useTheme();
  const isStacked = useHasLargeText();
  const [openCategory, setOpenCategory] = useState(null);
  const { lines, rounding } = scoreBreakdown(row, counted);
  const largest = Math.max(...lines.map(({ most }) => most));
  const rule = [styles.ruled, { borderColor: colors.outlineVariant }];

  return (
    <View>
      <View aria-hidden style={[styles.edge, styles.head]}>
        {(isStacked ? COLUMNS.slice(-1) : COLUMNS).map((column) => (
          <Text
            key={column}
            variant="labelSmall"
            tone="muted"
            style={styles.cell}
          >
            {column}
          </Text>
        ))}
      </View>
      {lines.map((line) => {
        const isOpen = openCategory === line.category;
        return (
          <View key={line.category} style={rule}>
            <PointsLine
              line={line}
              largest={largest}
              isOpen={isOpen}
              onPress={() => setOpenCategory(isOpen ? null : line.category)}
            />
            {isOpen && (
              <CategoryEvidence
                college={row.college}
                category={line.category}
                onLeave={onLeave}
              />
            )}
          </View>
        );
      })}
      {rounding !== 0 && (
        <View accessible style={[styles.edge, styles.rounding, rule]}>
          <Text variant="bodySmall" tone="muted" style={styles.category}>
            Rounding
          </Text>
          <Text variant="bodySmall" tone="muted" style={styles.cell}>
            {`${rounding > 0 ? '+' : '−'}${pointsText(Math.abs(rounding))}`}
          </Text>
        </View>
      )}
      <View
        accessible
        style={[styles.edge, styles.total, { borderColor: colors.outline }]}
      >
        <Text variant="titleSmall" style={styles.category}>
          Total
        </Text>
        <Text variant="titleMedium" tone="primary" style={styles.cell}>
          {row.score}
        </Text>
      </View>
    </View>
  );
}

const ARROW_WIDTH = 28;

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACE.tight,
  },
  ruled: { borderTopWidth: 1 },
  edge: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: ARROW_WIDTH,
  },
  head: { justifyContent: 'flex-end', paddingBottom: SPACE.tight },
  rounding: { paddingVertical: SPACE.tight },
  total: { borderTopWidth: 1, paddingTop: SPACE.gap },
  category: { flex: 1, gap: SPACE.tight, paddingRight: SPACE.tight },
  cell: {
    minWidth: 54,
    justifyContent: 'flex-end',
    textAlign: 'right',
    fontVariant: ['tabular-nums'],
  },
  arrow: { width: ARROW_WIDTH, textAlign: 'right' },
});
