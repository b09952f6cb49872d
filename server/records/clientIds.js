import { alreadySent, forbidden } from '../errors.js';

/** Refuses an id that is taken: 409 if the caller sent it before, else 403. */
export async function requireUnusedId(account, user, type, id) {
  const row = await account.findAnywhere(type, id);
  if (!row) return;
  throw row.authorId === user.id ? alreadySent(type) : forbidden();
}
