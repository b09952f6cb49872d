import { isActiveLink } from '@/core/family';
import { findLiveVisit } from '@/core/visits/states';
import { queryClient, refreshQueries } from '@/lib/family/queries';
import { startLiveUpdates } from '@/lib/live/liveUpdates';
import { onReconnect } from '@/stores/connection';
import { refreshAccount } from '@/stores/premium/premiumStatus';
import { useRecords, workspace } from '@/stores/records';
import { stopAll, whenChanged } from '@/stores/whenChanged';
import { currentLinks, linksStore } from './links';

function sharedVisitId() {
  if (!currentLinks()?.some(isActiveLink)) return undefined;
  const { records } = useRecords.getState();
  const visit = findLiveVisit(Object.values(records.visit));
  // The server has no socket for a visit that has yet to reach it.
  return visit?.syncState ? undefined : visit?.id;
}

/** Holds the account's socket open, and that of a live visit which is shared. */
export function watchLiveUpdates() {
  const opened = workspace();
  const updates = startLiveUpdates({
    workspace: opened,
    token: opened.token,
    WebSocket,
    onLinks: refreshQueries,
    onAccount: refreshAccount,
  });
  return stopAll([
    whenChanged([useRecords, linksStore], sharedVisitId, updates.watchVisit),
    onReconnect(() => {
      updates.reopen();
      refreshQueries();
    }),
    updates.stop,
    () => queryClient.clear(),
  ]);
}
