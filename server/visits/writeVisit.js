import { findVisibleRow } from '../access.js';
import { writeAccount } from '../records/writeAccount.js';

/** Runs `work(account, visitRow)` under the student's lock. The row may be a tombstone. */
export async function writeVisit(app, user, visitId, work) {
  const ownerId =
    user.role === 'student'
      ? user.id
      : (await findVisibleRow(app.db, user, 'visit', visitId)).ownerId;

  return writeAccount(app, ownerId, async (account) => {
    // Checked under the lock, so that no write slips in after a revocation.
    return work(
      account,
      await findVisibleRow(account.db, user, 'visit', visitId)
    );
  });
}
