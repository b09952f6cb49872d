import { useEffect } from 'react';
import UpgradeSheet from '@/components/shared/premium/UpgradeSheet';
import { watchPremium } from '@/stores/premium/premiumStatus';

/** Mounted for as long as an account is signed in. */
export default function PremiumHost() {
  useEffect(() => watchPremium(), []);
  return <UpgradeSheet />;
}
