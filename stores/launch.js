import { create } from 'zustand';
import { resumeAccount } from './account';
import { loadCatalogue } from './catalogue';
import { loadPreferences } from './preferences';

export const useLaunch = create(() => ({ isReady: false, hasFailed: false }));

/** Reads what the first screen needs from the device. Never waits on a network. */
export async function launch() {
  try {
    await Promise.all([loadPreferences(), resumeAccount(), loadCatalogue()]);
    useLaunch.setState({ isReady: true, hasFailed: false });
  } catch (error) {
    console.error(error);
    useLaunch.setState({ hasFailed: true });
  }
}
