// A server is started from a copy of its DATA_DIR, and nobody tells it so.
import assert from 'node:assert/strict';
import { cp } from 'node:fs/promises';
import { after, before, test } from 'node:test';
import { versionsOf } from '../../core/textVersions.js';
import { deleteEntry, editEntry } from '../../lib/sync/operations/entries.js';
import { createPhone } from '../support/device.js';
import { linkFamily, setLink } from '../support/family.js';
import { createInstallation } from '../support/installation.js';
import { clientFor } from '../support/server.js';
import { signUpAt, spawnServer } from '../support/serverProcess.js';
import { addNote, succeeded } from '../support/visits.js';
import { writeNote, writePhoto, writeVisit } from '../support/writes.js';

const original = await createInstallation({ embedded: true });
const copy = await createInstallation({ embedded: true });
const stories = {};
let server;

const numbered = (word, count) =>
  Array.from({ length: count }, (_, index) => `${word} ${index + 1}`);

async function begin(url) {
  const student = await signUpAt(url);
  const phone = await createPhone(url, student);
  const visitId = await writeVisit(phone);
  const noteId = await writeNote(phone, visitId, 'Before');
  await phone.settle();
  return { student, phone, visitId, noteId };
}

const signIn = (url, { credentials }) =>
  succeeded(clientFor(url).post('/auth/login', credentials));

async function writeFive({ phone, visitId }) {
  for (const text of numbered('Lost', 5)) await writeNote(phone, visitId, text);
  await phone.settle();
}

before(async () => {
  const first = await spawnServer(original.settings);
  for (const name of [
    'same',
    'passed',
    'unpulled',
    'untouched',
    'unlinked',
    'signedOut',
    'deleted',
  ]) {
    stories[name] = await begin(first.url);
  }
  const { same, passed, unpulled, unlinked, signedOut, deleted } = stories;
  passed.parent = await signUpAt(first.url, 'parent');
  const link = await linkFamily(passed.parent, passed.student);
  unlinked.parent = await signUpAt(first.url, 'parent');
  const ended = await linkFamily(unlinked.parent, unlinked.student);
  signedOut.mislaid = await signIn(first.url, signedOut.student);
  deleted.otherId = await writeNote(deleted.phone, deleted.visitId, 'Other');
  await deleted.phone.settle();
  await cp(original.settings.DATA_DIR, copy.settings.DATA_DIR, {
    recursive: true,
  });

  await writeFive(same);
  await setLink(unlinked.student, ended, 'revoked');
  await signedOut.student.post('/auth/logout-others');
  for (const id of [deleted.noteId, deleted.otherId]) {
    await deleted.phone.write(deleteEntry, { id, visitId: deleted.visitId });
  }
  for (const { phone } of [unlinked, signedOut, deleted]) await phone.settle();
  await setLink(passed.student, link, 'revoked');
  const { noteId: id, visitId } = passed;
  await passed.phone.write(editEntry, { id, visitId, text: 'Before, then' });
  await writePhoto(passed.phone, visitId);
  await writeFive(passed);
  unpulled.phone.network = (request, send) =>
    request.url === '/sync' ? Promise.reject(new Error('No signal')) : send();
  await writeFive(unpulled);

  for (const { phone } of Object.values(stories)) phone.kill();
  await first.stop();
  server = await spawnServer(copy.settings);
  for (const story of Object.values(stories)) {
    story.student = {
      ...story.student,
      ...clientFor(server.url, story.student.token),
    };
    story.phone.serverUrl = server.url;
    story.phone.network = (request, send) => send();
  }
});

after(async () => {
  for (const { phone } of Object.values(stories)) phone.kill();
  await server?.stop();
  await Promise.all([original.remove(), copy.remove()]);
});

