import Screen from '@/components/navigation/Screen';
import Page from '@/components/ui/Page';
import Row from '@/components/ui/Row';
import Section from '@/components/ui/Section';
import { useSignOut } from '@/hooks/useSignOut';

export default function SettingsScreen() {
  const signOut = useSignOut();
  return (
    <Screen title="Settings">
      <Page>
        <Section title="Account">
          <Row icon="logout" title="Sign out" onPress={signOut} />
        </Section>
      </Page>
    </Screen>
  );
}
