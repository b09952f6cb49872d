import { create } from 'zustand';
import { TABS_BY_ROLE } from '@/constants/Navigation';
import { resumeAccount, useAccount } from './account';
import { loadCatalogue } from './catalogue';
import { loadPreferences, usePreferences } from './preferences';

export const useLaunch = create(() => ({ isReady: false, hasFailed: false }));

let reading;

/** Reads what the first screen needs from the device. Never waits on a network. */
export function readDevice() {
  reading ??= Promise.all([loadPreferences(), resumeAccount(), loadCatalogue()]);
  reading.catch(() => (reading = null));
  return reading;
}

/** Lets the screens show. Call it once the router is mounted, since they may navigate. */
export async function launch() {
  try {
    await readDevice();
    useLaunch.setState({ isReady: true, hasFailed: false });
  } catch (error) {
    console.error(error);
    useLaunch.setState({ hasFailed: true });
  }
}

/** The tab that was open last, if this user's role has it. */
export function openingPath() {
  const tabs = TABS_BY_ROLE[useAccount.getState().user?.role];
  const { lastTab } = usePreferences.getState();
  return tabs?.some(({ name }) => name === lastTab)
    ? `/${lastTab}`
    : '/explore';
}
