import { Platform, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Icon from '@/components/ui/content/Icon';
import Text from '@/components/ui/content/Text';
import Tappable from '@/components/ui/controls/Tappable';
import { SPACE } from '@/constants/Layout';
import { extremesOf } from '@/core/compare/extremes';
import { useHasLargeText, useTextScale } from '@/hooks/screen/useTextScale';
import CollegeLabel from './CollegeLabel';

function Label({ row, onExplain }) {
  const Container = row.explanation ? Tappable : View;
  const button = row.explanation && {
    accessibilityHint: 'Explains this figure',
    onPress: () => onExplain(row.explanation),
  };
  return (
    <View role="rowheader">
      <Container style={styles.label} {...button}>
        {row.icon && <Icon name={row.icon} size={18} />}
        <Text variant="bodyMedium" tone="muted" style={styles.shrinking}>
          {row.label}
        </Text>
        {button && <Icon name="info-outline" size={14} />}
      </Container>
    </View>
  );
}

const ARROWS = { highest: 'arrow-upward', lowest: 'arrow-downward' };

/** Says which end of its row a figure is at, and leaves good or bad to the reader. */
function Extreme({ end, word }) {
  return (
    <View style={styles.extreme}>
      <Icon name={ARROWS[end]} size={12 * useTextScale()} tone="primary" />
      <Text variant="labelSmall" tone="primary">
        {word}
      </Text>
    </View>
  );
}

function Cell({ cell, extreme, column, label, isStacked }) {
  const { text, note, isMissing, view, spoken = text } = cell;
  const hasLargeText = useHasLargeText();
  const layout =
    LAYOUTS[isStacked ? (hasLargeText ? 'under' : 'beside') : 'column'];
  // A phone's screen reader knows nothing of tables, so each cell says what it is.
  const reading = Platform.OS !== 'web' && {
    accessible: true,
    'aria-label': [column.name, label, spoken, extreme?.word, note]
      .filter(Boolean)
      .join(', '),
  };

  return (
    <View role="cell" style={layout.cell} {...reading}>
      {isStacked && (
        <CollegeLabel series={column.series} variant="bodySmall">
          {column.shortName}
        </CollegeLabel>
      )}
      <View style={layout.value}>
        {view ?? (
          <Text
            variant={isMissing ? 'bodySmall' : 'labelMedium'}
            tone={isMissing ? 'muted' : 'onSurface'}
            style={layout.text}
          >
            {text}
          </Text>
        )}
        {extreme && <Extreme {...extreme} />}
        {note ? (
          <Text variant="bodySmall" tone="muted" style={layout.text}>
            {note}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

/** A row's label is above its cells, which leaves them the whole width. */
export default function TableRow({ row, columns, isStacked, onExplain }) {
  const { colors } = useTheme();
  const extremes = extremesOf(row.cells);
  return (
    <View
      role="row"
      style={[styles.row, { borderColor: colors.outlineVariant }]}
    >
      <Label row={row} onExplain={onExplain} />
      <View style={isStacked ? styles.stack : styles.cells}>
        {columns.map((column, at) => (
          <Cell
            key={column.id}
            cell={row.cells[at]}
            extreme={extremes[at]}
            column={column}
            label={row.label}
            isStacked={isStacked}
          />
        ))}
      </View>
      {row.caveat ? (
        <View role="cell" style={styles.caveat}>
          <Text variant="bodySmall" tone="muted">
            {row.caveat}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: SPACE.wide, borderBottomWidth: 1 },
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: SPACE.gap,
  },
  extreme: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  caveat: { paddingTop: SPACE.gap },
  shrinking: { flexShrink: 1 },
  cells: { flexDirection: 'row' },
  stack: { gap: SPACE.gap },
});

// Where a value stands: in its college's column, or beside or under its name.
const LAYOUTS = {
  column: StyleSheet.create({
    cell: { flex: 1, paddingHorizontal: SPACE.tight },
    value: { alignItems: 'center' },
    text: { maxWidth: '100%', textAlign: 'center' },
  }),
  beside: StyleSheet.create({
    cell: {
      flexDirection: 'row',
      justifyContent: 'space-between',
      gap: SPACE.gap,
    },
    value: { maxWidth: '45%', alignItems: 'flex-end' },
    text: { textAlign: 'right' },
  }),
  under: StyleSheet.create({
    value: { alignItems: 'flex-start', paddingLeft: 22 },
  }),
};
