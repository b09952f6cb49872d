import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, mock, test } from 'node:test';
import { setPremium } from '../../server/billing/premium.js';
import { linkFamily, propose } from '../support/family.js';
import { startServer } from '../support/server.js';
import {
  addNote,
  addVisit,
  COLLEGE_ID,
  minutesAgo,
  succeeded,
} from '../support/visits.js';

// A clock that stands still, so that no day ends during a test.
mock.timers.enable({ apis: ['Date'], now: Date.now() });

const server = await startServer();
after(server.stop);

const freeUser = (fields) => server.signUp({ premium: false, ...fields });
const college = (number) => `sample-${String(number).padStart(2, '0')}`;
const times = (count, call) =>
  Promise.all(Array.from({ length: count }, (_, index) => call(index + 1)));
const countStatus = (replies, status) =>
  replies.filter((reply) => reply.status === status).length;
const usageOf = async (user, headers) =>
  (await user.get('/me', headers)).body.usage;
const postVisit = (user, state, id = randomUUID()) =>
  user.post('/visits', { id, collegeId: COLLEGE_ID, state });
const compare = (user, fields, headers) =>
  user.post('/usage', { kind: 'comparison', ...fields }, headers);

async function assertLimited(request, limit) {
  const { status, body } = await request;
  assert.deepEqual([status, body.error, body.limit], [402, 'limit', limit]);
}

test('ten profiles a day, however they race, and reopening is free', async () => {
  const user = await freeUser({ role: 'parent' });
  const replies = await times(20, (n) => user.get(`/colleges/${college(n)}`));
  assert.equal(countStatus(replies, 200), 10);
  assert.equal(countStatus(replies, 402), 10);

  const opened = replies.find(({ status }) => status === 200).body.id;
  await succeeded(user.get(`/colleges/${opened}`));
  const view = (collegeId) =>
    user.post('/usage', { kind: 'profileView', collegeId });
  assert.equal((await succeeded(view(opened))).profileViews, 10);
  await assertLimited(view(college(21)), 'profileView');
  await succeeded(user.get(`/catalogue/details/${college(21)}`));
});

test('a view of no college is refused, and spends nothing', async () => {
  const user = await freeUser();
  const view = (fields) =>
    user.post('/usage', { kind: 'profileView', ...fields });
  assert.equal((await user.get('/colleges/999')).status, 404);
  assert.equal((await view({ collegeId: '999' })).status, 404);
  assert.equal((await view({})).status, 400);
  assert.equal((await usageOf(user)).profileViews, 0);
});

test('five comparisons a day, and a report sent twice counts once', async () => {
  const user = await freeUser();
  const id = randomUUID();
  await times(3, () => compare(user, { id }));
  assert.equal(countStatus(await times(9, () => compare(user)), 200), 4);
  await assertLimited(compare(user), 'comparison');
});

test('a later day renews the quota, and no time zone brings the earlier one back', async () => {
  const user = await freeUser();
  const behind = { 'x-time-zone': 'Pacific/Pago_Pago' };
  const ahead = { 'x-time-zone': 'Pacific/Kiritimati' };
  await times(5, () => compare(user, {}, behind));
  await assertLimited(compare(user, {}, behind), 'comparison');

  const renewed = await times(6, () => compare(user, {}, ahead));
  assert.equal(countStatus(renewed, 200), 5);
  for (const headers of [behind, { 'x-time-zone': 'Etc/Unknown' }, {}]) {
    await assertLimited(compare(user, {}, headers), 'comparison');
  }
});

test('use made offline yesterday takes nothing from today, and tomorrow cannot be claimed', async () => {
  const user = await freeUser();
  const day = minutesAgo(24 * 60).slice(0, 10);
  assert.equal(
    countStatus(await times(5, () => compare(user, { day })), 200),
    5
  );
  assert.equal((await usageOf(user)).comparisons, 0);

  await times(5, () => compare(user));
  await assertLimited(compare(user, { day: '2999-01-01' }), 'comparison');
});

