export const METERS_PER_MILE = 1609.344;
const EARTH_RADIUS_METERS = 6371008.8;

const radians = (degrees) => (degrees * Math.PI) / 180;
const METERS_PER_DEGREE = EARTH_RADIUS_METERS * radians(1);

/** (0, 0) is how some sources say "unknown". */
export const hasCoordinates = ({ lat, lon }) =>
  Number.isFinite(lat) && Number.isFinite(lon) && (lat !== 0 || lon !== 0);

/** Meters in a straight line between two `{lat, lon}`. */
export function metersBetween(from, to) {
  const haversine =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) *
      Math.cos(radians(to.lat)) *
      Math.sin(radians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Open colleges as `{college, meters}`, nearest to `from` first. */
export function nearestCampuses(
  colleges,
  from,
  { limit = Infinity, withinMeters = Infinity } = {}
) {
  if (!hasCoordinates(from)) return [];
  const found = [];
  const latitudeSpan = withinMeters / METERS_PER_DEGREE;
  for (const college of colleges) {
    // Rules out most of the country with no trigonometry.
    if (Math.abs(college.lat - from.lat) > latitudeSpan) continue;
    if (college.closed || !hasCoordinates(college)) continue;
    const meters = metersBetween(from, college);
    if (meters <= withinMeters) found.push({ college, meters });
  }
  return found.sort((a, b) => a.meters - b.meters).slice(0, limit);
}

/** The point nearest to `place` on the line between two others, which may be one of those. */
export function nearestOnLine(place, from, to) {
  // Over a day's drive, the earth is as good as flat.
  const squeeze = Math.cos(radians(place.lat));
  const east = ({ lon }) => (lon - from.lon) * squeeze;
  const north = ({ lat }) => lat - from.lat;
  const share =
    (east(place) * east(to) + north(place) * north(to)) /
    (east(to) ** 2 + north(to) ** 2);
  if (!(share > 0)) return from;
  if (share >= 1) return to;
  return {
    lat: from.lat + share * (to.lat - from.lat),
    lon: from.lon + share * (to.lon - from.lon),
  };
}

/** In a straight line, or null where either place is unknown. */
export const milesFrom = (point, college) =>
  point && hasCoordinates(college)
    ? metersBetween(point, college) / METERS_PER_MILE
    : null;
