import { milesFrom } from '../geo.js';
import { homeOf } from '../profile/home.js';

/** A day trip, or a weekend's. */
const REACH_MILES = 250;
// Colleges come best known first, and only this many count as well known.
const WELL_KNOWN = 512;
// A degree of latitude is never shorter.
const MILES_PER_DEGREE = 68;

/** Null where the college has no place on the map. */
export function isWithin(miles, point, college) {
  const { lat } = college;
  if (lat === null) return null;
  // Rules out most of the country with no trigonometry.
  if (Math.abs(lat - point.lat) * MILES_PER_DEGREE > miles) return false;
  const away = milesFrom(point, college);
  return away === null ? null : away <= miles;
}

/** Brings forward the well-known colleges within reach of home, or else in its state. */
export function withinReachFirst(colleges, aboutMe) {
  const point = homeOf(aboutMe);
  const state = aboutMe.homeState;
  if (!point && !state) return colleges;
  const near = [];
  const far = [];
  for (const college of colleges.slice(0, WELL_KNOWN)) {
    const isNear = point
      ? isWithin(REACH_MILES, point, college)
      : college.state === state;
    (isNear && college.level === 'four_year' ? near : far).push(college);
  }
  return near.concat(far, colleges.slice(WELL_KNOWN));
}
