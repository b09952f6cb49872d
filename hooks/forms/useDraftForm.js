import { draftOver } from '@/core/drafts';
import { useKeptState } from '@/hooks/records/useKeptState';
import { useFormOn } from './useForm';

/**
 * A useForm whose changes are kept under `key` until they are saved, through a
 * closed sheet or a dead battery. `onSubmit` resolves to whether it saved.
 * Where `savedValues` can change, show `setAside` with SetAside or DraftField,
 * and name in `choices` the fields that are picked, not typed.
 */
export function useDraftForm(key, schema, savedValues, onSubmit, choices) {
  const [stored, store] = useKeptState(key);
  const draft = draftOver(savedValues, stored, store, choices);
  const clearEdits = () => store(draft.remainder);

  async function submit(data) {
    if (await onSubmit(data)) clearEdits();
  }

  const form = useFormOn(schema, draft.values, draft.change, submit);
  return {
    ...form,
    // A save shows before the draft is cleared, and must not pass for someone else's.
    setAside: form.isBusy ? [] : draft.setAside,
    hasDraft: Object.keys(draft.edits).length > 0,
    discardDraft: clearEdits,
  };
}
