import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Text from '@/components/ui/content/Text';
import { RADIUS, READABLE_WIDTH, SPACE } from '@/constants/Layout';
import { useTextScale } from '@/hooks/screen/useTextScale';
import SeriesKey from './SeriesKey';
import TableRow from './TableRow';

// In points, at the usual text size.
const NARROWEST_COLUMN = 72;
const LETTER_WIDTH = 6.6;

/** Whether columns would be too narrow for a price, or for a word of a name. */
function useIsStacked(columns) {
  const { width } = useWindowDimensions();
  const room = Math.min(width, READABLE_WIDTH.maxWidth) - 2 * SPACE.gutter;
  const words = columns.flatMap(({ shortName }) => shortName.split(/[ -]/));
  const needed = Math.max(
    NARROWEST_COLUMN,
    ...words.map(({ length }) => length * LETTER_WIDTH)
  );
  return room / columns.length < needed * useTextScale();
}

function Head({ columns }) {
  const { colors } = useTheme();
  return (
    <View
      role="row"
      style={[styles.head, { backgroundColor: colors.surfaceVariant }]}
    >
      <View role="cell" />
      {columns.map(({ id, name, shortName, series }) => (
        <View
          key={id}
          role="columnheader"
          aria-label={name}
          style={styles.column}
        >
          <SeriesKey series={series} />
          <Text variant="labelSmall" style={styles.name}>
            {shortName}
          </Text>
        </View>
      ))}
    </View>
  );
}

/**
 * `rows` as `compareStatistics` makes them. A row may have an `icon` or a `caveat`, and a cell
 * a `view` with its `spoken` words, and a `value` for `extremesOf`. Where columns won't fit, each row lists the colleges.
 */
export default function ComparisonTable({ label, columns, rows, onExplain }) {
  const isStacked = useIsStacked(columns);
  return (
    <View role="table" aria-label={label}>
      {!isStacked && <Head columns={columns} />}
      {rows.map((row) => (
        <TableRow
          key={row.id}
          row={row}
          columns={columns}
          isStacked={isStacked}
          onExplain={onExplain}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    paddingVertical: SPACE.gap,
    borderRadius: RADIUS.dense,
  },
  column: { flex: 1, alignItems: 'center', gap: 2, paddingHorizontal: 1 },
  name: { maxWidth: '100%', textAlign: 'center' },
});
