import Screen from '@/components/frame/Screen';
import Page from '@/components/ui/layout/Page';
import { useUser } from '@/hooks/account/useUser';
import AccountSection from './AccountSection';
import CreditSection from './CreditSection';
import DataSection from './DataSection';
import NearbySettings from './NearbySettings';
import PremiumSection from './PremiumSection';
import SignInSection from './SignInSection';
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
        <SignInSection user={user} />
        <DataSection user={user} />
        <CreditSection />
      </Page>
    </Screen>
  );
}
