import { findLiveVisit } from '@/core/visits/states';
import { showOnLockScreen } from '@/lib/device/presence/liveActivity';
import { useCatalogue } from '@/stores/catalogue';
import { currentTime, useRecords } from '@/stores/records';
import { mirror } from './mirror';

function readLiveVisit() {
  const visit = findLiveVisit(
    Object.values(useRecords.getState().records.visit)
  );
  if (!visit) return null;
  const college = useCatalogue.getState().byId[visit.collegeId];
  return {
    visitId: visit.id,
    startedAt: visit.startedAt,
    collegeName: college?.name,
  };
}

function update(live) {
  if (!live) return showOnLockScreen(null);
  // The lock screen counts by the phone's clock, which may be wrong.
  const elapsedMs = currentTime() - Date.parse(live.startedAt);
  return showOnLockScreen({ ...live, startedAt: Date.now() - elapsedMs });
}

/** Mirrors the student's live visit on the lock screen. Returns the function that stops it. */
export const mirrorLiveVisit = () =>
  mirror([useCatalogue, useRecords], readLiveVisit, update);
