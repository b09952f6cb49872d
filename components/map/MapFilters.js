import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import ChipGroup from '@/components/ui/controls/ChipGroup';
import { READABLE_WIDTH, SPACE } from '@/constants/Layout';
import { INTERESTS } from '@/core/interest';
import { VISIT_FILTERS } from '@/core/map/ownColleges';

export default function MapFilters({ filter, onChange }) {
  const { colors } = useTheme();
  const group = (key, label, options) => (
    <ChipGroup
      multiple
      label={label}
      options={options}
      value={filter[key]}
      onChange={(chosen) => onChange({ ...filter, [key]: chosen })}
      style={styles.group}
    />
  );

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.groups}
    >
      {group('visits', 'Visit status', VISIT_FILTERS)}
      <View style={[styles.rule, { borderColor: colors.outlineVariant }]} />
      {group('interests', 'Interest', INTERESTS)}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { ...READABLE_WIDTH, flexGrow: 0, flexShrink: 0 },
  groups: {
    gap: SPACE.gap,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.tight,
  },
  group: { flexWrap: 'nowrap' },
  rule: { marginVertical: SPACE.gap, borderLeftWidth: 1 },
});
