import { useEffect, useState } from 'react';
import ErrorState from '@/components/ui/feedback/ErrorState';
import LoadingState from '@/components/ui/feedback/LoadingState';
import { onReconnect } from '@/stores/connection';

// Leaflet and the outlines are a download of their own, so start-up never waits for them.
const download = () => import('./leaflet/LeafletMap');

export default function MapCanvas(props) {
  const [{ LeafletMap, hasFailed }, setOutcome] = useState({});

  useEffect(() => {
    if (hasFailed) return onReconnect(() => setOutcome({}));
    download().then(
      (loaded) => setOutcome({ LeafletMap: loaded.default }),
      () => setOutcome({ hasFailed: true })
    );
  }, [hasFailed]);

  if (LeafletMap) return <LeafletMap {...props} />;
  if (!hasFailed) return <LoadingState label="Getting the map…" />;
  return (
    <ErrorState
      title="The map hasn’t downloaded yet"
      message="Check your connection and try again."
      onRetry={() => setOutcome({})}
    />
  );
}
