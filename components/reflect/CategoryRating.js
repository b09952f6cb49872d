import { StyleSheet } from 'react-native';
import StarPicker from '@/components/shared/score/StarPicker';
import VisitNotes from '@/components/shared/visit/VisitNotes';
import Card from '@/components/ui/layout/Card';
import { SPACE } from '@/constants/Layout';
import { CATEGORY_BY_ID } from '@/core/categories';
import StarsElsewhere from './StarsElsewhere';

/** One category of Reflect: its stars, and what helps to choose them. */
export default function CategoryRating({ visit, category, stars, onChange }) {
  const { label, icon } = CATEGORY_BY_ID[category];
  return (
    <Card style={styles.card}>
      <StarPicker
        title={label}
        icon={icon}
        category={category}
        stars={stars}
        onChange={onChange}
      />
      <VisitNotes visitId={visit.id} category={category} />
      <StarsElsewhere collegeId={visit.collegeId} category={category} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.wide, paddingTop: SPACE.gap },
});
