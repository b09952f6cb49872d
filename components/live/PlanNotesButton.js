import { useState } from 'react';
import PlanNotes from '@/components/shared/visit/plans/PlanNotes';
import IconButton from '@/components/ui/controls/IconButton';
import Sheet from '@/components/ui/overlays/Sheet';

/** For the header, so that the plan's notes are one tap away however long the feed is. */
export default function PlanNotesButton({ visit }) {
  const [isOpen, setIsOpen] = useState(false);
  if (!visit.notes) return null;
  return (
    <>
      <IconButton
        icon="event-note"
        label="Show the plan’s notes"
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title="The plan" onClose={() => setIsOpen(false)}>
        <PlanNotes visit={visit} />
      </Sheet>
    </>
  );
}
