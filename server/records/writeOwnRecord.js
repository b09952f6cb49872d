import { findVisibleRow } from '../access.js';
import { writeAccount } from './writeAccount.js';

/**
 * Runs `work(account, row)` on the record in a request's path. Only for a type
 * that no parent reads, so that one which the caller can see is their own.
 */
export const writeOwnRecord = (app, type, { user, params }, work) =>
  writeAccount(app, user.id, async (account) =>
    work(account, await findVisibleRow(account.db, user, type, params.id))
  );
