import { create } from 'zustand';
import { campusesToWatch, hasLeft } from '@/core/nearby';
import { WATCHES_IN_BACKGROUND } from '@/lib/device/presence/geofences';
import {
  hasBackgroundLocationPermission,
  hasLocationPermission,
  requestBackgroundLocationPermission,
  requestLocationPermission,
} from '@/lib/device/presence/location';
import { Notifier } from '@/lib/device/presence/Notifier';
import {
  attachScreen,
  forgetCampuses,
  watchCampuses,
} from '@/lib/nearby/watcher';
import { useCatalogue } from '@/stores/catalogue';
import { setPreference, usePreferences } from '@/stores/preferences';
import { useRecords } from '@/stores/records';
import { askToConfirm } from '@/stores/ui/messages';
import { mirror } from './mirror';

/** `campus` is the one to prompt for on screen. `allowed` is what the system permits. */
export const useNearby = create(() => ({
  campus: null,
  allowed: { location: false, background: false, notifications: false },
}));

export const dismissPrompt = () => useNearby.setState({ campus: null });

function dismissPromptIf(isOver) {
  const { campus } = useNearby.getState();
  if (campus && isOver(campus)) dismissPrompt();
}

async function readPermissions() {
  const [location, background, notifications] = await Promise.all([
    hasLocationPermission(),
    hasBackgroundLocationPermission(),
    Notifier.hasPermission(),
  ]);
  useNearby.setState({ allowed: { location, background, notifications } });
}

/** Resolves to false if location was refused. */
export async function setNearbyPrompts(isOn) {
  if (!isOn) return setPreference('nearbyPrompts', false).then(() => true);
  if (!(await requestLocationPermission())) return false;

  const wantsBackground =
    WATCHES_IN_BACKGROUND &&
    !(await hasBackgroundLocationPermission()) &&
    (await askToConfirm({
      title: 'Prompt when the app is closed?',
      message:
        'To notice that you’ve reached a campus, the app needs your location all the time. It never leaves this phone.',
      confirmLabel: 'Continue',
      cancelLabel: 'Only while it’s open',
    }));
  if (wantsBackground) {
    await requestBackgroundLocationPermission();
    await setNotifications(true);
  }
  await readPermissions();
  await setPreference('nearbyPrompts', true);
  return true;
}

/** Resolves to false if notifications were refused. */
export async function setNotifications(isOn) {
  if (isOn && !(await Notifier.requestPermission())) return false;
  await readPermissions();
  await setPreference('notifications', isOn);
  return true;
}

function readInputs() {
  const { listEntry, visit } = useRecords.getState().records;
  const { status, byId } = useCatalogue.getState();
  const { nearbyPrompts, notifications } = usePreferences.getState();
  return {
    hasCatalogue: status === 'ready',
    ...{ listEntry, visit, byId, nearbyPrompts, notifications },
  };
}

async function update({ hasCatalogue, byId, ...inputs }) {
  readPermissions().catch(console.warn);
  // Until the colleges are read, the fences of the last launch stand.
  if (inputs.nearbyPrompts && !hasCatalogue) return;

  const campuses = inputs.nearbyPrompts ? campusesToWatch(inputs, byId) : [];
  dismissPromptIf(
    ({ id }) => !campuses.some((campus) => campus.id === id && !campus.isLive)
  );
  await watchCampuses(campuses, { notifies: inputs.notifications });
}

export function clearCampuses() {
  dismissPrompt();
  return forgetCampuses();
}

/** Keeps the fences in step with the student's list, until the function that it returns is called. */
export function mirrorCampuses() {
  attachScreen({
    onArrive: (campus) => useNearby.setState({ campus }),
    onLeave: (collegeId) => dismissPromptIf(({ id }) => id === collegeId),
    onMove: (position) =>
      dismissPromptIf((campus) => hasLeft(campus, position)),
  });
  const stores = [useCatalogue, usePreferences, useRecords];
  const stop = mirror(stores, readInputs, update);
  return () => {
    stop();
    attachScreen(null);
  };
}
