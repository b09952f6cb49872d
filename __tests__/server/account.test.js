import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { strFromU8, unzipSync } from 'fflate';
import { fileName, IMAGE_SIZES } from '../../server/media/images.js';
import {
  connect,
  propose,
  recommend,
  setLink,
  startFamily,
} from '../support/family.js';
import { startServer } from '../support/server.js';
import {
  addNote,
  addPhoto,
  addVisit,
  COLLEGE_ID,
  succeeded,
} from '../support/visits.js';

const server = await startServer();
after(server.stop);

async function busyFamily() {
  const parentName = `Parent ${randomUUID()}`;
  const family = await startFamily(server, { parent: parentName });
  const { student, parent } = family;
  const visit = await addVisit(student);
  const upload = async (user) => (await succeeded(user.upload())).mediaKey;

  await addNote(student, visit, { text: 'Café “Zoë” 🎓' });
  await addNote(parent, visit, { text: 'From the parent' });
  await succeeded(
    student.put(`/visits/${visit.id}/reflections`, {
      answers: { worry: 'Private' },
    })
  );
  const keys = {
    student: (await addPhoto(student, visit)).mediaKey,
    parent: (await addPhoto(parent, visit)).mediaKey,
    card: await upload(student),
    unattached: await upload(student),
  };
  await succeeded(
    student.post('/contacts', {
      id: randomUUID(),
      collegeId: COLLEGE_ID,
      name: 'A Counselor',
      cardMediaKey: keys.card,
    })
  );
  await succeeded(recommend(parent, student));
  await succeeded(propose(parent, student, { collegeId: 'sample-02' }));
  const accepted = await succeeded(propose(parent, student));
  await succeeded(
    student.patch(`/visits/${accepted.id}`, { proposalState: 'accepted' })
  );
  return { ...family, parentName, visit, accepted, keys };
}

async function exportOf(user) {
  const files = unzipSync(await succeeded(user.get('/me/export')));
  const json = (name) => JSON.parse(strFromU8(files[name]));
  const photos = Object.keys(files).filter((name) =>
    name.startsWith('photos/')
  );
  return {
    files,
    photos,
    account: json('account.json'),
    records: json('records.json'),
  };
}

async function hasFiles(key) {
  const read = (size) => server.app.media.get(fileName(key, size));
  return (await Promise.all(IMAGE_SIZES.map(read))).some(Boolean);
}

/** The names of the tables in which `text` still appears. */
async function tablesHolding(text) {
  const { db } = server.app;
  const names = [];
  for (const { name } of await db.introspection.getTables()) {
    const rows = await db.selectFrom(name).selectAll().execute();
    if (JSON.stringify(rows).includes(text)) names.push(name);
  }
  return names;
}

test('a student’s export holds every record and photo, and no secret', async () => {
  const { student, keys } = await busyFamily();
  const { files, photos, account, records } = await exportOf(student);

  const { changes } = (await student.get('/sync')).body;
  assert.equal(Object.values(records).flat().length, changes.length);
  assert.ok(records.entry.some(({ text }) => text === 'Café “Zoë” 🎓'));
  assert.ok(records.visit.every(({ collegeName }) => collegeName));
  assert.equal(photos.length, 3);
  assert.deepEqual(
    Buffer.from(files[records.contact[0].photo]),
    (await student.get(`/media/${keys.card}`)).body
  );
  assert.equal(account.email, student.email);
  assert.doesNotMatch(JSON.stringify(account), /hash/i);
});

test('an export names what its ids stand for, and holds About me', async () => {
  const { student, parent, parentName, visit } = await busyFamily();
  await student.put(`/visits/${visit.id}/ratings`, { ratings: { dining: 4 } });
  await student.patch('/about-me', { homeState: 'OH', sat: 1310 });
  await parent.patch('/about-me', { homeState: 'TX' });

  const { account, records } = await exportOf(student);
  const { collegeName } = records.visit.find(({ id }) => id === visit.id);
  assert.equal(account.links[0].parentName, parentName);
  assert.equal(records.aboutMe[0].summary, 'Ohio · SAT 1310');
  assert.match(records.reflection[0].question, /What worried you/);
  assert.match(records.rating[0].categoryName, /Dining/);
  assert.ok(records.entry.every((it) => it.collegeName === collegeName));

  const parents = await exportOf(parent);
  assert.equal(parents.account.links[0].studentName, 'Test Student');
  assert.equal(parents.records.aboutMe[0].summary, 'Texas');
});

test('an export gives a visit’s times on the campus’s clock too', async () => {
  const student = await server.signUp();
  const [startedAt, endedAt] = ['2026-10-06T04:10:00Z', '2026-10-06T05:00:00Z'];
  const visit = await addVisit(student, {
    collegeId: 'sample-13',
    state: 'completed',
    startedAt,
    endedAt,
  });
  await addNote(student, visit, { createdAt: startedAt });
  const { records } = await exportOf(student);
  const monday = 'Mon, Oct 5, 2026, 9:10 PM';
  const timeZone = 'America/Los_Angeles';
  assert.deepEqual(records.visit[0].campusTime, {
    startedAt: monday,
    endedAt: 'Mon, Oct 5, 2026, 10:00 PM',
    timeZone,
  });
  assert.deepEqual(records.entry[0].campusTime, {
    createdAt: monday,
    timeZone,
  });
});

test('a parent exports only what they wrote, and only while linked', async () => {
  const { student, parent, link, keys } = await busyFamily();
  const { photos, records } = await exportOf(parent);
  assert.deepEqual(photos, [`photos/${keys.parent}.jpg`]);
  assert.equal(Object.values(records).flat().length, 4);

  await succeeded(setLink(student, link, 'revoked'));
  assert.deepEqual(Object.values((await exportOf(parent)).records).flat(), []);
});

test('deleting a student leaves no row or file, and cuts the parent off at once', async () => {
  const { student, parent, visit, keys } = await busyFamily();
  const dashboard = await connect(server, '/live', parent);
  const shared = await connect(server, `/live/${visit.id}`, parent);
  await Promise.all([dashboard.next(), shared.next()]);
  assert.ok((await tablesHolding(student.id)).includes('records'));

  assert.equal((await student.delete('/me')).status, 204);
  assert.deepEqual(await tablesHolding(student.id), []);
  for (const key of Object.values(keys))
    assert.equal(await hasFiles(key), false);
  assert.equal((await student.get('/me')).status, 401);

  assert.equal((await dashboard.next()).type, 'changed');
  while (!(await shared.next()).closed);
  dashboard.socket.close();
  assert.deepEqual((await parent.get('/links')).body.items, []);
});

test('deleting a parent removes what they wrote, even after a revocation, and nothing of the student’s', async () => {
  const { student, parent, parentName, link, visit, accepted, keys } =
    await busyFamily();
  await succeeded(setLink(student, link, 'revoked'));
  const { cursor } = (await student.get('/sync')).body;

  assert.equal((await parent.delete('/me')).status, 204);
  assert.deepEqual(await tablesHolding(parent.id), []);
  assert.deepEqual(await tablesHolding(parentName), []);
  assert.deepEqual(
    [await hasFiles(keys.parent), await hasFiles(keys.student)],
    [false, true]
  );

  assert.equal(
    (await student.get(`/visits/${visit.id}`)).body.entries.length,
    2
  );
  const { changes } = (await student.get(`/sync?cursor=${cursor}`)).body;
  const kept = changes.filter(({ record }) => record);
  assert.deepEqual(
    [changes.length, kept.map(({ id }) => id)],
    [5, [accepted.id]]
  );
});
