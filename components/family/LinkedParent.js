import { View } from 'react-native';
import EmailAddress from '@/components/ui/content/EmailAddress';
import Text from '@/components/ui/content/Text';
import Button from '@/components/ui/controls/Button';
import ButtonRow from '@/components/ui/layout/ButtonRow';
import Card from '@/components/ui/layout/Card';
import { endLink } from '@/stores/actions/family';

export default function LinkedParent({ link }) {
  const { parentName, parentEmail } = link;
  const revoke = () =>
    endLink(link, {
      title: `Revoke access for ${parentName}?`,
      message:
        'They stop seeing everything of yours at once. What they added to your visits stays, unless they delete their account.',
      confirmLabel: 'Revoke',
    });
  return (
    <Card>
      <View>
        <Text variant="titleSmall">{parentName}</Text>
        <Text variant="bodyMedium" tone="muted">
          <EmailAddress address={parentEmail} />
        </Text>
      </View>
      <ButtonRow>
        <Button
          mode="outlined"
          compact
          destructive
          icon="link-off"
          aria-label={`Revoke access for ${parentName}`}
          onPress={revoke}
        >
          Revoke access
        </Button>
      </ButtonRow>
    </Card>
  );
}
