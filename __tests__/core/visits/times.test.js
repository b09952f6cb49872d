import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { problemsByField } from '../../../core/schemas/fields.js';
import {
  lateEndForm,
  pastVisitForm,
  planForm,
  visitTimesForm,
  visitTimesOf,
} from '../../../core/schemas/visitForms.js';
import { likelyEnd, unaskedEnd } from '../../../core/visits/lateEnd.js';
import {
  dayText,
  entryTimeText,
  fullWhenText,
  otherZoneText,
  lengthText,
  MINUTE_MS,
  planDayText,
  timerText,
} from '../../../core/visits/times.js';

// West of Greenwich, where a calendar date read as UTC falls on the day before.
process.env.TZ = 'America/Los_Angeles';

const START = Date.parse('2027-03-01T10:00:00-08:00');
const after = (minutes) => START + minutes * MINUTE_MS;
const isoAfter = (minutes) => new Date(after(minutes)).toISOString();
const problems = (schema, values) =>
  problemsByField(schema.safeParse(values).error);

test('timers and lengths read as people say them', () => {
  assert.deepEqual(
    [-1, 40, 125.15].map((minutes) => timerText(minutes * MINUTE_MS)),
    ['00:00', '40:00', '2:05:09']
  );
  assert.deepEqual(
    [0.5, 35, 120, 135, 4320].map((minutes) => lengthText(minutes * MINUTE_MS)),
    ['Under a minute', '35 min', '2 hr', '2 hr 15 min', '3 days']
  );
});

test('a planned day stays that day, across a clock change too', () => {
  const plan = (plannedDate) =>
    planDayText({ state: 'planned', plannedDate }, after(13 * 60));
  assert.equal(dayText('2027-03-01'), 'Mon, Mar 1, 2027');
  assert.match(plan('2027-03-01'), /^Today/);
  assert.match(plan('2027-03-02'), /^Tomorrow/);
  assert.match(plan('2027-03-15'), /^In 14 days/);
  assert.match(plan('2027-02-26'), /^3 days ago/);
  assert.equal(plan(null), 'No date yet');
});

const endOf = (entryMinutes, nowMinutes = 24 * 60) =>
  likelyEnd(
    { startedAt: isoAfter(0) },
    entryMinutes.map((minutes) => ({ createdAt: isoAfter(minutes) })),
    after(nowMinutes)
  );

test('a forgotten visit likely ended soon after its last entry on campus', () => {
  assert.equal(endOf([10, 95]), isoAfter(110));
  assert.equal(endOf([10, 95, 700]), isoAfter(110));
  assert.equal(endOf([]), isoAfter(120));
});

test('an overnight stay ends after the morning’s notes', () => {
  assert.equal(endOf([10, 300, 960, 1000]), isoAfter(1015));

  // These came before the app asked, so only an end that nobody checks counts them.
  const visit = { startedAt: isoAfter(0) };
  const entries = [10, 630].map((at) => ({ createdAt: isoAfter(at) }));
  const parents = { createdAt: isoAfter(1200), authorRole: 'parent' };
  const ends = [likelyEnd, unaskedEnd].map((end) =>
    end(visit, [...entries, parents], after(1400))
  );
  assert.deepEqual(ends, [isoAfter(25), isoAfter(645)]);
});

const NEW_YORK = 'America/New_York';

test('a visit reads on its campus’s clock, which is named only from elsewhere', () => {
  // Monday, 9:10 PM on this device.
  const visit = { startedAt: isoAfter(670), endedAt: isoAfter(730) };
  assert.equal(
    fullWhenText(visit, 'America/Los_Angeles'),
    'Mon, Mar 1, 2027 · 1 hr\nArrived at 9:10 PM'
  );
  assert.equal(
    fullWhenText(visit, NEW_YORK),
    'Tue, Mar 2, 2027 · 1 hr\nArrived at 12:10 AM Eastern time'
  );
  const plan = { plannedDate: '2027-03-02', plannedTime: '14:30' };
  assert.equal(
    planDayText(plan, after(670), NEW_YORK),
    'Today · Tue, Mar 2, 2027 · 2:30 PM Eastern time'
  );

  assert.deepEqual(
    ['America/Indiana/Knox', 'America/Phoenix', 'Pacific/Guam', undefined].map(
      (zone) => otherZoneText(START, zone)
    ),
    ['Central time', 'Arizona time', 'Guam time', null]
  );
  assert.equal(otherZoneText('2027-07-01T12:00Z', 'America/Phoenix'), null);
  assert.deepEqual(
    [
      'Asia/Tokyo',
      'Pacific/Guadalcanal',
      'Pacific/Tarawa',
      'Pacific/Pago_Pago',
    ].map((zone) => otherZoneText(START, zone)),
    ['Palau time', 'Pohnpei time', 'Marshall Islands time', 'Samoa time']
  );
});

