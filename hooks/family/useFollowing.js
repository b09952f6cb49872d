import { useEffect } from 'react';
import { KEPT } from '@/constants/StoredKeys';
import { useCanEdit } from '@/hooks/account/useUser';
import { useKeptState } from '@/hooks/records/useKeptState';
import { useConnection } from '@/stores/connection';
import { hasCaughtUp } from '@/stores/family/links';
import { keep, useRecords } from '@/stores/records';
import { useLinks } from './useLinks';

/** `{studentId, isLoaded, failure}` of the student whose records are in the store. */
export const useFollowed = () => useRecords((state) => state.followed);

const useHasCaughtUp = () => hasCaughtUp(useFollowed(), useLinks());

/** Whether a parent's screens are empty only because the server has yet to answer. */
export function useIsAwaitingStudent() {
  const isOnline = useConnection((state) => state.isOnline);
  const failures = [useLinks().failure, useFollowed().failure];
  const isCaughtUp = useHasCaughtUp();
  return !useCanEdit() && !isCaughtUp && isOnline && !failures.some(Boolean);
}

/** Keeps the id and college of a live visit that a parent has open. */
export function useRememberJoinedVisit(visit) {
  const { id, collegeId, state } = visit ?? {};
  const isJoined = useFollowed().isLoaded && state === 'live';
  useEffect(() => {
    if (isJoined) keep(KEPT.joinedVisit, { id, collegeId });
  }, [isJoined, id, collegeId]);
}

/** After a restart with no signal, what is known of the visit that was joined. */
export function useJoinedVisit() {
  const [joined] = useKeptState(KEPT.joinedVisit);
  if (useHasCaughtUp() || !joined) return undefined;
  return { ...joined, state: 'live', startedAt: null, endedAt: null };
}
