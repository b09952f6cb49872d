import { Linking } from 'react-native';
import Icon from '@/components/ui/content/Icon';
import Row from '@/components/ui/controls/Row';
import { targetOf } from '@/lib/device/mapsLink';
import { showToast } from '@/stores/ui/messages';

export const leaveFor = (url) =>
  Linking.openURL(url).catch(() =>
    showToast('No app on this device can open that.')
  );

/** A row that leads out of the app. */
export default function OutsideLink({ label, url, place, ...props }) {
  return (
    <Row
      role="link"
      title={label}
      trailing={<Icon name="open-in-new" size={18} />}
      onPress={() => leaveFor(targetOf({ url, place }))}
      {...props}
    />
  );
}
