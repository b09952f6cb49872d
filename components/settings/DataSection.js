import { useEffect, useState } from 'react';
import { View } from 'react-native';
import OutboxList from '@/components/shared/sync/OutboxList';
import { describeOutbox } from '@/components/shared/sync/SyncBadge';
import Row from '@/components/ui/controls/Row';
import Section from '@/components/ui/layout/Section';
import Sheet from '@/components/ui/overlays/Sheet';
import { useOutbox } from '@/hooks/records/useOutbox';
import { deleteAccount, exportAccount } from '@/stores/account/accountData';
import {
  confirmAdoption,
  isLostCopy,
  useLeftCopies,
  watchLeftCopies,
} from '@/stores/account/leftCopies';
import { listOnlyHere } from '@/stores/account/onlyHere';
import { useRecords } from '@/stores/records';
import { askToConfirm } from '@/stores/ui/messages';
import TaskRow from './TaskRow';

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

export default function DataSection({ user }) {
  const outbox = useOutbox();
  const [isListing, setIsListing] = useState(false);
  const { icon, words } = describeOutbox(outbox);
  const { copies } = useLeftCopies();
  useEffect(() => watchLeftCopies(), []);
  const leftOut = useRecords((state) =>
    listOnlyHere(state)
      .map(({ title }) => title)
      .join(', ')
  );

  return (
    <Section title="Your data">
      <View>
        <Row
          icon={icon}
          title="Sync"
          detail={words}
          onPress={() => setIsListing(true)}
        />
        {copies.filter(isLostCopy(user.role)).map((copy) => (
          <Row
            key={copy.id}
            icon="restore"
            title={`Notes from ${copy.displayName}’s earlier account`}
            detail="Only on this device, until you add them to this account"
            onPress={() => confirmAdoption(copy)}
          />
        ))}
        <TaskRow
          icon="download"
          title="Export everything"
          detail={
            leftOut
              ? `A zip of all but what is only on this device: ${leftOut}`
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
