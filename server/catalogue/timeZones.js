import { createRequire } from 'node:module';
import { hasCoordinates } from '../../core/geo.js';

// Most starts look up no zone, so the boundaries load on demand.
const require = createRequire(import.meta.url);

// Where a college with no coordinates may have no neighbor: the Marshall Islands'
// only college, and the sample's online one.
const LONE_ZONES = { AZ: 'America/Phoenix', MH: 'Pacific/Majuro' };

/** That of the college in its state whose ZIP code is closest. */
function zoneOfNeighbor({ state, campus }, placed) {
  const distance = (other) => Math.abs(other.campus.zip - campus.zip);
  const [nearest] = placed
    .filter((other) => other.state === state)
    .sort((a, b) => distance(a) - distance(b));
  return nearest?.timeZone ?? LONE_ZONES[state] ?? null;
}

/** Sets each college's `timeZone`, and gives the colleges back. */
export function withTimeZones(colleges) {
  const { find, setCache } = require('geo-tz');
  // Its own cache would keep every boundary that it reads, some 40 MB.
  setCache({ store: { get() {}, set() {} } });
  const placed = colleges.filter(hasCoordinates);
  for (const college of placed)
    [college.timeZone] = find(college.lat, college.lon);
  for (const college of colleges.filter((one) => !hasCoordinates(one)))
    college.timeZone = zoneOfNeighbor(college, placed);
  return colleges;
}
