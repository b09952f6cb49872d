import { alreadySent, forbidden } from '../errors.js';
import { findRow } from './read.js';

/** Refuses an id that is taken: 409 if the caller sent it before, else 403. */
export async function requireUnusedId(db, user, type, id) {
  const row = await findRow(db, { type, id });
  if (!row) return;
  throw row.authorId === user.id ? alreadySent(type) : forbidden();
}
