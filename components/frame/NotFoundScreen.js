import { router } from 'expo-router';
import Button from '@/components/ui/controls/Button';
import EmptyState from '@/components/ui/feedback/EmptyState';
import Screen from './Screen';

/** For a link to a page, or a record, that is not there. */
export default function NotFoundScreen({
  title = 'This page doesn’t exist',
  message,
}) {
  return (
    <Screen title="Not found">
      <EmptyState icon="explore-off" title={title} message={message}>
        <Button mode="outlined" onPress={() => router.replace('/')}>
          Go to the start
        </Button>
      </EmptyState>
    </Screen>
  );
}
