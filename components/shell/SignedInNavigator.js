import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import FamilyConnection from '@/components/family/FamilyConnection';
import OverlongPrompt from '@/components/live/OverlongPrompt';
import { useIsSettled } from '@/hooks/screen/useIsSettled';
import { settleFor } from '@/stores/launch';
import { SignedInGate } from './AccountGates';
import PremiumHost from './PremiumHost';
import ScreenStack from './ScreenStack';
import { useCatalogueUpdates } from './useCatalogueUpdates';
import { useNearbyTaps } from './useNearbyTaps';

function UntilSettled() {
  const pathname = usePathname();
  useEffect(() => settleFor(pathname), [pathname]);
  return null;
}

function OnceSettled() {
  if (!useIsSettled()) return <UntilSettled />;
  return (
    <>
      <FamilyConnection />
      <OverlongPrompt />
    </>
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
      <PremiumHost />
    </SignedInGate>
  );
}
