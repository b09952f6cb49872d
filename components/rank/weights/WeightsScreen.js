import { router, useLocalSearchParams } from 'expo-router';
import WeightsView from './WeightsView';

/** With `?pick=priorities` it opens on the quick start. */
export default function WeightsScreen() {
  const { pick } = useLocalSearchParams();
  return (
    <WeightsView
      isPicking={pick === 'priorities'}
      onPickingChange={(isPicking) =>
        router.setParams({ pick: isPicking ? 'priorities' : undefined })
      }
      onDone={() => router.dismissTo('/rank')}
    />
  );
}
