import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import {
  currentPosition,
  requestLocationPermission,
} from '@/lib/device/presence/location';
import { showToast } from '@/stores/ui/messages';

/** Where the user is, or null. Only `locate` ever asks for permission. */
export function useUserPosition() {
  const [position, setPosition] = useState(null);

  useFocusEffect(
    useCallback(() => {
      currentPosition().then(setPosition);
    }, [])
  );

  async function locate() {
    const isAllowed = await requestLocationPermission();
    const found = isAllowed ? await currentPosition() : null;
    setPosition(found);
    if (!found) {
      showToast(
        isAllowed
          ? 'Your location couldn’t be found. Try again in a moment.'
          : 'To see yourself on the map, allow location in your device’s settings.'
      );
    }
    return found;
  }

  return { position, locate };
}
