import Text from '@/components/ui/content/Text';
import Sheet from '@/components/ui/overlays/Sheet';
import { describeLimit, LIMITS } from '@/core/limits';
import { useIsPremium } from '@/hooks/account/useAllowance';
import { closeUpgrade, useUpgrade } from '@/stores/premium/upgrade';
import AllowanceTable from './AllowanceTable';
import PurchaseActions from './PurchaseActions';

function explain(limit) {
  const promise = 'Premium removes every limit.';
  if (!LIMITS[limit]) return promise;
  const meanwhile = LIMITS[limit].isDaily
    ? 'You get more tomorrow.'
    : 'What you have saved stays yours.';
  return `${describeLimit(limit)} ${meanwhile} ${promise}`;
}

export default function UpgradeSheet() {
  const offer = useUpgrade((state) => state.offer);
  const isPremium = useIsPremium();

  return (
    <Sheet
      visible={Boolean(offer) && !isPremium}
      title="Go further with Premium"
      onClose={closeUpgrade}
    >
      <Text>{explain(offer?.limit)}</Text>
      <AllowanceTable />
      <PurchaseActions />
    </Sheet>
  );
}
