// The calendar file, read back by a parser that shares nothing with its writer.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { convertIcsCalendar } from 'ts-ics';
import { plansAsCalendar } from '../../lib/calendar/plansAsCalendar.js';

process.env.TZ = 'Asia/Tokyo';
const NOW = Date.parse('2027-01-06T12:00Z');

const stop = (id, timeZone, plannedDate, plannedTime, notes) => ({
  plan: { id, plannedDate, plannedTime, notes },
  college: {
    name: 'Wrenfield College',
    city: 'Ames',
    state: 'IA',
    timeZone,
    campus: { address: '1 Elm St', zip: '50010' },
  },
});
const read = (stops, now = NOW) =>
  convertIcsCalendar(undefined, plansAsCalendar(stops, now));

test('each stop is at its time in its campus’s zone, on either side of a clock change', () => {
  const { events, timezones } = read([
    stop('a', 'America/New_York', '2027-03-13', '09:30'),
    stop('b', 'America/New_York', '2027-03-15', '09:30'),
    stop('c', 'America/Chicago', '2027-03-15', '23:00'),
    stop('d', 'Pacific/Saipan', '2027-03-20', '10:00'),
  ]);
  assert.deepEqual(
    events.map(({ start, end }) =>
      [start.date, end.date].map((date) => date.toISOString().slice(5, 16))
    ),
    [
      ['03-13T14:30', '03-13T16:30'],
      ['03-15T13:30', '03-15T15:30'],
      ['03-16T04:00', '03-16T06:00'],
      ['03-20T00:00', '03-20T02:00'],
    ]
  );
  const named = new Set(events.map(({ start }) => start.local.timezone));
  assert.deepEqual(
    timezones.map(({ id }) => id),
    [...named]
  );
});

test('a plan with no time fills its day', () => {
  const [{ start, end }] = read([
    stop('a', 'America/Denver', '2027-12-31'),
  ]).events;
  assert.deepEqual(
    [start.type, start.date.toISOString(), end.date.toISOString()],
    ['DATE', '2027-12-31T00:00:00.000Z', '2028-01-01T00:00:00.000Z']
  );
});

test('a plan exported again replaces its event', () => {
  const [first] = read([stop('a', 'America/Denver', '2027-04-01')]).events;
  const moved = stop('a', 'America/Denver', '2027-04-02', '10:00');
  const [other, again] = read(
    [{ ...moved, plan: { ...moved.plan, id: 'b' } }, moved],
    NOW + 5000
  ).events;
  assert.equal(again.uid, first.uid);
  assert.notEqual(other.uid, first.uid);
  assert.ok(again.sequence > first.sequence);
});

test('notes stay text, whatever they hold', () => {
  const notes = `Lot C; gate 2, “café” 🎓\nSUMMARY:Not a title\n${'é🎓'.repeat(90)}`;
  const { events } = read([
    stop(
      'a',
      'America/Denver',
      '2027-04-01',
      '10:00',
      notes.replace('\n', '\r\n')
    ),
  ]);
  assert.deepEqual(
    events.map(({ summary, location, description }) => [
      summary,
      location,
      description,
    ]),
    [
      [
        'Visit Wrenfield College',
        'Wrenfield College, 1 Elm St, Ames, IA 50010',
        notes,
      ],
    ]
  );
});
