import Button from '@/components/ui/controls/Button';
import Notice from '@/components/ui/feedback/Notice';

/** Submits a form from useForm, with the reason above it if that fails. */
export default function SubmitButton({ form, ...props }) {
  return (
    <>
      {form.failure && <Notice tone="error">{form.failure}</Notice>}
      <Button busy={form.isBusy} onPress={form.submit} {...props} />
    </>
  );
}
