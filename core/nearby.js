import { hasCoordinates, metersBetween, nearestCampuses } from './geo.js';
import { ascending } from './order.js';
import { dayOf } from './timeZones.js';
import { hasBegun, isPlanned } from './visits/states.js';

export const FENCE_RADIUS_METERS = 500;
/** The most regions that iOS lets one app watch. */
export const MAX_FENCES = 20;

/**
 * The saved or planned colleges that may prompt, with all that a background
 * task needs to know: `{id, name, lat, lon, isLive, visitedOn}`.
 */
export function campusesToWatch(records, collegesById) {
  const visits = Object.values(records.visit);
  const ids = new Set([
    ...Object.keys(records.listEntry),
    ...visits.filter(isPlanned).map(({ collegeId }) => collegeId),
  ]);

  const begun = visits.filter(hasBegun);
  function describe({ id, name, lat, lon }) {
    const here = begun.filter(({ collegeId }) => collegeId === id);
    const lastStart = here
      .map(({ startedAt }) => startedAt)
      .sort()
      .at(-1);
    const isLive = here.some(({ state }) => state === 'live');
    return {
      id,
      name,
      lat,
      lon,
      isLive,
      visitedOn: lastStart ? dayOf(lastStart) : null,
    };
  }

  return [...ids]
    .sort(ascending)
    .filter((id) => records.listEntry[id]?.status !== 'not_interested')
    .map((id) => collegesById[id])
    .filter((college) => college && !college.closed && hasCoordinates(college))
    .map(describe);
}

/** The campuses to fence, in order of id. With no position, any will do until there is one. */
export function chooseFences(campuses, position) {
  if (!position) return campuses.slice(0, MAX_FENCES);
  return nearestCampuses(campuses, position, { limit: MAX_FENCES })
    .map(({ college }) => college)
    .sort((a, b) => ascending(a.id, b.id));
}

/** The nearest campus within its fence. A rough fix could be anywhere, so it finds none. */
export function campusAt(campuses, position) {
  if (position.accuracy > FENCE_RADIUS_METERS) return undefined;
  const within = { limit: 1, withinMeters: FENCE_RADIUS_METERS };
  return nearestCampuses(campuses, position, within)[0]?.college;
}

export const hasLeft = (campus, position) =>
  metersBetween(campus, position) > FENCE_RADIUS_METERS + position.accuracy;

/** `prompted` holds the local day of each college's last prompt. */
export const shouldPrompt = (campus, prompted, today) =>
  !campus.isLive &&
  campus.visitedOn !== today &&
  !(prompted[campus.id] >= today);

export const promptText = ({ name }) => `You’re near ${name}. Start a visit?`;