test('an entry shows its time, its weekday on a later day, or that it was added afterwards', () => {
  const visit = { startedAt: isoAfter(0), endedAt: isoAfter(700) };
  const shown = (kind, minutes) =>
    entryTimeText({ kind, createdAt: isoAfter(minutes) }, visit, NEW_YORK);
  assert.equal(shown('note', 5), '1:05 PM Eastern time');
  assert.equal(shown('note', 670), 'Tue 12:10 AM Eastern time');
  assert.equal(shown('note', 710), 'Added Mar 2');
  assert.equal(shown('photo', 710), 'Tue 12:50 AM Eastern time');
  assert.equal(shown('photo', 3000), 'Added Mar 3');
});

test('every form reads and shows the campus’s clock', () => {
  const now = () => after(120);
  const [day, time] = ['2027-03-01', '13:30'];
  const logged = pastVisitForm(now, NEW_YORK).parse({ day, time, minutes: 30 });
  assert.deepEqual(logged, { startedAt: isoAfter(30), endedAt: isoAfter(60) });
  assert.equal(
    lateEndForm(isoAfter(0), now, NEW_YORK).parse({ day, time }),
    isoAfter(30)
  );
  const shown = visitTimesOf(logged, NEW_YORK);
  assert.equal(shown.startTime, time);
  assert.deepEqual(
    visitTimesForm(logged, now, NEW_YORK).parse({ ...shown, endTime: '14:30' }),
    { ...logged, endedAt: isoAfter(90) }
  );
});

test('the suggested end is never before the start or in the future', () => {
  const minutes = fc.integer({ min: -60, max: 2000 });
  fc.assert(
    fc.property(fc.array(minutes), fc.nat(2000), (entries, now) => {
      const end = endOf(
        entries.sort((a, b) => a - b),
        now
      );
      assert.ok(end >= isoAfter(0) && end <= isoAfter(now));
    }),
    { seed: 1 }
  );
});

test('a plan needs a day to come, but may keep the one it has', () => {
  const form = planForm('2027-03-01', '2027-02-20');
  const dateProblem = (plannedDate) =>
    problems(form, { plannedDate, plannedTime: '', notes: '' }).plannedDate;
  assert.equal(dateProblem(''), 'Choose a date.');
  assert.equal(dateProblem('0027-03-05'), 'Check the year.');
  assert.equal(dateProblem('2027-02-28'), 'Choose today or a later date.');
  assert.deepEqual(
    form.parse({ plannedDate: '2027-02-20', plannedTime: ' ', notes: '  ' }),
    {
      plannedDate: '2027-02-20',
      plannedTime: null,
      notes: null,
    }
  );
  const unread = {
    plannedDate: '2027-03-05',
    plannedTime: 'noonish',
    notes: '',
  };
  assert.match(problems(form, unread).plannedTime, /isn’t a time/);
});

test('a past visit is in local time, and ends no later than now', () => {
  const form = pastVisitForm(() => after(30));
  const visit = { day: '2027-03-01', time: '10:00', minutes: 120 };
  assert.deepEqual(form.parse(visit), {
    startedAt: isoAfter(0),
    endedAt: isoAfter(30),
  });
  assert.match(problems(form, { ...visit, time: '11:00' }).time, /come yet/);
  assert.match(problems(form, { ...visit, day: '2027-03-02' }).day, /earlier/);
  assert.equal(problems(form, { ...visit, day: '' }).day, 'Choose a date.');
  assert.equal(problems(form, { ...visit, time: '' }).time, 'Choose a time.');
  const yearTypo = { ...visit, day: '0027-03-01' };
  assert.equal(problems(form, yearTypo).day, 'Check the year.');
});

test('a late end falls between the start and now', () => {
  const form = lateEndForm(isoAfter(0), () => after(13 * 60));
  const day = '2027-03-01';
  assert.equal(form.parse({ day, time: '12:30' }), isoAfter(150));
  assert.match(problems(form, { day, time: '09:00' }).time, /after the visit/);
  assert.match(problems(form, { day, time: '23:30' }).time, /come yet/);
});

test('corrected times stay in order and in the past', () => {
  const visit = { startedAt: isoAfter(0.5), endedAt: isoAfter(0.75) };
  const form = visitTimesForm(visit, () => after(120));
  const saved = visitTimesOf(visit);
  assert.deepEqual(form.parse(saved), visit);
  assert.deepEqual(form.parse({ ...saved, endTime: '11:30' }), {
    ...visit,
    endedAt: isoAfter(90),
  });
  for (const [field, value] of [
    ['endTime', '09:59'],
    ['endTime', '12:01'],
    ['endDay', '2027-02-28'],
    ['endDay', '2027-03-02'],
    ['startTime', '12:01'],
    ['startDay', ''],
  ]) {
    const found = problems(form, { ...saved, [field]: value });
    assert.deepEqual(Object.keys(found), [field], value);
  }
});
