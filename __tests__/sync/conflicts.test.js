// One student on two phones, A and B. A is offline until `reconnect`.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { visitPartId } from '../../core/records.js';
import { versionsOf } from '../../core/textVersions.js';
import { addContact, editContact } from '../../lib/sync/operations/contacts.js';
import { deleteEntry, editEntry } from '../../lib/sync/operations/entries.js';
import {
  answerQuestions,
  setWeights,
} from '../../lib/sync/operations/ranking.js';
import {
  deleteVisit,
  editVisit,
  endVisit,
} from '../../lib/sync/operations/visits.js';
import { createPhone } from '../support/device.js';
import { startServer } from '../support/server.js';
import { COLLEGE_ID, minutesAgo, succeeded } from '../support/visits.js';
import { writeNote, writePhoto, writeVisit } from '../support/writes.js';

const server = await startServer();
after(server.stop);

async function twoPhones(context, prepare) {
  const student = await server.signUp();
  const a = await createPhone(server.url, student);
  const visitId = await writeVisit(a, { startedAt: minutesAgo(600) });
  const prepared = await prepare?.(a, visitId);
  await a.settle();
  const b = await createPhone(server.url, student);
  for (const phone of [a, b]) context.after(phone.kill);
  a.isOnline = false;

  async function reconnect() {
    await b.settle();
    a.isOnline = true;
    await a.settle();
    await b.settle();
    assert.deepEqual(a.records(), b.records());
  }
  return { student, a, b, visitId, id: prepared, reconnect };
}

const withNote = (phone, visitId) => writeNote(phone, visitId, 'Nice');
const isSynced = (phone) => phone.app.replica.items().length === 0;

const editText = (phone, { id, visitId }, text, base) =>
  phone.write(editEntry, { id, visitId, text, base: { text: base } });

const answer = (phone, { visitId }, worry, base) =>
  phone.write(answerQuestions, {
    visitId,
    answers: { worry },
    base: { worry: base },
  });

// [type, field, how it is made, how it is edited, its longest]
const TEXTS = {
  note: ['entry', 'text', withNote, editText, 2000],
  caption: ['entry', 'text', writePhoto, editText, 200],
  answer: [
    'reflection',
    'answer',
    (phone, visitId) => visitPartId(visitId, 'worry'),
    answer,
    2000,
  ],
  'plan’s note': [
    'visit',
    'notes',
    (phone, visitId) => visitId,
    (phone, { id }, notes, base) =>
      phone.write(editVisit, { id, notes, base: { notes: base } }),
    2000,
  ],
  contact: [
    'contact',
    'title',
    async (phone) => {
      const id = randomUUID();
      await phone.write(addContact, {
        id,
        collegeId: COLLEGE_ID,
        name: 'Desk',
      });
      return id;
    },
    (phone, { id }, title, base) =>
      phone.write(editContact, { id, title, base: { title: base } }),
    150,
  ],
};

for (const [name, [type, field, make, edit, longest]] of Object.entries(
  TEXTS
)) {
  test(`a ${name} edited on both keeps both versions whole, until one is chosen`, async (t) => {
    const scene = await twoPhones(t, make);
    const { a, b, id, reconnect } = scene;
    const shown = () => a.records()[type][id];
    const base = shown()?.[field] ?? '';
    const [fromA, fromB] = ['a', 'b'].map((letter) => letter.repeat(longest));
    await edit(a, scene, 'On the way', base);
    await edit(a, scene, fromA, 'On the way');
    await pause(10);
    await edit(b, scene, fromB, base);
    await reconnect();
    assert.deepEqual(versionsOf(shown(), field), [fromB, fromA]);

    await edit(a, scene, fromA, fromB);
    assert.deepEqual(versionsOf(shown(), field), [fromA], 'at once');
    await reconnect();
    assert.deepEqual(versionsOf(shown(), field), [fromA]);
    assert.ok(isSynced(a) && isSynced(b) && !shown().otherVersions);
  });
}

test('an old draft is kept beside the newer answer, and clearing one clears nothing newer', async (t) => {
  const scene = await twoPhones(t);
  const { a, b, reconnect } = scene;
  const versions = () =>
    versionsOf(Object.values(a.records().reflection)[0], 'answer').sort();
  await answer(b, scene, 'Quiet and leafy');
  await reconnect();
  await answer(a, scene, null, 'An older answer');
  await answer(a, scene, 'Quiet and', '');
  await reconnect();
  assert.deepEqual(versions(), ['Quiet and', 'Quiet and leafy']);

  for (const version of versions()) await answer(a, scene, null, version);
  await reconnect();
  assert.deepEqual(a.records().reflection, {});
});

