// Days and times are typed on the clock of the campus's `zone`.
import { z } from 'zod';
import { dayOf, instantOf, timeOfDay } from '../timeZones.js';
import { entryTextProblem, MAX_NOTE_LENGTH } from '../visits/entries.js';
import { MINUTE_MS } from '../visits/times.js';
import { text } from './fields.js';

// A year with a digit missing arrives as 0227.
const EARLIEST_DAY = '2000-01-01';

const missingOrUnread =
  (noun, example) =>
  ({ input }) =>
    input
      ? `That isn’t a ${noun}. Type one like ${example}.`
      : `Choose a ${noun}.`;

const day = z.iso
  .date({ error: missingOrUnread('date', '3/14/2027'), abort: true })
  .refine((value) => value >= EARLIEST_DAY, 'Check the year.');
const time = z.iso.time({
  precision: -1,
  error: missingOrUnread('time', '2:30 PM'),
  abort: true,
});

function refuse(context, field, message) {
  context.addIssue({ code: 'custom', path: [field], message });
  return z.NEVER;
}

/** A plan whose day has passed may keep it, as `savedDay`. */
export const planForm = (today, savedDay) =>
  z.object({
    plannedDate: day.refine(
      (value) => value >= today || value === savedDay,
      'Choose today or a later date.'
    ),
    plannedTime: z
      .string()
      .trim()
      .transform((typed) => typed || null)
      .pipe(time.nullable()),
    notes: text('Notes', { max: MAX_NOTE_LENGTH }).transform((n) => n || null),
  });

/** Refuses an instant that is still to come, at its time field if it is today's. */
function refuseFuture(context, instant, now, zone, [dayField, timeField]) {
  return dayOf(instant, zone) === dayOf(now, zone)
    ? refuse(context, timeField, 'That time hasn’t come yet.')
    : refuse(context, dayField, 'Choose today or an earlier date.');
}

/** Gives `{startedAt, endedAt}` for a visit that already happened. */
export const pastVisitForm = (currentTime, zone) =>
  z.object({ day, time, minutes: z.number() }).transform((values, context) => {
    const now = currentTime();
    const startedAt = instantOf(values.day, values.time, zone);
    if (Date.parse(startedAt) > now) {
      return refuseFuture(context, startedAt, now, zone, ['day', 'time']);
    }
    const end = Date.parse(startedAt) + values.minutes * MINUTE_MS;
    return { startedAt, endedAt: new Date(Math.min(end, now)).toISOString() };
  });

/** Gives the instant at which a visit that was left running ended. */
export const lateEndForm = (startedAt, currentTime, zone) =>
  z.object({ day, time }).transform((values, context) => {
    const endedAt = instantOf(values.day, values.time, zone);
    if (endedAt < startedAt) {
      return refuse(context, 'time', 'Choose a time after the visit started.');
    }
    return Date.parse(endedAt) > currentTime()
      ? refuse(context, 'time', 'That time hasn’t come yet.')
      : endedAt;
  });

export const visitTimesOf = ({ startedAt, endedAt }, zone) => ({
  startDay: dayOf(startedAt, zone),
  startTime: timeOfDay(startedAt, zone),
  endDay: dayOf(endedAt, zone),
  endTime: timeOfDay(endedAt, zone),
});

/** The fields hold whole minutes, so one left alone keeps its `saved` seconds. */
const corrected = (saved, newDay, newTime, zone) =>
  dayOf(saved, zone) === newDay && timeOfDay(saved, zone) === newTime
    ? saved
    : instantOf(newDay, newTime, zone);

/** Gives `{startedAt, endedAt}` for a completed visit whose times are being corrected. */
export const visitTimesForm = (visit, currentTime, zone) =>
  z
    .object({ startDay: day, startTime: time, endDay: day, endTime: time })
    .transform(({ startDay, startTime, endDay, endTime }, context) => {
      const now = currentTime();
      const startedAt = corrected(visit.startedAt, startDay, startTime, zone);
      const endedAt = corrected(visit.endedAt, endDay, endTime, zone);
      if (Date.parse(startedAt) > now) {
        return refuseFuture(context, startedAt, now, zone, [
          'startDay',
          'startTime',
        ]);
      }
      if (Date.parse(endedAt) > now) {
        return refuseFuture(context, endedAt, now, zone, ['endDay', 'endTime']);
      }
      if (endedAt < startedAt) {
        const field = endDay < startDay ? 'endDay' : 'endTime';
        return refuse(context, field, 'A visit can’t end before it starts.');
      }
      return { startedAt, endedAt };
    });

export const entryForm = (kind) =>
  z.looseObject({ text: z.string().trim() }).superRefine((values, context) => {
    const problem = entryTextProblem(kind, values.text);
    if (problem) refuse(context, 'text', problem);
  });
