import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { decodeJwt, UnsecuredJWT } from 'jose';
import { newSigningKey, startKeyServer } from '../support/keyServer.js';
import { clientFor, startServer } from '../support/server.js';
import { succeeded } from '../support/visits.js';

const provider = await startKeyServer();
const server = await startServer(provider.settings);
after(() => Promise.all([server.stop(), provider.stop()]));

const send = async (body, changes, to = server) =>
  to.anonymous.post('/auth/oauth', { ...(await body), ...changes });
const userFrom = async (...args) => (await succeeded(send(...args))).user;

test('a new person is asked their role, and is the same user ever after', async () => {
  const first = await provider.signIn('google', {
    sub: '1',
    name: 'Test Name',
  });
  const { status, body } = await send(first, { role: undefined });
  assert.deepEqual(
    [status, body.error, body.name],
    [422, 'role_needed', 'Test Name']
  );

  const { token, user } = await succeeded(send(first, { role: 'parent' }));
  assert.deepEqual([user.role, user.displayName], ['parent', 'Test Name']);
  assert.equal(
    (await clientFor(server.url, token).get('/me')).body.id,
    user.id
  );

  const onPhone = provider.signIn('google', { sub: '1', aud: 'google-ios' });
  assert.deepEqual(await userFrom(onPhone), user);
  const namesake = await userFrom(provider.signIn('apple', { sub: '1' }));
  assert.notEqual(namesake.id, user.id);
});

test('two devices signing up at once share one account', async () => {
  const users = await Promise.all(
    [1, 2, 3].map(() => userFrom(provider.signIn('apple', { sub: 'twin' })))
  );
  assert.equal(new Set(users.map(({ id }) => id)).size, 1);
});

test('a matching email never opens an existing account', async () => {
  const { id, email } = await server.signUp();
  const claims = { email, email_verified: true };
  assert.notEqual((await userFrom(provider.signIn('google', claims))).id, id);
});

test('a token that fails any one check is refused', async () => {
  const good = await provider.signIn('google');
  const claims = decodeJwt(good.identityToken);
  const [{ kid }] = provider.keys;
  const faulty = {
    issuer: provider.signIn('google', { iss: 'https://appleid.apple.com' }),
    audience: provider.signIn('google', { aud: 'apple-web' }),
    expired: provider.signIn('google', { exp: claims.exp - 1200 }),
    'no expiry': provider.signIn('google', { exp: undefined }),
    'no subject': provider.signIn('google', { sub: undefined }),
    'no nonce': provider.signIn('google', { nonce: undefined }),
    signature: provider.signIn('google', {}, await newSigningKey(kid)),
    'unknown key': provider.signIn('google', {}, await newSigningKey()),
    'other nonce': { ...good, nonce: 'another' },
    'nonce copied from the token': { ...good, nonce: claims.nonce },
    unsigned: { ...good, identityToken: new UnsecuredJWT(claims).encode() },
    'not a token': { ...good, identityToken: 'hello' },
  };
  for (const [fault, body] of Object.entries(faulty)) {
    assert.equal((await send(body)).status, 401, fault);
  }
  await succeeded(send(good));
  assert.equal((await send(good)).status, 401, 'used twice');
});

test('a rotated key is fetched', async (t) => {
  await succeeded(send(provider.signIn('google')));
  provider.keys.push(await newSigningKey());
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() + 60_000 });
  await succeeded(send(provider.signIn('google')));
});

test('only configured providers are offered, and an outage is not blamed on the user', async (t) => {
  const other = await startServer({
    ...provider.settings,
    APPLE_WEB_CLIENT_ID: '',
  });
  t.after(other.stop);
  const { providers } = (await other.anonymous.get('/config')).body;
  assert.deepEqual(
    providers.map(({ id }) => id),
    ['google']
  );
  assert.equal((await send(provider.signIn('apple'), {}, other)).status, 400);

  const body = await provider.signIn('google');
  provider.isDown = true;
  assert.equal((await send(body, {}, other)).status, 503);
  provider.isDown = false;
  await succeeded(send(body, {}, other));
});
