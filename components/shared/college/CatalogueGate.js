import ErrorState from '@/components/ui/feedback/ErrorState';
import LoadingState from '@/components/ui/feedback/LoadingState';
import { refreshCatalogue, useCatalogue } from '@/stores/catalogue';

/** Shows its children once the device has the colleges. */
export default function CatalogueGate({ children }) {
  const status = useCatalogue((state) => state.status);
  if (status === 'ready') return children;
  if (status === 'loading')
    return <LoadingState label="Getting the colleges…" />;
  return (
    <ErrorState
      title="The colleges haven’t downloaded yet"
      message="Connect to the internet once, and they will work offline from then on."
      onRetry={refreshCatalogue}
    />
  );
}
