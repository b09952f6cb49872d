// Plans as a trip. Every distance is a straight line: the app knows no roads.
import {
  hasCoordinates,
  METERS_PER_MILE,
  metersBetween,
  nearestOnLine,
} from '../geo.js';
import { ascending } from '../order.js';
import { daysBetween } from '../timeZones.js';
import { countOf } from '../words.js';
import { hasBegun, isPlanned } from './states.js';
import {
  HOUR_MS,
  lengthText,
  MINUTE_MS,
  plannedStart,
  USUAL_VISIT_MS,
  zoneIn,
} from './times.js';

/** Slower than a highway, since roads are longer than straight lines. */
const ASSUMED_MPH = 45;
export const NEAR_ROUTE_MILES = 25;

// Plans further apart than this are on different trips.
const LONGEST_BREAK_DAYS = 2;
const AT_A_STOP_MILES = 5;
const DRIVE_STEP_MS = 5 * MINUTE_MS;
const DAYS_DRIVE_MS = 10 * HOUR_MS;

const milesBetween = (from, to) => metersBetween(from, to) / METERS_PER_MILE;
const isPlaced = ({ college }) => Boolean(college) && hasCoordinates(college);

const inTripOrder = (a, b) =>
  ascending(a.plan.plannedDate ?? '~', b.plan.plannedDate ?? '~') ||
  ascending(a.start ?? '~', b.start ?? '~') ||
  ascending(a.plan.id, b.plan.id);

function legBetween(from, to) {
  const days = daysBetween(from.plan.plannedDate, to.plan.plannedDate);
  const isMove = isPlaced(from) && isPlaced(to) && from.college !== to.college;
  if (!isMove || !(days <= LONGEST_BREAK_DAYS)) return null;

  const miles = milesBetween(from.college, to.college);
  const steps = Math.ceil(((miles / ASSUMED_MPH) * HOUR_MS) / DRIVE_STEP_MS);
  const driveMs = steps * DRIVE_STEP_MS;
  const gapMs =
    from.start && to.start
      ? Date.parse(to.start) - Date.parse(from.start)
      : null;
  const isTight = gapMs !== null && gapMs < USUAL_VISIT_MS + driveMs;
  return { from: from.college, miles, driveMs, gapMs, isTight };
}

/**
 * Plans in the order that they happen, as `{plan, college, zone, opensDay, leg}`.
 * `leg` is the way from the stop before, if that is on the same trip.
 */
export function stopsOf(plans, collegeById) {
  const stops = plans
    .map((plan) => {
      const college = collegeById[plan.collegeId];
      const zone = zoneIn(collegeById, plan);
      return { plan, college, zone, start: plannedStart(plan, zone) };
    })
    .sort(inTripOrder);
  return stops.map((stop, index) => {
    const before = stops[index - 1];
    return {
      ...stop,
      opensDay: !before || before.plan.plannedDate !== stop.plan.plannedDate,
      leg: before ? legBetween(before, stop) : null,
    };
  });
}

const milesText = (miles) =>
  miles < 1 ? 'Under a mile' : countOf(Math.round(miles), 'mile');

export const legText = ({ miles, from }) =>
  `${milesText(miles)} from ${from.name}, in a straight line`;

export function tightText({ gapMs, driveMs }) {
  const gap =
    gapMs > 0 ? `start ${lengthText(gapMs)} apart` : 'start at the same time';
  // Such a way may cross an ocean, so no time is advised for it.
  if (driveMs > DAYS_DRIVE_MS) {
    return `Too far to drive in time: these ${gap}, and that distance takes ${lengthText(driveMs)} at ${ASSUMED_MPH} mph. You may need to fly.`;
  }
  const stay = countOf(USUAL_VISIT_MS / HOUR_MS, 'hour');
  return `Too close together: these ${gap}. Allow ${lengthText(USUAL_VISIT_MS + driveMs)}, for ${stay} on campus and ${lengthText(driveMs)} of driving at ${ASSUMED_MPH} mph.`;
}

function nearestPart(college, stops) {
  const parts = stops.flatMap(({ plan, college: to, leg }) => {
    const day = plan.plannedDate;
    const atStop = { miles: milesBetween(college, to), day, to };
    if (!leg) return atStop;
    const point = nearestOnLine(college, leg.from, to);
    const miles = milesBetween(college, point);
    const isBetween = [leg.from, to].every(
      (end) => milesBetween(point, end) > AT_A_STOP_MILES
    );
    return isBetween ? [atStop, { miles, day, to, from: leg.from }] : atStop;
  });
  return parts.sort((a, b) => a.miles - b.miles)[0];
}

/**
 * Loved and liked colleges with no visit or plan that lie near the stops from
 * `today` on, or the lines between them: `{college, miles, day, to, from?}`, nearest first.
 */
export function savedNearRoute(stops, records, collegeById, today) {
  const ahead = stops.filter(
    (stop) => isPlaced(stop) && stop.plan.plannedDate >= today
  );
  if (ahead.length === 0) return [];
  const covered = new Set(
    Object.values(records.visit)
      .filter((visit) => hasBegun(visit) || isPlanned(visit))
      .map(({ collegeId }) => collegeId)
  );
  return Object.values(records.listEntry)
    .filter(({ status }) => status === 'love' || status === 'like')
    .filter(({ collegeId }) => !covered.has(collegeId))
    .map(({ collegeId }) => ({ college: collegeById[collegeId] }))
    .filter((saved) => isPlaced(saved) && !saved.college.closed)
    .map(({ college }) => ({ college, ...nearestPart(college, ahead) }))
    .filter(({ miles }) => miles <= NEAR_ROUTE_MILES)
    .sort((a, b) => a.miles - b.miles);
}

export const nearText = ({ miles, from, to }) =>
  from
    ? `${milesText(miles)} off the line from ${from.name} to ${to.name}`
    : `${milesText(miles)} from ${to.name}`;
