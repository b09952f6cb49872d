import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import {
  ACCESS_TABLE,
  ACTORS,
  DESTRUCTIVE_TABLE,
  PUBLIC_ROUTES,
} from '../support/accessTable.js';
import {
  linkFamily,
  recommend,
  requestLink,
  setLink,
} from '../support/family.js';
import { startServer } from '../support/server.js';
import {
  addCategory,
  addNote,
  addPhoto,
  addVisit,
  COLLEGE_ID,
  succeeded,
} from '../support/visits.js';

const server = await startServer();
after(server.stop);

// Words in the student's records, and who may ever be sent them.
const READERS = {
  'shared-words': ['student', 'linked'],
  'private-words': ['student'],
};

async function buildScene() {
  const [student, otherStudent, newcomer, linked, pending, revoked, unlinked] =
    await Promise.all([
      server.signUp({ displayName: 'shared-words' }),
      server.signUp(),
      server.signUp(),
      ...Array.from({ length: 4 }, () => server.signUp({ role: 'parent' })),
    ]);
  const links = {
    linked: await linkFamily(linked, student),
    pending: await requestLink(pending, student),
  };
  const ended = await linkFamily(revoked, student);
  await succeeded(setLink(student, ended, 'revoked'));
  // Following someone else must open no door to this student.
  await linkFamily(unlinked, otherStudent);

  const visit = await addVisit(student);
  const answers = { worry: 'private-words' };
  await succeeded(student.put(`/visits/${visit.id}/reflections`, { answers }));
  const card = {
    id: randomUUID(),
    collegeId: COLLEGE_ID,
    name: 'private-words',
    cardMediaKey: (await succeeded(student.upload())).mediaKey,
  };
  return {
    server,
    student,
    newcomer,
    actors: {
      student,
      otherStudent,
      linked,
      pending,
      revoked,
      unlinked,
      signedOut: server.anonymous,
    },
    links,
    visit,
    note: await addNote(student, visit, { text: 'shared-words' }),
    photo: await addPhoto(student, visit),
    category: await addCategory(student, 'shared-words'),
    contact: await succeeded(student.post('/contacts', card)),
    question: await succeeded(
      student.post('/questions', { id: randomUUID(), text: 'private-words' })
    ),
    recommendation: await succeeded(recommend(linked, student)),
  };
}

const snapshotOf = ({ student }) =>
  Promise.all(
    ['/sync', '/links'].map(async (path) => (await student.get(path)).body)
  );

async function expectOutcome(scene, name, { route, allowed, call, status }) {
  const mayUse = allowed.includes(name);
  const before = mayUse ? null : await snapshotOf(scene);
  const reply = await call(scene.actors[name], scene, route);
  const text = Buffer.isBuffer(reply.body)
    ? reply.body.toString()
    : JSON.stringify(reply.body);
  const seen = `${name} got ${reply.status}: ${text.slice(0, 120)}`;

  if (mayUse) {
    assert.ok(status ? reply.status === status : reply.status < 300, seen);
  } else {
    assert.equal(reply.status, name === 'signedOut' ? 401 : 403, seen);
    assert.deepEqual(await snapshotOf(scene), before, `${seen}, yet wrote`);
  }
  for (const [words, readers] of Object.entries(READERS)) {
    assert.ok(readers.includes(name) || !text.includes(words), seen);
  }
}

/** The refused go first, and the student last, while there is still something to find. */
const inOrder = ({ allowed }) => [
  ...ACTORS.filter((name) => !allowed.includes(name)),
  ...[...allowed].reverse(),
];

test('every route is in the table, and only the listed ones are public', () => {
  const routes = server.routes
    .flatMap((route) =>
      [route.method].flat().map((method) => ({ ...route, method }))
    )
    .filter(({ method }) => !['HEAD', 'OPTIONS'].includes(method));
  const namesOf = (some) =>
    new Set(some.map(({ method, url }) => `${method} ${url}`));
  const tabled = [...ACCESS_TABLE, ...DESTRUCTIVE_TABLE].map(
    (row) => row.route
  );

  assert.deepEqual(namesOf(routes), new Set([...tabled, ...PUBLIC_ROUTES]));
  assert.deepEqual(
    namesOf(routes.filter((route) => route.config?.public && !route.websocket)),
    new Set(PUBLIC_ROUTES)
  );
});

let shared;

for (const row of [...ACCESS_TABLE, ...DESTRUCTIVE_TABLE]) {
  test(`${row.route} is for ${row.allowed.join(', ')}`, async () => {
    const scene = DESTRUCTIVE_TABLE.includes(row)
      ? await buildScene()
      : await (shared ??= buildScene());
    for (const name of inOrder(row)) await expectOutcome(scene, name, row);
  });
}
