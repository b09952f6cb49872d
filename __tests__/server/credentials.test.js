// Changing a password or recovery code, ending sign-ins, and being locked out.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { fromNow, HOUR_MS } from '../../server/clock.js';
import { connect } from '../support/family.js';
import { clientFor, PASSWORD, startServer } from '../support/server.js';
import { runCli } from '../support/serverProcess.js';
import { succeeded } from '../support/visits.js';

const NEW_PASSWORD = 'a brand new password';

// The real limits, with each test at an address of its own.
const server = await startServer({
  RATE_LIMIT_FACTOR: '1',
  TRUST_PROXY: '127.0.0.1',
});
after(server.stop);
const { db, config } = server.app;

const post = (path, body, address = '192.0.2.1') =>
  server.anonymous.post(path, body, { 'x-forwarded-for': address });
const logIn = ({ email }, password = PASSWORD, address) =>
  post('/auth/login', { email, password }, address);
const reset = ({ email }, recoveryCode, address) =>
  post(
    '/auth/recover',
    { email, recoveryCode, password: NEW_PASSWORD },
    address
  );

async function secondDevice(user) {
  const { token } = await succeeded(logIn(user));
  return { ...clientFor(server.url, token), token };
}

const statusesOf = async (replies) =>
  (await Promise.all(replies)).map(({ status }) => status);
const atOnce = (length, call) => statusesOf(Array.from({ length }, call));

test('changing the password takes the old one, and ends every other sign-in', async () => {
  const student = await server.signUp();
  const other = await secondDevice(student);
  const socket = await connect(server, '/live', other);
  await socket.next();
  const change = (password, newPassword = NEW_PASSWORD) =>
    student.post('/auth/password', { password, newPassword });

  assert.equal((await change('not it')).body.error, 'wrong_password');
  assert.match((await change(PASSWORD, 'short')).body.message, /at least 8/);
  assert.equal((await other.get('/me')).status, 200);

  assert.deepEqual((await change(PASSWORD)).body, { signedOut: 1 });
  assert.deepEqual(await socket.next(), { closed: 4401 });
  assert.deepEqual(
    await statusesOf([
      student.get('/me'),
      other.get('/me'),
      logIn(student),
      logIn(student, NEW_PASSWORD),
    ]),
    [200, 401, 401, 200]
  );
});

test('signing out other devices spares this one, and other people', async () => {
  const [student, stranger] = [await server.signUp(), await server.signUp()];
  const others = [await secondDevice(student), await secondDevice(student)];
  const { body } = await student.post('/auth/logout-others');
  assert.deepEqual(body, { signedOut: 2 });
  assert.deepEqual(
    await statusesOf([student, stranger, ...others].map((it) => it.get('/me'))),
    [200, 200, 401, 401]
  );
});

test('a new recovery code takes the password, and kills the old code', async () => {
  const student = await server.signUp();
  const renew = (password) => student.post('/auth/recovery-code', { password });
  assert.equal((await renew('not it')).status, 403);
  const { recoveryCode } = await succeeded(renew(PASSWORD));
  assert.equal((await reset(student, student.recoveryCode)).status, 401);
  assert.equal((await reset(student, recoveryCode)).status, 200);
});

test('the operator issues a code to someone who has lost everything', async () => {
  const student = await server.signUp();
  await atOnce(11, () => reset(student, 'a guess', '192.0.2.2'));
  const { DATA_DIR, DATABASE_URL = '' } = config;
  const issue = (name) =>
    runCli({ DATA_DIR, DATABASE_URL }, 'recovery-code', name);

  const { stdout } = await issue(` ${student.email.toUpperCase()}`);
  const [code] = stdout.match(/([A-Z\d]{4}-){4}[A-Z\d]{4}/);
  assert.equal((await reset(student, student.recoveryCode)).status, 401);
  assert.equal((await reset(student, code)).status, 200);
  await assert.rejects(issue('no@example.com'), { stderr: /No account has/ });
});

test('a reset clears a lockout, and refused attempts count against nobody', async () => {
  const address = '192.0.2.3';
  const [student, classmate] = [await server.signUp(), await server.signUp()];
  const wrong = await atOnce(11, () => logIn(student, 'wrong', address));
  assert.deepEqual(wrong.sort(), [...Array(10).fill(401), 429]);
  const right = await atOnce(45, () => logIn(student, PASSWORD, address));
  assert.deepEqual(new Set(right), new Set([429]));

  assert.equal((await logIn(classmate, PASSWORD, address)).status, 200);
  await succeeded(reset(student, student.recoveryCode, address));
  assert.equal((await logIn(student, NEW_PASSWORD, address)).status, 200);
});

test('right passwords lock out nobody, however many arrive at once', async () => {
  const student = await server.signUp();
  const statuses = await atOnce(55, () =>
    logIn(student, PASSWORD, '192.0.2.4')
  );
  assert.deepEqual(new Set(statuses), new Set([200]));
});

test('a signed-in device cannot guess the password without limit', async () => {
  const student = await server.signUp();
  const statuses = await atOnce(11, () =>
    student.post('/auth/recovery-code', { password: 'a guess' })
  );
  assert.deepEqual(statuses.sort(), [...Array(10).fill(403), 429]);
  assert.equal((await logIn(student)).status, 200);
});

test('a sign-in lasts 180 days from its last use, which is noted once a day', async () => {
  const student = await server.signUp();
  const ofStudent = (query) => query.where('userId', '=', student.id);
  async function useAfter(days) {
    const before = fromNow(-days * 24 * HOUR_MS);
    await ofStudent(
      db.updateTable('sessions').set({ usedAt: before })
    ).execute();
    const { status } = await student.get('/me');
    const [{ usedAt }] = await ofStudent(
      db.selectFrom('sessions').select('usedAt')
    ).execute();
    return [status, usedAt !== before];
  }
  assert.deepEqual(await useAfter(0.9), [200, false]);
  assert.deepEqual(await useAfter(179), [200, true]);
  assert.deepEqual(await useAfter(-365), [200, true]);
  assert.deepEqual(await useAfter(181), [401, false]);
  assert.equal((await logIn(student)).status, 200);
});
