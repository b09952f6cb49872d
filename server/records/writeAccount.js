import { notFound } from '../errors.js';
import { AccountWriter } from './AccountWriter.js';

/** Holds a user's lock until the transaction ends, and returns their row. */
export async function lockAccount(transaction, ownerId) {
  // An update locks the row on both databases; SQLite has no FOR UPDATE.
  const owner = await transaction
    .updateTable('users')
    .set((row) => ({ seq: row.ref('seq') }))
    .where('id', '=', ownerId)
    .returningAll()
    .executeTakeFirst();
  if (!owner) throw notFound('account');
  return owner;
}

/**
 * Runs `work` in a transaction that holds the account's lock until it commits.
 * That makes check-then-write safe, and hands out `seq` in commit order, so a
 * sync cursor never skips a change. Inside, query through `account.db` only.
 */
export async function writeAccount(services, ownerId, work) {
  const { db, events } = services;
  let account;
  const result = await db.transaction().execute(async (transaction) => {
    const owner = await lockAccount(transaction, ownerId);
    account = new AccountWriter(transaction, owner);
    const outcome = await work(account);
    if (account.seq !== owner.seq) {
      await transaction
        .updateTable('users')
        .set({ seq: account.seq })
        .where('id', '=', ownerId)
        .execute();
    }
    return outcome;
  });

  events.publish(ownerId);
  for (const task of account.afterCommit) await task(services);
  return result;
}
