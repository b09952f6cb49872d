import CatalogueGate from '@/components/shared/college/CatalogueGate';
import { canShowMap } from '@/lib/device/presence/mapSupport';
import { useCatalogue } from '@/stores/catalogue';
import CollegeMap from './CollegeMap';
import ListInstead from './ListInstead';

export default function MapScreen() {
  // A new catalogue gets a new map, so that no cluster outlives its index.
  const version = useCatalogue((state) => state.version);
  return (
    <CatalogueGate>
      {canShowMap() ? <CollegeMap key={version} /> : <ListInstead />}
    </CatalogueGate>
  );
}
