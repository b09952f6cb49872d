// The part of expo-location that the app uses, with the refusals in its source.
import { readPermission, requestPermission, system } from './system';

export const {
  LocationAccuracy: Accuracy,
  LocationGeofencingEventType: GeofencingEventType,
} = jest.requireActual('expo-location/src/Location.types');

export const getForegroundPermissionsAsync = () => readPermission('location');
export const getBackgroundPermissionsAsync = () => readPermission('background');
export const requestForegroundPermissionsAsync = () =>
  requestPermission('location');
export const requestBackgroundPermissionsAsync = () =>
  requestPermission('background');

function requireGranted(name) {
  if (!system.granted[name]) throw new Error(`No ${name} permission.`);
}

export const getLastKnownPositionAsync = async () => null;

export async function getCurrentPositionAsync() {
  requireGranted('location');
  if (!system.coords) throw new Error('Current location is unavailable.');
  return { coords: system.coords };
}

export async function startGeofencingAsync(name, regions) {
  requireGranted('background');
  if (regions.length === 0) throw new Error('Regions array cannot be empty.');
  system.tasks.set(name, { regions });
}

export async function startLocationUpdatesAsync(name, options) {
  requireGranted('background');
  system.tasks.set(name, options);
}
