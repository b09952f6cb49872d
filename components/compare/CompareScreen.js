import CatalogueGate from '@/components/shared/college/CatalogueGate';
import ErrorState from '@/components/ui/feedback/ErrorState';
import LoadingState from '@/components/ui/feedback/LoadingState';
import Notice from '@/components/ui/feedback/Notice';
import Page from '@/components/ui/layout/Page';
import { hasResult } from '@/core/compare/slots';
import { useDetailsOfColleges } from '@/hooks/colleges/useCollege';
import Result from './Result';
import RunButton from './RunButton';
import Slots from './Slots';
import { useComparison } from './useComparison';

/** The figures are read before the press, so that no free run is spent on an error. */
function Outcome({ comparison }) {
  const { status, colleges, retry } = useDetailsOfColleges(
    comparison.collegeIds
  );

  if (status === 'error') {
    return (
      <ErrorState
        title="The figures haven’t downloaded yet"
        message="Connect to the internet once, and Compare will work offline from then on."
        onRetry={retry}
      />
    );
  }
  if (status === 'missing') {
    return (
      <Notice>
        Remove the college that is no longer listed to compare the rest.
      </Notice>
    );
  }
  if (!hasResult(comparison)) {
    return (
      <RunButton comparison={comparison} isLoading={status === 'loading'} />
    );
  }
  return status === 'ready' ? <Result colleges={colleges} /> : <LoadingState />;
}

export default function CompareScreen() {
  const comparison = useComparison();
  return (
    <CatalogueGate>
      <Page>
        <Slots collegeIds={comparison.collegeIds} />
        {comparison.collegeIds.length > 0 && (
          <Outcome comparison={comparison} />
        )}
      </Page>
    </CatalogueGate>
  );
}
