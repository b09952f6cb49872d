import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { clientFor, PASSWORD, startServer } from '../support/server.js';
import { addNote, addVisit } from '../support/visits.js';

const logged = [];
const server = await startServer(
  { LOG_LEVEL: 'info' },
  { logStream: { write: (line) => logged.push(line) } }
);
after(server.stop);
const { anonymous } = server;

test('signing in ignores the case and spacing of the email', async () => {
  const { email, id } = await server.signUp();
  const { body } = await anonymous.post('/auth/login', {
    email: `  ${email.toUpperCase()} `,
    password: PASSWORD,
  });
  assert.equal(
    (await clientFor(server.url, body.token).get('/me')).body.id,
    id
  );
});

test('a wrong password and an unknown email get the same refusal', async () => {
  const { email } = await server.signUp();
  const login = (address) =>
    anonymous.post('/auth/login', { email: address, password: 'not this one' });
  const [wrong, unknown] = [await login(email), await login('no@example.com')];
  assert.equal(wrong.status, 401);
  assert.deepEqual(wrong.body, unknown.body);
});

test('sign-up names what is wrong', async () => {
  const { email } = await server.signUp();
  const valid = {
    email,
    password: PASSWORD,
    role: 'student',
    displayName: 'A',
  };
  for (const [change, status, message] of [
    [{ email: 'nope' }, 400, /email address/],
    [{ password: 'short' }, 400, /at least 8/],
    [{ displayName: '  ' }, 400, /name/],
    [{}, 422, /already has an account/],
  ]) {
    const reply = await anonymous.post('/auth/register', {
      ...valid,
      ...change,
    });
    assert.equal(reply.status, status);
    assert.match(reply.body.message, message);
  }
});

test('a recovery code works once, however typed, and signs out old devices', async () => {
  const student = await server.signUp();
  const recover = () =>
    anonymous.post('/auth/recover', {
      email: student.email,
      recoveryCode: student.recoveryCode.toLowerCase().replaceAll('-', ' '),
      password: 'a brand new password',
    });
  const replies = await Promise.all([recover(), recover()]);
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 401]);
  assert.equal((await student.get('/me')).status, 401);
});

test('signing out revokes the token', async () => {
  const student = await server.signUp();
  assert.equal((await student.post('/auth/logout')).status, 204);
  assert.equal((await student.get('/me')).status, 401);
});

test('logs hold no token, email or note text', async () => {
  const student = await server.signUp();
  await addNote(student, await addVisit(student), { text: 'secret thought' });
  await student.get('/me');
  const log = logged.join('');
  assert.match(log, /"route":"\/visits\/:id\/entries"/);
  for (const secret of [student.token, student.email, 'secret thought']) {
    assert.ok(!log.includes(secret));
  }
});
