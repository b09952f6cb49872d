// What the server tells a device about its account, and about itself.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { setPremium } from '../../server/billing/premium.js';
import { readConfig } from '../../server/config.js';
import { connect, startFamily } from '../support/family.js';
import { startKeyServer } from '../support/keyServer.js';
import { clientFor, startServer } from '../support/server.js';
import { addVisit, succeeded } from '../support/visits.js';

const provider = await startKeyServer();
const server = await startServer({
  ...provider.settings,
  ...provider.appleKey,
  CONTACT_EMAIL: 'office@example.com',
});
after(() => Promise.all([server.stop(), provider.stop()]));

const standingOf = (accountId, { anonymous } = server) =>
  succeeded(anonymous.post('/auth/standing', { accountId }));

async function signInWithApple(sub, { url, anonymous } = server) {
  const body = await provider.signIn('apple', { sub });
  const { token, user } = await succeeded(
    anonymous.post('/auth/oauth', { ...body, authorizationCode: sub })
  );
  return { ...clientFor(url, token), id: user.id };
}

test('an account is open, deleted, or unknown', async () => {
  const student = await server.signUp();
  assert.deepEqual(await standingOf(student.id), {
    standing: 'open',
    hasAll: false,
  });
  await student.delete('/me');
  assert.deepEqual(await standingOf(student.id), {
    standing: 'deleted',
    appleGrantRemains: false,
  });
  assert.deepEqual(await standingOf(randomUUID()), { standing: 'unknown' });
});

test('a device is told that the server has all of its copy only if it does', async () => {
  const student = await server.signUp();
  const hasAll = async (cursor) => {
    const question = { accountId: student.id, cursor };
    return (await server.anonymous.post('/auth/standing', question)).body
      .hasAll;
  };
  await addVisit(student);
  const { cursor } = await succeeded(student.get('/sync'));
  assert.equal(await hasAll(cursor), true);

  // As a snapshot from before the visit would have it.
  const { db } = server.app;
  await db.deleteFrom('records').where('ownerId', '=', student.id).execute();
  await db
    .updateTable('users')
    .set({ seq: 0 })
    .where('id', '=', student.id)
    .execute();
  assert.equal(await hasAll(cursor), false);
});

test('deletion revokes Apple’s grant, or says that it remains', async (t) => {
  const keyless = await startServer(provider.settings);
  t.after(keyless.stop);
  async function remainsAfterDeleting(user, at) {
    assert.equal((await user.delete('/me')).status, 204);
    return (await standingOf(user.id, at)).appleGrantRemains;
  }

  assert.equal(await remainsAfterDeleting(await signInWithApple('a')), false);
  const elsewhere = await signInWithApple('b', keyless);
  assert.equal(await remainsAfterDeleting(elsewhere, keyless), true);

  const unlucky = await signInWithApple('c');
  provider.isDown = true;
  t.after(() => (provider.isDown = false));
  assert.equal(await remainsAfterDeleting(unlucky), true);
  assert.equal(await remainsAfterDeleting(await signInWithApple('d')), true);
  assert.deepEqual(provider.revoked, ['a']);
});

test('a wrong or incomplete Apple key is named', () => {
  const withKey = (changes) => () =>
    readConfig({ ...provider.appleKey, ...changes });
  assert.throws(withKey({ APPLE_PRIVATE_KEY: 'key.p8' }), /APPLE_PRIV.*whole/);
  assert.throws(withKey({ APPLE_KEY_ID: '' }), /needs .*APPLE_KEY_ID/);
});

test('an Apple account has no password, but can sign out its other devices', async () => {
  const [first, second] = [
    await signInWithApple('e'),
    await signInWithApple('e'),
  ];
  const body = { password: 'anything', newPassword: 'anything else' };
  for (const path of ['/auth/password', '/auth/recovery-code']) {
    assert.equal((await first.post(path, body)).body.error, 'no_password');
  }
  await succeeded(first.post('/auth/logout-others'));
  assert.equal((await second.get('/me')).status, 401);
});

test('an open device hears of a new name or Premium, its family’s too', async (t) => {
  const { student, parent } = await startFamily(server);
  const { socket, next } = await connect(server, '/live', student);
  t.after(() => socket.close());
  await next();
  async function heardAfter(change) {
    await succeeded(change);
    const { account, links } = await next();
    return { account, links };
  }

  assert.deepEqual(
    await heardAfter(parent.patch('/me', { displayName: 'P' })),
    {
      account: false,
      links: true,
    }
  );
  const renamed = await heardAfter(student.patch('/me', { displayName: 'S' }));
  assert.equal(renamed.account, true);
  await setPremium(server.app, student.id, false);
  assert.equal((await next()).account, true);
  const bought = await heardAfter(student.post('/billing/purchase'));
  assert.equal(bought.account, true);
});

test('anyone can read the privacy policy, which says whom to ask', async () => {
  const { headers, body } = await server.anonymous.get('/privacy');
  assert.match(headers.get('content-type'), /text\/html/);
  assert.match(String(body), /Delete account[^]*mailto:office@example\.com/);
});
