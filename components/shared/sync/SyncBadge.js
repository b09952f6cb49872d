import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Icon from '@/components/ui/content/Icon';
import Text from '@/components/ui/content/Text';
import Tappable from '@/components/ui/controls/Tappable';
import Sheet from '@/components/ui/overlays/Sheet';
import { RADIUS, SPACE } from '@/constants/Layout';
import { countOf } from '@/core/words';
import { useUser } from '@/hooks/account/useUser';
import { useIsWaitWorthShowing } from '@/hooks/records/useIsWaitWorthShowing';
import { useOutbox } from '@/hooks/records/useOutbox';
import OutboxList from './OutboxList';

/** Says how the outbox stands, in the words that the badge speaks. */
export function describeOutbox({ pending, held, failed }) {
  if (pending.length > 0) {
    return {
      icon: 'cloud-upload',
      tone: 'onPrimaryContainer',
      words: `${countOf(pending.length, 'item')} waiting to sync`,
    };
  }
  if (failed.length > 0) {
    return {
      icon: 'sync-problem',
      tone: 'error',
      words: `${countOf(failed.length, 'item')} could not sync`,
    };
  }
  if (held.length > 0) {
    return {
      icon: 'lock-clock',
      tone: 'muted',
      words: `${countOf(held.length, 'item')} waiting for Premium`,
    };
  }
  return { icon: 'cloud-done', tone: 'muted', words: 'Everything is synced' };
}

/** Counts the pending items, and opens the list of all that are unsent. */
export default function SyncBadge() {
  const { colors } = useTheme();
  const user = useUser();
  const outbox = useOutbox();
  const [isOpen, setIsOpen] = useState(false);
  const showsWait = useIsWaitWorthShowing(outbox.pending.length > 0);
  if (!user) return null;

  const drawn = showsWait ? outbox : { ...outbox, pending: [] };
  const { icon, tone } = describeOutbox(drawn);
  const count = drawn.pending.length;
  return (
    <>
      <Tappable
        aria-label={describeOutbox(outbox).words}
        accessibilityHint="Lists what has not been uploaded"
        testID="sync-badge"
        onPress={() => setIsOpen(true)}
        style={styles.target}
      >
        <View
          style={[
            styles.badge,
            count > 0 && { backgroundColor: colors.primaryContainer },
          ]}
        >
          <Icon name={icon} size={22} tone={tone} />
          {count > 0 && (
            <Text variant="labelMedium" tone={tone}>
              {count}
            </Text>
          )}
        </View>
      </Tappable>
      <Sheet visible={isOpen} title="Sync" onClose={() => setIsOpen(false)}>
        <OutboxList />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center', justifyContent: 'center' },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.tight,
    paddingHorizontal: 10,
    paddingVertical: SPACE.tight,
    borderRadius: RADIUS.pill,
  },
});
