import { createBatches } from '../batches.js';
import { now } from '../clock.js';
import { prepared } from '../db/prepared.js';
import { unauthorized } from '../errors.js';
import { digest, newToken } from './secrets.js';
import { describeUser } from './users.js';

/** The reply to any way of signing in. */
export async function startSession(db, user) {
  const token = newToken();
  await db
    .insertInto('sessions')
    .values({ tokenHash: digest(token), userId: user.id, createdAt: now() })
    .execute();
  return { token, user: describeUser(user) };
}

const usersBySession = prepared((db, hashes) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('users')
    .select('sessions.tokenHash')
    .where('sessions.tokenHash', 'in', Object.values(hashes))
);

/**
 * Returns `findUserByToken(token)`. Calls made together share a query, which
 * starts after the last of them, so none can miss a sign-out.
 */
export const createUserFinder = (db) =>
  createBatches(async (tokens) => {
    const hashes = tokens.map(digest);
    const users = await usersBySession(db, hashes);
    return hashes.map((hash) => users.find((user) => user.tokenHash === hash));
  });

/** A route needs a token unless its config says `public: true`. */
export async function authenticate(request) {
  if (request.is404 || request.routeOptions.config.public) return;
  const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
  request.user = token && (await request.server.findUserByToken(token));
  if (!request.user) throw unauthorized('Sign in to continue.');
}
