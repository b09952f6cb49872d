import Button from '@/components/ui/controls/Button';
import Notice from '@/components/ui/feedback/Notice';
import { countOf } from '@/core/words';
import { useCollege } from '@/hooks/colleges/useCollege';
import { usePhotoBatches } from '@/hooks/records/usePhotoBatches';
import { useRecord } from '@/hooks/records/useRecordsOf';
import { dropPhotos, retryPhotos } from '@/stores/actions/photos';

function BatchNotice({ batch, style }) {
  const { visitId, total, waiting, lost, isStalled } = batch;
  const college = useCollege(useRecord('visit', visitId)?.collegeId);

  const problem = (words, label, onPress) => (
    <Notice
      tone="error"
      style={style}
      action={
        <Button mode="text" compact onPress={() => onPress(batch)}>
          {label}
        </Button>
      }
    >
      {words}
    </Notice>
  );

  if (isStalled) {
    return problem(
      `${countOf(waiting.length, 'photo')} couldn’t be saved. Free up some storage.`,
      'Try again',
      retryPhotos
    );
  }
  if (waiting.length === 0) {
    return problem(
      `The app closed too soon to save ${countOf(lost, 'photo')} of ${total}. Add what is missing to ${college?.name ?? 'the visit'} again.`,
      'Got it',
      dropPhotos
    );
  }
  // One photo is saved before a notice could be read.
  if (total === 1) return null;
  return (
    <Notice icon="photo-library" style={style}>
      Saving photo {total - waiting.length + 1} of {total}…
    </Notice>
  );
}

/** How the saving of chosen photos stands. */
export default function PhotoProgress({ style }) {
  const batches = usePhotoBatches();
  return batches.map((batch) => (
    <BatchNotice key={batch.id} batch={batch} style={style} />
  ));
}
