import { useEffect } from 'react';
import { followLiveVisit } from '@/stores/lockScreen';
import { followCampuses } from '@/stores/nearby';

/** Runs the geofences and the lock screen once the account is known. Signed out, both are cleared. */
export function useCampusPresence(isReady) {
  useEffect(() => (isReady ? followCampuses() : undefined), [isReady]);
  useEffect(() => (isReady ? followLiveVisit() : undefined), [isReady]);
}
