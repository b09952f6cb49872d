import { Stack } from 'expo-router';
import FamilyConnection from '@/components/family/FamilyConnection';
import OverlongPrompt from '@/components/live/OverlongPrompt';
import PlanHost from '@/components/premium/PlanHost';
import { STACK_OPTIONS } from '@/constants/Navigation';
import { useCatalogueUpdates } from '@/hooks/useCatalogueUpdates';
import { useNearbyTaps } from '@/hooks/useNearbyTaps';
import { SignedInGate } from './AccountGates';

/** Every screen of a signed-in user, and beside them what must run on all of them. */
export default function SignedInNavigator() {
  useCatalogueUpdates();
  useNearbyTaps();
  return (
    <SignedInGate>
      <Stack screenOptions={STACK_OPTIONS} />
      <FamilyConnection />
      <OverlongPrompt />
      <PlanHost />
    </SignedInGate>
  );
}
