import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { metersBetween, nearestOnLine } from '../../../core/geo.js';
import { takenOnVisit } from '../../../core/visits/photoTimes.js';
import { findPlanAround } from '../../../core/visits/states.js';
import {
  legText,
  nearText,
  savedNearRoute,
  stopsOf,
  tightText,
} from '../../../core/visits/trip.js';

const [EASTERN, CENTRAL] = ['America/New_York', 'America/Chicago'];
const COLLEGES = Object.fromEntries(
  [
    ['South Bend', 41.7, -86.24, EASTERN],
    ['Valparaiso', 41.46, -87.04, CENTRAL],
    ['Evanston', 42.06, -87.68, CENTRAL],
    ['Westville', 41.56, -86.9, CENTRAL],
    ['Goshen', 41.56, -85.83, EASTERN],
    ['Madison', 43.08, -89.41, CENTRAL],
    ['Honolulu', 21.3, -157.82, 'Pacific/Honolulu'],
    ['Nowhere', null, null, null],
  ].map(([name, lat, lon, timeZone]) => [
    name,
    { id: name, name, lat, lon, timeZone },
  ])
);

const plan = (collegeId, day, plannedTime) => ({
  id: `${collegeId} ${day} ${plannedTime}`,
  collegeId,
  state: 'planned',
  proposalState: 'none',
  plannedDate: day && `2027-04-${day}`,
  plannedTime,
});
const stops = (...plans) => stopsOf(plans, COLLEGES);

test('stops go by day, then by the real moment, with those that have no time last', () => {
  const ordered = stops(
    plan('Madison', null),
    plan('Evanston', 12),
    plan('Goshen', 13, '08:00'),
    plan('Valparaiso', 12, '09:00'),
    plan('Westville', 12, '14:00'),
    plan('South Bend', 12, '09:30')
  );
  assert.deepEqual(
    ordered.map(({ college, opensDay }) => [college.name, opensDay]),
    [
      ['South Bend', true],
      ['Valparaiso', false],
      ['Westville', false],
      ['Evanston', false],
      ['Goshen', true],
      ['Madison', true],
    ]
  );
  assert.equal(ordered.at(-1).leg, null);
});

test('the hour gained or lost between zones decides whether two stops are too close', () => {
  const legOf = (from, to) =>
    stops(plan(from, 12, '09:00'), plan(to, 12, '11:30'))[1].leg;
  const west = legOf('South Bend', 'Valparaiso');
  assert.equal(legText(west), '45 miles from South Bend, in a straight line');
  assert.equal(west.isTight, false);
  const east = legOf('Valparaiso', 'South Bend');
  assert.equal(east.isTight, true);
  assert.equal(
    tightText(east),
    'Too close together: these start 1 hr 30 min apart. Allow 3 hr, for 2 hours on campus and 1 hr of driving at 45 mph.'
  );
});

test('nobody is told to allow time for driving to Hawaii', () => {
  const [, { leg }] = stops(
    plan('Evanston', 12, '09:00'),
    plan('Honolulu', 13, '09:00')
  );
  assert.match(legText(leg), /^4,2\d\d miles from Evanston/);
  assert.equal(
    tightText(leg),
    'Too far to drive in time: these start 29 hr apart, and that distance takes 4 days at 45 mph. You may need to fly.'
  );
});

test('nothing is claimed with no time, no place, one campus or another trip', () => {
  const first = plan('Evanston', 12, '09:00');
  const legTo = (next) => stops(first, next)[1].leg;
  assert.equal(legTo(plan('Madison', 12)).isTight, false);
  assert.equal(legTo(plan('Evanston', 12, '10:00')), null);
  assert.equal(legTo(plan('Nowhere', 13, '10:00')), null);
  assert.equal(legTo(plan('Unknown', 13, '10:00')), null);
  assert.equal(legTo(plan('Madison', 15, '10:00')), null);
});

test('saved colleges are suggested near a stop or the line between two, unless ruled out or covered', () => {
  const plans = [plan('South Bend', 12), plan('Valparaiso', 13)];
  const near = (statuses, others = [], today = '2027-04-01') =>
    savedNearRoute(
      stops(...plans),
      {
        visit: [...plans, ...others],
        listEntry: Object.keys(COLLEGES).map((collegeId) => ({
          collegeId,
          status: statuses[collegeId] ?? 'like',
        })),
      },
      COLLEGES,
      today
    ).map((found) => `${found.college.name}, ${found.day}: ${nearText(found)}`);

  assert.deepEqual(near({}), [
    'Westville, 2027-04-13: 4 miles off the line from South Bend to Valparaiso',
    'Goshen, 2027-04-12: 23 miles from South Bend',
  ]);
  const visited = { collegeId: 'Goshen', state: 'completed' };
  assert.deepEqual(near({ Westville: 'not_interested' }, [visited]), []);
  assert.deepEqual(near({}, [], '2027-04-14'), []);
});

test('the nearest point of a line is no further than either end', () => {
  const degrees = (min, max) => fc.double({ min, max, noNaN: true });
  const place = fc.record({ lat: degrees(38, 42), lon: degrees(-90, -85) });
  fc.assert(
    fc.property(place, place, place, (at, from, to) => {
      const nearerEnd = Math.min(
        metersBetween(at, from),
        metersBetween(at, to)
      );
      assert.ok(
        metersBetween(at, nearestOnLine(at, from, to)) <= nearerEnd * 1.01 + 1
      );
    }),
    { seed: 1 }
  );
});

test('a visit takes over only the plan nearest its day', () => {
  const plans = [
    plan('Goshen', 11),
    plan('Goshen', 12, '14:00'),
    plan('Goshen', 12, '09:30'),
    plan('Goshen', null),
    { ...plan('Goshen', 20), state: 'cancelled' },
    plan('Madison', 20),
  ];
  const taken = (day, leeway) => findPlanAround(plans, 'Goshen', day, leeway);
  assert.equal(taken('2027-04-12', 1), plans[2]);
  assert.equal(taken('2027-04-10', 1), plans[0]);
  assert.equal(taken('2027-04-10', 0), undefined);
  assert.equal(taken('2027-01-06', 1), undefined);
  assert.equal(taken('2027-04-20', 1), undefined);
});

test('a photo takes the time that it was taken, if that was on the visit', () => {
  const visit = {
    startedAt: '2026-10-12T15:00:00.000Z',
    endedAt: '2026-10-12T17:00:00.000Z',
  };
  const taken = (DateTimeOriginal, OffsetTimeOriginal, now = '2027-01-06') =>
    takenOnVisit(
      { DateTimeOriginal, OffsetTimeOriginal },
      visit,
      CENTRAL,
      Date.parse(now)
    );
  assert.equal(taken('2026:10:12 10:20:05'), '2026-10-12T15:20:05.000Z');
  assert.equal(
    taken('2026:10:12 12:20:05', '-04:00'),
    '2026-10-12T16:20:05.000Z'
  );
  assert.equal(
    taken('2026:10:12 15:00:00', '   :  '),
    '2026-10-12T20:00:00.000Z'
  );
  for (const stamp of [
    '2025:10:12 10:20:05',
    '2026:10:14 10:20:05',
    '0000:00:00 00:00:00',
    '2026:02:31 10:00:00',
    '',
    undefined,
  ]) {
    assert.equal(taken(stamp), undefined, stamp);
  }
  assert.equal(
    taken('2026:10:12 15:00:00', undefined, visit.endedAt),
    undefined
  );
});
