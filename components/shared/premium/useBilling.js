import { useState } from 'react';
import { billing } from '@/stores/premium/billing';
import { closeUpgrade } from '@/stores/premium/upgrade';
import { reportUnsaved, showToast } from '@/stores/ui/messages';

function celebrate() {
  closeUpgrade();
  showToast('Premium is on.');
}

/** Purchase and restore. `outcome` says why a restore changed nothing. */
export function useBilling() {
  const [isRestoring, setIsRestoring] = useState(false);
  const [outcome, setOutcome] = useState(null);

  async function restore() {
    setIsRestoring(true);
    setOutcome(null);
    const status = await billing()
      .restore()
      .catch((error) => ({ problem: error.message }));
    if (status.premium) celebrate();
    else
      setOutcome(status.problem ?? 'This account has no Premium to restore.');
    setIsRestoring(false);
  }

  const purchase = () => billing().purchase().then(celebrate, reportUnsaved);

  return { purchase, restore, isRestoring, outcome };
}
