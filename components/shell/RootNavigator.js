import { SplashScreen } from 'expo-router';
import { useEffect } from 'react';
import ErrorState from '@/components/ui/feedback/ErrorState';
import MessageHost from '@/components/ui/overlays/MessageHost';
import { prepareToOpenOffline } from '@/lib/device/storage/openOffline';
import { launch, useLaunch } from '@/stores/launch';
import AppFrame from './AppFrame';
import { startDeviceWork } from './backgroundWork';
import ScreenStack from './ScreenStack';

SplashScreen.preventAutoHideAsync();

/** Draws nothing until the theme and the account are known, so that nothing flashes. */
export default function RootNavigator() {
  const { isReady, hasFailed } = useLaunch();

  useEffect(() => {
    if (isReady) return startDeviceWork();
    launch().then(SplashScreen.hideAsync).then(prepareToOpenOffline);
  }, [isReady]);

  return (
    <AppFrame>
      {isReady && <ScreenStack animation="none" />}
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
