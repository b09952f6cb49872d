// Whatever a phone has hidden is never sent to a parent, not even for a moment.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { mergeCopy } from '../../core/merge.js';
import { versionsOf } from '../../core/textVersions.js';
import {
  deleteEntry,
  editEntry,
  setNoteSettings,
} from '../../lib/sync/operations/entries.js';
import { addQuestion } from '../../lib/sync/operations/questions.js';
import { createPhone } from '../support/device.js';
import { setLink, startFamily } from '../support/family.js';
import { startServer } from '../support/server.js';
import { createServerFaults } from '../support/simulation/serverFaults.js';
import { succeeded } from '../support/visits.js';
import { writeNote, writePhoto, writeVisit } from '../support/writes.js';

const server = await startServer();
after(server.stop);

/** Two phones, and a parent who looks after every request that either makes. */
async function begin(t) {
  const { student, parent } = await startFamily(server);
  const phones = [
    await createPhone(server.url, student),
    await createPhone(server.url, student),
  ];
  const [a, b] = phones;
  const visitId = await writeVisit(a);
  const looks = [];
  const look = async () => {
    const path = `/students/${student.id}/changes`;
    looks.push(JSON.stringify((await parent.get(path)).body));
  };
  for (const phone of phones) {
    t.after(phone.kill);
    phone.network = (request, send) => send().finally(look);
  }
  async function settle(...order) {
    for (const phone of [...order, ...phones]) {
      phone.isOnline = true;
      await phone.settle();
    }
  }
  await settle();
  const edit = (phone, id, fields) =>
    phone.write(editEntry, { id, visitId, ...fields });
  return { student, parent, a, b, visitId, looks, settle, edit };
}

test('what is hidden before it has gone up is never shown first', async (t) => {
  const { a, visitId, looks, settle, edit } = await begin(t);
  const shared = await writeNote(a, visitId, 'Nice quad');
  await settle();
  a.isOnline = false;
  await edit(a, shared, { text: 'Nice quad, secret' });
  const note = await writeNote(a, visitId, 'A secret');
  const regretted = await writeNote(a, visitId, 'A deleted secret');
  for (const id of [shared, note, regretted]) {
    await edit(a, id, { private: true });
  }
  await a.write(deleteEntry, { id: regretted, visitId });
  await a.restart();
  await settle();

  const { network } = a;
  const photo = writePhoto(a, visitId);
  a.network = async (request, send) => {
    // The lock is tapped while the picture is on its way.
    if (request.url === '/media') await edit(a, await photo, { private: true });
    return network(request, send);
  };
  const photoId = await photo;
  await settle();

  assert.match(looks.join(), /Nice quad/);
  assert.doesNotMatch(looks.join(), RegExp(`secret|${note}|${photoId}`));
  assert.ok(a.records().entry[photoId].mediaKey);
  assert.deepEqual(a.app.replica.items(), []);
});

test('hiding does not wait behind a queue of photos', async (t) => {
  const { a, visitId, settle, edit } = await begin(t);
  const id = await writeNote(a, visitId, 'Too honest');
  await settle();
  a.isOnline = false;
  await writePhoto(a, visitId);
  await edit(a, id, { private: true });
  const sent = [];
  a.network = (request, send) => sent.push(request.method) && send();
  await settle();
  assert.deepEqual(
    sent.filter((method) => method !== 'get'),
    ['patch', 'post', 'post']
  );
});

for (const first of ['typed', 'shared']) {
  test(`words typed in private stay so when another phone shares the note: ${first} arrives first`, async (t) => {
    const { a, b, visitId, looks, settle, edit } = await begin(t);
    const id = await writeNote(a, visitId, 'Fine', { private: true });
    await settle();
    a.isOnline = b.isOnline = false;
    await edit(a, id, { text: 'Fine, but secret' });
    await edit(b, id, { text: 'Fine!' });
    await edit(b, id, { private: false });
    await settle(...(first === 'typed' ? [a, b] : [b, a]));

    assert.doesNotMatch(looks.join(), /secret/);
    const note = b.records().entry[id];
    assert.equal(note.private, true);
    assert.deepEqual(versionsOf(note, 'text').sort(), [
      'Fine!',
      'Fine, but secret',
    ]);
    assert.equal(b.outbox().failed.length, Number(first === 'typed'));

    await edit(b, id, { private: false });
    await settle(b);
    assert.match(looks.at(-1), /secret/, 'once seen, it can be shared');
  });
}

test('what was hidden after a backup is hidden again before a parent is let back in', async (t) => {
  const { student, parent, a, b, visitId, settle, edit } = await begin(t);
  const faults = createServerFaults(server, student, [a, b]);
  const id = await writeNote(a, visitId, 'Shared at first');
  await settle();
  await faults.takeCopy();
  b.isOnline = false;
  await edit(a, id, { private: true });
  const later = await writeNote(a, visitId, 'Written later', { private: true });
  await a.settle();
  await faults.rollBack();
  // The phone that still has it as shared goes last.
  await settle(a, a, b);

  const [link] = (await succeeded(student.get('/links'))).items;
  assert.equal(link.state, 'pending');
  await succeeded(setLink(student, link, 'active'));
  const entriesFor = async (reader) =>
    (await succeeded(reader.get(`/visits/${visitId}`))).entries.map(
      (it) => it.id
    );
  assert.deepEqual(await entriesFor(student), [id, later]);
  assert.deepEqual(await entriesFor(parent), []);
});

test('after a restore, an entry is private if either copy is, whichever is later', () => {
  const [early, late] = ['2027-01-01T00:00:00Z', '2027-01-02T00:00:00Z'];
  for (const [storedAt, at] of [
    [early, late],
    [late, early],
  ]) {
    for (const isStoredPrivate of [true, false]) {
      const { record } = mergeCopy(
        'entry',
        {
          record: { text: 'A', private: isStoredPrivate },
          times: { private: storedAt },
        },
        { text: 'B', private: !isStoredPrivate },
        at
      );
      assert.equal(record.private, true);
    }
  }
});

test('the default and the questions follow the account, and a shared answer quotes no question', async (t) => {
  const { a, b, visitId, looks, settle } = await begin(t);
  await a.write(setNoteSettings, { startsPrivate: true });
  const answerTo = randomUUID();
  await a.write(addQuestion, {
    id: answerTo,
    text: 'A secret question?',
    origin: 'A secret line',
  });
  await writeNote(a, visitId, 'They said yes', { answerTo });
  await settle();
  assert.equal(b.records().noteSettings.me.startsPrivate, true);
  const { text, origin } = b.records().question[answerTo];
  assert.deepEqual([text, origin], ['A secret question?', 'A secret line']);
  assert.match(looks.at(-1), /They said yes/);
  assert.doesNotMatch(looks.join(), /secret|startsPrivate/);
});
