import { router } from 'expo-router';
import Button from '@/components/ui/controls/Button';
import SubmitButton from '@/components/ui/forms/SubmitButton';
import { registration } from '@/core/schemas/accounts';
import { useForm } from '@/hooks/forms/useForm';
import { signInThrough } from '@/stores/account/account';
import AccountPage from './AccountPage';
import { EmailField, PasswordField } from './CredentialFields';
import { NameField, RoleField } from './ProfileFields';

const BLANK = { role: 'student', displayName: '', email: '', password: '' };

export default function SignUpScreen() {
  const form = useForm(registration, BLANK, (body) =>
    signInThrough('/auth/register', body)
  );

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
