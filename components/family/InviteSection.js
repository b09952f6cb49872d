import { StyleSheet } from 'react-native';
import Text from '@/components/ui/content/Text';
import Button from '@/components/ui/controls/Button';
import SubmitButton from '@/components/ui/forms/SubmitButton';
import Card from '@/components/ui/layout/Card';
import Section from '@/components/ui/layout/Section';
import { INVITE_HOURS } from '@/core/family';
import { clockText } from '@/core/timeZones';
import { MINUTE_MS } from '@/core/visits/times';
import { useInvites } from '@/hooks/family/useLinks';
import { useNow } from '@/hooks/screen/useNow';
import { useHasLargeText } from '@/hooks/screen/useTextScale';
import { shareText } from '@/lib/device/sharing/shareText';
import { createInvite } from '@/stores/actions/family';
import { showToast } from '@/stores/ui/messages';
import { useRequest } from './useRequest';

function InviteCard({ code, expiresAt }) {
  const hasLargeText = useHasLargeText();
  const until = `Works once, until ${clockText(expiresAt, "EEEE 'at' p")}.`;

  async function share() {
    const outcome = await shareText(
      `Follow my college visits in College Visit Tracker. Sign in as a parent, open Dashboard and enter the code ${code}. ${until}`
    ).catch(() => showToast('That couldn’t be shared. Read the code out.'));
    if (outcome === 'copied') showToast('Invitation copied');
  }

  return (
    <Card>
      <Text
        testID="invite-code"
        variant={hasLargeText ? 'titleLarge' : 'displaySmall'}
        selectable
        style={[styles.centered, styles.code]}
      >
        {code}
      </Text>
      <Text variant="bodyMedium" tone="muted" style={styles.centered}>
        {until}
      </Text>
      <Button icon="share" onPress={share}>
        Share code
      </Button>
    </Card>
  );
}

export default function InviteSection() {
  const now = useNow(MINUTE_MS);
  const invites = useInvites().filter(
    ({ expiresAt }) => Date.parse(expiresAt) > now
  );
  const hasCode = invites.length > 0;
  const creation = useRequest(createInvite);
  return (
    <Section title="Invite a parent">
      <Text tone="muted">
        Give each parent a code of their own. They have {INVITE_HOURS} hours to
        enter it, and then you approve them here.
      </Text>
      {invites.map((invite) => (
        <InviteCard key={invite.code} {...invite} />
      ))}
      <SubmitButton
        form={creation}
        mode={hasCode ? 'text' : 'filled'}
        icon="add"
      >
        {hasCode ? 'Create another code' : 'Create invite code'}
      </SubmitButton>
    </Section>
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  code: { letterSpacing: 4 },
});
