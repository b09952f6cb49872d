import FamilyConnection from '@/components/family/FamilyConnection';
import OverlongPrompt from '@/components/live/OverlongPrompt';
import PlanHost from '@/components/premium/PlanHost';
import { useCatalogueUpdates } from '@/hooks/useCatalogueUpdates';
import { useIsSettled } from '@/hooks/useIsSettled';
import { useNearbyTaps } from '@/hooks/useNearbyTaps';
import { SignedInGate } from './AccountGates';
import ScreenStack from './ScreenStack';

function OnceSettled() {
  return (
    useIsSettled() && (
      <>
        <FamilyConnection />
        <OverlongPrompt />
      </>
    )
  );
}

/** Every screen of a signed-in user, and beside them what must run on all of them. */
export default function SignedInNavigator() {
  useCatalogueUpdates();
  useNearbyTaps();
  return (
    <SignedInGate>
      <ScreenStack />
      <OnceSettled />
      <PlanHost />
    </SignedInGate>
  );
}
