import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { after, test } from 'node:test';
import { HEARTBEAT_MS } from '../../../server/live/sockets.js';
import {
  connect,
  requestLink,
  setLink,
  startFamily,
} from '../../support/family.js';
import { startServer } from '../../support/server.js';
import {
  addNote,
  addVisit,
  minutesAgo,
  succeeded,
} from '../../support/visits.js';

const server = await startServer();
after(server.stop);

async function listen(path, user, on = server, options = undefined) {
  const listener = await connect(on, path, user, options);
  assert.deepEqual(await listener.next(), { type: 'ready' });
  return listener;
}

/** On PostgreSQL, a notice of an earlier write can come first. */
async function nextWith(listener, isWanted) {
  const frame = await listener.next();
  return frame.closed || isWanted(frame) ? frame : nextWith(listener, isWanted);
}
const hasLinks = ({ links }) => links;

async function shareVisit() {
  const family = await startFamily(server);
  const visit = await addVisit(family.student, { startedAt: minutesAgo(30) });
  const heard = await listen(`/live/${visit.id}`, family.parent);
  return { ...family, visit, heard, path: `/visits/${visit.id}` };
}

test('a parent hears entries, edits, deletions and the end', async () => {
  const { student, visit, heard, path } = await shareVisit();
  const note = await addNote(student, visit);
  assert.deepEqual((await heard.next()).entry, note);

  await student.patch(`${path}/entries/${note.id}`, { text: 'Dim library' });
  assert.equal((await heard.next()).entry.text, 'Dim library');
  await student.delete(`${path}/entries/${note.id}`);
  const { type, id } = await heard.next();
  assert.deepEqual([type, id], ['deleted', note.id]);
  await student.patch(path, { state: 'completed' });
  assert.equal((await heard.next()).visit.state, 'completed');
});

test('notes sent at once each arrive once, in the order of commit', async () => {
  const { student, parent, visit, heard } = await shareVisit();
  const notes = await Promise.all(
    Array.from({ length: 20 }, (_, at) =>
      addNote(at % 2 ? student : parent, visit)
    )
  );
  const frames = [];
  while (frames.length < notes.length) frames.push(await heard.next());
  const idsOf = (items) => items.map(({ id }) => id).sort();
  assert.deepEqual(idsOf(frames), idsOf(notes));
  assert.ok(frames.every(({ seq }, at) => seq === frames[0].seq + at));
});

test('reflections and other visits never reach the socket', async () => {
  const { student, visit, heard, path } = await shareVisit();
  await succeeded(
    student.put(`${path}/reflections`, { answers: { worry: 'Private' } })
  );
  await addNote(student, await addVisit(student, { state: 'completed' }));
  const note = await addNote(student, visit);
  assert.equal((await heard.next()).id, note.id);
});

test('a parent’s entry lands after the end, whenever it was made', async () => {
  const { student, parent, visit, path } = await shareVisit();
  await student.patch(path, { state: 'completed', endedAt: minutesAgo(5) });
  const early = await addNote(parent, visit, { createdAt: minutesAgo(10) });
  assert.equal(early.authorId, parent.id);
  const late = { id: randomUUID(), kind: 'note', text: 'Too late' };
  assert.equal((await parent.post(`${path}/entries`, late)).status, 201);
});

test('revoking closes the visit’s socket and silences the student', async () => {
  const { student, parent, link, visit, heard } = await shareVisit();
  const dashboard = await listen('/live', parent);
  await setLink(student, link, 'revoked');
  assert.deepEqual(await heard.next(), { closed: 4403 });
  assert.equal((await nextWith(dashboard, hasLinks)).links, true);

  await addNote(student, visit);
  dashboard.send({ type: 'ping' });
  let frame;
  while ((frame = await dashboard.next()).type !== 'pong') {
    assert.ok(!frame.accountIds.includes(student.id));
  }
});

test('signing out closes both sockets', async () => {
  const { parent, heard } = await shareVisit();
  const dashboard = await listen('/live', parent);
  await parent.post('/auth/logout');
  assert.deepEqual(await heard.next(), { closed: 4401 });
  assert.deepEqual(await nextWith(dashboard, hasLinks), { closed: 4401 });
});

test('/live tells of a request, and then of the student’s writes', async () => {
  const student = await server.signUp();
  const parent = await server.signUp({ role: 'parent' });
  const own = await listen('/live', student);
  const link = await requestLink(parent, student);
  assert.equal((await nextWith(own, hasLinks)).links, true);

  await setLink(student, link, 'active');
  const dashboard = await listen('/live', parent);
  await addVisit(student);
  const notice = await nextWith(dashboard, ({ accountIds }) =>
    accountIds.includes(student.id)
  );
  assert.deepEqual([notice.type, notice.links], ['changed', false]);
});

test('a first frame that is no token closes the socket', async () => {
  for (const [frame, closed] of [
    ['not JSON', 4401],
    ['null', 4401],
    ['{"type":"auth","token":{}}', 4401],
    ['{"type":"auth","token":"wrong"}', 4401],
    ['x'.repeat(2000), 1009],
  ]) {
    const { socket, next } = await connect(server, '/live');
    socket.send(frame);
    assert.deepEqual(await next(), { closed });
  }
});

test('a socket that never signs in is closed', async (t) => {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const { next } = await connect(server, '/live');
  t.mock.timers.tick(5000);
  assert.deepEqual(await next(), { closed: 4408 });
});

test('a silent socket is dropped, and an answering one kept', async (t) => {
  t.mock.timers.enable({ apis: ['setInterval'] });
  const own = await startServer();
  t.after(own.stop);
  const student = await own.signUp();
  const silent = await listen('/live', student, own, { autoPong: false });
  const alive = await listen('/live', student, own);
  const expectPong = async () => {
    alive.send({ type: 'ping' });
    assert.deepEqual(await alive.next(), { type: 'pong' });
  };

  t.mock.timers.tick(HEARTBEAT_MS);
  await once(alive.socket, 'ping');
  await expectPong();
  t.mock.timers.tick(HEARTBEAT_MS);
  assert.deepEqual(await silent.next(), { closed: 1006 });
  await expectPong();
});
