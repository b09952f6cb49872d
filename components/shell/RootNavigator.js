import { Slot, SplashScreen } from 'expo-router';
import { useEffect } from 'react';
import ErrorState from '@/components/ui/feedback/ErrorState';
import MessageHost from '@/components/ui/overlays/MessageHost';
import { watchGroupKeys } from '@/lib/device/screen/groupKeys';
import { prepareToOpenOffline } from '@/lib/device/storage/openOffline';
import { watchRevocations } from '@/stores/account/revocations';
import { watchServerConfig } from '@/stores/account/serverConfig';
import { launch, useLaunch } from '@/stores/launch';
import AppFrame from './AppFrame';
import { useCampusPresence } from './useCampusPresence';

SplashScreen.preventAutoHideAsync();

/** Draws nothing until the theme and the account are known, so that nothing flashes. */
export default function RootNavigator() {
  const { isReady, isSettled, hasFailed } = useLaunch();

  useEffect(() => {
    if (!isReady)
      launch().then(SplashScreen.hideAsync).then(prepareToOpenOffline);
  }, [isReady]);
  useEffect(() => (isReady ? watchServerConfig() : undefined), [isReady]);
  useEffect(() => (isReady ? watchRevocations() : undefined), [isReady]);
  useEffect(() => watchGroupKeys(), []);
  useCampusPresence(isReady && isSettled);

  return (
    <AppFrame>
      {isReady && <Slot />}
      {hasFailed && (
        <ErrorState
          title="Can’t open this device’s storage"
          message="Nothing has been erased. Free up some space, or leave private browsing, and try again."
          onRetry={launch}
        />
      )}
      <MessageHost />
    </AppFrame>
  );
}
