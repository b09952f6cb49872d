import { NameField } from '@/components/account/ProfileFields';
import Sheet from '@/components/ui/Sheet';
import SubmitButton from '@/components/ui/SubmitButton';
import { accountEdit } from '@/core/schemas/accounts';
import { useForm } from '@/hooks/useForm';
import { rename } from '@/stores/accountData';

export default function NameSheet({ visible, displayName, onClose }) {
  const form = useForm(accountEdit, { displayName }, (fields) =>
    rename(fields).then(onClose)
  );
  return (
    <Sheet
      visible={visible}
      title="Change your name"
      onClose={onClose}
      footer={<SubmitButton form={form}>Save</SubmitButton>}
    >
      <NameField form={form} hint="Your family sees this name." />
    </Sheet>
  );
}
