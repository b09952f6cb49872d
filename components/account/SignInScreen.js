import { router } from 'expo-router';
import { View } from 'react-native';
import Button from '@/components/ui/controls/Button';
import SubmitButton from '@/components/ui/forms/SubmitButton';
import { credentials } from '@/core/schemas/accounts';
import AccountPage from './AccountPage';
import { EmailField, PasswordField } from './CredentialFields';
import { useEntranceForm } from './useEntranceForm';

const BLANK = { password: '' };

export default function SignInScreen() {
  const form = useEntranceForm('/auth/login', credentials, BLANK);

  return (
    <AccountPage isEntrance title="Welcome back">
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
