import { StyleSheet, View } from 'react-native';
import AddToCompareButton from '@/components/compare/AddToCompareButton';
import ScanCardButton from '@/components/contacts/ScanCardButton';
import SuggestButtons from '@/components/dashboard/SuggestButtons';
import { SPACE } from '@/constants/Layout';

/** The header's secondary actions on a college, in a row that wraps. */
export default function ProfileActions({ college }) {
  return (
    <View style={styles.row}>
      <SuggestButtons collegeId={college.id} mode="text" compact />
      <ScanCardButton collegeId={college.id} />
      <AddToCompareButton collegeId={college.id} mode="text" compact />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    columnGap: SPACE.gap,
  },
});
