import { router } from 'expo-router';
import Button from '@/components/ui/controls/Button';
import SubmitButton from '@/components/ui/forms/SubmitButton';
import TextField from '@/components/ui/forms/TextField';
import { recovery } from '@/core/schemas/accounts';
import AccountPage from './AccountPage';
import { EmailField, PasswordField } from './CredentialFields';
import { useEntranceForm } from './useEntranceForm';

const BLANK = { recoveryCode: '', password: '' };

export default function RecoverScreen() {
  const form = useEntranceForm('/auth/recover', recovery, BLANK);

  return (
    <AccountPage
      title="Reset your password"
      lead="Use the recovery code that you saved. If it’s lost, whoever runs this server can issue another."
    >
      <EmailField form={form} />
      <TextField
        label="Recovery code"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={form.submit}
        {...form.field('recoveryCode')}
      />
      <PasswordField form={form} label="New password" isNew />
      <SubmitButton form={form}>Reset password</SubmitButton>
      <Button mode="text" onPress={() => router.dismissTo('/sign-in')}>
        Back to sign-in
      </Button>
    </AccountPage>
  );
}
