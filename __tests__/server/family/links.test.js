import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  followStudents,
  linkFamily,
  newCode,
  requestLink,
  setLink,
  startFamily,
} from '../../support/family.js';
import { startServer } from '../../support/server.js';
import { minutesAgo, succeeded } from '../../support/visits.js';

const server = await startServer();
after(server.stop);

const newParent = (on = server) => on.signUp({ role: 'parent' });
const linksOf = async (user) => (await succeeded(user.get('/links'))).items;
const statusesOf = (replies) => replies.map(({ status }) => status).sort();
const times = (count, make) => Promise.all(Array.from({ length: count }, make));

test('a code lasts 48 hours and has no look-alike characters', async () => {
  const student = await server.signUp();
  const invite = await succeeded(student.post('/invites'));
  assert.match(invite.code, /^[A-HJKMNP-Z2-9]{6}$/);
  const hours = (Date.parse(invite.expiresAt) - Date.now()) / 3_600_000;
  assert.ok(hours > 47.9 && hours <= 48);
  assert.deepEqual((await student.get('/invites')).body.items, [invite]);
});

test('a code works in any case and spacing', async () => {
  const student = await server.signUp();
  for (const retype of [
    (code) => ` ${code.toLowerCase()}\n`,
    (code) => `${code.slice(0, 3)}–${code.slice(3)}`,
    (code) => [...code].join('\u00a0'),
  ]) {
    const code = retype(await newCode(student));
    const link = await succeeded((await newParent()).post('/links', { code }));
    assert.equal(link.state, 'pending');
  }
  assert.deepEqual((await student.get('/invites')).body.items, []);
});

test('the student sees who asks, and is named only on approving', async () => {
  const [student, parent] = [await server.signUp(), await newParent()];
  const link = await requestLink(parent, student);
  assert.equal(link.studentName, null);
  assert.equal((await linksOf(student))[0].parentEmail, parent.email);
  assert.equal((await setLink(parent, link, 'active')).status, 403);

  await succeeded(setLink(student, link, 'active'));
  assert.equal((await linksOf(parent))[0].studentName, 'Test Student');
});

test('mistyped, expired and used codes each say so', async () => {
  const [student, parent] = [await server.signUp(), await newParent()];
  const [expired, used] = [await newCode(student), await newCode(student)];
  await server.app.db
    .updateTable('invites')
    .set({ expiresAt: minutesAgo(1) })
    .where('code', '=', expired)
    .execute();
  await succeeded((await newParent()).post('/links', { code: used }));

  for (const [code, status, message] of [
    ['ABC', 400, /6 letters and numbers/],
    ['000000', 404, /Check it/],
    [expired, 422, /expired/],
    [used, 422, /already used/],
  ]) {
    const reply = await parent.post('/links', { code });
    assert.equal(reply.status, status);
    assert.match(reply.body.message, message);
  }
});

test('either side ends a link, which only a new code brings back', async () => {
  for (const side of ['student', 'parent']) {
    const family = await startFamily(server);
    const { student, parent, link } = family;
    await succeeded(setLink(family[side], link, 'revoked'));
    await succeeded(setLink(family[side], link, 'revoked'));
    assert.deepEqual(await linksOf(parent), []);
    assert.equal((await setLink(student, link, 'active')).status, 422);
    assert.equal((await linkFamily(parent, student)).state, 'active');
  }
});

test('a refusal leaves the code for someone else', async () => {
  const { student, parent } = await startFamily(server);
  const code = await newCode(student);
  const again = await parent.post('/links', { code });
  assert.equal(again.body.message, 'You already follow Test Student.');

  const full = await newParent();
  await followStudents(server, full, 5);
  const sixth = await full.post('/links', { code });
  assert.equal(sixth.status, 422);
  assert.equal(sixth.body.message, 'Limit of 5 students');

  await succeeded((await newParent()).post('/links', { code }));
});

test('parents racing for one code get one link', async () => {
  const student = await server.signUp();
  const parents = await times(4, () => newParent());
  const code = await newCode(student);
  const replies = await Promise.all(
    parents.map((parent) => parent.post('/links', { code }))
  );
  assert.deepEqual(statusesOf(replies), [201, 422, 422, 422]);
  assert.equal((await linksOf(student)).length, 1);
});

test('students racing to approve give a parent five at most', async () => {
  const parent = await newParent();
  const students = await times(8, () => server.signUp());
  const links = await Promise.all(
    students.map((student) => requestLink(parent, student))
  );
  const replies = await Promise.all(
    students.map((student, at) => setLink(student, links[at], 'active'))
  );
  assert.deepEqual(
    statusesOf(replies),
    [200, 200, 200, 200, 200, 422, 422, 422]
  );
});

test('wrong codes are throttled until the window ends', async (t) => {
  const strict = await startServer({ RATE_LIMIT_FACTOR: '1' });
  t.after(strict.stop);
  const [student, parent] = [await strict.signUp(), await newParent(strict)];
  await followStudents(strict, parent, 2);

  const replies = await times(13, () =>
    parent.post('/links', { code: '000000' })
  );
  assert.deepEqual(statusesOf(replies), [
    ...Array(10).fill(404),
    ...Array(3).fill(429),
  ]);

  const code = await newCode(student);
  const refused = await parent.post('/links', { code });
  assert.match(refused.body.message, /Try again in 15 minutes/);
  assert.ok(Number(refused.headers.get('retry-after')) > 800);

  await strict.app.db
    .updateTable('throttles')
    .set({ resetAt: minutesAgo(1) })
    .execute();
  await succeeded(parent.post('/links', { code }));
});

test('new accounts on one address share a limit on wrong codes', async (t) => {
  // Two guesses for an account, and twelve for an address.
  const strict = await startServer({ RATE_LIMIT_FACTOR: '0.2' });
  t.after(strict.stop);
  const parents = await times(7, () => newParent(strict));
  const replies = await Promise.all(
    [...parents, ...parents].map((parent) =>
      parent.post('/links', { code: '000000' })
    )
  );
  assert.deepEqual(statusesOf(replies), [...Array(12).fill(404), 429, 429]);
});
