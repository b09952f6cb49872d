import { StyleSheet } from 'react-native';
import SetAside from '@/components/shared/drafts/SetAside';
import StarPicker from '@/components/shared/score/StarPicker';
import VisitNotes from '@/components/shared/visit/VisitNotes';
import Card from '@/components/ui/layout/Card';
import { SPACE } from '@/constants/Layout';
import { CATEGORY_BY_ID } from '@/core/categories';
import { countOf } from '@/core/words';
import StarsElsewhere from './StarsElsewhere';

/** One category of Reflect: its stars, and what helps to choose them. */
export default function CategoryRating({ visit, category, ratings }) {
  const { label, icon } = CATEGORY_BY_ID[category];
  return (
    <Card style={styles.card}>
      <StarPicker
        title={label}
        icon={icon}
        category={category}
        stars={ratings.values[category]}
        onChange={(stars) => ratings.change(category, stars)}
      />
      <SetAside
        versions={ratings.setAside}
        name={category}
        describe={(stars) => countOf(stars, 'star')}
      />
      <VisitNotes visitId={visit.id} category={category} />
      <StarsElsewhere collegeId={visit.collegeId} category={category} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.wide, paddingTop: SPACE.gap },
});
