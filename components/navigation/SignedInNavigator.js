import FamilyConnection from '@/components/family/FamilyConnection';
import OverlongPrompt from '@/components/live/OverlongPrompt';
import PlanHost from '@/components/premium/PlanHost';
import { useCatalogueUpdates } from '@/hooks/useCatalogueUpdates';
import { useNearbyTaps } from '@/hooks/useNearbyTaps';
import { SignedInGate } from './AccountGates';
import ScreenStack from './ScreenStack';

/** Every screen of a signed-in user, and beside them what must run on all of them. */
export default function SignedInNavigator() {
  useCatalogueUpdates();
  useNearbyTaps();
  return (
    <SignedInGate>
      <ScreenStack />
      <FamilyConnection />
      <OverlongPrompt />
      <PlanHost />
    </SignedInGate>
  );
}
