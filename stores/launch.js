import { create } from 'zustand';
import { TABS_BY_ROLE } from '@/constants/Navigation';
import { onceUnlessFailed } from '@/lib/onceUnlessFailed';
import { resumeAccount, useAccount } from '@/stores/account/account';
import { loadCatalogue, useCatalogue } from './catalogue';
import { loadPreferences, usePreferences } from './preferences';
import { beginQuietStart } from './quietStart';

// Long enough to paint, and over before a thumb has reached the keyboard.
const QUIET_MS = 750;

/** `isSettled` says that work which the first screen doesn't need may begin. */
export const useLaunch = create(() => ({
  isReady: false,
  isSettled: false,
  hasFailed: false,
}));

/** The tab that was open last, if this user's role has it. */
export function openingPath() {
  const tabs = TABS_BY_ROLE[useAccount.getState().user?.role];
  const { lastTab } = usePreferences.getState();
  return tabs?.some(({ name }) => name === lastTab)
    ? `/${lastTab}`
    : '/explore';
}

const readPreferences = onceUnlessFailed(loadPreferences);
const readAccount = onceUnlessFailed(resumeAccount);
let endQuietStart;

/** Reads what the first screen needs from the device. Never waits on a network. */
export function readDevice() {
  endQuietStart ??= beginQuietStart();
  return Promise.all([readPreferences(), readAccount(), loadCatalogue()]);
}

function settle() {
  endQuietStart();
  useLaunch.setState({ isSettled: true });
}

// A parent's device keeps the colleges, but nothing of their student's. A
// student's has no links, and may lack a visit that another device began.
const NEEDS_SERVER = {
  student: /^\/(family|visit\/)/,
  parent: /^\/(?!explore)./,
};

/** Ends the wait early for a screen that would be empty or wrong without the server. */
export function settleFor(pathname) {
  const { user } = useAccount.getState();
  if (NEEDS_SERVER[user?.role]?.test(pathname)) settle();
}

const opensWithoutServer = () =>
  useAccount.getState().user && useCatalogue.getState().status === 'ready';

/** Lets the screens show. Call it once the router is mounted, since they may navigate. */
export async function launch() {
  try {
    await readDevice();
    useLaunch.setState({ isReady: true, hasFailed: false });
  } catch (error) {
    console.error(error);
    useLaunch.setState({ hasFailed: true });
  }
  // The outer timer fires once React has drawn the screens.
  if (opensWithoutServer()) setTimeout(() => setTimeout(settle, QUIET_MS));
  else settle();
}
