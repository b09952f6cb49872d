import { METERS_PER_MILE, nearestCampuses } from '../geo.js';
import { isWanted } from '../interest.js';
import { milesInWords } from './home.js';

export const TRIP_MILES = 50;

export const distanceInWords = (meters) =>
  milesInWords(Math.round(meters / METERS_PER_MILE));

/**
 * Colleges to see on the same trip, as `{college, meters, status}`: those that
 * the student loves or likes, then others of the same level, nearest first.
 */
export function sameTrip(college, colleges, statusOf) {
  const level = college.level ?? 'four_year';
  const near = nearestCampuses(colleges, college, {
    withinMeters: TRIP_MILES * METERS_PER_MILE,
  })
    .filter((other) => other.college.id !== college.id)
    .map((other) => ({ ...other, status: statusOf(other.college.id) ?? null }));
  return [
    ...near.filter(({ status }) => isWanted(status)),
    ...near.filter((other) => !other.status && other.college.level === level),
  ];
}
