import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Card from '@/components/ui/Card';
import Icon from '@/components/ui/Icon';
import Row from '@/components/ui/Row';
import { SPACE } from '@/constants/Layout';
import { useCategoryEntries } from '@/hooks/useCategoryEntries';
import VisitNotes from './VisitNotes';

/** What was captured under no category, folded away until it is wanted. */
export default function GeneralNotes({ visitId }) {
  const { length } = useCategoryEntries(visitId, null);
  const [isOpen, setIsOpen] = useState(false);
  if (length === 0) return null;
  return (
    <Card style={[styles.card, isOpen && styles.open]}>
      <Row
        icon="sticky-note-2"
        title={`General notes and photos (${length})`}
        aria-expanded={isOpen}
        trailing={<Icon name={isOpen ? 'expand-less' : 'expand-more'} />}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && <VisitNotes visitId={visitId} category={null} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
  open: { paddingBottom: SPACE.gutter },
});
