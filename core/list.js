import { INTERESTS } from './interest.js';
import { ascending } from './order.js';
import { sortColleges } from './search/sorts.js';
import { findLiveVisit, findPlannedVisit, hasBegun } from './visits/states.js';
import { dayText } from './visits/times.js';

export const LIST_SORTS = [
  { id: 'fit', label: 'Fit Score' },
  { id: 'name', label: 'Name' },
  { id: 'netPrice', label: 'Lowest net price' },
];

/**
 * The saved `colleges` under each interest that has any. `rankedIds` is the
 * ranking's order, so that List and Rank never disagree.
 */
export function groupList({ colleges, entries, rankedIds, sort, view }) {
  const byName = sortColleges(colleges, 'name');
  const places = new Map(rankedIds.map((id, place) => [id, place]));
  const placeOf = ({ id }) => places.get(id) ?? Infinity;
  const sorted =
    sort === 'fit'
      ? byName.sort((a, b) => ascending(placeOf(a), placeOf(b)))
      : sortColleges(byName, sort, view);
  return INTERESTS.map((interest) => ({
    interest,
    colleges: sorted.filter(({ id }) => entries[id].status === interest.id),
  })).filter((group) => group.colleges.length > 0);
}

/** Loved colleges, then liked ones, then the rest as they were, up to `limit` of those. */
export function savedFirst(colleges, entries, limit) {
  const withStatus = (status) =>
    colleges.filter(({ id }) => entries[id]?.status === status);
  const saved = [...withStatus('love'), ...withStatus('like')];
  return saved.concat(
    colleges.slice(0, limit).filter((college) => !saved.includes(college))
  );
}

/** The one thing to say about a college's visits, or null. */
export function visitStanding(visits, collegeId) {
  const here = visits.filter((visit) => visit.collegeId === collegeId);
  if (findLiveVisit(here)) return { icon: 'play-arrow', label: 'Visiting now' };
  const plan = findPlannedVisit(here, collegeId);
  if (plan) {
    const label = plan.plannedDate
      ? `Planned for ${dayText(plan.plannedDate)}`
      : 'Visit planned';
    return { icon: 'event', label };
  }
  return here.some(hasBegun) ? { icon: 'check', label: 'Visited' } : null;
}
