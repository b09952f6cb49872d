import { findVisibleRow, requireFollower } from '../access.js';
import { writeAccountInBatch } from '../records/writeAccount.js';

/** Runs `work(account, visitRow)` under the student's lock. The row may be a tombstone. */
export async function writeVisit(app, user, visitId, work) {
  const ownerId =
    user.role === 'student'
      ? user.id
      : (await findVisibleRow(app.db, user, 'visit', visitId)).ownerId;

  return writeAccountInBatch(app, ownerId, async (account) => {
    // Checked under the lock, so that no write slips in after a revocation.
    await requireFollower(account.db, user, ownerId);
    // A visit that isn't in this account is refused as unknown, or as another's.
    const row =
      (await account.find('visit', visitId)) ??
      (await findVisibleRow(account.db, user, 'visit', visitId));
    return work(account, row);
  });
}
