// A plan's time, and the two ways back to being a plan, on the free tier and between devices.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { linkFamily } from '../support/family.js';
import { startServer } from '../support/server.js';
import {
  addNote,
  addVisit,
  COLLEGE_ID,
  minutesAgo,
  succeeded,
} from '../support/visits.js';

const server = await startServer();
after(server.stop);

const PLAN = { state: 'planned', plannedDate: '2040-04-10', notes: 'Lot C' };
const START = minutesAgo(30);

const post = (user, fields) =>
  user.post('/visits', { id: randomUUID(), collegeId: COLLEGE_ID, ...fields });

function handle(student, visit) {
  const path = `/visits/${visit.id}`;
  const edit = (body) => student.patch(path, body);
  return {
    student,
    visit,
    path,
    edit,
    start: (startedAt = START) =>
      succeeded(edit({ state: 'live', startedAt, wasPlanned: true })),
    undo: (undoneStartedAt = START) =>
      edit({ state: 'planned', undoneStartedAt }),
    read: () => succeeded(student.get(path)),
    recover: (record) =>
      student.post('/sync/recovered', {
        type: 'visit',
        id: visit.id,
        fromAnotherAccount: true,
        updatedAt: record.updatedAt,
        record,
      }),
    async counted() {
      const { usage } = await succeeded(student.get('/me'));
      return { logged: usage.visitsLogged, planned: usage.visitsPlanned };
    },
  };
}

async function freePlan() {
  const student = await server.signUp({ premium: false });
  return handle(student, await addVisit(student, PLAN));
}

async function withParent(student) {
  const parent = await server.signUp({ role: 'parent' });
  await linkFamily(parent, student);
  return parent;
}

test('a plan’s time is a time of day, which can be changed or cleared', async () => {
  const { edit, visit } = await freePlan();
  assert.equal(visit.plannedTime, null);
  for (const plannedTime of ['14:30', null]) {
    assert.equal((await edit({ plannedTime })).body.plannedTime, plannedTime);
  }
  for (const plannedTime of ['2:30 PM', '24:00', '14:30:00', '', 1430]) {
    const { status, body } = await edit({ plannedTime });
    assert.equal(status, 400);
    assert.match(body.message, /like 14:30/);
  }
});

test('undoing a start gives back the visit and keeps the plan, and buys nothing more', async () => {
  const { student, start, undo, counted } = await freePlan();
  await start();
  const { state, notes, startedAt } = await succeeded(undo());
  assert.deepEqual([state, notes, startedAt], ['planned', 'Lot C', null]);
  assert.deepEqual(await counted(), { logged: 0, planned: 1 });
  assert.equal((await post(student, PLAN)).status, 402);

  await start(minutesAgo(5));
  assert.equal((await post(student, { state: 'live' })).status, 402);
});

test('a visit with anything in it, or that was no plan, stays a visit and stays counted', async () => {
  const { student, visit, start, undo, recover, read, counted } =
    await freePlan();
  const started = await start();
  await addNote(student, visit);
  assert.equal((await undo()).status, 422);
  const undone = { startedAt: START, endedAt: null };
  await succeeded(
    recover({
      ...started,
      state: 'planned',
      startedAt: null,
      undone,
      updatedAt: minutesAgo(0),
    })
  );
  assert.deepEqual(
    [(await read()).state, (await read()).startedAt],
    ['live', START]
  );
  assert.deepEqual(await counted(), { logged: 1, planned: 1 });

  const other = await server.signUp({ premium: false });
  await addVisit(other, PLAN);
  const unplanned = handle(other, await addVisit(other, { startedAt: START }));
  assert.equal((await unplanned.undo()).status, 422);
  await unplanned.edit({ plannedDate: '2040-04-11' });
  assert.equal((await unplanned.undo()).status, 402);
});

test('a start or an undoing that arrives twice changes nothing', async () => {
  const { start, undo } = await freePlan();
  await start();
  await undo();
  assert.equal((await start()).state, 'planned');
  await start(minutesAgo(5));
  assert.equal((await succeeded(undo())).state, 'live');
  assert.equal((await undo(minutesAgo(9))).status, 422);
});

