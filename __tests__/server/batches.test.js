import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { notPossible } from '../../server/errors.js';
import { writeAccountInBatch } from '../../server/records/writeAccount.js';
import { startServer } from '../support/server.js';

const server = await startServer();
after(server.stop);

const at = '2027-01-01T00:00:00.000Z';

/** Stores a list entry in the next batch, and then runs `andThen`. */
const save = (student, id, andThen) =>
  writeAccountInBatch(server.app, student.id, async (account) => {
    await account.set('listEntry', id, { status: 'love' }, { at });
    await andThen?.(account);
    return id;
  });

const feedOf = async (student) =>
  (await student.get('/sync')).body.changes.map(({ seq, id }) => [seq, id]);

const outcomesOf = async (writes) =>
  (await Promise.allSettled(writes)).map(({ value }) => value ?? 'failed');

test('writes that arrive together share a transaction, in their order', async () => {
  const [first, second] = [await server.signUp(), await server.signUp()];
  const transactions = new Set();
  const note = ({ db }) => transactions.add(db);
  await Promise.all([
    save(first, 'a', note),
    save(second, 'b', note),
    save(first, 'c', note),
  ]);
  assert.equal(transactions.size, 1);
  assert.deepEqual(await feedOf(first), [
    [1, 'a'],
    [2, 'c'],
  ]);
  assert.deepEqual(await feedOf(second), [[1, 'b']]);
});

const FAILURES = {
  'a refusal': () => Promise.reject(notPossible('No.')),
  'a row that the database rejects': (account) =>
    account.set('listEntry', 'undated', {}, { at: null }),
};

for (const [name, fail] of Object.entries(FAILURES)) {
  test(`${name} undoes its own write, and no other in the batch`, async () => {
    const [first, second] = [await server.signUp(), await server.signUp()];
    let tasksRun = 0;
    const addTask = (account) => account.afterCommit.push(() => tasksRun++);
    const outcomes = await outcomesOf([
      save(first, 'a', addTask),
      save(first, 'b', fail),
      save(second, 'c'),
      save(first, 'd'),
    ]);
    assert.deepEqual(outcomes, ['a', 'failed', 'c', 'd']);
    assert.deepEqual(await feedOf(first), [
      [1, 'a'],
      [2, 'd'],
    ]);
    assert.deepEqual(await feedOf(second), [[1, 'c']]);
    assert.equal(tasksRun, 1);
  });
}

test('a write sees the one before it in the batch', async () => {
  const student = await server.signUp();
  const row = { type: 'listEntry', id: student.id };
  const read = () =>
    writeAccountInBatch(
      server.app,
      student.id,
      (account) => account.findAnywhere(row.type, row.id),
      [row]
    );
  const [before, , later] = await Promise.all([
    read(),
    save(student, row.id),
    read(),
  ]);
  assert.deepEqual([before, later.record.status], [undefined, 'love']);
});
