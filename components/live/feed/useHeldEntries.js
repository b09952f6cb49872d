import { useState } from 'react';
import { useUser } from '@/hooks/account/useUser';

const NEAR_TOP = 40;

/**
 * For a feed with its newest entry first. While the reader has scrolled down,
 * other people's new entries are held back, so that nothing moves under them.
 */
export function useHeldEntries(entries) {
  const userId = useUser()?.id;
  const [idsOnLeavingTop, setIds] = useState(null);
  const shown = entries.filter(
    ({ id, authorId }) =>
      !idsOnLeavingTop || idsOnLeavingTop.has(id) || authorId === userId
  );

  function onScroll({ nativeEvent }) {
    if (nativeEvent.contentOffset.y <= NEAR_TOP) setIds(null);
    else if (!idsOnLeavingTop) setIds(new Set(entries.map(({ id }) => id)));
  }

  return { shown, heldCount: entries.length - shown.length, onScroll };
}
