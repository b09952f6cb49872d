const LOWER_48 = { south: 24.5, north: 49.4, west: -124.8, east: -66.9 };

/** Guam and its neighbors lie west of Hawaii, not across the world from it. */
export const westward = (lon) => (lon > 0 ? lon - 360 : lon);

function widened(values, leastSpan) {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const margin = Math.max(0, leastSpan - (high - low)) / 2;
  return [low - margin, high + margin];
}

/** The bounds of some `{lat, lon}`, at least `leastSpan` degrees each way. */
export function boundsOf(points, leastSpan = 0) {
  const lats = points.map(({ lat }) => lat);
  const lons = points.map(({ lon }) => westward(lon));
  const [south, north] = widened(lats, leastSpan);
  const [west, east] = widened(lons, leastSpan);
  return { south, north, west, east };
}

// The least that is framed around pins, in degrees.
const REGION = 3;

/** What shows all of `pins`, or with none the country. `isSnug` leaves no margin. */
export const viewOfPins = (pins) =>
  pins.length > 0
    ? { bounds: boundsOf(pins, REGION), isSnug: false }
    : { bounds: LOWER_48, isSnug: true };

/** Bounds as a phone's map takes them, with `room` times their size in view. */
export function regionOf({ south, north, west, east }, room = 1) {
  const middle = (west + east) / 2;
  return {
    latitude: (south + north) / 2,
    longitude: middle < -180 ? middle + 360 : middle,
    latitudeDelta: Math.min((north - south) * room, 120),
    longitudeDelta: Math.min((east - west) * room, 180),
  };
}
