import { INTEREST_BY_ID } from '../interest.js';
import { ascending } from '../order.js';
import { hasBegun, isPlanned } from '../visits/states.js';
import { countOf } from '../words.js';

/** What a college of the student's own is drawn as. The first that holds wins. */
export const PIN_KINDS = [
  { id: 'visited', label: 'Visited', holds: (own) => own.isVisited },
  { id: 'planned', label: 'Planned', holds: (own) => own.isPlanned },
  { id: 'tracked', label: 'Tracked', holds: () => true },
];

const [VISITED, PLANNED] = PIN_KINDS;

export const VISIT_FILTERS = [
  VISITED,
  PLANNED,
  { id: 'unvisited', label: 'Not Visited', holds: (own) => !own.isVisited },
];

export const NO_FILTER = { visits: [], interests: [] };

export const isFiltering = ({ visits, interests }) =>
  visits.length + interests.length > 0;

/**
 * The open colleges that a student has saved, planned or visited, by name, as
 * `{college, kind, interest, isVisited, isPlanned}`.
 */
export function ownColleges({ listEntry, visit }, collegeById) {
  const idsWhere = (test) =>
    new Set(
      Object.values(visit)
        .filter(test)
        .map(({ collegeId }) => collegeId)
    );
  const visited = idsWhere(hasBegun);
  const planned = idsWhere(isPlanned);

  return [...new Set([...Object.keys(listEntry), ...visited, ...planned])]
    .map((id) => collegeById[id])
    .filter((college) => college && !college.closed)
    .sort((a, b) => ascending(a.name, b.name))
    .map((college) => {
      const own = {
        college,
        interest: listEntry[college.id]?.status ?? null,
        isVisited: visited.has(college.id),
        isPlanned: planned.has(college.id),
      };
      return { ...own, kind: PIN_KINDS.find(({ holds }) => holds(own)).id };
    });
}

/** Any chosen visit status, and any chosen interest. An empty group allows all. */
export function passesFilter(own, { visits, interests }) {
  const hasStatus = ({ id, holds }) => visits.includes(id) && holds(own);
  return (
    (visits.length === 0 || VISIT_FILTERS.some(hasStatus)) &&
    (interests.length === 0 || interests.includes(own.interest))
  );
}

/** "Visited", "Tracked", or for a second visit "Visited, Planned". */
export function statusText(own) {
  const held = [VISITED, PLANNED].filter(({ holds }) => holds(own));
  return held.map(({ label }) => label).join(', ') || PIN_KINDS.at(-1).label;
}

export const spokenOwn = (own) =>
  [own.college.name, statusText(own), INTEREST_BY_ID[own.interest]?.label]
    .filter(Boolean)
    .join(', ');

/** What a filter found, where `pinned` of its `matched` colleges have a location. */
export function matchText(matched, pinned) {
  if (matched === 0) return 'No colleges match';
  const found = `${countOf(pinned, 'pin')} highlighted`;
  return matched === pinned
    ? found
    : `${found}. No location for ${countOf(matched - pinned, 'college')}.`;
}