test('an edit sent twice does not bring back what has since replaced it', async (t) => {
  const scene = await twoPhones(t, withNote);
  const { student, a, b, id, reconnect } = scene;
  await editText(a, scene, 'Second');
  const { path, body } = a.outbox().pending[0].request;
  await succeeded(student.patch(path, body));
  await b.settle();
  await editText(b, scene, 'Nice');
  await reconnect();
  assert.deepEqual(versionsOf(a.records().entry[id], 'text'), ['Nice']);
});

test('an edit with no base wins or loses by its time', async (t) => {
  const { student, visitId, id } = await twoPhones(t, withNote);
  const edit = (text, updatedAt) =>
    student.patch(`/visits/${visitId}/entries/${id}`, { text, updatedAt });
  await edit('Later', minutesAgo(1));
  const { body } = await edit('Earlier', minutesAgo(2));
  assert.deepEqual(versionsOf(body, 'text'), ['Later']);
});

test('a deletion that has not seen some words is refused, and works once it has', async (t) => {
  const scene = await twoPhones(t, withNote);
  const { a, b, id, visitId, reconnect } = scene;
  await a.write(deleteEntry, { id, visitId });
  await a.write(deleteVisit, { id: visitId });
  await editText(b, scene, 'Nice, and much more');
  await reconnect();
  assert.equal(a.records().entry[id].text, 'Nice, and much more');
  assert.deepEqual(
    a.outbox().failed.map(({ reason }) => /another device/.test(reason)),
    [true, true]
  );

  await a.write(deleteVisit, { id: visitId });
  await reconnect();
  assert.deepEqual([a.records().entry, isSynced(a)], [{}, true]);
});

test('words added to a note that was deleted elsewhere stay readable', async (t) => {
  const scene = await twoPhones(t, withNote);
  const { a, b, id, visitId, reconnect } = scene;
  await editText(a, scene, 'Nice, and much more');
  await b.write(deleteEntry, { id, visitId });
  await reconnect();
  assert.equal(a.outbox().failed[0].text, 'Nice, and much more');
});

test('a photo taken, captioned and deleted offline leaves nothing to sync', async (t) => {
  const { a, visitId, reconnect } = await twoPhones(t);
  const id = await writePhoto(a, visitId);
  await a.write(editEntry, { id, visitId, text: 'The quad' });
  await a.write(deleteEntry, { id, visitId });
  await reconnect();
  assert.ok(isSynced(a));
});

test('an entry that arrives after its own deletion stays deleted', async (t) => {
  const { student, a, visitId, reconnect } = await twoPhones(t);
  const id = await writePhoto(a, visitId);
  await a.write(deleteEntry, { id, visitId });
  await reconnect();
  const late = { id, kind: 'note', text: 'Held up on the way' };
  const { status } = await student.post(`/visits/${visitId}/entries`, late);
  assert.equal(status, 409);
});

test('a visit whose start is slightly ahead can still be ended', async (t) => {
  const { student, visitId } = await twoPhones(t);
  const path = `/visits/${visitId}`;
  const [startedAt, at] = [-30, 0].map(minutesAgo);
  await succeeded(student.patch(path, { startedAt }));
  const ending = { state: 'completed', endedAt: at, updatedAt: at };
  assert.equal(
    (await succeeded(student.patch(path, ending))).endedAt,
    startedAt
  );
});

test('a weight set on one phone survives its switch being flipped on the other', async (t) => {
  const { a, b, reconnect } = await twoPhones(t);
  const set = (phone, enabled, weight) =>
    phone.write(setWeights, {
      weights: [{ category: 'housing', enabled, weight }],
    });
  await set(a, true, 10);
  await pause(10);
  await set(b, false, 5);
  await set(b, true, 5);
  await reconnect();
  const { enabled, weight } = a.records().weight.housing;
  assert.deepEqual([enabled, weight], [true, 10]);
});

for (const order of ['ab', 'ba']) {
  test(`the phone that ended a visit first says when it ended (${order})`, async (t) => {
    const scene = await twoPhones(t);
    const { a, visitId: id, reconnect } = scene;
    const [first, second] = [...order].map((name) => scene[name]);
    const [real, guessed, corrected] = [5, 400, 30].map(minutesAgo);
    await first.write(endVisit, { id, endedAt: real });
    await pause(10);
    await second.write(endVisit, { id, endedAt: guessed });
    await reconnect();
    assert.equal(a.records().visit[id].endedAt, real);

    await second.write(editVisit, { id, endedAt: corrected });
    await reconnect();
    assert.equal(a.records().visit[id].endedAt, corrected);
  });
}
