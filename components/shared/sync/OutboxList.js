import Text from '@/components/ui/content/Text';
import Button from '@/components/ui/controls/Button';
import EmptyState from '@/components/ui/feedback/EmptyState';
import Section from '@/components/ui/layout/Section';
import { useCanEdit } from '@/hooks/account/useUser';
import { useLinks } from '@/hooks/family/useLinks';
import { useOutbox } from '@/hooks/records/useOutbox';
import { useConnection } from '@/stores/connection';
import { offerUpgrade } from '@/stores/premium/upgrade';
import { workspace } from '@/stores/records';
import OutboxItem from './OutboxItem';

const MOST_PENDING_SHOWN = 30;

function Group({ title, about, items, shown = items, action }) {
  if (items.length === 0) return null;
  return (
    <Section title={title} action={action}>
      <Text variant="bodyMedium" tone="muted">
        {about}
      </Text>
      {shown.map((item) => (
        <OutboxItem key={item.id} item={item} />
      ))}
      {shown.length < items.length && (
        <Text tone="muted">and {items.length - shown.length} more</Text>
      )}
    </Section>
  );
}

export default function OutboxList() {
  const { pending, held, failed } = useOutbox();
  const isOnline = useConnection((state) => state.isOnline);
  const isParent = !useCanEdit();
  const awaitsApproval = useLinks().pending.length > 0 && isParent;

  if (pending.length + held.length + failed.length === 0) {
    return (
      <EmptyState
        icon="cloud-done"
        title="Everything is synced"
        message="All that you have added is safe on the server."
      />
    );
  }
  return (
    <>
      <Group
        title="Couldn’t sync"
        about={
          awaitsApproval
            ? 'The server refused these. Retry them once your student has approved your request.'
            : 'The server refused these. They stay here until you discard them.'
        }
        items={failed}
      />
      <Group
        title="Waiting for Premium"
        about="These are past a free limit. They are safe here, and upload once you upgrade."
        items={held}
        action={
          <Button mode="text" compact onPress={() => offerUpgrade()}>
            Upgrade
          </Button>
        }
      />
      <Group
        title="Waiting to sync"
        about="These are safe on this device, and upload by themselves when there is a signal."
        items={pending}
        shown={pending.slice(0, MOST_PENDING_SHOWN)}
        action={
          isOnline && (
            <Button mode="text" compact onPress={() => workspace().sync()}>
              Sync now
            </Button>
          )
        }
      />
    </>
  );
}