for (const [state, limit] of [
  ['live', 'visitLog'],
  ['completed', 'visitLog'],
  ['planned', 'visitPlan'],
]) {
  test(`one ${state} visit, however they race, and 409 comes before 402`, async () => {
    const user = await freeUser();
    const replies = await times(8, () => postVisit(user, state));
    assert.equal(countStatus(replies, 201), 1);
    await assertLimited(postVisit(user, state), limit);

    const { id } = replies.find(({ status }) => status === 201).body;
    assert.equal((await postVisit(user, state, id)).status, 409);
    assert.equal((await user.get('/sync')).body.changes.length, 1);
  });
}

test('a deleted visit stays counted, unless it had nothing in it', async () => {
  const user = await freeUser();
  const mistake = await addVisit(user);
  await succeeded(user.delete(`/visits/${mistake.id}`));

  const real = await addVisit(user);
  await addNote(user, real);
  await times(2, () => succeeded(user.delete(`/visits/${real.id}`)));
  await assertLimited(postVisit(user, 'live'), 'visitLog');
});

test('a plan that is started, cancelled or deleted has used the one plan', async () => {
  for (const end of [
    (user, path) => user.patch(path, { state: 'live' }),
    (user, path) => user.patch(path, { state: 'cancelled' }),
    (user, path) => user.delete(path),
  ]) {
    const user = await freeUser();
    const plan = await addVisit(user, { state: 'planned' });
    await succeeded(end(user, `/visits/${plan.id}`));
    await assertLimited(postVisit(user, 'planned'), 'visitPlan');
  }
});

test('starting a plan needs the visit log, and a refusal leaves it planned', async () => {
  const user = await freeUser();
  await addVisit(user, { state: 'completed' });
  const path = `/visits/${(await addVisit(user, { state: 'planned' })).id}`;
  await assertLimited(user.patch(path, { state: 'live' }), 'visitLog');
  assert.equal((await user.get(path)).body.state, 'planned');
});

test('when Premium lapses, what exists stays open and only new things are refused', async () => {
  const user = await server.signUp();
  await addVisit(user, { state: 'completed' });
  const running = await addVisit(user);
  await setPremium(server.app, user.id, true, minutesAgo(1));

  const { body: me } = await user.get('/me');
  assert.deepEqual([me.premium, me.usage.visitsLogged], [false, 2]);
  await addNote(user, running);
  await succeeded(user.patch(`/visits/${running.id}`, { state: 'completed' }));
  await assertLimited(postVisit(user, 'live'), 'visitLog');

  assert.equal((await user.post('/billing/restore')).body.premium, false);
  assert.equal((await user.post('/billing/purchase')).body.premium, true);
  await addVisit(user);
});

test('two card scans, deleted or not; a contact typed by hand is free', async () => {
  const user = await freeUser();
  const post = (fields) =>
    user.post('/contacts', {
      id: randomUUID(),
      collegeId: COLLEGE_ID,
      name: 'A Counselor',
      ...fields,
    });
  const scan = async () =>
    post({ cardMediaKey: (await user.upload()).body.mediaKey });

  const saved = (await times(5, scan)).filter(({ status }) => status === 201);
  assert.equal(saved.length, 2);
  await succeeded(user.delete(`/contacts/${saved[0].body.id}`));
  await assertLimited(scan(), 'cardScan');
  await succeeded(post());
});

test('a proposal counts when accepted, against the student whatever the parent has', async () => {
  const student = await freeUser();
  const parent = await server.signUp({ role: 'parent' });
  await linkFamily(parent, student);
  const [first, second] = await Promise.all(
    ['sample-01', 'sample-02'].map((collegeId) =>
      succeeded(propose(parent, student, { collegeId }))
    )
  );
  const answer = ({ id }, proposalState) =>
    student.patch(`/visits/${id}`, { proposalState });

  await succeeded(answer(first, 'accepted'));
  await succeeded(answer(first, 'accepted'));
  await assertLimited(answer(second, 'accepted'), 'visitPlan');
  await succeeded(answer(second, 'declined'));
});
