import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import OutboxList from '@/components/shared/sync/OutboxList';
import { describeOutbox } from '@/components/shared/sync/SyncBadge';
import Row from '@/components/ui/controls/Row';
import Notice from '@/components/ui/feedback/Notice';
import Section from '@/components/ui/layout/Section';
import Sheet from '@/components/ui/overlays/Sheet';
import { countOf } from '@/core/words';
import { useOutbox } from '@/hooks/records/useOutbox';
import { deleteAccount, exportAccount } from '@/stores/account/accountData';
import { askToConfirm } from '@/stores/ui/messages';

const WHAT_GOES = {
  student:
    'Your list, visits, notes, photos, ratings and contacts go for good, from the server and this device. Linked parents lose access.',
  parent:
    'Your account goes for good, and so do the notes, photos and suggestions that you added for your students. Their own records stay.',
};

async function confirmDeletion(role) {
  const agreed = await askToConfirm({
    title: 'Delete your account?',
    message: `${WHAT_GOES[role]} To keep a copy, export first.`,
    confirmLabel: 'Delete my account',
    destructive: true,
  });
  if (agreed) await deleteAccount();
}

/** A row whose work needs the server. It spins meanwhile, and says why it failed. */
function TaskRow({ task, ...props }) {
  const [{ isBusy, failure }, setState] = useState({});
  function run() {
    if (isBusy) return;
    setState({ isBusy: true });
    task().then(
      () => setState({}),
      (error) => setState({ failure: error.message })
    );
  }
  return (
    <>
      <Row
        aria-busy={isBusy}
        trailing={isBusy ? <ActivityIndicator aria-hidden /> : null}
        onPress={run}
        {...props}
      />
      {failure && <Notice tone="error">{failure}</Notice>}
    </>
  );
}

export default function DataSection({ user }) {
  const outbox = useOutbox();
  const [isListing, setIsListing] = useState(false);
  const { icon, words } = describeOutbox(outbox);
  const unsent = Object.values(outbox).flat().length;

  return (
    <Section title="Your data">
      <View>
        <Row
          icon={icon}
          title="Sync"
          detail={words}
          onPress={() => setIsListing(true)}
        />
        <TaskRow
          icon="download"
          title="Export everything"
          detail={
            unsent > 0
              ? `A zip of all but ${countOf(unsent, 'item')} not uploaded yet`
              : 'A zip of your records and photos'
          }
          task={exportAccount}
        />
        <TaskRow
          icon="delete-forever"
          title="Delete account"
          destructive
          task={() => confirmDeletion(user.role)}
        />
      </View>
      <Sheet
        visible={isListing}
        title="Sync"
        onClose={() => setIsListing(false)}
      >
        <OutboxList />
      </Sheet>
    </Section>
  );
}
