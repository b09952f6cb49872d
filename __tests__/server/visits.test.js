import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { startServer } from '../support/server.js';
import {
  addNote,
  addVisit,
  COLLEGE_ID,
  minutesAgo,
} from '../support/visits.js';

const server = await startServer();
after(server.stop);

async function studentWithVisit(fields) {
  const student = await server.signUp();
  const visit = await addVisit(student, fields);
  const path = `/visits/${visit.id}`;
  const read = async () => (await student.get(path)).body;
  const edit = (body) => student.patch(path, body);
  return { student, visit, path, read, edit };
}

test('a plan starts and ends, and ending it again changes nothing', async () => {
  const { edit } = await studentWithVisit({ state: 'planned' });
  assert.equal((await edit({ state: 'completed' })).status, 422);
  assert.ok((await edit({ state: 'live' })).body.startedAt);
  const ended = await edit({ state: 'completed' });
  assert.ok(ended.body.endedAt >= ended.body.startedAt);
  assert.deepEqual((await edit({ state: 'completed' })).body, ended.body);
  assert.equal((await edit({ state: 'cancelled' })).status, 422);
  assert.equal((await edit({ state: 'live' })).status, 422);
});

test('a visit made offline outranks its cancellation on another device', async () => {
  const { edit } = await studentWithVisit({ state: 'planned' });
  await edit({ state: 'cancelled' });
  assert.equal((await edit({ state: 'live' })).status, 422);
  const started = await edit({ state: 'live', wasPlanned: true });
  assert.equal(started.body.state, 'live');
});

test('of two live visits, the earlier ends where the later began', async () => {
  const later = await studentWithVisit({ startedAt: minutesAgo(10) });
  const earlier = await addVisit(later.student, { startedAt: minutesAgo(90) });
  assert.equal(earlier.state, 'completed');
  assert.equal(earlier.endedAt, later.visit.startedAt);
  assert.equal((await later.read()).state, 'live');
});

test('edits merge field by field, and the later one wins', async () => {
  const { edit, read } = await studentWithVisit({ state: 'planned' });
  await edit({ notes: 'newer', updatedAt: minutesAgo(1) });
  await edit({
    notes: 'older',
    plannedDate: '2027-03-14',
    updatedAt: minutesAgo(5),
  });
  const { notes, plannedDate } = await read();
  assert.deepEqual([notes, plannedDate], ['newer', '2027-03-14']);
});

test('a clock that runs ahead does not block later edits', async () => {
  const { student, path, read } = await studentWithVisit();
  const rate = (dining, updatedAt) =>
    student.put(`${path}/ratings`, { ratings: { dining }, updatedAt });
  await rate(1, minutesAgo(-600));
  await rate(4);
  await rate(2, minutesAgo(5));
  assert.deepEqual((await read()).ratings, { dining: 4 });
  await rate(null);
  assert.deepEqual((await read()).ratings, {});
});

test('an entry sent twice is kept once; the same text twice is kept twice', async () => {
  const { student, visit, path, read } = await studentWithVisit();
  const first = await addNote(student, visit);
  await addNote(student, visit, { createdAt: minutesAgo(3) });
  assert.equal((await student.post(`${path}/entries`, first)).status, 409);
  const { entries } = await read();
  assert.equal(entries.length, 2);
  assert.equal(entries[1].id, first.id);
});

test('a note holds 1 to 2,000 characters, counting an emoji as one', async () => {
  const { student, path } = await studentWithVisit();
  const statusOf = async (text) => {
    const note = { id: randomUUID(), kind: 'note', text };
    return (await student.post(`${path}/entries`, note)).status;
  };
  assert.equal(await statusOf('🎓'.repeat(2000)), 201);
  assert.equal(await statusOf('a'.repeat(2001)), 400);
  assert.equal(await statusOf(' \n '), 400);
});

test('a deleted visit leaves only tombstones, and never comes back', async () => {
  const { student, visit, path } = await studentWithVisit();
  const note = await addNote(student, visit);
  await student.put(`${path}/reflections`, { answers: { worry: 'The cold' } });
  const { cursor } = (await student.get('/sync')).body;

  assert.equal((await student.delete(path)).status, 204);
  assert.equal((await student.delete(path)).status, 204);
  assert.equal((await student.post('/visits', visit)).status, 409);
  assert.equal((await student.post(`${path}/entries`, note)).status, 409);
  assert.equal((await student.get(path)).status, 404);

  const { changes } = (await student.get(`/sync?cursor=${cursor}`)).body;
  assert.deepEqual(
    changes.map(({ record }) => record),
    [null, null, null]
  );
});

test('a list entry removed later stays removed', async () => {
  const student = await server.signUp();
  const path = `/list/${COLLEGE_ID}`;
  await student.delete(path, { updatedAt: minutesAgo(1) });
  await student.put(path, { status: 'love', updatedAt: minutesAgo(5) });
  const saved = async () => (await student.get('/sync')).body.changes[0].record;
  assert.equal(await saved(), null);
  await student.put(path, { status: 'like' });
  assert.equal((await saved()).status, 'like');
});

test('a cursor misses nothing written while it is being followed', async () => {
  const { student, visit } = await studentWithVisit();
  const seen = new Set();
  let cursor = '';
  const pull = async () => {
    const { body } = await student.get(`/sync?cursor=${cursor}`);
    for (const { id } of body.changes) seen.add(id);
    cursor = body.cursor;
  };
  const writes = Promise.all(
    Array.from({ length: 60 }, () => addNote(student, visit))
  );
  for (let round = 0; round < 20; round += 1) await pull();
  const notes = await writes;
  await pull();
  assert.deepEqual(
    notes.filter(({ id }) => !seen.has(id)),
    []
  );
});
