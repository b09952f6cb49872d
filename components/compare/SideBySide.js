import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/Layout';
import { useHasLargeText } from '@/hooks/screen/useTextScale';

/** Two colleges to a line, each drawn by `Cell` from its column. */
export default function SideBySide({ columns, Cell }) {
  const isStacked = useHasLargeText();
  return (
    <View style={styles.grid}>
      {columns.map((column) => (
        <View
          key={column.id}
          role="group"
          aria-label={column.name}
          style={[styles.cell, isStacked && styles.stacked]}
        >
          <Cell {...column} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: SPACE.wide,
  },
  cell: { width: '48%', gap: SPACE.tight },
  stacked: { width: '100%' },
});
