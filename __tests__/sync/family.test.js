import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { setTimeout as delay } from 'node:timers/promises';
import WebSocket from 'ws';
import { startLiveUpdates } from '../../lib/live/liveUpdates.js';
import {
  answerRecommendation,
  proposeVisit,
} from '../../lib/sync/operations/family.js';
import { createPhone } from '../support/device.js';
import {
  followStudents,
  recommend,
  setLink,
  startFamily,
} from '../support/family.js';
import { startServer } from '../support/server.js';
import {
  addNote,
  addVisit,
  COLLEGE_ID,
  minutesAgo,
} from '../support/visits.js';
import { writeNote, writePhoto } from '../support/writes.js';

const server = await startServer();
after(server.stop);

async function until(isTrue) {
  const deadline = Date.now() + 60_000;
  while (!isTrue()) {
    assert.ok(Date.now() < deadline, `never true: ${isTrue}`);
    await delay(5);
  }
}

const textsOn = (phone) =>
  Object.values(phone.records().entry)
    .map(({ text }) => text)
    .sort();

async function follow(phone, student) {
  phone.app.following.follow(student.id);
  await phone.app.pull();
}

function goLive(t, phone, visitId) {
  const { app: workspace, token } = phone;
  const updates = startLiveUpdates({ workspace, token, WebSocket });
  updates.watchVisit(visitId);
  t.after(updates.stop);
}

async function shareVisit(t) {
  const family = await startFamily(server);
  const visit = await addVisit(family.student, { startedAt: minutesAgo(30) });
  const studentPhone = await createPhone(server.url, family.student);
  const parentPhone = await createPhone(server.url, family.parent);
  await follow(parentPhone, family.student);
  const phones = [studentPhone, parentPhone];
  for (const phone of phones) {
    goLive(t, phone, visit.id);
    t.after(phone.kill);
  }
  return { ...family, visit, phones, studentPhone, parentPhone };
}

test('a note whose reply is lost shows once, and its twin stays', async (t) => {
  const { visit, phones, studentPhone, parentPhone } = await shareVisit(t);
  let hasLostReply = false;
  parentPhone.network = async (request, send) => {
    const reply = await send();
    if (request.method !== 'post' || hasLostReply) return reply;
    await until(() => parentPhone.app.replica.confirmed().length === 2);
    hasLostReply = true;
    throw new Error('The reply was lost.');
  };

  await writeNote(parentPhone, visit.id, 'Big quad');
  await until(() => hasLostReply && textsOn(studentPhone).length > 0);
  for (const phone of phones) assert.deepEqual(textsOn(phone), ['Big quad']);

  await writeNote(parentPhone, visit.id, 'Big quad');
  for (const phone of [parentPhone, studentPhone]) await phone.settle();
  for (const phone of phones) {
    assert.deepEqual(textsOn(phone), ['Big quad', 'Big quad']);
  }
  assert.deepEqual(parentPhone.app.replica.items(), []);
});

test('what was missed while the sockets were down arrives unasked', async (t) => {
  const { student, visit, phones } = await shareVisit(t);
  const gone = await addNote(student, visit, { text: 'Gone' });
  await until(() => phones.every((phone) => textsOn(phone).length === 1));

  for (const socket of server.app.websocketServer.clients) socket.terminate();
  await student.delete(`/visits/${visit.id}/entries/${gone.id}`);
  await addNote(student, visit, { text: 'Missed' });
  await until(() => phones.every((phone) => `${textsOn(phone)}` === 'Missed'));
});

test('a parent takes a change from the socket, and a student only from a pull', async (t) => {
  const { student, visit, studentPhone, parentPhone, phones } =
    await shareVisit(t);
  for (const phone of phones) await phone.settle();
  const failPulls = () => Promise.reject(new Error('No answer'));
  for (const phone of phones) phone.network = failPulls;
  let note;
  // Until the visit's socket is open.
  for (
    let tries = 0;
    tries < 200 && textsOn(parentPhone).length === 0;
    tries += 1
  ) {
    note = await addNote(student, visit);
    await delay(20);
  }
  await until(() => parentPhone.records().entry[note.id]);
  assert.deepEqual(parentPhone.records().entry[note.id], note);
  assert.deepEqual(textsOn(studentPhone), []);
});

