import { StyleSheet, View } from 'react-native';
import EmailAddress from '@/components/ui/content/EmailAddress';
import Text from '@/components/ui/content/Text';
import Button from '@/components/ui/controls/Button';
import Notice from '@/components/ui/feedback/Notice';
import { SPACE } from '@/constants/Layout';
import { useUser } from '@/hooks/account/useUser';
import { useServerConfig } from '@/stores/account/serverConfig';
import { useBilling } from './useBilling';

/** The way to Premium that this server offers, and Restore. */
export default function PurchaseActions() {
  const { purchase, restore, isRestoring, outcome } = useBilling();
  const isGranted = useServerConfig().billing === 'operator';
  const user = useUser();

  return (
    <View style={styles.actions}>
      {isGranted ? (
        <Text selectable>
          To get Premium, ask whoever runs this server. Your account is{' '}
          <EmailAddress address={user?.email ?? user?.id} />.
        </Text>
      ) : (
        <>
          <Button icon="workspace-premium" onPress={purchase}>
            Upgrade to Premium
          </Button>
          <Text variant="bodySmall" tone="muted" style={styles.centered}>
            No payment is taken.
          </Text>
        </>
      )}
      {outcome && <Notice>{outcome}</Notice>}
      <Button mode="text" busy={isRestoring} onPress={restore}>
        Restore purchase
      </Button>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACE.gap },
  centered: { textAlign: 'center' },
});
