import { PasswordField } from '@/components/account/CredentialFields';
import Text from '@/components/ui/content/Text';
import SubmitButton from '@/components/ui/forms/SubmitButton';
import Sheet from '@/components/ui/overlays/Sheet';
import { passwordChange } from '@/core/schemas/accounts';
import { useForm } from '@/hooks/forms/useForm';
import { changePassword } from '@/stores/account/accountData';

const BLANK = { password: '', newPassword: '' };

export default function PasswordSheet({ onClose }) {
  const form = useForm(passwordChange, BLANK, (passwords) =>
    changePassword(passwords).then(onClose)
  );
  return (
    <Sheet
      visible
      title="Change password"
      onClose={onClose}
      footer={<SubmitButton form={form}>Save</SubmitButton>}
    >
      <Text tone="muted">Your other devices will be signed out.</Text>
      <PasswordField form={form} label="Current password" />
      <PasswordField
        form={form}
        name="newPassword"
        label="New password"
        isNew
      />
    </Sheet>
  );
}