test('a parent’s offline photo lands after the end, and leaves no copy', async (t) => {
  const { student, visit, studentPhone, parentPhone } = await shareVisit(t);
  await addNote(student, visit, { text: 'The student’s own words' });
  parentPhone.isOnline = false;
  const id = await writePhoto(parentPhone, visit.id);
  await delay(5);
  await student.patch(`/visits/${visit.id}`, { state: 'completed' });

  parentPhone.isOnline = true;
  await parentPhone.settle();
  await until(() => studentPhone.records().entry[id]);
  const { entry } = parentPhone.records();
  assert.match(await parentPhone.app.photos.uri(entry[id], 'full'), /^data:/);
  assert.equal(parentPhone.files.size, 0);
  assert.doesNotMatch(JSON.stringify(parentPhone.rows), /own words|sample-/);
});

test('revoking empties the phone, and its queued note fails readably', async (t) => {
  const { student, link, visit, parentPhone } = await shareVisit(t);
  await addNote(student, visit);
  await until(() => textsOn(parentPhone).length === 1);
  parentPhone.network = (request, send) =>
    request.method === 'post' ? Promise.reject(new Error('Weak')) : send();
  await writeNote(parentPhone, visit.id, 'Queued');

  await setLink(student, link, 'revoked');
  await until(() => !parentPhone.records().visit[visit.id]);
  assert.deepEqual(textsOn(parentPhone), ['Queued']);

  parentPhone.network = (request, send) => send();
  await parentPhone.settle();
  const { pending, failed } = parentPhone.outbox();
  assert.deepEqual([pending.length, failed[0].text], [0, 'Queued']);
  assert.doesNotMatch(JSON.stringify(parentPhone.rows), /sample-|Test Student/);
});

test('turning between students never mixes their records', async (t) => {
  const parent = await server.signUp({ role: 'parent' });
  const [first, second] = await followStudents(server, parent, 2);
  await addNote(first, await addVisit(first), { text: 'First' });
  await addNote(second, await addVisit(second), { text: 'Second' });
  const phone = await createPhone(server.url, parent);
  t.after(phone.kill);
  const { following } = phone.app;

  phone.network = async (request, send) => {
    const reply = await send();
    following.follow(second.id);
    return reply;
  };
  await follow(phone, first);
  assert.deepEqual(textsOn(phone), ['Second']);

  phone.network = (request, send) => send();
  await follow(phone, first);
  assert.deepEqual(textsOn(phone), ['First']);
  following.follow(second.id);
  assert.deepEqual(textsOn(phone), ['Second'], 'shown with no request');

  following.keepOnly([second.id]);
  following.follow(first.id);
  assert.deepEqual(textsOn(phone), [], 'an unlinked student is forgotten');
});

test('a queued proposal shows only under its own student', async (t) => {
  const parent = await server.signUp({ role: 'parent' });
  const [first, second] = await followStudents(server, parent, 2);
  const phone = await createPhone(server.url, parent);
  t.after(phone.kill);
  const { following } = phone.app;
  const visitIds = () => Object.keys(phone.records().visit);
  await follow(phone, first);
  phone.isOnline = false;
  const id = randomUUID();
  await phone.write(proposeVisit, {
    id,
    studentId: first.id,
    collegeId: COLLEGE_ID,
  });

  following.follow(second.id);
  assert.deepEqual(visitIds(), []);
  following.follow(first.id);
  assert.deepEqual(visitIds(), [id]);
  following.keepOnly([]);
  assert.deepEqual(visitIds(), []);
});

for (const [state, saved] of [
  ['saved', [COLLEGE_ID]],
  ['dismissed', []],
]) {
  test(`a recommendation ${state} offline, and withdrawn meanwhile, syncs`, async (t) => {
    const { student, parent } = await startFamily(server);
    await recommend(parent, student);
    const phone = await createPhone(server.url, student);
    t.after(phone.kill);
    const [id] = Object.keys(phone.records().recommendation);
    phone.isOnline = false;
    await phone.write(answerRecommendation, { id, state });
    await parent.delete(`/recommendations/${id}`);
    phone.isOnline = true;
    await phone.settle();
    assert.deepEqual(phone.app.replica.items(), []);
    assert.deepEqual(Object.keys(phone.records().listEntry), saved);
  });
}

test('a parent who has signed out other devices still reads on from a cursor', async () => {
  const { student, parent } = await startFamily(server);
  await parent.post('/auth/logout-others');
  const feed = `/students/${student.id}/changes`;
  const { cursor } = (await parent.get(feed)).body;
  assert.equal(
    (await parent.get(`${feed}?cursor=${cursor}`)).body.reset,
    false
  );
});
