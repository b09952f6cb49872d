import { hasCoordinates } from '../geo.js';
import { cityAndState } from '../search/rowFigures.js';
import { countOf } from '../words.js';
import { spokenOwn } from './ownColleges.js';

/*
 * A mark is one thing drawn on the map: `{id, kind, lat, lon, label, town,
 * spots, colleges}`. `kind` is 'cluster', 'college' or one of PIN_KINDS. A student's
 * own pin also has `interest`.
 */

/** For supercluster, on both platforms. Each further zoom level slows the build. */
export const CLUSTERING = {
  radius: 50,
  extent: 512,
  minZoom: 2,
  maxZoom: 13,
  // Every search scans whole leaves, and the usual 64 suits an engine that compiles.
  nodeSize: 8,
};

/** A spot as a point of the cluster index. */
export const featureOf = (spot) => ({
  type: 'Feature',
  geometry: { type: 'Point', coordinates: [spot.lon, spot.lat] },
  properties: { spot },
});

const spotsByIndex = new WeakMap();

/** The spots under a point or cluster of the index. Each cluster is walked once. */
export function spotsIn(index, { properties: { spot, cluster_id: id } }) {
  if (spot) return [spot];
  if (!spotsByIndex.has(index)) spotsByIndex.set(index, new Map());
  const known = spotsByIndex.get(index);
  if (!known.has(id)) {
    const children = index.getChildren(id);
    known.set(
      id,
      children.flatMap((child) => spotsIn(index, child))
    );
  }
  return known.get(id);
}

/** One of the colleges in the town that has the most of them. */
function inCommonestTown(colleges) {
  const counts = new Map();
  let [found] = colleges;
  for (const college of colleges) {
    counts.set(college.city, (counts.get(college.city) ?? 0) + 1);
    if (counts.get(college.city) > counts.get(found.city)) found = college;
  }
  return found;
}

/**
 * The mark for some spots, or null if all their colleges have pins of their own.
 * The index holds every college and `ownIds` are taken out here, so that saving
 * a college never rebuilds it.
 */
export function markOfSpots(allSpots, ownIds) {
  const spots = [];
  const colleges = [];
  const sum = { lat: 0, lon: 0 };
  for (const spot of allSpots) {
    const before = colleges.length;
    for (const college of spot.colleges) {
      if (!ownIds.has(college.id)) colleges.push(college);
    }
    if (colleges.length === before) continue;
    spots.push(spot);
    sum.lat += spot.lat;
    sum.lon += spot.lon;
  }
  if (colleges.length === 0) return null;

  const [{ id, name }] = colleges;
  const local = inCommonestTown(colleges);
  const isCluster = colleges.length > 1;
  return {
    id: `${id}+${colleges.length}`,
    kind: isCluster ? 'cluster' : 'college',
    lat: sum.lat / spots.length,
    lon: sum.lon / spots.length,
    label: isCluster
      ? `${countOf(colleges.length, 'college')} around ${cityAndState(local)}`
      : name,
    town: local.city,
    spots,
    colleges,
  };
}

/** A pin for each of `ownColleges` that has a location. */
export const ownMarks = (own) =>
  own.flatMap((item) => {
    if (!hasCoordinates(item.college)) return [];
    const { id, lat, lon } = item.college;
    const colleges = [item.college];
    return {
      id,
      kind: item.kind,
      interest: item.interest,
      lat,
      lon,
      label: spokenOwn(item),
      town: item.college.city,
      spots: [{ id, lat, lon, colleges }],
      colleges,
    };
  });
