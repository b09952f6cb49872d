import { requireFollower, requireRole } from '../access.js';
import { writeAccount } from '../records/writeAccount.js';

/** Runs a linked parent's `work(account)` under the student's lock. */
export async function writeForStudent(app, user, studentId, work) {
  requireRole(user, 'parent');
  // First without the lock, which a stranger must not be able to take.
  await requireFollower(app.db, user, studentId);
  return writeAccount(app, studentId, async (account) => {
    await requireFollower(account.db, user, studentId);
    return work(account);
  });
}
