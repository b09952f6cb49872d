import { View } from 'react-native';
import EmailAddress from '@/components/ui/content/EmailAddress';
import Text from '@/components/ui/content/Text';
import Button from '@/components/ui/controls/Button';
import Notice from '@/components/ui/feedback/Notice';
import ButtonRow from '@/components/ui/layout/ButtonRow';
import Card from '@/components/ui/layout/Card';
import { approveLink, declineLink } from '@/stores/actions/family';
import { useRequest } from './useRequest';
import WhatParentsSee from './WhatParentsSee';

export default function LinkRequest({ link }) {
  const approval = useRequest(() => approveLink(link));
  const refusal = useRequest(() => declineLink(link));
  const failure = refusal.failure ?? approval.failure;
  return (
    <Card>
      <View>
        <Text variant="titleMedium" heading={2}>
          {link.parentName} wants to follow you
        </Text>
        <Text variant="bodyMedium" tone="muted">
          <EmailAddress address={link.parentEmail} />
        </Text>
      </View>
      <Text variant="bodyMedium">
        Approve only if you gave this person your code.
      </Text>
      <WhatParentsSee />
      {failure && <Notice tone="error">{failure}</Notice>}
      <ButtonRow>
        <Button busy={approval.isBusy} onPress={approval.submit}>
          Approve
        </Button>
        <Button mode="outlined" busy={refusal.isBusy} onPress={refusal.submit}>
          Decline
        </Button>
      </ButtonRow>
    </Card>
  );
}
