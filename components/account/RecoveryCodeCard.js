import { setStringAsync } from 'expo-clipboard';
import { StyleSheet } from 'react-native';
import Text from '@/components/ui/content/Text';
import Button from '@/components/ui/controls/Button';
import Notice from '@/components/ui/feedback/Notice';
import Card from '@/components/ui/layout/Card';
import { showToast } from '@/stores/ui/messages';

export const WHY_A_CODE =
  'We never send email, so this code is how you reset a forgotten password. Keep it somewhere other than this app.';

export default function RecoveryCodeCard({ code, replacesAnother }) {
  async function copy() {
    const isCopied = await setStringAsync(code);
    showToast(
      isCopied ? 'Code copied.' : 'Couldn’t copy. Select the code instead.'
    );
  }

  return (
    <>
      {replacesAnother && (
        <Notice>This code is new. Your old one no longer works.</Notice>
      )}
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
    </>
  );
}

const styles = StyleSheet.create({
  code: { textAlign: 'center', fontVariant: ['tabular-nums'] },
});
