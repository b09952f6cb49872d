import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { cp, readdir, rm, truncate } from 'node:fs/promises';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import { addContact } from '../../lib/sync/operations/contacts.js';
import { deleteEntry, editEntry } from '../../lib/sync/operations/entries.js';
import { fileCollege } from '../../lib/sync/operations/list.js';
import {
  answerQuestions,
  rateVisit,
  setWeights,
} from '../../lib/sync/operations/ranking.js';
import { deleteVisit, endVisit } from '../../lib/sync/operations/visits.js';
import { adoptCopy } from '../../lib/sync/storedCopy.js';
import { createPhone } from '../support/device.js';
import { linkFamily, propose, recommend, setLink } from '../support/family.js';
import { createInstallation } from '../support/installation.js';
import { clientFor, photoBytes } from '../support/server.js';
import { runCli, signUpAt, spawnServer } from '../support/serverProcess.js';
import { addNote, COLLEGE_ID } from '../support/visits.js';
import { writeNote, writePhoto, writeVisit } from '../support/writes.js';

// The original is always SQLite, so with PostgreSQL at hand this also moves an installation.
const original = await createInstallation({ embedded: true });
const target = await createInstallation();
const backup = join(original.settings.DATA_DIR, 'backup');
const story = {};

/** Without what a restore rightly changes: media keys and times of edits. */
const essence = (records) =>
  JSON.parse(
    JSON.stringify(records, (key, value) => {
      if (key === 'updatedAt') return undefined;
      return /mediaKey/i.test(key) ? Boolean(value) : value;
    })
  );

async function writeAfterBackup({
  phone,
  parent,
  student,
  visitId,
  doomed,
  noteId,
  photoId,
}) {
  const bytes = await photoBytes();
  await addNote(parent, { id: visitId }, { text: 'From a parent' });
  await propose(parent, student, { notes: 'In March?' });
  await recommend(parent, student, { note: 'Have a look' });
  await phone.write(editEntry, { id: noteId, visitId, text: 'Edited later' });
  await phone.write(deleteEntry, { id: photoId, visitId });
  await phone.write(deleteVisit, { id: doomed });
  await writePhoto(phone, visitId);
  await phone.write(endVisit, { id: visitId });
  await phone.write(rateVisit, { visitId, ratings: { dining: 4 } });
  await phone.write(answerQuestions, {
    visitId,
    answers: { worry: 'The cold' },
  });
  await phone.write(setWeights, {
    weights: [{ category: 'dining', enabled: true, weight: 9 }],
  });
  await phone.write(fileCollege, { collegeId: COLLEGE_ID, status: null });
  await phone.write(fileCollege, { collegeId: 'sample-02', status: 'like' });
  await phone.write(addContact, {
    id: randomUUID(),
    collegeId: COLLEGE_ID,
    name: 'A Counselor',
    hasCard: true,
    photo: { full: bytes, thumbnail: bytes },
  });
  await writeNote(phone, await writeVisit(phone), 'In a later visit');
}

before(async () => {
  const server = await spawnServer(original.settings);
  const student = await signUpAt(server.url);
  const parent = await signUpAt(server.url, 'parent');
  await linkFamily(parent, student);
  const phone = await createPhone(server.url, student);
  const doomed = await writeVisit(phone, { state: 'completed' });
  const visitId = await writeVisit(phone);
  const noteId = await writeNote(phone, visitId, 'Before the backup');
  const photoId = await writePhoto(phone, visitId);
  await phone.write(fileCollege, { collegeId: COLLEGE_ID, status: 'love' });
  await phone.settle();
  Object.assign(story, {
    student,
    parent,
    phone,
    doomed,
    visitId,
    noteId,
    photoId,
  });
  story.backedUp = (await student.get(`/visits/${visitId}`)).body;
  story.photo = (
    await student.get(`/media/${story.backedUp.entries[1].mediaKey}`)
  ).body;

  await runCli(original.settings, 'backup', backup);

  story.newcomer = await createPhone(server.url, await signUpAt(server.url));
  const firstVisit = await writeVisit(story.newcomer);
  await writeNote(story.newcomer, firstVisit, 'Signed up since');
  await writePhoto(story.newcomer, firstVisit);
  await story.newcomer.settle();
  story.newcomer.isOnline = false;
  await writeNote(story.newcomer, firstVisit, 'Never sent');
  story.newcomer.kill();

  story.parentPhone = await createPhone(server.url, parent);
  story.parentPhone.isOnline = false;
  story.queuedIds = [
    await writeNote(story.parentPhone, visitId, 'Queued by a parent'),
    await writePhoto(story.parentPhone, visitId),
  ];

  // This phone sees two more notes, and misses a deletion and an edit.
  const revised = await writeNote(phone, visitId, 'First draft');
  const regretted = await writeNote(phone, visitId, 'Deleted again');
  await phone.settle();
  story.stalePhone = await createPhone(server.url, student);
  story.stalePhone.kill();
  await phone.write(deleteEntry, { id: regretted, visitId });
  await phone.write(editEntry, { id: revised, visitId, text: 'Second draft' });
  await writeAfterBackup(story);
  await phone.settle();
  phone.kill();
  await server.stop();
});

