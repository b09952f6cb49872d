import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useCategoryEntries } from '@/components/shared/visit/useCategoryEntries';
import VisitNotes from '@/components/shared/visit/VisitNotes';
import Icon from '@/components/ui/content/Icon';
import Row from '@/components/ui/controls/Row';
import Card from '@/components/ui/layout/Card';
import { SPACE } from '@/constants/Layout';

/** What was captured under no category, folded away until it is wanted. */
export default function GeneralNotes({ visitId, onFile }) {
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
      {isOpen && (
        <VisitNotes visitId={visitId} category={null} onFile={onFile} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
  open: { paddingBottom: SPACE.gutter },
});
