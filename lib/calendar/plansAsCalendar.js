import ICAL from 'ical.js';
import { tzlib_get_ical_block as zoneBlock } from 'timezones-ical-library';
import { addressOf } from '@/core/profile/sections/campus';
import { USUAL_VISIT_MS } from '@/core/visits/times';

const PRODUCT = 'college-visit-tracker';

function component(name, properties) {
  const made = new ICAL.Component(name);
  for (const [property, value] of Object.entries(properties)) {
    if (value) made.addPropertyWithValue(property, value);
  }
  return made;
}

/** A zone's rules. Their name can be that of another zone with the same clock. */
const rulesOf = (zone) => ICAL.Component.fromString(zoneBlock(zone)[0]);
const nameOf = (rules) => rules.getFirstPropertyValue('tzid');

function timesOf({ plannedDate, plannedTime }) {
  const dtstart = plannedTime
    ? ICAL.Time.fromDateTimeString(`${plannedDate}T${plannedTime}:00`)
    : ICAL.Time.fromDateString(plannedDate);
  const dtend = dtstart.clone();
  if (plannedTime) dtend.adjust(0, 0, 0, USUAL_VISIT_MS / 1000);
  else dtend.adjust(1, 0, 0, 0);
  return { dtstart, dtend };
}

function eventOf({ plan, college }, nowMs) {
  return component('vevent', {
    uid: `${plan.id}@${PRODUCT}`,
    dtstamp: ICAL.Time.fromJSDate(new Date(nowMs), true),
    // A calendar replaces an event that it has only with a higher number.
    sequence: Math.floor((nowMs - Date.parse('2020-01-01')) / 1000),
    ...timesOf(plan),
    summary: `Visit ${college.name}`,
    location: `${college.name}, ${addressOf(college)}`,
    description: plan.notes?.replace(/\r\n?/g, '\n'),
  });
}

/** An .ics file of dated `{plan, college}`. A plan with no time fills its day. */
export function plansAsCalendar(stops, nowMs) {
  const calendar = component('vcalendar', {
    version: '2.0',
    prodid: `-//${PRODUCT}//EN`,
  });
  const zones = new Map();
  const events = stops.map((stop) => {
    const event = eventOf(stop, nowMs);
    if (stop.plan.plannedTime && stop.college.timeZone) {
      const rules = rulesOf(stop.college.timeZone);
      zones.set(nameOf(rules), rules);
      for (const edge of ['dtstart', 'dtend']) {
        event.getFirstProperty(edge).setParameter('tzid', nameOf(rules));
      }
    }
    return event;
  });
  for (const part of [...zones.values(), ...events]) {
    calendar.addSubcomponent(part);
  }
  return `${calendar.toString()}\r\n`;
}
