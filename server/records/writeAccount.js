import { pipelinedTransaction, withoutWaiting } from '../db/pipeline.js';
import { prepared } from '../db/prepared.js';
import { notFound } from '../errors.js';
import { AccountWriter } from './AccountWriter.js';
import { RowCache } from './RowCache.js';

// An update locks the row on both databases; SQLite has no FOR UPDATE.
const lockUser = prepared((db, { id }) =>
  db
    .updateTable('users')
    .set((row) => ({ seq: row.ref('seq') }))
    .where('id', '=', id)
    .returningAll()
);

const storeSeq = prepared((db, { id, seq }) =>
  db.updateTable('users').set({ seq }).where('id', '=', id)
);

/** Holds a user's lock until the transaction ends, and returns their row. */
export async function lockAccount(transaction, ownerId) {
  const [owner] = await lockUser(transaction, { id: ownerId });
  if (!owner) throw notFound('account');
  return owner;
}

async function runInTurn(db, ownerId, writes, outcomes) {
  const own = writes.filter((write) => write.ownerId === ownerId);
  // Asked in this order, the rows are read under the lock, in its round trip.
  const locking = lockAccount(db, ownerId);
  const cache = new RowCache(
    db,
    own.flatMap(({ reads = [] }) => reads)
  );
  const owner = await locking;

  const account = new AccountWriter(db, owner, cache);
  for (const write of own) {
    const result = await write.work(account);
    outcomes.set(write, { result, tasks: account.afterCommit.splice(0) });
  }
  if (account.seq !== owner.seq) {
    withoutWaiting(storeSeq(db, { id: ownerId, seq: account.seq }));
  }
}

/** Commits all of these `{ownerId, work}`, or none. Accounts go side by side. */
export async function commitWrites({ db, events }, writes) {
  // Every process takes its locks in one order, so that none can deadlock.
  const ownerIds = [...new Set(writes.map(({ ownerId }) => ownerId))].sort();
  const outcomes = new Map();
  await pipelinedTransaction(db, async (transaction) => {
    const runs = ownerIds.map((ownerId) =>
      runInTurn(transaction, ownerId, writes, outcomes)
    );
    // A rollback must wait until no work can send another query.
    await Promise.allSettled(runs);
    await Promise.all(runs);
  });

  for (const ownerId of ownerIds) events.publish(ownerId);
  return writes.map((write) => outcomes.get(write));
}

async function finish(services, { result, tasks }) {
  for (const task of tasks) await task(services);
  return result;
}

/**
 * Runs `work` in a transaction that holds the account's lock until it commits.
 * That makes check-then-write safe, and hands out `seq` in commit order, so a
 * sync cursor never skips a change. Inside, query through `account.db` only.
 */
export async function writeAccount(services, ownerId, work) {
  const [outcome] = await commitWrites(services, [{ ownerId, work }]);
  return finish(services, outcome);
}

/**
 * As writeAccount, but writes that arrive together share one commit. So `work`
 * is run again if a neighbor fails, and must neither change the user's row nor
 * lock another account. `reads` are the `{type, id}` that it will pass to
 * `findAnywhere`, so that a whole batch's rows come in one round trip.
 */
export async function writeAccountInBatch(services, ownerId, work, reads) {
  return finish(
    services,
    await services.commitInBatch({ ownerId, work, reads })
  );
}
