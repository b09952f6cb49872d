import { StyleSheet, View } from 'react-native';
import Icon from '@/components/ui/content/Icon';
import Text from '@/components/ui/content/Text';
import { SPACE } from '@/constants/Layout';
import { categoryFacts } from '@/core/ranking/categoryFacts';
import { useAboutMe } from '@/hooks/colleges/useAboutMe';
import { useCatalogue } from '@/stores/catalogue';
import { usePriceText } from '../usePriceText';

/** What is known of a whole `college` in a category, to rate it by. */
export default function CategoryFacts({ college, category }) {
  const [aboutMe] = useAboutMe();
  const meta = useCatalogue((state) => state.meta);
  const price = usePriceText(college.id);
  const facts = categoryFacts(category, college, { aboutMe, meta, price });
  if (facts.length === 0) return null;
  return (
    <View style={styles.facts}>
      <Icon name="info-outline" size={16} style={styles.icon} />
      <View style={styles.lines}>
        {facts.map((fact) => (
          <Text key={fact} variant="bodyMedium">
            {fact}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', gap: SPACE.gap },
  icon: { marginTop: 2 },
  lines: { flex: 1 },
});
