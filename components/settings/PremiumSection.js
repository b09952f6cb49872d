import { format } from 'date-fns/format';
import AllowanceTable from '@/components/premium/AllowanceTable';
import PurchaseActions from '@/components/premium/PurchaseActions';
import Row from '@/components/ui/Row';
import Section from '@/components/ui/Section';
import Text from '@/components/ui/Text';
import { useIsPremium } from '@/hooks/useAllowance';

export default function PremiumSection({ user: { premiumUntil } }) {
  const isPremium = useIsPremium();
  const end = premiumUntil && format(premiumUntil, 'MMMM d, yyyy');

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
