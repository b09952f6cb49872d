import Constants from 'expo-constants';
import PrivacyPolicyLink from '@/components/account/PrivacyPolicyLink';
import Text from '@/components/ui/content/Text';
import Section from '@/components/ui/layout/Section';
import { useCatalogue } from '@/stores/catalogue';

/** Credits whichever sources the server's catalogue was built from. */
export default function CreditSection() {
  const meta = useCatalogue((state) => state.meta);
  const groups = meta && !meta.sample ? Object.values(meta.sources) : [];
  const sources = [...new Set(groups.map(({ source }) => source))].sort();

  return (
    <Section title="About">
      {sources.length > 0 && (
        <Text variant="bodyMedium" tone="muted">
          College figures are public data of the US Department of Education:{' '}
          {sources.join('; ')}.
        </Text>
      )}
      <Text variant="bodyMedium" tone="muted">
        College Visit Tracker {Constants.expoConfig?.version} has no ads, and no
        analytics or trackers of its own.
      </Text>
      <PrivacyPolicyLink />
    </Section>
  );
}
