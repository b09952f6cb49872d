import EmptyState from '@/components/ui/EmptyState';

export default function Route() {
  return <EmptyState title="Compare" />;
}
