import { clockText, dateText, dayOf, daysBetween } from '../timeZones.js';
import { countOf } from '../words.js';

export const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

const USUAL_VISIT_MS = 2 * HOUR_MS;
const LONGEST_PAUSE_MS = 6 * HOUR_MS;
const WRAP_UP_MS = 15 * MINUTE_MS;

export { dayOf, instantOf, timeOfDay } from '../timeZones.js';

/** Takes a calendar date, which stays the same day in any time zone, or an instant. */
export const dayText = (iso) =>
  dateText(iso.includes('T') ? dayOf(iso) : iso, 'EEE, MMM d, yyyy');

/** A time like 14:30 as a clock shows it: 2:30 PM. */
export const clockFaceText = (time) => dateText(`2000-01-01T${time}Z`, 'p');

function daysAwayText(day, nowMs) {
  const days = daysBetween(dayOf(nowMs), day);
  if (Math.abs(days) <= 1) return ['Yesterday', 'Today', 'Tomorrow'][days + 1];
  return days > 0 ? `In ${days} days` : `${-days} days ago`;
}

export function planDayText({ state, plannedDate }, nowMs) {
  if (!plannedDate) return 'No date yet';
  const standing =
    state === 'cancelled' ? 'Canceled' : daysAwayText(plannedDate, nowMs);
  return `${standing} · ${dayText(plannedDate)}`;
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

const lengthOf = ({ startedAt, endedAt }) =>
  Date.parse(endedAt) - Date.parse(startedAt);

/** The date of a visit that has begun, and its length once it has ended. */
export const whenText = (visit) =>
  visit.endedAt
    ? `${dayText(visit.startedAt)} · ${lengthText(lengthOf(visit))}`
    : dayText(visit.startedAt);

/** The time of an entry, or its date if it was added after the visit. */
export const entryTimeText = ({ createdAt }, endedAt) =>
  endedAt && createdAt > endedAt
    ? `Added ${clockText(createdAt, 'MMM d')}`
    : clockText(createdAt, 'p');

/**
 * When a visit left running most likely ended: soon after the last of its
 * `entries` (oldest first), leaving out afterthoughts that follow a long pause.
 */
export function likelyEnd(visit, entries, nowMs) {
  const start = Date.parse(visit.startedAt);
  let last = start;
  for (const { createdAt } of entries) {
    const time = Date.parse(createdAt);
    if (time - last > LONGEST_PAUSE_MS) break;
    last = Math.max(last, time);
  }
  const end = last > start ? last + WRAP_UP_MS : start + USUAL_VISIT_MS;
  return new Date(Math.max(start, Math.min(end, nowMs))).toISOString();
}
