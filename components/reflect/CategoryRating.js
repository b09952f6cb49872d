import { StyleSheet } from 'react-native';
import CategoryFacts from '@/components/rank/score/CategoryFacts';
import SetAside from '@/components/shared/drafts/SetAside';
import StarPicker from '@/components/shared/score/StarPicker';
import VisitNotes from '@/components/shared/visit/VisitNotes';
import Card from '@/components/ui/layout/Card';
import { SPACE } from '@/constants/Layout';
import { countOf } from '@/core/words';
import OtherVisits from './OtherVisits';
import StarsElsewhere from './StarsElsewhere';

/** One category of Reflect: its stars, and what helps to choose them. */
export default function CategoryRating({
  visit,
  college,
  category,
  ratings,
  onFile,
}) {
  const { id, label, icon, anchors } = category;
  return (
    <Card style={styles.card}>
      <StarPicker
        title={label}
        icon={icon}
        anchors={anchors}
        stars={ratings.values[id]}
        onChange={(stars) => ratings.change(id, stars)}
      />
      <SetAside
        versions={ratings.setAside}
        name={id}
        describe={(stars) => (stars ? countOf(stars, 'star') : 'Didn’t see')}
      />
      <OtherVisits visit={visit} category={id} stars={ratings.values[id]} />
      {college && <CategoryFacts college={college} category={id} />}
      <VisitNotes visitId={visit.id} category={id} onFile={onFile} />
      <StarsElsewhere collegeId={visit.collegeId} category={id} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.wide, paddingTop: SPACE.gap },
});
