import ErrorState from '@/components/ui/feedback/ErrorState';
import LoadingState from '@/components/ui/feedback/LoadingState';
import { useLinks } from '@/hooks/family/useLinks';
import { refreshQueries } from '@/lib/family/queries';

/** Stands in for the family links until the server has sent them. */
export default function LinksPlaceholder() {
  const { failure } = useLinks();
  if (!failure) return <LoadingState />;
  return (
    <ErrorState
      title="Can’t load your family"
      message={failure}
      onRetry={refreshQueries}
    />
  );
}
