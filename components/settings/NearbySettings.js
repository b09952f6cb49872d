import { useState } from 'react';
import { Linking, Platform } from 'react-native';
import Button from '@/components/ui/controls/Button';
import SwitchRow from '@/components/ui/controls/SwitchRow';
import Notice from '@/components/ui/feedback/Notice';
import Section from '@/components/ui/layout/Section';
import { useCanEdit } from '@/hooks/account/useUser';
import { WATCHES_IN_BACKGROUND } from '@/lib/device/presence/geofences';
import { usePreferences } from '@/stores/preferences';
import {
  setNearbyPrompts,
  setNotifications,
  useNearby,
} from '@/stores/presence/nearby';

const IS_PHONE = Platform.OS !== 'web';
const SETTINGS = IS_PHONE ? 'your phone’s settings' : 'your browser’s settings';

const REFUSALS = {
  location: `Location is blocked for this app, so there are no nearby prompts. Allow it in ${SETTINGS}.`,
  notifications: `Notifications are blocked for this app, so prompts show only inside it. Allow them in ${SETTINGS}.`,
};

export default function NearbySettings() {
  const { nearbyPrompts, notifications } = usePreferences();
  const allowed = useNearby((state) => state.allowed);
  const [refused, setRefused] = useState(null);
  if (!useCanEdit()) return null;

  const toggle = (permission, set) => async (isOn) =>
    setRefused((await set(isOn)) ? null : permission);
  const prompts = nearbyPrompts && allowed.location;
  const isRefused = refused && !allowed[refused];
  const lacksBackground =
    WATCHES_IN_BACKGROUND && prompts && !allowed.background;

  return (
    <Section title="Nearby">
      <SwitchRow
        icon="near-me"
        title="Location"
        detail={`Offer to start a visit when you reach a saved or planned college${WATCHES_IN_BACKGROUND ? '' : ' with the app open'}. Your location stays on this device.`}
        value={prompts}
        onChange={toggle('location', setNearbyPrompts)}
      />
      <SwitchRow
        icon="notifications-none"
        title="Notifications"
        detail="Send that offer as a notification, at most once a day for each college."
        value={notifications && allowed.notifications}
        onChange={toggle('notifications', setNotifications)}
      />
      {isRefused && <Notice tone="error">{REFUSALS[refused]}</Notice>}
      {lacksBackground && (
        <Notice>
          Prompts come only as you open the app. To get them while it’s closed,
          allow location all the time.
        </Notice>
      )}
      {IS_PHONE && (isRefused || lacksBackground) && (
        <Button mode="outlined" onPress={() => Linking.openSettings()}>
          Open Settings
        </Button>
      )}
    </Section>
  );
}
