import AllowanceTable from '@/components/shared/premium/AllowanceTable';
import PurchaseActions from '@/components/shared/premium/PurchaseActions';
import Text from '@/components/ui/content/Text';
import Row from '@/components/ui/controls/Row';
import Section from '@/components/ui/layout/Section';
import { clockText } from '@/core/timeZones';
import { useIsPremium } from '@/hooks/account/useAllowance';

export default function PremiumSection({ user: { premiumUntil } }) {
  const isPremium = useIsPremium();
  const end = premiumUntil && clockText(premiumUntil, 'MMMM d, yyyy');

  return (
    <Section title="Premium">
      {isPremium ? (
        <Row
          icon="workspace-premium"
          title="You have Premium"
          detail={end ? `No limits until ${end}` : 'No limits'}
        />
      ) : (
        <>
          <Text tone="muted">
            {end ? `Your Premium ended on ${end}.` : 'You’re on the free plan.'}{' '}
            Premium removes these limits.
          </Text>
          <AllowanceTable />
          <PurchaseActions />
        </>
      )}
    </Section>
  );
}
