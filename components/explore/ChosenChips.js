import { StyleSheet, View } from 'react-native';
import Chip from '@/components/ui/controls/Chip';
import { SPACE } from '@/constants/Layout';

const Removable = ({ label, onPress }) => (
  <Chip
    selected
    label={label}
    aria-label={`Remove ${label}`}
    trailingIcon="close"
    onPress={onPress}
  />
);

/** All that narrows the list, whether typed or chosen. The chips wrap, so that none is out of sight. */
export default function ChosenChips({ search, onChangeText }) {
  const { terms, chosen, changeFilters } = search;
  if (terms.length + chosen.length === 0) return null;
  return (
    <View style={styles.chips}>
      {terms.map(({ label, without }, at) => (
        <Removable
          key={at}
          label={label}
          onPress={() => onChangeText(without)}
        />
      ))}
      {chosen.map(({ key, label, removal }) => (
        <Removable
          key={key}
          label={label}
          onPress={() => changeFilters(removal)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.gap,
    paddingHorizontal: SPACE.gutter,
  },
});
