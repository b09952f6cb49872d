import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { after, test } from 'node:test';
import { FAMILY, VISITS } from '../../server/demo/family.js';
import { buildDemo } from '../../server/demo/index.js';
import { clientFor, startServer } from '../support/server.js';
import { succeeded } from '../support/visits.js';

const real = await startServer();
const files = await readdir(real.dataDir);
const demo = await buildDemo({
  ...real.app.config,
  HOST: '0.0.0.0',
  PORT: '0',
});
const url = await demo.listen({ host: '127.0.0.1', port: 0 });
after(() => Promise.all([demo.close(), real.stop()]));

async function signIn(email) {
  const { token, user } = await succeeded(
    clientFor(url).post('/auth/login', { email, password: 'anything' })
  );
  return { ...clientFor(url, token), user };
}

test('any password opens the sample student, whose visits are ranked', async () => {
  const { user, get } = await signIn('anyone@example.com');
  assert.deepEqual([user.email, user.isDemo], [FAMILY.student.email, true]);
  const { items } = await succeeded(get(`/students/${user.id}/ranking`));
  assert.equal(items.filter(({ score }) => score > 0).length, VISITS.length);
});

test('the sample student has an own category, prices, a deal-breaker and a parent’s weights', async () => {
  const { user, get } = await signIn(FAMILY.student.email);
  const { changes } = await succeeded(get(`/students/${user.id}/changes`));
  const recordsOf = (type) =>
    changes.filter((it) => it.type === type).map(({ record }) => record);
  const [own] = recordsOf('category');
  assert.equal(
    recordsOf('rating').filter(({ category }) => category === own.id).length,
    VISITS.length
  );
  assert.equal(recordsOf('price').length, 3);
  assert.equal(recordsOf('entry').filter((it) => it.dealBreaker).length, 1);
  assert.equal(recordsOf('parentWeight').length, 4);
});

test('the sample parent follows the student', async () => {
  const parent = await signIn(FAMILY.parent.email);
  const [link] = (await succeeded(parent.get('/links'))).items;
  assert.equal(link.studentName, FAMILY.student.displayName);
});

test('the sample has answers and dorms to compare, and notes that the parent never gets', async () => {
  const student = await signIn(FAMILY.student.email);
  const { changes } = await succeeded(student.get('/sync'));
  const entries = changes
    .filter(({ type }) => type === 'entry')
    .map(({ record }) => record);
  const visitsWith = (has) =>
    new Set(entries.filter(has).map(({ visitId }) => visitId)).size;
  assert.equal(
    visitsWith(({ answerTo }) => answerTo),
    2
  );
  assert.equal(
    visitsWith(({ place }) => place === 'Dorm'),
    3
  );

  const secret = entries.find((entry) => entry.private && !entry.answerTo);
  const parent = await signIn(FAMILY.parent.email);
  const seen = await succeeded(parent.get(`/visits/${secret.visitId}`));
  assert.ok(seen.entries.every(({ id }) => id !== secret.id));
});

test('given a real server’s settings, the demo stays on loopback and out of its data', async () => {
  assert.equal(demo.config.HOST, '127.0.0.1');
  assert.deepEqual(await readdir(real.dataDir), files);
  assert.deepEqual(
    await real.app.db.selectFrom('users').select('id').execute(),
    []
  );
  assert.equal((await real.anonymous.get('/config')).body.demo, null);
});
