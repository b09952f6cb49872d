import { create } from 'zustand';
import { onceUnlessFailed } from '@/lib/onceUnlessFailed';
import { resumeAccount } from '@/stores/account/account';
import { loadCatalogue } from './catalogue';
import { loadPreferences } from './preferences';

export const useLaunch = create(() => ({ isReady: false, hasFailed: false }));

const readPreferences = onceUnlessFailed(loadPreferences);
const readAccount = onceUnlessFailed(resumeAccount);

/** All that the app needs to sync, with or without a screen. */
export const openLastAccount = () =>
  Promise.all([readPreferences(), readAccount()]);

/** Reads what the first screen needs from the device. Never waits on a network. */
export async function launch() {
  try {
    await Promise.all([openLastAccount(), loadCatalogue()]);
    useLaunch.setState({ isReady: true, hasFailed: false });
  } catch (error) {
    console.error(error);
    useLaunch.setState({ hasFailed: true });
  }
}
