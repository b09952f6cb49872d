import { useEffect, useState } from 'react';
import { mediaKeyOf } from '@/lib/sync/photos';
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
    workspace()
      ?.photos.uri({ id, mediaKey }, size)
      .catch(() => null)
      .then((uri) => isCurrent && setFound({ id, uri }));
    return () => {
      isCurrent = false;
    };
  }, [id, mediaKey, size, isOnline]);

  // A recycled list row must not show the photo of the row it was before.
  return found.id === id ? found.uri : undefined;
}
