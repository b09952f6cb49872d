import { router } from 'expo-router';
import { useEffect } from 'react';
import { useCanEdit } from '@/hooks/account/useUser';
import { Notifier } from '@/lib/device/presence/Notifier';

/** A tap on a nearby notification starts the visit. */
export function useNearbyTaps() {
  const isStudent = useCanEdit();
  useEffect(() => {
    if (!isStudent) return undefined;
    return Notifier.onOpen(({ collegeId }) =>
      router.push(`/start/${collegeId}`)
    );
  }, [isStudent]);
}
