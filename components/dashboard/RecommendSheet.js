import Sheet from '@/components/ui/Sheet';
import SubmitButton from '@/components/ui/SubmitButton';
import Text from '@/components/ui/Text';
import TextField from '@/components/ui/TextField';
import { recommendationNote } from '@/core/schemas/family';
import { useCollegeName } from '@/hooks/useCollegeName';
import { useDraftForm } from '@/hooks/useDraftForm';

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
