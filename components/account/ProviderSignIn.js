import { Platform, StyleSheet, View } from 'react-native';
import Text from '@/components/ui/content/Text';
import Notice from '@/components/ui/feedback/Notice';
import { SPACE } from '@/constants/Layout';
import { useServerConfig } from '@/stores/account/serverConfig';
import AppleButton from './AppleButton';
import NewcomerSheet from './NewcomerSheet';
import ProviderButton from './ProviderButton';
import { useProviderSignIn } from './useProviderSignIn';

/** A button for each provider that the server has set up for this platform. */
export default function ProviderSignIn() {
  const signIn = useProviderSignIn();
  const providers = useServerConfig().providers.filter(
    ({ clientIds }) => clientIds[Platform.OS]
  );
  if (providers.length === 0) return null;

  return (
    <View style={styles.providers}>
      {signIn.failure && <Notice tone="error">{signIn.failure}</Notice>}
      {providers.map((provider) => {
        const Start = provider.id === 'apple' ? AppleButton : ProviderButton;
        return (
          <Start
            key={provider.id}
            provider={provider}
            busy={signIn.busyId === provider.id}
            onPress={() => signIn.start(provider)}
          />
        );
      })}
      <Text variant="bodyMedium" tone="muted" style={styles.centered}>
        or use your email
      </Text>
      {signIn.newcomer && (
        <NewcomerSheet
          name={signIn.newcomer.name}
          onCreate={signIn.createAccount}
          onClose={signIn.cancel}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  providers: { gap: SPACE.wide },
  centered: { textAlign: 'center' },
});
