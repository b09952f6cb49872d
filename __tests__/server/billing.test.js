import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { run } from '../../server/commands/premium.js';
import { readConfig } from '../../server/config.js';
import { startServer } from '../support/server.js';

const server = await startServer({ BILLING: 'operator' });
after(server.stop);

const premium = (...args) => run(server.app.config, args);

test('with BILLING=operator only the command line grants Premium', async (t) => {
  const printed = t.mock.method(console, 'log', () => {});
  const user = await server.signUp({ premium: false });
  const status = async () => {
    const { body } = await user.post('/billing/restore');
    return [body.premium, body.premiumUntil];
  };
  assert.equal((await user.post('/billing/purchase')).status, 403);
  assert.deepEqual(await status(), [false, null]);

  await premium('grant', ` ${user.email.toUpperCase()} `, '2999-06-30');
  assert.deepEqual(await status(), [true, '2999-06-30T23:59:59.999Z']);
  await premium('show', user.email);
  assert.match(
    printed.mock.calls.at(-1).arguments[0],
    /has Premium until 2999/
  );
  await premium('revoke', user.id);
  assert.deepEqual(await status(), [false, null]);
});

test('the command names what is wrong', async () => {
  const { email } = await server.signUp();
  await assert.rejects(premium('grant', 'nobody@example.com'), /No account/);
  await assert.rejects(premium('grant', email, '2999-02-30'), /a real day/);
  await assert.rejects(premium('grant', email, '2001-01-01'), /has passed/);
  await assert.rejects(premium('give', email), /Usage/);
});

test('production does not give Premium away by default', () => {
  assert.throws(
    () => readConfig({ NODE_ENV: 'production', BILLING: '' }),
    /Set BILLING/
  );
  assert.equal(
    readConfig({ NODE_ENV: 'production', BILLING: 'local' }).BILLING,
    'local'
  );
});
