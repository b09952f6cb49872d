import { asPosition } from './location';

export const WATCHES_IN_BACKGROUND = false;

let report;
let watchId = null;

/** A browser has no fences, so it reports every move while the app is open. */
export function listenToFences({ onMove }) {
  report = (fix) => onMove(asPosition(fix));
}

export async function setFences(campuses) {
  if (campuses.length > 0) {
    watchId ??= navigator.geolocation.watchPosition(report);
  } else if (watchId !== null) {
    navigator.geolocation.clearWatch(watchId);
    watchId = null;
  }
}
