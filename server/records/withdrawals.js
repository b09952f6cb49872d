// Ending a link or other sign-ins changes no record, yet a rollback must not undo
// it unnoticed. So the user's row says when each last happened, as do their cursors.
import { now } from '../clock.js';

export const WITHDRAWALS = ['linkEndedAt', 'signInsEndedAt'];

/** The time never moves back, whatever the clock does. */
export const noteWithdrawal = (db, userId, column, at = now()) =>
  db
    .updateTable('users')
    .set({ [column]: at })
    .where('id', '=', userId)
    .where((where) => where(column, 'is', null).or(column, '<', at))
    .execute();

/** Whether a cursor knows of a withdrawal that the owner's row has forgotten. */
export const isForgotten = (owner, cursor, column) =>
  (cursor[column] ?? '') > (owner[column] ?? '');
