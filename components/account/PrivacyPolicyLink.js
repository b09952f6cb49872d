import { Linking } from 'react-native';
import Button from '@/components/ui/controls/Button';
import { SERVER_URL } from '@/lib/api/serverUrl';

export default function PrivacyPolicyLink() {
  return (
    <Button
      mode="text"
      role="link"
      icon="open-in-new"
      onPress={() => Linking.openURL(`${SERVER_URL}/privacy`)}
    >
      Privacy policy
    </Button>
  );
}
