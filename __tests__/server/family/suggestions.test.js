import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { suggestionsBy } from '../../../core/suggestions.js';
import {
  connect,
  followStudents,
  linkFamily,
  propose,
  recommend,
  startFamily,
} from '../../support/family.js';
import { startServer } from '../../support/server.js';
import { addVisit, COLLEGE_ID, succeeded } from '../../support/visits.js';

const server = await startServer();
after(server.stop);

const overview = (user, student) =>
  succeeded(user.get(`/students/${student.id}`));

const outcomes = async (parent, student) =>
  suggestionsBy(parent.id, await overview(parent, student)).map(
    ({ outcome }) => outcome
  );

test('a proposal starts only once the student has accepted it', async () => {
  const { student, parent } = await startFamily(server);
  const plan = { plannedDate: '2027-04-10', notes: 'Tour at ten' };
  const visit = await succeeded(propose(parent, student, plan));
  assert.deepEqual(
    [visit.proposedBy, visit.proposalState, visit.studentId],
    [parent.id, 'pending', student.id]
  );
  assert.equal((await propose(parent, student, visit)).status, 409);

  const patch = (user, body) => user.patch(`/visits/${visit.id}`, body);
  const accept = { proposalState: 'accepted' };
  assert.equal((await patch(student, { state: 'live' })).status, 422);
  assert.equal((await patch(parent, accept)).status, 403);
  await succeeded(patch(student, accept));
  await succeeded(patch(student, accept));
  await succeeded(patch(student, { state: 'live' }));
});

test('a declined proposal stays declined, and the parent sees it', async () => {
  const { student, parent } = await startFamily(server);
  const { id } = await succeeded(propose(parent, student));
  const patch = (body) => student.patch(`/visits/${id}`, body);
  await succeeded(patch({ proposalState: 'declined' }));

  for (const body of [
    { proposalState: 'accepted' },
    { state: 'live', wasPlanned: true },
  ]) {
    assert.equal((await patch(body)).status, 422);
  }
  const [visit] = (await overview(parent, student)).visits;
  assert.equal(visit.proposalState, 'declined');
});

test('a decline and a dismissal can be undone, and an acceptance cannot', async () => {
  const { student, parent } = await startFamily(server);
  const { id } = await succeeded(propose(parent, student));
  const answer = (proposalState) =>
    student.patch(`/visits/${id}`, { proposalState });
  for (const state of ['declined', 'pending', 'accepted']) {
    assert.equal((await succeeded(answer(state))).proposalState, state);
  }
  assert.equal((await answer('pending')).status, 422);

  const sent = await succeeded(recommend(parent, student));
  for (const state of ['dismissed', 'new']) {
    await succeeded(student.patch(`/recommendations/${sent.id}`, { state }));
  }
  assert.deepEqual(await outcomes(parent, student), ['open', 'accepted']);
});

test('a parent’s own words outlast the student’s edit and cancellation', async () => {
  const { student, parent } = await startFamily(server);
  const plan = { plannedDate: '2027-04-10', notes: 'Tour at ten' };
  const { id } = await succeeded(propose(parent, student, plan));
  for (const body of [
    { proposalState: 'accepted' },
    { plannedDate: '2027-05-01', notes: 'Mine' },
    { state: 'cancelled' },
  ]) {
    await succeeded(student.patch(`/visits/${id}`, body));
  }
  const shown = (records) => {
    const [{ plannedDate, note, outcome }] = suggestionsBy(parent.id, records);
    return [plannedDate, note, outcome];
  };
  const records = await overview(parent, student);
  assert.deepEqual(shown(records), ['2027-04-10', 'Tour at ten', 'cancelled']);

  // Release 0.1.0 kept no copy of what was proposed.
  delete records.visits[0].proposal;
  assert.deepEqual(shown(records), [undefined, undefined, 'cancelled']);
});

