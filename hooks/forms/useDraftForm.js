import { useKeptState } from '@/hooks/records/useKeptState';
import { useFormOn } from './useForm';

/**
 * A useForm whose changes are kept under `key` until they are saved, through a
 * closed sheet or a dead battery. `onSubmit` resolves to whether it saved.
 */
export function useDraftForm(key, schema, savedValues, onSubmit) {
  const [draft, setDraft] = useKeptState(key);
  const discardDraft = () => setDraft(undefined);

  async function submit(data) {
    if (await onSubmit(data)) discardDraft();
  }

  const form = useFormOn(
    schema,
    { ...savedValues, ...draft },
    (name, value) => setDraft({ ...draft, [name]: value }),
    submit
  );
  return { ...form, hasDraft: Boolean(draft), discardDraft };
}
