import OverlongPrompt from '@/components/live/OverlongPrompt';
import UpgradeSheet from '@/components/shared/premium/UpgradeSheet';
import { SignedInGate } from './AccountGates';
import ScreenStack from './ScreenStack';

/** Every screen of a signed-in user, and the sheets that can open over any of them. */
export default function SignedInNavigator() {
  return (
    <SignedInGate>
      <ScreenStack />
      <OverlongPrompt />
      <UpgradeSheet />
    </SignedInGate>
  );
}