test('an unanswered suggestion is not sent twice, and only its sender withdraws it', async () => {
  const { student, parent } = await startFamily(server);
  const other = await server.signUp({ role: 'parent' });
  await linkFamily(other, student);
  const cancel = (user, { id }) =>
    user.patch(`/visits/${id}`, { state: 'cancelled' });
  const remove = (user, { id }) =>
    user.call('DELETE', `/recommendations/${id}`);

  for (const [send, withdraw, answer] of [
    [propose, cancel, ['visits', { proposalState: 'declined' }]],
    [recommend, remove, ['recommendations', { state: 'dismissed' }]],
  ]) {
    const first = await succeeded(send(parent, student));
    assert.equal((await send(parent, student)).body.error, 'already_suggested');
    await succeeded(send(other, student));
    assert.equal((await withdraw(other, first)).status, 403);
    await succeeded(withdraw(parent, first));
    await succeeded(withdraw(parent, first));

    const second = await succeeded(send(parent, student));
    await succeeded(student.patch(`/${answer[0]}/${second.id}`, answer[1]));
    assert.equal((await withdraw(parent, second)).status, 422);
  }
  assert.deepEqual(await outcomes(parent, student), ['dismissed', 'declined']);
});

test('a proposal accepted offline stands, though it was withdrawn meanwhile', async () => {
  const { student, parent } = await startFamily(server);
  const path = `/visits/${(await succeeded(propose(parent, student))).id}`;
  await succeeded(parent.patch(path, { state: 'cancelled' }));
  const visit = await succeeded(
    student.patch(path, { proposalState: 'accepted' })
  );
  assert.equal(visit.state, 'planned');
});

test('a parent of several hears whose visit is live', async () => {
  const parent = await server.signUp({ role: 'parent' });
  const [, second] = await followStudents(server, parent, 2);
  const { socket, next } = await connect(server, '/live', parent);
  await next();
  const liveVisits = async () =>
    (await succeeded(parent.get('/links'))).items.map((link) => link.liveVisit);

  const { id, collegeId } = await addVisit(second);
  assert.equal((await next()).links, true);
  assert.deepEqual(await liveVisits(), [null, { id, collegeId }]);

  await succeeded(second.patch(`/visits/${id}`, { state: 'completed' }));
  assert.equal((await next()).links, true);
  assert.deepEqual(await liveVisits(), [null, null]);
  socket.close();
});

test('only a parent proposes, and only a plan', async () => {
  const { student, parent } = await startFamily(server);
  assert.equal((await propose(parent, student, { state: 'live' })).status, 403);
  const { id } = await addVisit(student, { state: 'planned' });
  const answer = { proposalState: 'declined' };
  assert.equal((await student.patch(`/visits/${id}`, answer)).status, 422);
});

for (const [before, state, expected] of [
  [null, 'saved', 'like'],
  ['not_interested', 'saved', 'like'],
  ['love', 'saved', 'love'],
  [null, 'dismissed', undefined],
]) {
  test(`a recommendation ${state} over ${before} files ${expected}`, async () => {
    const { student, parent } = await startFamily(server);
    if (before) await student.put(`/list/${COLLEGE_ID}`, { status: before });
    const { id } = await succeeded(recommend(parent, student, { note: 'Hi' }));
    await succeeded(student.patch(`/recommendations/${id}`, { state }));

    const { list, recommendations } = await overview(parent, student);
    assert.equal(list[0]?.status, expected);
    assert.equal(recommendations[0].state, state);
  });
}

test('a parent’s feed holds nothing private, and resumes at its cursor', async () => {
  const { student, parent } = await startFamily(server);
  const otherParent = await server.signUp({ role: 'parent' });
  await linkFamily(otherParent, student);
  const visit = await addVisit(student);
  const path = `/students/${student.id}/changes`;
  const first = await succeeded(parent.get(path));
  assert.equal(first.changes[0].id, visit.id);

  await succeeded(recommend(otherParent, student, { note: 'SECRET' }));
  const own = await succeeded(recommend(parent, student));
  await succeeded(
    student.put(`/visits/${visit.id}/reflections`, {
      answers: { worry: 'SECRET' },
    })
  );
  await succeeded(
    student.post('/contacts', {
      id: crypto.randomUUID(),
      collegeId: COLLEGE_ID,
      name: 'SECRET',
    })
  );

  const second = await succeeded(parent.get(`${path}?cursor=${first.cursor}`));
  assert.deepEqual(
    second.changes.map(({ id }) => id),
    [own.id]
  );
  for (const read of [`/students/${student.id}`, `/visits/${visit.id}`, path]) {
    const textFor = async (user) =>
      JSON.stringify(await succeeded(user.get(read)));
    assert.match(await textFor(student), /SECRET/);
    assert.doesNotMatch(await textFor(parent), /SECRET/);
  }
});
