import { View } from 'react-native';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import EmailAddress from '@/components/ui/EmailAddress';
import Notice from '@/components/ui/Notice';
import Text from '@/components/ui/Text';
import { useRequest } from '@/hooks/useRequest';
import { approveLink, declineLink } from '@/stores/familyActions';
import ButtonRow from './ButtonRow';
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
