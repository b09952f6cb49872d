import TextField from '@/components/ui/forms/TextField';
import SetAside from './SetAside';

/** A text field of a form from useDraftForm, above whatever its draft has set aside. */
export default function DraftField({ form, name, ...props }) {
  return (
    <>
      <TextField {...props} {...form.field(name)} />
      <SetAside
        versions={form.setAside}
        name={name}
        canKeepBoth={props.multiline}
      />
    </>
  );
}
