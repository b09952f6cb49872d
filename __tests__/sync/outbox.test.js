import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { deleteEntry, editEntry } from '../../lib/sync/operations/entries.js';
import { fileCollege } from '../../lib/sync/operations/list.js';
import { endVisit } from '../../lib/sync/operations/visits.js';
import { cannedReply, createPhone } from '../support/device.js';
import { PASSWORD, startServer } from '../support/server.js';
import { COLLEGE_ID } from '../support/visits.js';
import { writeNote, writePhoto, writeVisit } from '../support/writes.js';

const server = await startServer();
after(server.stop);

const working = (request, send) => send();
const isWrite = ({ method }) => method !== 'get';
const isUpload = ({ url }) => url === '/media';
const failing = (fails, reply) => (request, send) => {
  if (!fails(request)) return send();
  if (reply) return reply;
  throw new Error('No answer');
};

/** A student whose live visit is on both phone and server. */
async function onCampus(context) {
  const student = await server.signUp();
  const phone = await createPhone(server.url, student);
  context.after(phone.kill);
  const visitId = await writeVisit(phone);
  await phone.settle();
  const onServer = async () => (await student.get(`/visits/${visitId}`)).body;
  const texts = async () => (await onServer()).entries.map(({ text }) => text);
  const note = (text) => writeNote(phone, visitId, text);
  return { student, phone, visitId, onServer, texts, note };
}

const counts = (phone) =>
  Object.values(phone.outbox()).map(({ length }) => length);

test('notes wait while the server never answers, then arrive in order', async (t) => {
  const { phone, note, texts } = await onCampus(t);
  let timeOut;
  const silence = new Promise((resolve, reject) => (timeOut = reject));
  silence.catch(() => {});
  phone.network = () => silence;
  await note('A');
  await note('B');
  assert.equal(phone.outbox().pending.length, 2);

  phone.network = working;
  timeOut(new Error('timeout'));
  await phone.settle();
  assert.deepEqual(await texts(), ['A', 'B']);
  assert.deepEqual(phone.app.replica.items(), []);
});

test('notes written offline upload unprompted at the next launch', async (t) => {
  const { phone, note, texts } = await onCampus(t);
  phone.isOnline = false;
  await note('A');
  await note('B');
  phone.kill();
  phone.isOnline = true;
  await phone.restart();
  await phone.launched;
  assert.deepEqual(await texts(), ['A', 'B']);
});

test('after a 401 the outbox waits for the same account', async (t) => {
  const { student, phone, visitId, note } = await onCampus(t);
  await student.post('/auth/logout');
  await note('Kept');
  await phone.settle();
  assert.ok(phone.isSignedOut);
  assert.deepEqual(counts(phone), [1, 0, 0]);

  const credentials = { email: student.email, password: PASSWORD };
  phone.token = (
    await server.anonymous.post('/auth/login', credentials)
  ).body.token;
  await phone.restart();
  await phone.launched;
  assert.equal(
    (await phone.app.api.get(`/visits/${visitId}`)).entries.length,
    1
  );
});

test('a note whose reply is lost is stored and shown once', async (t) => {
  const { phone, note, texts } = await onCampus(t);
  phone.network = async (request, send) => {
    const reply = await send();
    if (isWrite(request)) throw new Error('Reply lost');
    return reply;
  };
  await note('Same');
  await note('Same');
  await phone.settle();
  assert.equal(Object.keys(phone.records().entry).length, 2);

  phone.network = working;
  await phone.settle();
  assert.deepEqual(await texts(), ['Same', 'Same']);
  assert.equal(Object.keys(phone.records().entry).length, 2);
});

test('closed in mid-upload, the app sends start, photo, note and end in order', async (t) => {
  const { student, phone } = await onCampus(t);
  phone.isOnline = false;
  const id = await writeVisit(phone);
  await writePhoto(phone, id);
  await writeNote(phone, id, 'After the photo');
  await phone.write(endVisit, { id });

  phone.isOnline = true;
  phone.network = (request, send) =>
    isUpload(request) ? send().finally(phone.kill) : send();
  await phone.settle();
  phone.network = working;
  await phone.restart();
  await phone.settle();

  const visit = (await student.get(`/visits/${id}`)).body;
  assert.equal(visit.state, 'completed');
  assert.deepEqual(
    visit.entries.map(({ kind }) => kind),
    ['photo', 'note']
  );
});

const refusal = (status) =>
  cannedReply(status, { error: 'test', message: 'The reason.' });

