import { useEffect, useRef } from 'react';
import { useLinks } from '@/hooks/family/useLinks';
import { useLiveVisit } from '@/hooks/records/useLiveVisit';
import { queryClient, refreshQueries } from '@/lib/family/queries';
import { startLiveUpdates } from '@/lib/live/liveUpdates';
import { onReconnect } from '@/stores/connection';
import { workspace } from '@/stores/records';

/** Holds the account's socket open, and that of a live visit which is shared. */
export function useLiveUpdates() {
  const updates = useRef(null);
  const visit = useLiveVisit();
  const isLinked = useLinks().active.length > 0;
  // The server has no socket for a visit that has yet to reach it.
  const sharedId = isLinked && !visit?.syncState ? visit?.id : undefined;

  useEffect(() => {
    const opened = workspace();
    const started = startLiveUpdates({
      workspace: opened,
      token: opened.token,
      WebSocket,
      onLinks: refreshQueries,
    });
    const stopWatching = onReconnect(() => {
      started.reopen();
      refreshQueries();
    });
    updates.current = started;
    return () => {
      stopWatching();
      started.stop();
      queryClient.clear();
    };
  }, []);

  useEffect(() => updates.current.watchVisit(sharedId), [sharedId]);
}
