import { useEffect } from 'react';
import OverlongPrompt from '@/components/live/OverlongPrompt';
import UpgradeSheet from '@/components/shared/premium/UpgradeSheet';
import { SignedInGate } from './AccountGates';
import { startSignedIn } from './backgroundWork';
import ScreenStack from './ScreenStack';

function BackgroundWork() {
  useEffect(() => startSignedIn(), []);
  return null;
}

/** Every screen of a signed-in user, and the sheets that can open over any of them. */
export default function SignedInNavigator() {
  return (
    <SignedInGate>
      <ScreenStack />
      <BackgroundWork />
      <OverlongPrompt />
      <UpgradeSheet />
    </SignedInGate>
  );
}
