import { createBatches } from '../batches.js';
import { fromNow, HOUR_MS, now } from '../clock.js';
import { prepared } from '../db/prepared.js';
import { unauthorized } from '../errors.js';
import { noteWithdrawal } from '../records/withdrawals.js';
import { digest, newToken } from './secrets.js';
import { describeUser } from './users.js';

const DAY_MS = 24 * HOUR_MS;
const IDLE_DAYS = 180;

const expiredBefore = () => fromNow(-IDLE_DAYS * DAY_MS);

const deleteSessionsOf = (db, userId) =>
  db.deleteFrom('sessions').where('userId', '=', userId);

/** The reply to any way of signing in. */
export async function startSession(db, user) {
  const token = newToken();
  await deleteSessionsOf(db, user.id)
    .where('usedAt', '<', expiredBefore())
    .execute();
  await db
    .insertInto('sessions')
    .values({
      tokenHash: digest(token),
      userId: user.id,
      createdAt: now(),
      usedAt: now(),
    })
    .execute();
  return { token, user: describeUser(user) };
}

/**
 * Ends a user's sign-ins but for the caller's own, if `user` is a caller. With
 * `asOf`, does again what was done then. Resolves to how many.
 */
export async function endOtherSessions(db, { id, tokenHash = '' }, asOf) {
  await noteWithdrawal(db, id, 'signInsEndedAt', asOf);
  const ended = await deleteSessionsOf(db, id)
    .where('tokenHash', '!=', tokenHash)
    .$if(Boolean(asOf), (query) => query.where('createdAt', '<=', asOf))
    .returning('usedAt')
    .execute();
  return ended.filter(({ usedAt }) => usedAt >= expiredBefore()).length;
}

const usersBySession = prepared((db, { since, ...hashes }) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('users')
    .select(['sessions.tokenHash', 'sessions.usedAt'])
    .where('sessions.tokenHash', 'in', Object.values(hashes))
    .where('sessions.usedAt', '>=', since)
);

/** Writes at most once a day for a token. A day ahead is from a clock since put right. */
async function noteUse(db, callers) {
  const due = callers
    .filter(({ usedAt }) => Math.abs(Date.now() - Date.parse(usedAt)) > DAY_MS)
    .map(({ tokenHash }) => tokenHash);
  if (due.length === 0) return;
  await db
    .updateTable('sessions')
    .set({ usedAt: now() })
    .where('tokenHash', 'in', due)
    .execute()
    // A full disk must not stop reads. The next request tries again.
    .catch(() => {});
}

/**
 * Returns `findUserByToken(token)`. Calls made together share a query, which
 * starts after the last of them, so none can miss a sign-out.
 */
export const createUserFinder = (db) =>
  createBatches(async (tokens) => {
    const hashes = tokens.map(digest);
    const since = expiredBefore();
    const users = await usersBySession(db, { ...hashes, since });
    await noteUse(db, users);
    return hashes.map((hash) => users.find((user) => user.tokenHash === hash));
  });

/** A route needs a token unless its config says `public: true`. */
export async function authenticate(request) {
  if (request.is404 || request.routeOptions.config.public) return;
  const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
  request.user = token && (await request.server.findUserByToken(token));
  if (!request.user) throw unauthorized('Sign in to continue.');
}