/** The entries' texts, once phone and server agree on them. */
async function settled({ phone, student, visitId }) {
  await phone.settle();
  await phone.settle();
  const { entries } = await succeeded(student.get(`/visits/${visitId}`));
  assert.deepEqual(phone.app.replica.items(), []);
  assert.deepEqual(
    phone.records().entry,
    Object.fromEntries(entries.map((entry) => [entry.id, entry]))
  );
  return entries.flatMap((entry) => versionsOf(entry, 'text')).sort();
}

test('five notes that the copy lacks, and eight written since, are all on both', async () => {
  const { phone, visitId } = stories.same;
  await phone.restart();
  for (const text of numbered('New', 8)) await writeNote(phone, visitId, text);
  assert.deepEqual(await settled(stories.same), [
    'Before',
    ...numbered('Lost', 5),
    ...numbered('New', 8),
  ]);
});

test('also once the counter has passed the cursor, and a revoked parent stays out', async () => {
  const { student, parent, phone, visitId, noteId } = stories.passed;
  for (const text of numbered('New', 8)) {
    await addNote(student, { id: visitId }, { text });
  }
  const standing = await student.post('/auth/standing', {
    accountId: phone.user.id,
    cursor: phone.app.replica.cursor(),
  });
  assert.equal(
    standing.body.hasAll,
    false,
    'a signed-out phone keeps its copy'
  );
  const edit = { text: 'Before, or', base: { text: 'Before' } };
  await student.patch(`/visits/${visitId}/entries/${noteId}`, edit);
  await phone.restart();
  assert.deepEqual(await settled(stories.passed), [
    'Before, or',
    'Before, then',
    ...numbered('Lost', 5),
    ...numbered('New', 8),
  ]);
  const photo = Object.values(phone.records().entry).find((it) => it.mediaKey);
  await succeeded(student.get(`/media/${photo.mediaKey}`));
  const asParent = clientFor(server.url, parent.token);
  assert.equal((await asParent.get(`/visits/${visitId}`)).status, 403);
});

test('notes that were accepted, but never pulled back, are sent again', async () => {
  await stories.unpulled.phone.restart();
  assert.deepEqual(await settled(stories.unpulled), [
    'Before',
    ...numbered('Lost', 5),
  ]);
});

test('a cursor that the copy does hold stays good, even once its record has changed', async () => {
  const { student, phone, visitId, noteId } = stories.untouched;
  await student.patch(`/visits/${visitId}/entries/${noteId}`, { tag: 'pro' });
  const { reset, changes } = await succeeded(
    student.get(`/sync?cursor=${phone.app.replica.cursor()}`)
  );
  assert.deepEqual([reset, changes.length], [false, 1]);
});

test('a revocation is noticed as lost even when no record was', async () => {
  const { parent, phone, visitId } = stories.unlinked;
  await phone.restart();
  assert.deepEqual(await settled(stories.unlinked), ['Before']);
  const asParent = clientFor(server.url, parent.token);
  assert.equal((await asParent.get(`/visits/${visitId}`)).status, 403);
});

test('a device that was signed out is signed out again, and a later one is not', async () => {
  const { student, phone, mislaid } = stories.signedOut;
  const later = await signIn(server.url, student);
  const statusOf = async ({ token }) =>
    (await clientFor(server.url, token).get('/me')).status;
  assert.equal(await statusOf(mislaid), 200);
  await phone.restart();
  assert.deepEqual(await settled(stories.signedOut), ['Before']);
  assert.deepEqual(
    [await statusOf(mislaid), await statusOf(later)],
    [401, 200]
  );
});

test('a deletion that is handed back takes no words that it had not met', async () => {
  const { student, phone, visitId, noteId } = stories.deleted;
  const edit = { text: 'Before, and since', base: { text: 'Before' } };
  await student.patch(`/visits/${visitId}/entries/${noteId}`, edit);
  await phone.restart();
  await phone.settle();
  const [refused] = phone.outbox().failed;
  assert.match(refused.reason, /written in it on another device/);
  await phone.app.outbox.discard(refused);
  assert.deepEqual(await settled(stories.deleted), ['Before, and since']);
});
