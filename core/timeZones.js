// Clocks in any IANA zone, or with no `zone` in the one that the device is in.
// Hermes's Date keeps the zone that the app started in, so local time is never
// read from it. Of Intl this uses only `format` with numbers: on iOS, Hermes's
// formatToParts and zone names are unreliable, and time zone libraries need them.
import { UTCDateMini } from '@date-fns/utc/date/mini';
import { format } from 'date-fns/format';

const DAY_MS = 86_400_000;
// Clocks change only on a quarter hour.
const QUARTER_HOUR_MS = 900_000;
const MOST_OFFSETS_KEPT = 1000;

const newClock = (timeZone) =>
  new Intl.DateTimeFormat('en-US', {
    timeZone,
    hour12: false,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    second: 'numeric',
  });

// A clock is slow to make and to read, so each is kept with the offsets that it gave.
const clocks = new Map();

function clockIn(zone) {
  if (!clocks.has(zone)) {
    clocks.set(zone, { clock: newClock(zone), offsets: new Map() });
    // The device may move, so its clock serves only the code that is running.
    if (!zone) Promise.resolve().then(() => clocks.delete(zone));
  }
  return clocks.get(zone);
}

function readOffset(clock, time) {
  const [month, day, year, hour, minute, second] = clock
    .format(time)
    .match(/\d+/g);
  // Some engines call midnight 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute, second) - time;
}

/** How many milliseconds the zone's clock is ahead of UTC at an instant. */
export function offsetAt(instant, zone) {
  const time =
    Math.floor(new Date(instant) / QUARTER_HOUR_MS) * QUARTER_HOUR_MS;
  const { clock, offsets } = clockIn(zone);
  if (!offsets.has(time)) {
    if (offsets.size >= MOST_OFFSETS_KEPT) offsets.clear();
    offsets.set(time, readOffset(clock, time));
  }
  return offsets.get(time);
}

/** An instant as the zone's clock shows it, in a pattern of date-fns. */
export function clockText(instant, pattern, zone) {
  const shown = new Date(instant).getTime() + offsetAt(instant, zone);
  return format(new UTCDateMini(shown), pattern);
}

/** The day and the time of day, as date and time fields hold them. */
export const dayOf = (instant, zone) => clockText(instant, 'yyyy-MM-dd', zone);
export const timeOfDay = (instant, zone) => clockText(instant, 'HH:mm', zone);

/**
 * When the zone's clock shows this day and time. Of a repeated hour it is the
 * first, and a skipped time moves forward by what was skipped.
 */
export function instantOf(day, time, zone) {
  const shown = Date.parse(`${day}T${time}Z`);
  const [before, after] = [-DAY_MS, DAY_MS].map(
    (step) => shown - offsetAt(shown + step, zone)
  );
  const fits = (instant) => instant + offsetAt(instant, zone) === shown;
  return new Date(fits(after) && !fits(before) ? after : before).toISOString();
}

/** A calendar date, which is the same day in every zone. */
export const dateText = (day, pattern) => format(new UTCDateMini(day), pattern);

export const daysBetween = (firstDay, lastDay) =>
  (Date.parse(lastDay) - Date.parse(firstDay)) / DAY_MS;
