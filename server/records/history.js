/*
 * A server started from a copy of its files, or a database snapshot, reuses
 * numbers that devices have seen. Each change also has a random mark, which its
 * cursor carries, so a cursor from the lost history matches nothing here.
 */
import { randomUUID } from 'node:crypto';
import { now } from '../clock.js';
import { prepared } from '../db/prepared.js';
import { isForgotten, WITHDRAWALS } from './withdrawals.js';
import { writeAccount } from './writeAccount.js';

const marksAt = prepared((db, change) => {
  const from = (table) =>
    db
      .selectFrom(table)
      .select('mark')
      .where((where) => where.and(change));
  return from('records').unionAll(from('pastMarks'));
});

export const CURSOR = /^([\w-]{1,40}\.\d{1,9}(\.\w{8})?((~\d{1,14}){2})?)?$/;

/**
 * A cursor names a change: `epoch.seq.mark`. Those of release 0.1.0 have no mark.
 * The times of the `holder`'s withdrawals follow, each after a `~`.
 */
export function cursorAt(epoch, { seq, mark }, holder) {
  const change = [epoch, seq, mark ?? []].flat().join('.');
  const times = WITHDRAWALS.map((column) => Date.parse(holder[column]) || 0);
  return times.some(Boolean) ? [change, ...times].join('~') : change;
}

export function parseCursor(cursor) {
  const [change, ...times] = cursor.split('~');
  const [epoch, seq, mark = null] = change.split('.');
  const withdrawals = WITHDRAWALS.map((column, index) => {
    const ms = Number(times[index]);
    return [column, ms ? new Date(ms).toJSON() : null];
  });
  return { epoch, seq: Number(seq), mark, ...Object.fromEntries(withdrawals) };
}

/** Whether the owner's history holds the cursor's change, and so all before it. */
export async function hasHappened(db, owner, cursor) {
  const { epoch, seq, mark } = cursor;
  if (WITHDRAWALS.some((it) => isForgotten(owner, cursor, it))) return false;
  const isPossible = Number.isInteger(seq) && seq >= 0 && seq <= owner.seq;
  if (epoch !== owner.syncEpoch || !isPossible) return false;
  const [found] = await marksAt(db, { ownerId: owner.id, seq });
  return (found?.mark ?? null) === mark;
}

/** Whether the account has been put back to an earlier state, by any means. */
export const wasRewound = (user) =>
  Boolean(user.restoredAt ?? user.rolledBackAt);

/** For a cursor of another epoch: whether links were put on hold after all that it knows of. */
export function wasDealtWith(owner, { linkEndedAt }) {
  // Needing no order, this also holds for an ending dated by a clock that ran ahead.
  if (linkEndedAt === owner.linkEndedAt) return wasRewound(owner);
  return [owner.restoredAt, owner.rolledBackAt].some(
    (at) => at && at > (linkEndedAt ?? '')
  );
}

/**
 * Does for one account what a restore does: every device compares its records,
 * and parents, who may have been revoked since, wait for approval. Resolves to
 * the new epoch.
 */
export const noteRollback = (services, { id, syncEpoch: noticedIn }) =>
  writeAccount(services, id, async ({ db, owner }) => {
    if (owner.syncEpoch !== noticedIn) return owner.syncEpoch;
    const syncEpoch = randomUUID();
    await db
      .updateTable('users')
      .set({ syncEpoch, rolledBackAt: now() })
      .where('id', '=', id)
      .execute();
    await db
      .updateTable('links')
      .set({ state: 'pending' })
      .where((where) => where.and({ studentId: id, state: 'active' }))
      .execute();
    return syncEpoch;
  });
