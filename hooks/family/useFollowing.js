import { usePathname } from 'expo-router';
import { useEffect, useLayoutEffect, useRef } from 'react';
import { KEPT } from '@/constants/StoredKeys';
import { linkNews } from '@/core/family';
import { useCanEdit } from '@/hooks/account/useUser';
import { useKeptState } from '@/hooks/records/useKeptState';
import { useLiveVisit } from '@/hooks/records/useLiveVisit';
import { refreshQueries } from '@/lib/family/queries';
import { chooseLink } from '@/stores/actions/family';
import { useConnection } from '@/stores/connection';
import { keep, useRecords, workspace } from '@/stores/records';
import { showToast } from '@/stores/ui/messages';
import { useChosenLink, useLinks } from './useLinks';

/** `{studentId, isLoaded, failure}` of the student whose records are in the store. */
export const useFollowed = () => useRecords((state) => state.followed);

/** Calls back with the next student's id, or null, when one is unlinked or turned away from. */
const onLeavingStudent = (listener) =>
  useRecords.subscribe(({ followed }, { followed: before }) => {
    if (before.studentId && followed.studentId !== before.studentId) {
      listener(followed.studentId);
    }
  });

/** Keeps the chosen student's records in the store, and no unlinked student's. */
export function useFollowChosenStudent() {
  const link = useChosenLink();
  const [linkId, studentId] = [link?.id, link?.studentId ?? null];
  const linkedIds = useLinks()
    .active.map((each) => each.studentId)
    .join();

  // Before the paint, so that one student's name never tops another's records.
  useLayoutEffect(() => {
    const opened = workspace();
    opened?.following.keepOnly(linkedIds.split(','));
    opened?.following.follow(studentId);
    opened?.pull();
  }, [linkId, studentId, linkedIds]);

  // Remembered, or the approval of an older request would swap the student on screen.
  useEffect(() => {
    if (linkId) chooseLink(linkId);
  }, [linkId]);

  // A refused pull can be the first news that a link has ended.
  useEffect(() => onLeavingStudent((nextId) => nextId || refreshQueries()), []);
}

/** Tells a parent that a link has begun or ended, whatever screen they are on. */
export function useAnnounceLinks() {
  const { active, pending } = useLinks();
  const before = useRef({ active, pending });

  useEffect(() => {
    const news = linkNews(before.current, { active, pending });
    if (news) showToast(news);
    before.current = { active, pending };
  }, [active, pending]);
}

/** Whether the store holds all that there is for a parent to see. */
function useHasCaughtUp() {
  const { isLoaded, active } = useLinks();
  return useFollowed().isLoaded || (isLoaded && active.length === 0);
}

/** Whether a parent's screens are empty only because the server has yet to answer. */
export function useIsAwaitingStudent() {
  const isOnline = useConnection((state) => state.isOnline);
  const failures = [useLinks().failure, useFollowed().failure];
  const hasCaughtUp = useHasCaughtUp();
  return !useCanEdit() && !hasCaughtUp && isOnline && !failures.some(Boolean);
}

/** Keeps the id and college of the live visit that a parent opens, while it runs. */
export function useRememberJoinedVisit() {
  const [joined] = useKeptState(KEPT.joinedVisit);
  const { id, collegeId } = useLiveVisit() ?? {};
  const isOpen = usePathname() === `/visit/${id}`;
  const hasCaughtUp = useHasCaughtUp();

  useEffect(() => {
    if (!hasCaughtUp || joined?.id === id) return;
    if (isOpen) keep(KEPT.joinedVisit, { id, collegeId });
    else if (joined) keep(KEPT.joinedVisit, undefined);
  }, [hasCaughtUp, joined, id, collegeId, isOpen]);

  useEffect(
    () => onLeavingStudent(() => keep(KEPT.joinedVisit, undefined)),
    []
  );
}

/** After a restart with no signal, what is known of the visit that was joined. */
export function useJoinedVisit() {
  const [joined] = useKeptState(KEPT.joinedVisit);
  if (useHasCaughtUp() || !joined) return undefined;
  return { ...joined, state: 'live', startedAt: null, endedAt: null };
}
