import { hasCoordinates } from '../geo.js';

// About 100 meters: closer pins would cover each other at the deepest zoom.
const SPOT_DEGREES = 0.001;
const CELLS_PER_ROW = 1e6;
const NEIGHBORS = [0, -1, 1].flatMap((row) =>
  [0, -1, 1].map((column) => row * CELLS_PER_ROW + column)
);

const cellOf = ({ lat, lon }) =>
  Math.floor(lat / SPOT_DEGREES) * CELLS_PER_ROW +
  Math.floor(lon / SPOT_DEGREES);

function spotNear(college, spotByCell) {
  const cell = cellOf(college);
  for (const step of NEIGHBORS) {
    const spot = spotByCell.get(cell + step);
    if (
      spot &&
      Math.abs(spot.lat - college.lat) <= SPOT_DEGREES &&
      Math.abs(spot.lon - college.lon) <= SPOT_DEGREES
    ) {
      return spot;
    }
  }
  return null;
}

/**
 * Every open college with a location, as spots of `{id, lat, lon, colleges}`.
 * Colleges that share an address share a spot, since no zoom could part them.
 */
export function groupIntoSpots(colleges) {
  const spots = [];
  const spotByCell = new Map();
  for (const college of colleges) {
    if (college.closed || !hasCoordinates(college)) continue;
    let spot = spotNear(college, spotByCell);
    if (!spot) {
      const { id, lat, lon } = college;
      spot = { id, lat, lon, colleges: [] };
      spots.push(spot);
      spotByCell.set(cellOf(spot), spot);
    }
    spot.colleges.push(college);
  }
  return spots;
}
