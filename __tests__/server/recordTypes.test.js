// Walks the table of record types: no read gives a parent a row that is not for them.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { idOf, RECORD_TYPES } from '../../core/records.js';
import { SHARE_SWITCH, TYPES } from '../../core/recordTypes.js';
import { recoveredChange } from '../../core/schemas/recovered.js';
import { now } from '../../server/clock.js';
import { attachMedia } from '../../server/media/attachments.js';
import { writeAccount } from '../../server/records/writeAccount.js';
import { connect, linkFamily, startFamily } from '../support/family.js';
import { sampleRows } from '../support/sampleRows.js';
import { startServer } from '../support/server.js';
import { addNote, addPhoto, addVisit, succeeded } from '../support/visits.js';

const server = await startServer();
after(server.stop);

const write = (student, work) => writeAccount(server.app, student.id, work);

const setSharing = (student, isOn) =>
  write(student, (account) =>
    account.set(
      SHARE_SWITCH.type,
      SHARE_SWITCH.id,
      { [SHARE_SWITCH.field]: isOn },
      { at: now() }
    )
  );

async function store(student, { type, record }) {
  const { key, photo, author } = TYPES[type];
  const id = idOf(type, record);
  if (photo) record[photo] = (await succeeded(student.upload())).mediaKey;
  const stored = await write(student, async (account) => {
    const at = now();
    if (key) return account.set(type, id, record, { at });
    if (photo) await attachMedia(account, student, record[photo], type, id);
    const authorId = record[author] ?? student.id;
    return account.create(type, record, { authorId, at });
  });
  return { id, record: stored };
}

async function buildScene() {
  const { student, parent: first } = await startFamily(server);
  const second = await server.signUp({ role: 'parent' });
  await linkFamily(second, student);
  const visit = await addVisit(student);
  const parents = { first, second };
  const sockets = {};
  for (const [name, parent] of Object.entries(parents)) {
    sockets[name] = await connect(server, `/live/${visit.id}`, parent);
    await sockets[name].next();
  }
  const rows = [];
  for (const sample of sampleRows({ student, parent: first, visit })) {
    rows.push({ ...sample, ...(await store(student, sample)) });
  }
  return { student, parents, sockets, visit, rows };
}

/** Every GET route, with every id of the scene in its parameter. */
function everyPath({ student, visit, rows }) {
  const ids = rows.flatMap(({ type, id, record }) => [
    id,
    record[TYPES[type].photo] ?? id,
  ]);
  const isAboutRecords = ({ method, url, websocket, config }) =>
    [method].flat().includes('GET') &&
    !websocket &&
    !config?.public &&
    !/^\/(catalogue|colleges|openapi)/.test(url);
  const paths = server.routes
    .filter(isAboutRecords)
    .flatMap(({ url }) =>
      [student.id, visit.id, ...ids].map((id) => url.replace(/:\w+/g, id))
    );
  return [...new Set(paths)];
}

/** All that a parent is sent. An export's files are stored uncompressed. */
async function readEverything(scene, name) {
  const seen = [];
  for (const path of everyPath(scene)) {
    const { status, body } = await scene.parents[name].get(path);
    if (status !== 200) continue;
    seen.push(path, Buffer.isBuffer(body) ? body : JSON.stringify(body));
  }
  const last = await addNote(scene.student, scene.visit);
  for (let frame; frame?.id !== last.id; seen.push(JSON.stringify(frame))) {
    frame = await scene.sockets[name].next();
  }
  return seen.join('\n');
}

const feedOf = (parent, student, cursor = '') =>
  succeeded(parent.get(`/students/${student.id}/changes?cursor=${cursor}`));

async function checkReaders(scene, isSharing) {
  for (const [name, parent] of Object.entries(scene.parents)) {
    const seen = await readEverything(scene, name);
    const { changes } = await feedOf(parent, scene.student);
    for (const { type, id, record, tell, readers } of scene.rows) {
      const mayRead =
        readers.includes(name) && (isSharing || !TYPES[type].whileShared);
      const said = `${name} parent, ${type} ${tell}`;
      const change = changes.find((it) => it.type === type && it.id === id);
      assert.equal(Boolean(change?.record), mayRead, said);
      assert.equal(seen.includes(tell), mayRead, said);
      const photoKey = record[TYPES[type].photo];
      if (photoKey) assert.equal(seen.includes(photoKey), mayRead, said);
      if (!readers.includes(name) && !TYPES[type].key) {
        assert.ok(!seen.includes(id), `${said}: not even its id`);
      }
    }
  }
}

test('a parent reads what the table allows, by every route, feed, socket and export', async (t) => {
  const scene = await buildScene();
  t.after(() => Object.values(scene.sockets).map((it) => it.socket.close()));
  assert.deepEqual(
    new Set(scene.rows.map(({ type }) => type)),
    new Set(RECORD_TYPES),
    'each type has a sample in sampleRows.js'
  );
  for (const { type, id, record } of scene.rows) {
    const change = { type, id, record, updatedAt: record.updatedAt };
    assert.deepEqual(recoveredChange.parse(change), change);
  }

  await checkReaders(scene, false);
  await setSharing(scene.student, true);
  await checkReaders(scene, true);
  const { cursor } = await feedOf(scene.parents.first, scene.student);
  await setSharing(scene.student, false);
  const { changes } = await feedOf(scene.parents.first, scene.student, cursor);
  assert.deepEqual(
    changes.map(({ type, record }) => [type, record]).sort(),
    scene.rows
      .filter(({ type }) => TYPES[type].whileShared)
      .map(({ type }) => [type, null])
      .sort(),
    'the switch takes back each row that it showed'
  );
  await checkReaders(scene, false);
});

test('an entry made private leaves a parent’s open screen, and can come back', async (t) => {
  const { student, parent } = await startFamily(server);
  const visit = await addVisit(student);
  const photo = await addPhoto(student, visit);
  const { cursor } = await feedOf(parent, student);
  const { socket, next } = await connect(server, `/live/${visit.id}`, parent);
  t.after(() => socket.close());
  await next();
  const path = `/visits/${visit.id}/entries/${photo.id}`;

  await succeeded(student.patch(path, { private: true }));
  const frame = await next();
  assert.deepEqual([frame.type, frame.id], ['deleted', photo.id]);
  const { changes } = await feedOf(parent, student, cursor);
  assert.deepEqual([changes[0].id, changes[0].record], [photo.id, null]);
  assert.equal((await parent.get(`/media/${photo.mediaKey}`)).status, 403);

  await succeeded(student.patch(path, { private: false }));
  assert.equal((await next()).entry.id, photo.id);
});

test('a parent cannot write an entry that they could not read', async () => {
  const { student, parent } = await startFamily(server);
  const { id } = await addVisit(student);
  const note = { id: randomUUID(), kind: 'note', text: 'Hi', private: true };
  assert.equal((await parent.post(`/visits/${id}/entries`, note)).status, 403);
});
