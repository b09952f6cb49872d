import { create } from 'zustand';
import { deviceDatabase } from '@/lib/deviceDatabase';
import { reportUnsaved } from './messages';

/** Settings of this device, whoever is signed in. */
export const usePreferences = create(() => ({
  theme: 'system',
  lastTab: null,
  hasSignedIn: false,
  wasSignedOutByServer: false,
  nearbyPrompts: false,
  notifications: false,
}));

export async function loadPreferences() {
  const database = await deviceDatabase();
  usePreferences.setState(await database.readAll('preferences'));
}

export async function setPreference(key, value) {
  usePreferences.setState({ [key]: value });
  const database = await deviceDatabase();
  await database
    .commit([{ collection: 'preferences', key, value }])
    .catch(reportUnsaved);
}
