import { useEffect } from 'react';
import { mirrorLiveVisit } from '@/stores/presence/lockScreen';
import { mirrorCampuses } from '@/stores/presence/nearby';

/** Runs the geofences and the lock screen once the account is known. Signed out, both are cleared. */
export function useCampusPresence(isReady) {
  useEffect(() => (isReady ? mirrorCampuses() : undefined), [isReady]);
  useEffect(() => (isReady ? mirrorLiveVisit() : undefined), [isReady]);
}
