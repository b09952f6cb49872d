import Button from '@/components/ui/controls/Button';
import Notice from '@/components/ui/feedback/Notice';
import { clockText } from '@/core/timeZones';
import { endLink } from '@/stores/actions/family';

const QUESTION = {
  title: 'Withdraw your request?',
  message: 'To ask again, you will need a new code.',
  confirmLabel: 'Withdraw request',
};

export default function PendingRequest({ link }) {
  return (
    <Notice
      icon="schedule"
      action={
        <Button mode="text" compact onPress={() => endLink(link, QUESTION)}>
          Withdraw
        </Button>
      }
    >
      Waiting for your student to approve in Family. Asked{' '}
      {clockText(link.createdAt, 'MMM d, p')}.
    </Notice>
  );
}
