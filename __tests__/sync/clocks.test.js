import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { editEntry } from '../../lib/sync/operations/entries.js';
import { rateVisit } from '../../lib/sync/operations/ranking.js';
import { endVisit } from '../../lib/sync/operations/visits.js';
import { createPhone } from '../support/device.js';
import { PASSWORD, clientFor, startServer } from '../support/server.js';
import { takeServerClock } from '../support/simulation/serverFaults.js';
import { addNote, addVisit, succeeded } from '../support/visits.js';
import { writeNote, writeVisit } from '../support/writes.js';

const HOUR = 3_600_000;
const YEAR = 365 * 24 * HOUR;

const server = await startServer();
after(server.stop);

/** To the nearest hour. */
const hoursAgo = (time) =>
  Math.round((Date.now() - Date.parse(time)) / HOUR) + 0;

test('once a server’s clock is put back a year, edits, times and daily limits work', async (t) => {
  const { email } = await server.signUp({ premium: false });
  const phones = [];
  const shift = takeServerClock(t, phones);
  shift(YEAR);
  const session = await succeeded(
    server.anonymous.post('/auth/login', { email, password: PASSWORD })
  );
  const student = clientFor(server.url, session.token);
  const phone = await createPhone(server.url, session);
  t.after(phone.kill);
  const visitId = await writeVisit(phone);
  const id = await writeNote(phone, visitId, 'Nice');
  async function judge(tag, dining) {
    await phone.write(editEntry, { id, visitId, tag });
    await phone.write(rateVisit, { visitId, ratings: { dining } });
    await phone.settle();
  }
  await judge('pro', 5);
  const compare = () => student.post('/usage', { kind: 'comparison' });
  for (let used = 0; used < 5; used += 1) await succeeded(compare());
  assert.equal((await compare()).status, 402);

  shift(0);
  await judge('con', 2);
  await phone.restart();
  await writeNote(phone, visitId, 'Later');
  await phone.write(endVisit, { id: visitId });
  await phone.settle();
  const visit = await succeeded(student.get(`/visits/${visitId}`));
  const [later, nice] = visit.entries;
  assert.deepEqual([nice.tag, visit.ratings], ['con', { dining: 2 }]);
  assert.deepEqual(
    [later.createdAt, visit.startedAt, visit.endedAt].map(hoursAgo),
    [0, 0, 0]
  );
  await succeeded(compare());
});

for (const [name, errorAtLast, expected] of [
  ['still is', 3 * YEAR + 5 * HOUR, [5, 4, 3]],
  ['was put right by hand', 0, [2, 1, 0]],
]) {
  test(`a visit logged offline by a clock that was years ahead, and ${name}, comes back to the present`, async (t) => {
    const student = await server.signUp();
    const phones = [];
    const shift = takeServerClock(t, phones);
    const phone = await createPhone(server.url, student);
    phones.push(phone);
    t.after(phone.kill);
    phone.isOnline = false;
    phone.clockError = 3 * YEAR;
    const id = await writeVisit(phone);
    phone.clockError += HOUR;
    await writeNote(phone, id, 'Halfway');
    phone.clockError += HOUR;
    await phone.write(endVisit, { id });

    // Five hours after the start, by a true clock.
    phone.clockError = errorAtLast;
    shift(5 * HOUR);
    phone.isOnline = true;
    await phone.settle();
    const { startedAt, entries, endedAt } = (await student.get(`/visits/${id}`))
      .body;
    assert.deepEqual(
      [startedAt, entries[0].createdAt, endedAt].map(hoursAgo),
      expected
    );
  });
}

test('times years ahead from any other client are brought back too', async () => {
  const student = await server.signUp();
  const ahead = (ms) => new Date(Date.now() + 3 * YEAR + ms).toISOString();
  const visit = await addVisit(student, {
    state: 'completed',
    startedAt: ahead(0),
    endedAt: ahead(2 * HOUR),
  });
  const note = await addNote(student, visit, { createdAt: ahead(HOUR) });
  assert.deepEqual(
    [visit.startedAt, visit.endedAt, note.createdAt].map(hoursAgo),
    [2, 0, 0]
  );
});
