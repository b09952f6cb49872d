import { View } from 'react-native';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import EmailAddress from '@/components/ui/EmailAddress';
import Text from '@/components/ui/Text';
import { endLink } from '@/stores/familyActions';
import ButtonRow from './ButtonRow';

export default function LinkedParent({ link }) {
  const { parentName, parentEmail } = link;
  const revoke = () =>
    endLink(link, {
      title: `Revoke access for ${parentName}?`,
      message:
        'They stop seeing everything of yours at once. What they added to your visits stays.',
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
