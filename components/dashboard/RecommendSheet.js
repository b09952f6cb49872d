import Text from '@/components/ui/content/Text';
import SubmitButton from '@/components/ui/forms/SubmitButton';
import TextField from '@/components/ui/forms/TextField';
import Sheet from '@/components/ui/overlays/Sheet';
import { recommendationNote } from '@/core/schemas/family';
import { useCollegeName } from '@/hooks/colleges/useCollegeName';
import { useDraftForm } from '@/hooks/forms/useDraftForm';

/** `onSave({note})` resolves to whether it saved. */
export default function RecommendSheet({
  collegeId,
  draftKey,
  onSave,
  ...sheet
}) {
  const form = useDraftForm(draftKey, recommendationNote, { note: '' }, onSave);
  return (
    <Sheet
      {...sheet}
      footer={<SubmitButton form={form}>Send recommendation</SubmitButton>}
    >
      <Text variant="titleSmall">{useCollegeName(collegeId)}</Text>
      <TextField
        label="Note"
        placeholder="Why it’s worth a look"
        multiline
        {...form.field('note')}
      />
    </Sheet>
  );
}
