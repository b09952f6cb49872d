import { hasCoordinates } from '../geo.js';

// About 100 meters: closer pins would cover each other at the deepest zoom.
const SPOT_DEGREES = 0.001;

/** `rows` holds the spots by their band of latitude, which is one spot high. */
function spotNear({ lat, lon }, row, rows) {
  for (let near = row - 1; near <= row + 1; near += 1) {
    const found = rows
      .get(near)
      ?.find(
        (spot) =>
          Math.abs(spot.lon - lon) <= SPOT_DEGREES &&
          Math.abs(spot.lat - lat) <= SPOT_DEGREES
      );
    if (found) return found;
  }
  return null;
}

/**
 * Every open college with a location, as spots of `{id, lat, lon, colleges}`.
 * Colleges that share an address share a spot, since no zoom could part them.
 */
export function groupIntoSpots(colleges) {
  const spots = [];
  const rows = new Map();
  for (const college of colleges) {
    // A summary's fields are getters, so each is read once.
    const { id, lat, lon } = college;
    const spot = { id, lat, lon, colleges: [college] };
    if (college.closed || !hasCoordinates(spot)) continue;
    const row = Math.floor(lat / SPOT_DEGREES);
    const shared = spotNear(spot, row, rows);
    if (shared) {
      shared.colleges.push(college);
      continue;
    }
    spots.push(spot);
    if (rows.has(row)) rows.get(row).push(spot);
    else rows.set(row, [spot]);
  }
  return spots;
}
