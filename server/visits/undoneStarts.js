// Undoing a start that was a mistake, and taking that back if it was none.
import { afterResuming, afterUndoing } from '../../core/visits/moves.js';
import { hasBegun } from '../../core/visits/states.js';
import { notPossible } from '../errors.js';
import { chargeForVisit } from '../limits/charges.js';
import { existing, findRows } from '../records/read.js';
import { keepOneLive } from './oneLive.js';

const isEmpty = async ({ db }, row) =>
  (await findRows(db, { visitId: row.id })).length === 0;

/** Makes a visit a plan again, if it is empty and began at `startedAt`. */
export async function undoStart(account, row, startedAt) {
  const visit = row.record;
  const isRepeat =
    visit.undone?.startedAt === startedAt && visit.startedAt !== startedAt;
  if (isRepeat || !hasBegun(visit)) return;
  if (!visit.plannedDate) throw notPossible('This visit was never a plan.');
  if (visit.startedAt !== startedAt || !(await isEmpty(account, row))) {
    throw notPossible(
      'It is still a visit, because it was started or added to on another device.'
    );
  }
  await account.overrule(row, afterUndoing(visit));
}

/**
 * A student who adds to a start, or ends it, on a device that has not heard of
 * its undoing was there after all. Returns the visit's row.
 */
export async function resumeIfUndone(account, row, { isFree } = {}) {
  if (hasBegun(row.record) || !row.record.undone) return row;
  const visit = await account.overrule(row, afterResuming(row.record));
  if (!isFree) await chargeForVisit(account, visit);
  await keepOneLive(account);
  return account.find('visit', row.id);
}

/** For a write to one of the visit's parts. Only the student's can resume it. */
export async function requireBegun(account, user, row, message) {
  existing(row);
  const isStudent = user.id === account.owner.id;
  const { record } = isStudent ? await resumeIfUndone(account, row) : row;
  if (!hasBegun(record)) throw notPossible(message);
}

/** A device's copy of a visit cannot undo a start that has something in it. */
export async function withoutUnsafeUndoing(account, row, copy) {
  if (!copy.undone || (await isEmpty(account, row))) return copy;
  return { ...copy, undone: null };
}
