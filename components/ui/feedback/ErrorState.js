import Button from '@/components/ui/controls/Button';
import EmptyState from './EmptyState';

/** For when there is nothing else to show. With content at hand, use a Notice above it. */
export default function ErrorState({
  title = 'Something went wrong',
  message,
  onRetry,
}) {
  return (
    <EmptyState icon="error-outline" title={title} message={message}>
      <Button mode="outlined" icon="refresh" onPress={onRetry}>
        Try again
      </Button>
    </EmptyState>
  );
}
