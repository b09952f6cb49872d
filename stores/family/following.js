// What runs on a parent's device. Each returns the function that stops it.
import { KEPT } from '@/constants/StoredKeys';
import { linkNews } from '@/core/family';
import { findLiveVisit } from '@/core/visits/states';
import { refreshQueries } from '@/lib/family/queries';
import { chooseLink } from '@/stores/actions/family';
import { keep, useRecords, workspace } from '@/stores/records';
import { showToast } from '@/stores/ui/messages';
import { stopAll, whenChanged } from '@/stores/whenChanged';
import {
  currentLinks,
  groupLinks,
  hasCaughtUp,
  linkOnScreen,
  linksStore,
  selectChosenLinkId,
} from './links';

/** Calls back with the next student's id, or null, when one is unlinked or turned away from. */
const onLeavingStudent = (listener) =>
  useRecords.subscribe(({ followed }, { followed: before }) => {
    if (before.studentId && followed.studentId !== before.studentId) {
      listener(followed.studentId);
    }
  });

function readChoice() {
  const state = useRecords.getState();
  const { isLoaded, active } = groupLinks(currentLinks());
  // At launch the student's records are asked for beside the links, not after them.
  if (!isLoaded) return { studentId: state.kept[KEPT.chosenStudent] ?? null };
  const link = linkOnScreen(active, selectChosenLinkId(state));
  return {
    linkId: link?.id,
    studentId: link?.studentId ?? null,
    linkedIds: active.map(({ studentId }) => studentId).join(),
  };
}

function turnTo({ linkId, studentId, linkedIds }) {
  const { following, pull } = workspace();
  if (linkedIds !== undefined) following.keepOnly(linkedIds.split(','));
  following.follow(studentId);
  pull();
  // Remembered, or the approval of an older request would swap the student on screen.
  if (linkId) chooseLink(linkId);
  keep(KEPT.chosenStudent, studentId ?? undefined);
}

/** Keeps the chosen student's records in the store, and no unlinked student's. */
export const followChosenStudent = () =>
  stopAll([
    whenChanged([linksStore, useRecords], readChoice, turnTo),
    // A refused pull can be the first news that a link has ended.
    onLeavingStudent((nextId) => nextId || refreshQueries()),
  ]);

/** Says that a link has begun or ended, whatever screen the parent is on. */
export const announceLinks = () =>
  whenChanged([linksStore], currentLinks, (links, before) => {
    const news = linkNews(groupLinks(before), groupLinks(links));
    if (news) showToast(news);
  });

function isJoinedVisitOver() {
  const { kept, records, followed } = useRecords.getState();
  const joined = kept[KEPT.joinedVisit];
  return (
    Boolean(joined) &&
    hasCaughtUp(followed, groupLinks(currentLinks())) &&
    joined.id !== findLiveVisit(Object.values(records.visit))?.id
  );
}

/** The device holds a joined visit's id and college only while it runs. */
export function expireJoinedVisit() {
  const forget = () => keep(KEPT.joinedVisit, undefined);
  return stopAll([
    whenChanged(
      [linksStore, useRecords],
      isJoinedVisitOver,
      (isOver) => isOver && forget()
    ),
    onLeavingStudent(forget),
  ]);
}