test('what the student’s other device adds to an undone start brings it back, at its price', async () => {
  for (const [state, add] of [
    ['live', ({ student, visit }) => addNote(student, visit)],
    [
      'live',
      ({ student, path }) =>
        student.put(`${path}/ratings`, { ratings: { dining: 4 } }),
    ],
    ['completed', ({ edit }) => edit({ state: 'completed' })],
  ]) {
    const plan = await freePlan();
    await plan.start();
    await plan.undo();
    await add(plan);
    const visit = await plan.read();
    assert.deepEqual([visit.state, visit.startedAt], [state, START]);
    assert.deepEqual(await plan.counted(), { logged: 1, planned: 1 });
  }

  const { student, path, start, undo, read } = await freePlan();
  await start();
  await undo();
  const note = { id: randomUUID(), kind: 'note', text: 'Have fun' };
  const parent = await withParent(student);
  assert.equal((await parent.post(`${path}/entries`, note)).status, 422);
  await addVisit(student);
  assert.equal((await student.post(`${path}/entries`, note)).status, 402);
  assert.equal((await read()).state, 'planned');
});

test('a canceled plan is rescheduled as the same free plan, and the later choice wins', async () => {
  const { student, edit, counted } = await freePlan();
  const cancel = { state: 'cancelled', updatedAt: minutesAgo(9) };
  await edit(cancel);
  await edit({ state: 'planned', plannedDate: '2040-05-01' });
  const { state, plannedDate } = await succeeded(edit(cancel));
  assert.deepEqual([state, plannedDate], ['planned', '2040-05-01']);
  assert.deepEqual(await counted(), { logged: 0, planned: 1 });
  assert.equal((await post(student, PLAN)).status, 402);
});

test('a proposal has a time, and rescheduling is no way to take a withdrawn or a second one', async () => {
  const { student } = await freePlan();
  const parent = await withParent(student);
  const propose = (plannedTime) =>
    succeeded(post(parent, { ...PLAN, plannedTime, studentId: student.id }));

  const withdrawn = handle(student, await propose('09:30'));
  assert.equal(withdrawn.visit.proposal.plannedTime, '09:30');
  const second = handle(student, await propose('14:00'));
  await succeeded(parent.patch(withdrawn.path, { state: 'cancelled' }));
  assert.equal((await withdrawn.edit({ state: 'planned' })).status, 422);
  await withdrawn.recover({ ...withdrawn.visit, updatedAt: minutesAgo(0) });
  assert.equal((await withdrawn.read()).state, 'cancelled');

  await succeeded(
    second.edit({ proposalState: 'accepted', state: 'cancelled' })
  );
  assert.equal((await second.edit({ state: 'planned' })).status, 402);
});

test('a plan becomes the visit logged for its day, notes and all', async () => {
  const { edit, counted } = await freePlan();
  const times = { startedAt: minutesAgo(200), endedAt: minutesAgo(80) };
  const { state, notes, startedAt, endedAt } = await succeeded(
    edit({ state: 'completed', wasPlanned: true, ...times })
  );
  assert.deepEqual(
    { state, notes, startedAt, endedAt },
    { state: 'completed', notes: 'Lot C', ...times }
  );
  assert.deepEqual(await counted(), { logged: 1, planned: 1 });
});

test('a device’s old copy brings back neither an undone start nor a cancellation', async () => {
  const { start, undo, edit, recover, read } = await freePlan();
  const started = await start();
  await undo();
  await succeeded(recover(started));
  assert.equal((await read()).state, 'planned');

  const cancelled = await succeeded(
    edit({ state: 'cancelled', updatedAt: minutesAgo(0) })
  );
  await edit({ state: 'planned' });
  await succeeded(recover(cancelled));
  assert.equal((await read()).state, 'planned');
});

test('a server that forgot an undoing or a rescheduling takes it from a device', async () => {
  const { start, edit, recover, read, counted } = await freePlan();
  const undone = { startedAt: START, endedAt: null };
  const replanned = (record) => ({
    ...record,
    state: 'planned',
    startedAt: null,
    undone,
    updatedAt: minutesAgo(0),
  });
  await succeeded(recover(replanned(await start())));
  assert.equal((await read()).state, 'planned');
  assert.deepEqual(await counted(), { logged: 0, planned: 1 });

  const cancelled = await succeeded(edit({ state: 'cancelled' }));
  await succeeded(recover(replanned(cancelled)));
  assert.equal((await read()).state, 'planned');
});
