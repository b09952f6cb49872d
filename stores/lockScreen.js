import { findLiveVisit } from '@/core/visits/states';
import { showOnLockScreen } from '@/lib/device/liveActivity';
import { useAccount } from './account';
import { useCatalogue } from './catalogue';
import { follow } from './follow';
import { currentTime, useRecords } from './records';

function readLiveVisit() {
  if (useAccount.getState().user?.role !== 'student') return null;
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
export const followLiveVisit = () =>
  follow([useAccount, useCatalogue, useRecords], readLiveVisit, update);
