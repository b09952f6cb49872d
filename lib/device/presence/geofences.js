import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { FENCE_RADIUS_METERS } from '@/core/nearby';
import { asPosition } from './location';

const FENCE_TASK = 'campus-fences';
const TRAVEL_TASK = 'campus-travel';

// The coarsest tracking that there is: enough to notice a trip to another city.
const TRAVEL_OPTIONS = {
  accuracy: Location.Accuracy.Lowest,
  distanceInterval: 10_000,
  timeInterval: 15 * 60_000,
};

export const WATCHES_IN_BACKGROUND = true;

/** Must be called as the bundle loads: the system can start it with no screen. */
export function listenToFences({ onEnter, onExit, onMove }) {
  TaskManager.defineTask(FENCE_TASK, async ({ data, error }) => {
    if (error) return;
    const isEntry = data.eventType === Location.GeofencingEventType.Enter;
    await (isEntry ? onEnter : onExit)(data.region.identifier);
  });
  TaskManager.defineTask(TRAVEL_TASK, async ({ data, error }) => {
    const latest = !error && data.locations.at(-1);
    if (latest) await onMove(asPosition(latest));
  });
}

const asRegion = ({ id, lat, lon }) => ({
  identifier: id,
  latitude: lat,
  longitude: lon,
  radius: FENCE_RADIUS_METERS,
});

/** Replaces the fences. With `followsTravel`, long moves are reported too. */
export async function setFences(campuses, { followsTravel }) {
  if (campuses.length > 0) {
    await Location.startGeofencingAsync(FENCE_TASK, campuses.map(asRegion));
  } else if (await TaskManager.isTaskRegisteredAsync(FENCE_TASK)) {
    // Unlike stopGeofencingAsync, this works once permission has been withdrawn.
    await TaskManager.unregisterTaskAsync(FENCE_TASK);
  }

  const isFollowing = await TaskManager.isTaskRegisteredAsync(TRAVEL_TASK);
  if (followsTravel && !isFollowing) {
    await Location.startLocationUpdatesAsync(TRAVEL_TASK, TRAVEL_OPTIONS);
  } else if (!followsTravel && isFollowing) {
    await TaskManager.unregisterTaskAsync(TRAVEL_TASK);
  }
}
