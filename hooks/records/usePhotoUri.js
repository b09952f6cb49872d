import { useEffect, useState } from 'react';
import { mediaKeyOf } from '@/lib/sync/photos';
import { createRetryLoop } from '@/lib/sync/retryLoop';
import { useConnection } from '@/stores/connection';
import { workspace } from '@/stores/records';

/** A record's photo: undefined while it loads, null if it cannot be had now. */
export function usePhotoUri(record, size) {
  const { id } = record;
  const mediaKey = mediaKeyOf(record);
  const isOnline = useConnection((state) => state.isOnline);
  const [found, setFound] = useState({});

  useEffect(() => {
    let isCurrent = true;
    const show = (uri) => isCurrent && setFound({ id, uri });
    const loading = createRetryLoop(async () => {
      try {
        show(await workspace()?.photos.uri({ id, mediaKey }, size));
      } catch (error) {
        show(null);
        // A weak link drops downloads without ever counting as offline.
        if (error.isPassing && isOnline) throw error;
      }
    });
    loading.run();
    return () => {
      isCurrent = false;
      loading.stop();
    };
  }, [id, mediaKey, size, isOnline]);

  // A recycled list row must not show the photo of the row it was before.
  return found.id === id ? found.uri : undefined;
}
