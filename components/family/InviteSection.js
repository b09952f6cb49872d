import { format } from 'date-fns/format';
import { StyleSheet } from 'react-native';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import Section from '@/components/ui/Section';
import SubmitButton from '@/components/ui/SubmitButton';
import Text from '@/components/ui/Text';
import { INVITE_HOURS } from '@/core/family';
import { MINUTE_MS } from '@/core/visits/times';
import { useInvites } from '@/hooks/useLinks';
import { useNow } from '@/hooks/useNow';
import { useRequest } from '@/hooks/useRequest';
import { useHasLargeText } from '@/hooks/useTextScale';
import { shareText } from '@/lib/device/shareText';
import { createInvite } from '@/stores/familyActions';
import { showToast } from '@/stores/messages';

function InviteCard({ code, expiresAt }) {
  const hasLargeText = useHasLargeText();
  const until = `Works once, until ${format(expiresAt, "EEEE 'at' p")}.`;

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
