import Screen from '@/components/navigation/Screen';
import NearbySettings from '@/components/nearby/NearbySettings';
import Page from '@/components/ui/Page';
import { useUser } from '@/hooks/useUser';
import AccountSection from './AccountSection';
import CreditSection from './CreditSection';
import DataSection from './DataSection';
import PremiumSection from './PremiumSection';
import ThemeSection from './ThemeSection';

export default function SettingsScreen() {
  const user = useUser();
  if (!user) return null;
  return (
    <Screen title="Settings">
      <Page>
        <AccountSection user={user} />
        <PremiumSection user={user} />
        <NearbySettings />
        <ThemeSection />
        <DataSection user={user} />
        <CreditSection />
      </Page>
    </Screen>
  );
}
