import { useDeferredValue, useMemo } from 'react';
import { groupIntoSpots } from '@/core/map/spots';
import { useCatalogue } from '@/stores/catalogue';

export const NO_SPOTS = [];

/**
 * Every college's spot. There are none at first, so that the map and the
 * student's pins are drawn before the index is built. After that they change
 * only with the catalogue, so the index outlasts every filter, selection and save.
 */
export function useSpots() {
  const colleges = useDeferredValue(
    useCatalogue((state) => state.colleges),
    null
  );
  return useMemo(
    () => (colleges ? groupIntoSpots(colleges) : NO_SPOTS),
    [colleges]
  );
}
