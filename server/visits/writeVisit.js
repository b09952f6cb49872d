import { findVisibleRow, requireVisible } from '../access.js';
import { writeAccountInBatch } from '../records/writeAccount.js';

/** Runs `work(account, visitRow)` under the student's lock. The row may be a tombstone. */
export async function writeVisit(app, user, visitId, work, reads = []) {
  const ownerId =
    user.role === 'student'
      ? user.id
      : (await findVisibleRow(app.db, user, 'visit', visitId)).ownerId;

  async function checkedWork(account) {
    // Checked under the lock, so that no write slips in after a revocation.
    const row = await account.findAnywhere('visit', visitId);
    return work(account, await requireVisible(account.db, user, 'visit', row));
  }
  const visit = { type: 'visit', id: visitId };
  return writeAccountInBatch(app, ownerId, checkedWork, [visit, ...reads]);
}
