// A visit's times in words. `zone` is the campus's; without one it is the device's.
import {
  clockText,
  dateText,
  dayOf,
  daysBetween,
  instantOf,
  offsetAt,
} from '../timeZones.js';
import { countOf } from '../words.js';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const USUAL_VISIT_MS = 2 * HOUR_MS;

// A logged visit's times are rough, and a photo this near them was taken on it.
const AROUND_VISIT_MS = 12 * HOUR_MS;

/** The zone of a visit's campus, or undefined while it is unknown. */
export const zoneIn = (collegeById, { collegeId }) =>
  collegeById[collegeId]?.timeZone ?? undefined;

// By hours from UTC in winter. Phones cannot be asked for a zone's name, and its
// id may name another country with the same clock: Palau's is Asia/Tokyo.
const US_ZONES = {
  12: 'Marshall Islands',
  11: 'Pohnpei',
  10: 'Guam',
  9: 'Palau',
  [-4]: 'Atlantic',
  [-5]: 'Eastern',
  [-6]: 'Central',
  [-7]: 'Mountain',
  [-8]: 'Pacific',
  [-9]: 'Alaska',
  [-10]: 'Hawaii',
  [-11]: 'Samoa',
};
const A_WINTER_DAY = '2027-01-15';

function zoneName(zone) {
  // Arizona keeps no summer time, so "Mountain" would be an hour out.
  if (zone === 'America/Phoenix') return 'Arizona';
  const city = zone.split('/').at(-1).replaceAll('_', ' ');
  return US_ZONES[offsetAt(A_WINTER_DAY, zone) / HOUR_MS] ?? city;
}

/** "Pacific time" if at that instant the campus's clock differs from the device's, or null. */
export const otherZoneText = (instant, zone) =>
  zone && offsetAt(instant, zone) !== offsetAt(instant)
    ? `${zoneName(zone)} time`
    : null;

/** An instant on the campus's clock: 9:10 PM, or from elsewhere 9:10 PM Pacific time. */
export const campusTimeText = (instant, zone, pattern = 'p') =>
  [clockText(instant, pattern, zone), otherZoneText(instant, zone)]
    .filter(Boolean)
    .join(' ');

/** Takes a calendar date, which stays the same day in any time zone, or an instant. */
export const dayText = (iso, zone) =>
  dateText(iso.includes('T') ? dayOf(iso, zone) : iso, 'EEE, MMM d, yyyy');

/** A time like 14:30 as a clock shows it: 2:30 PM. */
export const clockFaceText = (time) => dateText(`2000-01-01T${time}Z`, 'p');

function daysAwayText(day, nowMs, zone) {
  const days = daysBetween(dayOf(nowMs, zone), day);
  if (Math.abs(days) <= 1) return ['Yesterday', 'Today', 'Tomorrow'][days + 1];
  return days > 0 ? `In ${days} days` : `${-days} days ago`;
}

/** When a plan begins, or null if it has no time. */
export const plannedStart = ({ plannedDate, plannedTime }, zone) =>
  plannedDate && plannedTime ? instantOf(plannedDate, plannedTime, zone) : null;

export function planTimeText(plan, zone) {
  const start = plannedStart(plan, zone);
  return start && campusTimeText(start, zone);
}

/** A plan's date, and its time if it has one. */
export const planDateText = (plan, zone) =>
  [dayText(plan.plannedDate), planTimeText(plan, zone)]
    .filter(Boolean)
    .join(' · ');

export function planDayText(plan, nowMs, zone) {
  if (!plan.plannedDate) return 'No date yet';
  const standing =
    plan.state === 'cancelled'
      ? 'Canceled'
      : daysAwayText(plan.plannedDate, nowMs, zone);
  return `${standing} · ${planDateText(plan, zone)}`;
}

/** A running timer: 40:00, or 2:05:09. */
export function timerText(elapsedMs) {
  const total = Math.max(0, Math.floor(elapsedMs / 1000));
  const hours = Math.floor(total / 3600);
  const rest = [Math.floor(total / 60) % 60, total % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
  return hours > 0 ? `${hours}:${rest}` : rest;
}

export function lengthText(lengthMs) {
  const minutes = Math.floor(lengthMs / MINUTE_MS);
  if (minutes < 1) return 'Under a minute';
  const hours = Math.floor(minutes / 60);
  if (hours >= 48) return countOf(Math.round(hours / 24), 'day');
  return [hours > 0 && `${hours} hr`, minutes % 60 > 0 && `${minutes % 60} min`]
    .filter(Boolean)
    .join(' ');
}

const withLength = (text, { startedAt, endedAt }) =>
  endedAt
    ? `${text} · ${lengthText(Date.parse(endedAt) - Date.parse(startedAt))}`
    : text;

/** The date of a visit that has begun, and its length once it has ended. */
export const whenText = (visit, zone) =>
  withLength(dayText(visit.startedAt, zone), visit);

/** The same, and on a second line the time of arrival. */
export const fullWhenText = (visit, zone) =>
  `${whenText(visit, zone)}\nArrived at ${campusTimeText(visit.startedAt, zone)}`;

export const isAroundVisit = (instant, { startedAt, endedAt }) =>
  Date.parse(instant) >= Date.parse(startedAt) - AROUND_VISIT_MS &&
  (!endedAt || Date.parse(instant) <= Date.parse(endedAt) + AROUND_VISIT_MS);

/** An entry's time, with its weekday after the first day, or its date if it was added after the visit. */
export function entryTimeText({ kind, createdAt }, visit, zone) {
  const { startedAt, endedAt } = visit;
  const wasTakenThere = kind === 'photo' && isAroundVisit(createdAt, visit);
  if (endedAt && createdAt > endedAt && !wasTakenThere) {
    return `Added ${clockText(createdAt, 'MMM d', zone)}`;
  }
  // A parent who restarts with no signal has no start time.
  const isFirstDay =
    !startedAt || dayOf(createdAt, zone) === dayOf(startedAt, zone);
  return campusTimeText(createdAt, zone, isFirstDay ? 'p' : 'EEE p');
}
