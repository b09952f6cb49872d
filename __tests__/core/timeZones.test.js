import assert from 'node:assert/strict';
import { test } from 'node:test';
import { format } from 'date-fns/format';
import fc from 'fast-check';
import {
  clockText,
  dayOf,
  instantOf,
  timeOfDay,
} from '../../core/timeZones.js';
import { planDayText } from '../../core/visits/times.js';

const ZONES = [
  ...['America/New_York', 'America/Phoenix', 'America/Adak', 'Pacific/Guam'],
  ...['Pacific/Pago_Pago', 'Asia/Kathmandu', 'Australia/Lord_Howe', 'UTC'],
];
const CLOCK_CHANGES = ['2027-03-14', '2027-11-07', '2027-04-03', '2027-10-02'];

const instants = fc
  .tuple(fc.constantFrom(...CLOCK_CHANGES), fc.integer({ min: 0, max: 1440 }))
  .map(([day, minutes]) => Date.parse(day) + minutes * 60_000);

test('agrees with a device in that zone, wherever this device is', () => {
  const zones = fc.constantFrom(...ZONES);
  const agrees = (zone, home, instant) => {
    process.env.TZ = zone;
    const [day, time] = format(instant, 'yyyy-MM-dd HH:mm').split(' ');
    const typed = new Date(`${day}T02:15`).toISOString();
    const first = new Date(`${day}T${time}`).toISOString();

    process.env.TZ = home;
    assert.equal(dayOf(instant, zone), day);
    assert.equal(timeOfDay(instant, zone), time);
    assert.equal(instantOf(day, time, zone), first);
    assert.equal(instantOf(day, '02:15', zone), typed);
  };
  fc.assert(fc.property(zones, zones, instants, agrees), {
    seed: 1751,
    numRuns: 500,
  });
});

test('today follows a flight, on an engine whose Date does not', async (t) => {
  const { DateTimeFormat } = Intl;
  let systemZone = 'America/New_York';
  process.env.TZ = systemZone;
  t.mock.method(Intl, 'DateTimeFormat', function (locale, options) {
    const timeZone = options.timeZone ?? systemZone;
    const { format } = new DateTimeFormat(locale, { ...options, timeZone });
    return { format };
  });
  const now = Date.parse('2027-03-02T06:30:00Z');
  const plan = { state: 'planned', plannedDate: '2027-03-02' };
  assert.equal(planDayText(plan, now), 'Today · Tue, Mar 2, 2027');

  systemZone = await 'America/Los_Angeles';
  assert.equal(planDayText(plan, now), 'Tomorrow · Tue, Mar 2, 2027');
  assert.equal(clockText(now, 'p'), '10:30 PM');
  assert.equal(instantOf('2027-03-01', '22:30'), '2027-03-02T06:30:00.000Z');
});
