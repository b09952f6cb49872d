import { router } from 'expo-router';
import Button from '@/components/ui/controls/Button';
import SubmitButton from '@/components/ui/forms/SubmitButton';
import { registration } from '@/core/schemas/accounts';
import AccountPage from './AccountPage';
import { EmailField, PasswordField } from './CredentialFields';
import { NameField, RoleField } from './ProfileFields';
import { useEntranceForm } from './useEntranceForm';

const BLANK = { role: 'student', displayName: '', password: '' };

export default function SignUpScreen() {
  const form = useEntranceForm('/auth/register', registration, BLANK);

  return (
    <AccountPage
      isEntrance
      title="Remember every campus"
      lead="Research colleges, log visits with or without signal, and rank them by what matters to you."
    >
      <RoleField form={form} />
      <NameField form={form} />
      <EmailField form={form} />
      <PasswordField form={form} isNew />
      <SubmitButton form={form}>Create account</SubmitButton>
      <Button mode="text" onPress={() => router.replace('/sign-in')}>
        I already have an account
      </Button>
    </AccountPage>
  );
}
