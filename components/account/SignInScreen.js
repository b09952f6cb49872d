import { router } from 'expo-router';
import { View } from 'react-native';
import Button from '@/components/ui/controls/Button';
import Notice from '@/components/ui/feedback/Notice';
import SubmitButton from '@/components/ui/forms/SubmitButton';
import { credentials } from '@/core/schemas/accounts';
import { useForm } from '@/hooks/forms/useForm';
import { signInThrough } from '@/stores/account/account';
import { usePreferences } from '@/stores/preferences';
import AccountPage from './AccountPage';
import { EmailField, PasswordField } from './CredentialFields';

const BLANK = { email: '', password: '' };

export default function SignInScreen() {
  const wasSignedOut = usePreferences((state) => state.wasSignedOutByServer);
  const form = useForm(credentials, BLANK, (body) =>
    signInThrough('/auth/login', body)
  );

  return (
    <AccountPage isEntrance title="Welcome back">
      {wasSignedOut && (
        <Notice>
          You were signed out. Your notes and photos are safe on this device:
          sign in again to pick up where you left off.
        </Notice>
      )}
      <EmailField form={form} />
      <PasswordField form={form} />
      <SubmitButton form={form}>Sign in</SubmitButton>
      <View>
        <Button mode="text" onPress={() => router.replace('/welcome')}>
          Create an account
        </Button>
        <Button mode="text" onPress={() => router.push('/recover')}>
          I forgot my password
        </Button>
      </View>
    </AccountPage>
  );
}
