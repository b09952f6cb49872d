import { setStringAsync } from 'expo-clipboard';
import { StyleSheet } from 'react-native';
import Text from '@/components/ui/content/Text';
import Button from '@/components/ui/controls/Button';
import Card from '@/components/ui/layout/Card';
import { dismissRecoveryCode } from '@/stores/account/account';
import { showToast } from '@/stores/ui/messages';
import AccountPage from './AccountPage';

export default function RecoveryCodeScreen({ code }) {
  async function copy() {
    const isCopied = await setStringAsync(code);
    showToast(
      isCopied ? 'Code copied.' : 'Couldn’t copy. Select the code instead.'
    );
  }

  return (
    <AccountPage
      title="Save your recovery code"
      lead="We never send email, so this code is the only way to reset a forgotten password. Keep it somewhere other than this app."
    >
      <Card>
        <Text
          variant="titleLarge"
          selectable
          testID="recovery-code"
          style={styles.code}
        >
          {code}
        </Text>
        <Button mode="text" icon="content-copy" onPress={copy}>
          Copy code
        </Button>
      </Card>
      <Button onPress={dismissRecoveryCode}>I’ve saved it</Button>
    </AccountPage>
  );
}

const styles = StyleSheet.create({
  code: { textAlign: 'center', fontVariant: ['tabular-nums'] },
});
