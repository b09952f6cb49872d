import { Linking } from 'react-native';
import { openProfile } from '@/components/shared/college/openProfile';
import Icon from '@/components/ui/content/Icon';
import Row from '@/components/ui/controls/Row';
import { useCollege } from '@/hooks/colleges/useCollege';
import { showToast } from '@/stores/ui/messages';

const leaveFor = (url) =>
  Linking.openURL(url).catch(() =>
    showToast('No app on this device can open that.')
  );

/** Leads to a `url` outside the app, or to another college. */
export default function LinkRow({ label, url, collegeId, ...props }) {
  const college = useCollege(collegeId);
  if (collegeId)
    return (
      <Row
        title={label}
        detail={college?.name}
        onPress={() => openProfile(collegeId)}
        {...props}
      />
    );
  return (
    <Row
      role="link"
      title={label}
      trailing={<Icon name="open-in-new" size={18} />}
      onPress={() => leaveFor(url)}
      {...props}
    />
  );
}
