import * as Location from 'expo-location';

const RECENT_MS = 60_000;
const FIX_TIMEOUT_MS = 10_000;

const isGranted = (asking) =>
  asking.then(
    ({ status }) => status === 'granted',
    () => false
  );

/** Whether location may be read while the app is open. It never asks. */
export const hasLocationPermission = () =>
  isGranted(Location.getForegroundPermissionsAsync());

export const requestLocationPermission = () =>
  isGranted(Location.requestForegroundPermissionsAsync());

export const hasBackgroundLocationPermission = () =>
  isGranted(Location.getBackgroundPermissionsAsync());

export const requestBackgroundLocationPermission = () =>
  isGranted(Location.requestBackgroundPermissionsAsync());

export const asPosition = ({ coords }) => ({
  lat: coords.latitude,
  lon: coords.longitude,
  accuracy: coords.accuracy,
});

async function takeFix() {
  let timer;
  const timeout = new Promise((resolve) => {
    timer = setTimeout(resolve, FIX_TIMEOUT_MS, null);
  });
  const fix = Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.Balanced,
    mayShowUserSettingsDialog: false,
    // Read by a browser only, where the default is a position of any age.
    maximumAge: 0,
  });
  return Promise.race([fix, timeout]).finally(() => clearTimeout(timer));
}

/** `{lat, lon, accuracy}`, or null without permission or a fix. It never asks. */
export async function currentPosition() {
  if (!(await hasLocationPermission())) return null;
  try {
    const fix =
      (await Location.getLastKnownPositionAsync({ maxAge: RECENT_MS })) ??
      (await takeFix());
    return fix && asPosition(fix);
  } catch {
    return null;
  }
}
