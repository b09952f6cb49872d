import { lookOf } from '@/components/shared/visit/entryLooks';
import Text from '@/components/ui/content/Text';
import Chip from '@/components/ui/controls/Chip';
import { reasonsFor } from '@/core/visits/campusPlaces';
import { useRecord } from '@/hooks/records/useRecordsOf';
import { editEntry } from '@/stores/actions/entries';
import ChipStrip from './ChipStrip';

/** One-tap reasons that fill out a note which is saved already. */
export default function ReasonChips({ noteId }) {
  const note = useRecord('entry', noteId);
  const reasons = note ? reasonsFor(note) : [];
  if (reasons.length === 0) return null;
  return (
    <ChipStrip key={noteId} role="group" aria-label="Add a reason">
      <Text variant="labelMedium" tone={lookOf(note).tone}>
        Why?
      </Text>
      {reasons.map(({ reason, isGiven, text }) => (
        <Chip
          key={reason}
          role="checkbox"
          label={reason}
          selected={isGiven}
          onPress={() => editEntry(note, { text })}
        />
      ))}
    </ChipStrip>
  );
}