for (const [name, reply, expected] of [
  ['hotel Wi-Fi’s 200', cannedReply(200, '<html>Log in</html>'), [1, 0, 0]],
  ['hotel Wi-Fi’s 403', cannedReply(403, '<html>Pay first</html>'), [1, 0, 0]],
  ...[408, 429, 500, 503].map((status) => [status, refusal(status), [1, 0, 0]]),
  [402, refusal(402), [0, 1, 0]],
  ...[400, 403, 404, 413, 422].map((status) => [
    status,
    refusal(status),
    [0, 0, 1],
  ]),
]) {
  test(`after ${name} a note is [pending, held, failed] = [${expected}], and can still go up`, async (t) => {
    const { phone, note, texts } = await onCampus(t);
    phone.network = failing(isWrite, reply);
    const id = await note('Still readable');
    await phone.settle();
    assert.deepEqual(counts(phone), expected);
    assert.equal(phone.records().entry[id].text, 'Still readable');

    phone.network = working;
    await phone.app.outbox.retry(phone.outbox().failed);
    await phone.app.outbox.releaseHeld();
    await phone.settle();
    assert.deepEqual(await texts(), ['Still readable']);
  });
}

test('a held visit holds its notes, and lets other items pass', async (t) => {
  const { phone } = await onCampus(t);
  phone.network = failing(({ url }) => url === '/visits', refusal(402));
  await writeNote(phone, await writeVisit(phone), 'Held with its visit');
  await phone.write(fileCollege, { collegeId: COLLEGE_ID, status: 'love' });
  await phone.settle();
  assert.deepEqual(counts(phone), [0, 2, 0]);
  assert.equal(phone.records().listEntry[COLLEGE_ID].syncState, undefined);
});

test('a photo that fails three times lets notes pass, but not its own caption', async (t) => {
  const { phone, visitId, note, texts } = await onCampus(t);
  phone.isOnline = false;
  const id = await writePhoto(phone, visitId);
  await phone.write(editEntry, { id, visitId, text: 'The quad' });
  await note('Passes');
  await phone.settle();

  phone.isOnline = true;
  const tried = [];
  phone.network = failing((request) => {
    if (isWrite(request)) tried.push(isUpload(request) ? 'photo' : 'note');
    return isUpload(request);
  });
  for (let round = 0; round < 3; round += 1) await phone.settle();
  assert.deepEqual(tried.slice(0, 4), ['photo', 'photo', 'photo', 'note']);
  assert.deepEqual(await texts(), ['Passes']);

  phone.network = working;
  await phone.settle();
  assert.deepEqual(await texts(), ['The quad', 'Passes']);
});

test('a photo goes up again if the server has lost its key', async (t) => {
  const { student, phone, visitId, onServer } = await onCampus(t);
  phone.network = failing(({ url }) => url.endsWith('/entries'));
  await writePhoto(phone, visitId);
  await phone.settle();
  await server.app.db
    .deleteFrom('media')
    .where('uploaderId', '=', student.id)
    .execute();

  phone.network = working;
  await phone.settle();
  const [{ mediaKey }] = (await onServer()).entries;
  assert.equal((await student.get(`/media/${mediaKey}`)).status, 200);
});

test('a photo deleted before it uploads never leaves the phone', async (t) => {
  const { phone, visitId } = await onCampus(t);
  phone.isOnline = false;
  await phone.write(deleteEntry, {
    id: await writePhoto(phone, visitId),
    visitId,
  });
  phone.isOnline = true;
  phone.network = failing(isUpload);
  await phone.settle();
  assert.deepEqual([phone.app.replica.items(), phone.files.size], [[], 0]);
});

test('a note on a visit deleted elsewhere stays readable until discarded', async (t) => {
  const { student, phone, visitId, note } = await onCampus(t);
  await student.delete(`/visits/${visitId}`);
  await note('Worth keeping');
  await phone.settle();
  const [item] = phone.outbox().failed;
  assert.deepEqual(
    [item.text, item.reason],
    ['Worth keeping', 'This visit doesn’t exist, or was deleted.']
  );
  await phone.app.outbox.discard(item);
  assert.deepEqual(phone.records().entry, {});
});

test('a full phone refuses the write, and shows nothing as saved', async (t) => {
  const { phone, note } = await onCampus(t);
  phone.isFull = true;
  await assert.rejects(note('No room'), /disk is full/);
  assert.deepEqual([phone.records().entry, counts(phone)], [{}, [0, 0, 0]]);
});

test('an edit made after the clock is put back still wins', async (t) => {
  const { phone, visitId, note, texts } = await onCampus(t);
  const id = await note('First');
  await phone.write(editEntry, { id, visitId, text: 'Second' });
  await phone.settle();
  phone.clockError = -86_400_000;
  await phone.write(editEntry, { id, visitId, text: 'Third' });
  await phone.settle();
  assert.deepEqual(await texts(), ['Third']);
  assert.ok(Math.abs(phone.app.clock.now() - Date.now()) < 60_000);
});