after(async () => {
  story.phone.kill();
  story.stalePhone.kill();
  story.parentPhone.kill();
  await story.server?.stop();
  await Promise.all([original.remove(), target.remove()]);
});

const signIn = async ({ credentials }) => {
  const { body } = await clientFor(story.server.url).post(
    '/auth/login',
    credentials
  );
  return { ...clientFor(story.server.url, body.token), token: body.token };
};

test('a damaged backup is named, and restores nothing', async () => {
  const copy = join(original.settings.DATA_DIR, 'damaged');
  const [photo] = await readdir(join(backup, 'media'));
  for (const [damage, message] of [
    [
      () => truncate(join(copy, 'tables', 'records.ndjson'), 50),
      /records table/,
    ],
    [() => truncate(join(copy, 'media', photo), 50), /cut short/],
    [() => rm(join(copy, 'manifest.json')), /not a finished backup/],
  ]) {
    await cp(backup, copy, { recursive: true });
    await damage();
    await assert.rejects(runCli(target.settings, 'restore', copy), message);
  }
});

test('a restore brings back records and photos, and no access', async () => {
  const { student, parent, visitId, backedUp, photo } = story;
  await runCli(target.settings, 'restore', backup);
  story.server = await spawnServer(target.settings);
  assert.equal(
    (await clientFor(story.server.url, student.token).get('/me')).status,
    401
  );

  const returned = await signIn(student);
  assert.deepEqual((await returned.get(`/visits/${visitId}`)).body, backedUp);
  assert.deepEqual(
    (await returned.get(`/media/${backedUp.entries[1].mediaKey}`)).body,
    photo
  );
  assert.equal((await returned.get('/links')).body.items[0].state, 'pending');
  assert.equal(
    (await (await signIn(parent)).get(`/visits/${visitId}`)).status,
    403
  );
});

test('phones send again what the server lacks, deletions included', async () => {
  const { phone, stalePhone, student } = story;
  const expected = essence(phone.records());
  for (const each of [phone, stalePhone]) {
    Object.assign(each, {
      serverUrl: story.server.url,
      token: (await signIn(student)).token,
    });
    await each.restart();
    await each.settle();
    assert.deepEqual(each.app.replica.items(), []);
    assert.deepEqual(essence(each.records()), expected);
  }
  const [{ mediaKey }] = Object.values(stalePhone.records().entry).filter(
    ({ kind }) => kind === 'photo'
  );
  assert.equal(
    (await (await signIn(student)).get(`/media/${mediaKey}`)).status,
    200
  );
});

test('a parent’s queued entries fail, and land on a retry once approved', async () => {
  const { parentPhone: phone, parent, visitId, queuedIds } = story;
  const { token } = await signIn(parent);
  Object.assign(phone, { serverUrl: story.server.url, token, isOnline: true });
  await phone.restart();
  await phone.settle();
  const { failed } = phone.outbox();
  assert.deepEqual(
    failed.map(({ subject }) => subject),
    queuedIds
  );

  const student = await signIn(story.student);
  const [link] = (await student.get('/links')).body.items;
  await setLink(student, link, 'active');
  await phone.app.outbox.retry(failed);
  await phone.settle();
  const { entries } = (await student.get(`/visits/${visitId}`)).body;
  assert.equal(entries.filter(({ id }) => queuedIds.includes(id)).length, 2);
});

test('the restored installation backs up too, and is never overwritten', async () => {
  const { stdout } = await runCli(target.settings, 'backup', `${backup}-again`);
  assert.match(stdout, /2 accounts and 3 photos/);
  await assert.rejects(runCli(target.settings, 'backup', backup), /not empty/);
  await assert.rejects(
    runCli(target.settings, 'restore', backup),
    /already has accounts/
  );
});

test('an account made since the backup is unknown, and its notes move into a new one', async (t) => {
  const { newcomer: lost, server } = story;
  const student = await signUpAt(server.url);
  const accountId = lost.user.id;
  const { body } = await student.post('/auth/standing', { accountId });
  assert.equal(body.standing, 'unknown');

  const phone = await createPhone(server.url, student);
  t.after(phone.kill);
  const names = async () => [...lost.files.keys()];
  const files = { names, uri: async (name) => lost.files.get(name) };
  await adoptCopy({ database: lost.app.database, files }, accountId, {
    ...phone.app,
    user: phone.user,
    files: { copyIn: async (name, bytes) => phone.files.set(name, bytes) },
  });
  await phone.settle();
  assert.deepEqual(phone.app.replica.items(), []);
  const [visitId] = Object.keys(lost.records().visit);
  const { entries } = (await student.get(`/visits/${visitId}`)).body;
  const [first, photo, last] = entries;
  assert.deepEqual([first.text, last.text], ['Signed up since', 'Never sent']);
  assert.equal((await student.get(`/media/${photo.mediaKey}`)).status, 200);
});
