import { NameField } from '@/components/account/ProfileFields';
import SubmitButton from '@/components/ui/forms/SubmitButton';
import Sheet from '@/components/ui/overlays/Sheet';
import { accountEdit } from '@/core/schemas/accounts';
import { useForm } from '@/hooks/forms/useForm';
import { rename } from '@/stores/account/accountData';
import { askingToDiscard } from '@/stores/ui/messages';

export default function NameSheet({ displayName, onClose }) {
  const form = useForm(accountEdit, { displayName }, (fields) =>
    rename(fields).then(onClose)
  );
  return (
    <Sheet
      visible
      title="Change your name"
      onClose={askingToDiscard('change', form.isChanged, onClose)}
      footer={<SubmitButton form={form}>Save</SubmitButton>}
    >
      <NameField form={form} hint="Your family sees this name." />
    </Sheet>
  );
}
