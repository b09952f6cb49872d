import { StyleSheet, View } from 'react-native';
import Button from '@/components/ui/Button';
import EmailAddress from '@/components/ui/EmailAddress';
import Notice from '@/components/ui/Notice';
import Text from '@/components/ui/Text';
import { SPACE } from '@/constants/Layout';
import { useBilling } from '@/hooks/useBilling';
import { useUser } from '@/hooks/useUser';
import { useServerConfig } from '@/stores/serverConfig';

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
