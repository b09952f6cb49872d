import { useEffect } from 'react';
import { watchPlan } from '@/stores/plan';
import UpgradeSheet from './UpgradeSheet';

/** Mounted for as long as an account is signed in. */
export default function PlanHost() {
  useEffect(() => watchPlan(), []);
  return <UpgradeSheet />;
}
