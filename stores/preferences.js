import { create } from 'zustand';
import { ON_DEVICE } from '@/constants/StoredKeys';
import { deviceDatabase } from '@/lib/deviceDatabase';
import { reportUnsaved } from '@/stores/ui/messages';

/** Settings of this device, whoever is signed in. */
export const usePreferences = create(() => ({
  theme: 'system',
  lastTab: null,
  hasSignedIn: false,
  hasListedCopies: false,
  wasPasswordReset: false,
  nearbyPrompts: false,
  notifications: false,
}));

export async function loadPreferences() {
  const database = await deviceDatabase();
  usePreferences.setState(await database.readAll(ON_DEVICE.preferences));
}

export async function setPreference(key, value) {
  usePreferences.setState({ [key]: value });
  const database = await deviceDatabase();
  await database
    .commit([{ collection: ON_DEVICE.preferences, key, value }])
    .catch(reportUnsaved);
}
